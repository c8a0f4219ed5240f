import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { Baby } from '../../domain/baby/baby';
import { getBirthDateRange } from '../../domain/baby/babySchema';
import type { CalendarDate } from '../../domain/time/calendar';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveBaby } from '../../store/babies/babySelectors';

/** Offers the active baby as the twin of a new one, if a new baby may have that birth date. */
export function TwinButton({ today, onPress }: { today: CalendarDate; onPress: (twin: Baby) => void }) {
  const { t } = useTranslation();
  const twin = useAppSelector(selectActiveBaby);
  if (!twin || twin.birthDate < getBirthDateRange(today).min) return null;
  return (
    <Button
      label={t('babySetup.twinOf', { name: twin.name })}
      variant="secondary"
      icon="account-multiple-outline"
      isCompact
      onPress={() => onPress(twin)}
    />
  );
}
