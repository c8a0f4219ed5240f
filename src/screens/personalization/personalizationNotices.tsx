import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '../../components/ErrorMessage';
import type { IconName } from '../../components/Icon';
import { NoticeCard } from '../../components/NoticeCard';
import type { BabyProfile, DaySettings } from '../../domain/baby/baby';
import type { ModeErrors } from '../../domain/personalization/modeComparison';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useBabyUpdate } from '../../hooks/useBabyUpdate';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissNotice } from '../../store/account/accountSlice';
import { defineNotice, type Notice } from '../today/notices/notice';
import { selectModeOffer, selectOfferId, selectTimesOffer, type OfferName } from './offerSelectors';

interface OfferCardProps {
  offerName: OfferName;
  icon: IconName;
  message: string;
  changes: Partial<BabyProfile>;
}

function OfferCard({ offerName, icon, message, changes }: OfferCardProps) {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useBabyUpdate();
  const dispatch = useAppDispatch();
  const { name } = useBaby();
  const offerId = useBabySelector((state, baby) => selectOfferId(state, baby, offerName));
  return (
    <NoticeCard
      icon={icon}
      tone="nap"
      title={t(`personalization.${offerName}.title`, { name })}
      message={message}
      actions={[
        {
          label: t(`personalization.${offerName}.accept`),
          onPress: () => saveChanges(changes, t(`personalization.${offerName}.done`)),
        },
        { label: t('common.notNow'), onPress: () => dispatch(dismissNotice(offerId)) },
      ]}
    >
      <ErrorMessage message={errorMessage} />
    </NoticeCard>
  );
}

function ModeOfferCard({ subject: errors }: { subject: ModeErrors }) {
  const { t } = useTranslation();
  const message = t('personalization.evidence', { count: errors.personalized, ageBased: errors.ageBased });
  return (
    <OfferCard
      offerName="modeOffer"
      icon="creation"
      message={message}
      changes={{ scheduleMode: 'personalized' }}
    />
  );
}

function TimesOfferCard({ subject: settings }: { subject: DaySettings }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const message = t('personalization.timesOffer.message', {
    wakeTime: formatClockTime(settings.wakeTime),
    start: formatClockTime(settings.bedWindowStart),
    end: formatClockTime(settings.bedWindowEnd),
  });
  return <OfferCard offerName="timesOffer" icon="clock-edit-outline" message={message} changes={settings} />;
}

export const personalizationNotices: Notice[] = [
  defineNotice(selectTimesOffer, TimesOfferCard),
  defineNotice(selectModeOffer, ModeOfferCard),
];
