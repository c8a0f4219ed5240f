import { useToast } from '../components/overlays/ToastProvider';
import type { BabyProfile } from '../domain/baby/baby';
import { updateBaby } from '../store/babies/babyThunks';
import { useBaby } from './useBaby';
import { useRequest } from './useRequest';
import { useAppDispatch } from './useStore';

/** Saves a change to the active baby's settings, with its pending and error state. */
export function useBabyUpdate() {
  const { runRequest, isPending, errorMessage } = useRequest();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const baby = useBaby();

  async function saveChanges(changes: Partial<BabyProfile>, successMessage?: string) {
    const isSaved = await runRequest(() => dispatch(updateBaby(baby.id, changes)));
    if (isSaved && successMessage) showToast({ message: successMessage });
  }

  return { saveChanges, isPending, errorMessage };
}
