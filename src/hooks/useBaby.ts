import type { Baby } from '../domain/baby/baby';
import type { RootState } from '../store/types';
import { createRequiredContext } from './createRequiredContext';
import { useAppSelector } from './useStore';

export const [ActiveBabyContext, useBaby] = createRequiredContext<Baby>('ActiveBabyContext');

/** Runs a per-baby selector for the active baby. */
export function useBabySelector<T>(
  selector: (state: RootState, baby: Baby) => T,
  isEqual?: (previous: T, next: T) => boolean,
): T {
  const baby = useBaby();
  return useAppSelector((state) => selector(state, baby), isEqual);
}
