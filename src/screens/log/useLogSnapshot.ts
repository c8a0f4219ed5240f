import { useState } from 'react';

import type { Baby } from '../../domain/baby/baby';
import { useBaby } from '../../hooks/useBaby';
import { useAppStore } from '../../hooks/useStore';
import type { RootState } from '../../store/types';

/** Runs `selector` once, when the form opens. A subscription would render the closing form again on save. */
export function useLogSnapshot<T>(selector: (state: RootState, baby: Baby) => T): T {
  const store = useAppStore();
  const baby = useBaby();
  const [snapshot] = useState(() => selector(store.getState(), baby));
  return snapshot;
}
