import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useConfirmation } from '../../components/overlays/DialogProvider';
import { getEventTime, type BabyEvent } from '../../domain/events/event';
import { getCalendarDate } from '../../domain/time/zonedTime';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/babies/babySelectors';
import { dequeueRevision, setRevisionRefused } from '../../store/events/outboxSlice';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../log/useEventText';

export function QueuedRow({ revision }: { revision: BabyEvent }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime, formatTimeRange } = useFormatters();
  const { timeZone } = useBaby();
  const today = useBabySelector(selectToday);
  const babyName = useAppSelector((state) => state.babies.babiesById[revision.babyId]?.name);

  const start = getEventTime(revision);
  const end = revision.type === 'sleep' ? revision.end : null;
  const date = formatRelativeDate(getCalendarDate(start, timeZone), today);
  const time = end === null ? formatTime(start) : formatTimeRange({ start, end });
  const name =
    revision.type === 'sleep'
      ? t(`common.sleepKind.${revision.kind}`)
      : t(`common.eventType.${revision.type}`);

  return (
    <ListRow
      leading={<IconTile {...EVENT_APPEARANCE[revision.kind]} />}
      title={revision.deleted ? t('sync.deletion', { name }) : name}
      subtitle={joinDetails(babyName, date, time)}
    />
  );
}

export function RefusedRow({ revision }: { revision: BabyEvent }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const dispatch = useAppDispatch();

  async function discardRevision() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(dequeueRevision(revision));
  }

  return (
    <>
      <QueuedRow revision={revision} />
      <Row canWrap gap="sm" style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => dispatch(setRevisionRefused({ revision, isRefused: false }))}
          style={styles.action}
        />
        <Button
          variant="destructiveText"
          label={t('common.discard.confirm')}
          onPress={discardRevision}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.md },
  action: { flexGrow: 1 },
});
