import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import type { DayPlan, PlannedSleep } from '../../../domain/schedule/plan';
import { addMinutes } from '../../../domain/time/duration';
import { useBabySelector } from '../../../hooks/useBaby';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIsEveningNapRunning } from '../../../store/schedule/promptSelectors';
import { SHARED_ROW_FONT_SCALE } from '../../../theme/tokens';
import { ScheduleModeSetting } from '../../personalization/ScheduleModeSetting';
import { useTextContext } from '../textContext';
import { explainReason } from './reasonText';

function Calculation({ sleep, plan }: { sleep: PlannedSleep; plan: DayPlan }) {
  const context = useTextContext();
  const { t, formatTime, formatDuration } = context;
  const { windowMinutes } = sleep.reason;
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="white-balance-sunny" tone="notice" />}
          title={t(plan.state.type === 'awake' ? 'reason.lastWake' : 'reason.expectedWake')}
          value={formatTime(addMinutes(sleep.dueAt, -windowMinutes))}
        />
        <ListRow
          leading={<IconTile icon="timer-sand" tone="diaper" />}
          title={t('reason.wakeWindow')}
          value={`+ ${formatDuration(windowMinutes)}`}
        />
        <ListRow
          leading={<IconTile icon={sleep.kind === 'bedtime' ? 'weather-night' : 'sleep'} tone="nap" />}
          title={t(`today.hero.label.${sleep.kind}`)}
          trailing={
            <Text variant="heading" maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}>
              {formatTime(sleep.dueAt)}
            </Text>
          }
        />
      </ListGroup>
      <Text>{explainReason(sleep, plan, context)}</Text>
    </>
  );
}

export function ReasonSheet({ plan, onClose }: { plan: DayPlan; onClose: () => void }) {
  const { t, formatTime } = useTextContext();
  const navigation = useAppNavigation();
  const nightTopic = useBabySelector(selectIsEveningNapRunning) ? 'eveningNap' : 'night';

  function openAgeGuide() {
    onClose();
    navigation.navigate('AgeGuide');
  }

  return (
    <Sheet title={t(plan.nextSleep ? 'reason.title' : `reason.${nightTopic}.title`)} onRequestClose={onClose}>
      {plan.nextSleep ? (
        <Calculation sleep={plan.nextSleep} plan={plan} />
      ) : (
        <Text>
          {t(`reason.${nightTopic}.detail`, {
            time: formatTime(plan.day.start),
            earliestBedtime: formatTime(plan.day.earliestBedtime),
          })}
        </Text>
      )}
      {plan.nextSleep?.reason.type === 'personalized' && <ScheduleModeSetting />}
      <Text variant="caption" color="textSecondary">
        {t('reason.caveat')}
      </Text>
      <Button label={t('reason.openAgeGuide')} variant="secondary" onPress={openAgeGuide} />
    </Sheet>
  );
}
