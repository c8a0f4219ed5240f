import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { ScheduleMode } from '../../domain/baby/baby';
import { MIN_LOGGED_DAYS } from '../../domain/personalization/modeComparison';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useBabyUpdate } from '../../hooks/useBabyUpdate';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissNotice } from '../../store/account/accountSlice';
import { selectIsOwner } from '../../store/babies/babySelectors';
import { selectModeErrors } from '../../store/personalization/personalizationSlice';
import { selectOfferId } from './offerSelectors';

const MODES: ScheduleMode[] = ['ageBased', 'personalized'];

export function ScheduleModeSetting() {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useBabyUpdate();
  const dispatch = useAppDispatch();
  const { name, scheduleMode } = useBaby();
  const isOwner = useBabySelector(selectIsOwner);
  const errors = useBabySelector(selectModeErrors);
  const offerId = useBabySelector((state, baby) => selectOfferId(state, baby, 'modeOffer'));

  function changeMode(mode: ScheduleMode) {
    // An owner who switches back must not get the offer again at once.
    dispatch(dismissNotice(offerId));
    void saveChanges({ scheduleMode: mode });
  }

  return (
    <Card>
      <CardHeader
        icon="creation"
        tone="nap"
        title={
          isOwner
            ? t('personalization.title')
            : t('personalization.currentMode', { mode: t(`personalization.mode.${scheduleMode}`) })
        }
        subtitle={t(`personalization.description.${scheduleMode}`, { name })}
      />
      {isOwner && (
        <SegmentedControl
          label={t('personalization.title')}
          options={MODES.map((value) => ({ value, label: t(`personalization.mode.${value}`) }))}
          value={scheduleMode}
          onChange={changeMode}
        />
      )}
      <ErrorMessage message={errorMessage} />
      <Text variant="caption" color="textSecondary">
        {errors
          ? t('personalization.evidence', { count: errors.personalized, ageBased: errors.ageBased })
          : t('personalization.needsDays', { days: MIN_LOGGED_DAYS })}
      </Text>
    </Card>
  );
}
