import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { selectIsOwner, selectToday } from '../../store/babies/babySelectors';
import { BabyProfileFields } from '../babySetup/BabyProfileFields';
import { NapCountSetting } from '../growth/NapCountSetting';
import { ScheduleModeSetting } from '../personalization/ScheduleModeSetting';
import { BabyProfileSummary } from './BabyProfileSummary';
import { DayFields } from './DayFields';
import { TimeZoneSetting } from './TimeZoneSetting';
import { useBabyProfileForm } from './useBabyProfileForm';

function BabySettings() {
  const { t } = useTranslation();
  const { control, isDirty, submitForm, isPending, errorMessage } = useBabyProfileForm();
  const isOwner = useBabySelector(selectIsOwner);
  const today = useBabySelector(selectToday);
  const footer = isDirty && (
    <>
      <ErrorMessage message={errorMessage} />
      <Button label={t('common.save')} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('settings.baby.title')} />} footer={footer}>
      {isOwner ? (
        <>
          <BabyProfileFields control={control} today={today} />
          <DayFields control={control} today={today} />
        </>
      ) : (
        <BabyProfileSummary />
      )}
      <SectionHeader title={t('settings.baby.schedule')} />
      <NapCountSetting />
      <ScheduleModeSetting />
      <TimeZoneSetting />
    </Screen>
  );
}

/** The key keeps one baby's unsaved values from being applied to another. */
export function BabySettingsScreen() {
  return <BabySettings key={useBaby().id} />;
}
