import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/inputs/FormTextField';
import { PickerField } from '../../components/inputs/PickerField';
import { getBirthDateRange, getDueDateRange, type BabyInput } from '../../domain/baby/babySchema';
import type { CalendarDate } from '../../domain/time/calendar';
import { useValidationMessage } from '../../hooks/useValidationMessage';

/** The name, birth date and due date of a baby form. */
export function BabyProfileFields({ control, today }: { control: Control<BabyInput>; today: CalendarDate }) {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const birthDate = useController({ control, name: 'birthDate' });
  const dueDate = useController({ control, name: 'dueDate' });
  const assumedBirthDate = birthDate.field.value || today;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('babySetup.name')}
        icon="baby-face-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PickerField
        mode="date"
        label={t('babySetup.birthDate')}
        icon="cake-variant-outline"
        value={birthDate.field.value}
        initialValue={today}
        {...getBirthDateRange(today)}
        error={getValidationMessage(birthDate.fieldState.error)}
        onChange={birthDate.field.onChange}
      />
      <PickerField
        mode="date"
        label={t('babySetup.dueDate')}
        icon="calendar-heart"
        hint={t('babySetup.dueDateHint')}
        value={dueDate.field.value}
        initialValue={assumedBirthDate}
        {...getDueDateRange(assumedBirthDate)}
        error={getValidationMessage(dueDate.fieldState.error)}
        onChange={dueDate.field.onChange}
        onClear={() => dueDate.field.onChange(null)}
      />
    </>
  );
}
