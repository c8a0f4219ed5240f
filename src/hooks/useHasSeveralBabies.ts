import { selectBabies } from '../store/babies/babySelectors';
import { useAppSelector } from './useStore';

export function useHasSeveralBabies(): boolean {
  return useAppSelector((state) => selectBabies(state).length > 1);
}
