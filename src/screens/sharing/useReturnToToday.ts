import { useAppStore } from '../../hooks/useStore';
import { openTab } from '../../navigation/routes';
import { selectActiveBaby } from '../../store/babies/babySelectors';

/** Returns a function that opens Today after a baby is removed. With no baby left, the stack shows Baby setup. */
export function useReturnToToday(): () => void {
  const store = useAppStore();
  return () => {
    if (selectActiveBaby(store.getState())) openTab('Today');
  };
}
