import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { PickerField } from '../../components/inputs/PickerField';
import { NoticeCard } from '../../components/NoticeCard';
import { SectionHeader } from '../../components/SectionHeader';
import type { DaySettings } from '../../domain/baby/baby';
import type { BabyInput } from '../../domain/baby/babySchema';
import { countDroppedNaps } from '../../domain/baby/napFit';
import type { CalendarDate } from '../../domain/time/calendar';
import { useBaby } from '../../hooks/useBaby';
import { useValidationMessage } from '../../hooks/useValidationMessage';

interface TimeFieldProps {
  control: Control<BabyInput>;
  name: keyof DaySettings;
  icon: IconName;
}

function TimeField({ control, name, icon }: TimeFieldProps) {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  // The rule for `bedWindowEnd` depends on all three times.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'bedWindowEnd' } });
  return (
    <PickerField
      mode="time"
      label={t(`settings.day.${name}`)}
      icon={icon}
      value={field.value}
      initialValue={field.value}
      error={getValidationMessage(fieldState.error)}
      onChange={field.onChange}
    />
  );
}

/** The wake time and bed window, with a warning when the age's naps do not fit between them. */
export function DayFields({ control, today }: { control: Control<BabyInput>; today: CalendarDate }) {
  const { t } = useTranslation();
  const baby = useBaby();
  const values = useWatch({ control });
  const count = countDroppedNaps({ ...baby, ...values }, today);
  return (
    <>
      <SectionHeader title={t('settings.day.title')} subtitle={t('settings.day.subtitle')} />
      <TimeField control={control} name="wakeTime" icon="white-balance-sunny" />
      <TimeField control={control} name="bedWindowStart" icon="weather-sunset-down" />
      <TimeField control={control} name="bedWindowEnd" icon="weather-night" />
      {count > 0 && (
        <NoticeCard
          icon="alert-outline"
          title={t('settings.day.noRoom.title', { count })}
          message={t('settings.day.noRoom.message')}
        />
      )}
    </>
  );
}
