import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { PickerField } from '../../components/inputs/PickerField';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { DEFAULT_DAY_SETTINGS, type Baby } from '../../domain/baby/baby';
import { createBabyInputSchema, type BabyInput } from '../../domain/baby/babySchema';
import { suggestBedWindow, type BedWindow } from '../../domain/baby/bedWindow';
import { getCalendarDate } from '../../domain/time/zonedTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createBaby } from '../../store/babies/babyThunks';
import { selectDeviceLocale, selectNow } from '../../store/runtime/runtimeSlice';
import { BabyProfileFields } from './BabyProfileFields';
import { TwinButton } from './TwinButton';

const TWIN_FIELDS = ['birthDate', 'dueDate', 'wakeTime'] as const;

export function NewBabyForm({ onCreated }: { onCreated?: () => void }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const { timeZone } = useAppSelector(selectDeviceLocale);
  const today = getCalendarDate(now, timeZone);
  const { runRequest, isPending, errorMessage } = useRequest();
  const [isCreated, setIsCreated] = useState(false);
  const [isSuggestionAccepted, setIsSuggestionAccepted] = useState(true);
  const { control, handleSubmit, setValue, formState } = useForm<BabyInput>({
    resolver: standardSchemaResolver(createBabyInputSchema(now)),
    defaultValues: { name: '', birthDate: '', dueDate: null, timeZone, ...DEFAULT_DAY_SETTINGS },
  });
  const { field: wakeTime } = useController({ control, name: 'wakeTime' });
  const suggestedBedWindow = suggestBedWindow(wakeTime.value);
  const formatBedWindow = ({ bedWindowStart, bedWindowEnd }: BedWindow) =>
    `${formatClockTime(bedWindowStart)}–${formatClockTime(bedWindowEnd)}`;

  function copyFromTwin(twin: Baby) {
    for (const name of TWIN_FIELDS) setValue(name, twin[name], { shouldValidate: true });
  }

  const submitForm = handleSubmit(async (values) => {
    const input = isSuggestionAccepted ? { ...values, ...suggestedBedWindow } : values;
    if (await runRequest((requestId) => dispatch(createBaby(input, requestId)))) setIsCreated(true);
  });

  useUnsavedChangesGuard(formState.isDirty && !isCreated);
  // `onCreated` may close the screen, so it runs after the render that turns the guard off.
  useEffect(() => {
    if (isCreated) onCreated?.();
  }, [isCreated, onCreated]);

  return (
    <>
      <TwinButton today={today} onPress={copyFromTwin} />
      <BabyProfileFields control={control} today={today} />
      <PickerField
        mode="time"
        label={t('babySetup.wakeTime')}
        icon="white-balance-sunny"
        value={wakeTime.value}
        initialValue={DEFAULT_DAY_SETTINGS.wakeTime}
        onChange={wakeTime.onChange}
      />
      {suggestedBedWindow && (
        <ListGroup>
          <SwitchRow
            title={t('babySetup.shiftBedtime.title', { range: formatBedWindow(suggestedBedWindow) })}
            subtitle={t('babySetup.shiftBedtime.message', { range: formatBedWindow(DEFAULT_DAY_SETTINGS) })}
            value={isSuggestionAccepted}
            onChange={setIsSuggestionAccepted}
          />
        </ListGroup>
      )}
      <ErrorMessage message={errorMessage} />
      <Button label={t('babySetup.submit')} isLoading={isPending} onPress={submitForm} />
    </>
  );
}
