import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TimelineRail } from '../../components/timeline/TimelineRail';
import type { Sleep } from '../../domain/events/sleep';
import { useBaby } from '../../hooks/useBaby';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { saveSleep } from '../../store/events/sleepThunks';
import { spacing } from '../../theme/tokens';
import { useEventText } from '../log/useEventText';

/** Offers to store a sleep that has several `sourceEvents` as one event. */
export function MergeOffer({ sleep }: { sleep: Sleep }) {
  const { t } = useTranslation();
  const { formatSleepSpan } = useEventText();
  const { confirmChange } = useLogFeedback();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const mergeEvents = () => confirmChange(t('log.overlap.done'), dispatch(saveSleep(baby, sleep, [sleep])));

  return (
    <Row align="stretch">
      <TimelineRail />
      <Card tone="notice" style={styles.card}>
        <Text variant="caption">
          {t('history.duplicates', { spans: sleep.sourceEvents.map(formatSleepSpan).join(', ') })}
        </Text>
        <Button label={t('history.merge')} variant="text" icon="call-merge" onPress={mergeEvents} />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 0,
    marginBottom: spacing.xs,
    padding: spacing.md,
    paddingBottom: 0,
  },
});
