import { getAvatarTone } from '../../components/avatarTone';
import type { Baby } from '../../domain/baby/baby';
import { useAppSelector } from '../../hooks/useStore';
import { selectBabies } from '../../store/babies/babySelectors';
import type { Tone } from '../../theme/colors';

export function useBabyTone(baby: Baby): Tone {
  return useAppSelector((state) => getAvatarTone(selectBabies(state).findIndex(({ id }) => id === baby.id)));
}
