import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import type { Baby } from '../../domain/baby/baby';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { dismissNotice, selectIsNoticeDismissed } from '../../store/account/accountSlice';
import { selectPremiumStatus } from '../../store/premium/premiumSelectors';
import { selectIsNight } from '../../store/schedule/scheduleSelectors';
import type { RootState } from '../../store/types';
import { defineNotice } from '../today/notices/notice';
import { usePremiumStatus } from './usePremiumStatus';

const MAX_DAYS_LEFT = 3;

function selectNoticeId(state: RootState, baby: Baby): string | null {
  const status = selectPremiumStatus(state, baby);
  if (status.type !== 'trial' || status.daysLeft > MAX_DAYS_LEFT || selectIsNight(state, baby)) return null;
  const noticeId = `trialEnding:${status.endsAt}`;
  return selectIsNoticeDismissed(state, noticeId) ? null : noticeId;
}

function TrialEndingCard({ subject: noticeId }: { subject: string }) {
  const { t } = useTranslation();
  const { endDate } = usePremiumStatus();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (
    <NoticeCard
      icon="star-four-points-outline"
      title={t('premium.trialEnding.title', { date: endDate })}
      message={t('premium.trialEnding.message')}
      onPress={() => navigation.navigate('Premium')}
      onDismiss={() => dispatch(dismissNotice(noticeId))}
    />
  );
}

export const trialEndingNotice = defineNotice(selectNoticeId, TrialEndingCard);
