import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { NoticeCard } from '../../components/NoticeCard';
import { useToast } from '../../components/overlays/ToastProvider';
import type { Baby } from '../../domain/baby/baby';
import type { NapCountSuggestion } from '../../domain/growth/napCount';
import type { StageChange } from '../../domain/growth/stage';
import { useBaby } from '../../hooks/useBaby';
import { useHasFeature } from '../../hooks/useHasFeature';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { dismissNotice, selectIsNoticeDismissed } from '../../store/account/accountSlice';
import { selectIsOwner } from '../../store/babies/babySelectors';
import {
  selectNapCountSuggestion,
  selectUnacknowledgedStageChange,
  selectUpcomingNapDrop,
} from '../../store/growth/growthSelectors';
import {
  acknowledgeStageChange,
  chooseNapCount,
  snoozeNapCountSuggestion,
} from '../../store/growth/growthThunks';
import { defineNotice, type Notice } from '../today/notices/notice';
import { NapSuggestionCard } from './NapSuggestionCard';
import { StageComparison } from './StageComparison';
import { useStageText } from './useStageText';

function useAgeGuideAction(): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('growth.guide.title'), onPress: () => navigation.navigate('AgeGuide') };
}

function StageChangeCard({ subject: change }: { subject: StageChange }) {
  const { t } = useTranslation();
  const { formatAgeRange } = useStageText();
  const ageGuideAction = useAgeGuideAction();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const hasFullSchedule = useHasFeature('fullSchedule');
  const isMilestone = change.type === 'fullSchedule';
  const variant = isMilestone && !hasFullSchedule ? 'fullScheduleLocked' : change.type;
  const values = {
    name: baby.name,
    naps: t('growth.naps', { count: change.after.naps }),
    previousStage: formatAgeRange(change.before),
    stage: formatAgeRange(change.after),
  };

  return (
    <NoticeCard
      icon={isMilestone ? 'star-four-points' : 'sprout'}
      tone={isMilestone ? 'notice' : 'nap'}
      title={t(`growth.card.${variant}.title`, values)}
      message={t(`growth.card.${variant}.message`, values)}
      actions={[
        {
          label: t('growth.card.acknowledge'),
          onPress: () => dispatch(acknowledgeStageChange(baby, change)),
        },
        ageGuideAction,
      ]}
    >
      <StageComparison change={change} />
    </NoticeCard>
  );
}

const getNapDropId = (baby: Baby, change: StageChange) => `napDrop:${baby.id}:${change.date}`;

function NapDropCard({ subject: change }: { subject: StageChange }) {
  const { t } = useTranslation();
  const { formatStartDate } = useStageText();
  const ageGuideAction = useAgeGuideAction();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  return (
    <NoticeCard
      icon="calendar-clock"
      tone="nap"
      title={t('growth.napDrop.title', {
        naps: t('growth.naps', { count: change.after.naps }),
        date: formatStartDate(change.date),
      })}
      message={t('growth.napDrop.message')}
      actions={[
        {
          label: t('growth.card.acknowledge'),
          onPress: () => dispatch(dismissNotice(getNapDropId(baby, change))),
        },
        ageGuideAction,
      ]}
    />
  );
}

function SuggestionCard({ subject: suggestion }: { subject: NapCountSuggestion }) {
  const { t } = useTranslation();
  const { runRequest, errorMessage } = useRequest();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const naps = t('growth.naps', { count: suggestion.option.rule.naps });

  async function acceptSuggestion() {
    const isSaved = await runRequest(() => dispatch(chooseNapCount(baby, suggestion.option)));
    if (isSaved) showToast({ message: t('growth.suggestion.done', { naps }) });
  }

  return (
    <NapSuggestionCard
      suggestion={suggestion}
      actions={[
        { label: t('growth.suggestion.accept', { naps }), onPress: acceptSuggestion },
        { label: t('common.notNow'), onPress: () => dispatch(snoozeNapCountSuggestion(baby)) },
      ]}
    >
      <ErrorMessage message={errorMessage} />
    </NapSuggestionCard>
  );
}

const suggestionNotice = defineNotice(
  (state, baby) => (selectIsOwner(state, baby) ? selectNapCountSuggestion(state, baby) : null),
  SuggestionCard,
);

const napDropNotice = defineNotice((state, baby) => {
  const change = selectUpcomingNapDrop(state, baby);
  return change && !selectIsNoticeDismissed(state, getNapDropId(baby, change)) ? change : null;
}, NapDropCard);

export const stageChangeNotice = defineNotice(selectUnacknowledgedStageChange, StageChangeCard);

export const napCountNotices: Notice[] = [suggestionNotice, napDropNotice];
