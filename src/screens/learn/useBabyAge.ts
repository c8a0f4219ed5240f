import { getAge, type Age } from '../../domain/age/age';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { selectToday } from '../../store/babies/babySelectors';

export function useBabyAge(): Age {
  return getAge(useBaby(), useBabySelector(selectToday));
}
