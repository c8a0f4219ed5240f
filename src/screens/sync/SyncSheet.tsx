import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { NoticeCard } from '../../components/NoticeCard';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';
import {
  selectIsOffline,
  selectRefusedRevisions,
  selectWaitingRevisions,
} from '../../store/sync/syncSelectors';
import { setIsSyncSheetOpen } from '../../store/sync/syncStatusSlice';
import { QueuedRow, RefusedRow } from './QueuedRows';

const MAX_WAITING_ROWS = 20;

function ConnectionCard() {
  const { t } = useTranslation();
  const { events } = useServices();
  const hasNetwork = useAppSelector(selectIsOnline);
  return (
    <NoticeCard
      icon="cloud-off-outline"
      tone="neutral"
      title={t(hasNetwork ? 'sync.offline.unreachableTitle' : 'sync.offline.title')}
      message={t('sync.offline.message')}
      actions={hasNetwork ? [{ label: t('common.retry'), onPress: events.resetConnection }] : undefined}
    />
  );
}

function SyncSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const waiting = useAppSelector(selectWaitingRevisions);
  const refused = useAppSelector(selectRefusedRevisions);

  return (
    <Sheet title={t('sync.title')} onRequestClose={onClose}>
      {isOffline && <ConnectionCard />}
      {!isOffline && waiting.length + refused.length === 0 && (
        <NoticeCard
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.upToDate.title')}
          message={t('sync.upToDate.message')}
        />
      )}
      {refused.length > 0 && (
        <>
          <NoticeCard
            icon="cloud-alert"
            tone="error"
            title={t('sync.refused.title', { count: refused.length })}
            message={t('sync.refused.explanation')}
          />
          <ListGroup>
            {refused.map((revision) => (
              <RefusedRow key={revision.id} revision={revision} />
            ))}
          </ListGroup>
        </>
      )}
      {waiting.length > 0 && (
        <>
          <Text role="heading" variant="overline" color="textSecondary">
            {t('sync.waiting.title', { count: waiting.length })}
          </Text>
          <ListGroup>
            {waiting
              .slice(-MAX_WAITING_ROWS)
              .reverse()
              .map((revision) => (
                <QueuedRow key={revision.id} revision={revision} />
              ))}
          </ListGroup>
        </>
      )}
      {waiting.length > MAX_WAITING_ROWS && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('sync.waiting.more', { count: waiting.length - MAX_WAITING_ROWS })}
        </Text>
      )}
    </Sheet>
  );
}

/** Mounted once for all tabs, because several of them can open the sheet. */
export function SyncSheetHost() {
  const isOpen = useAppSelector((state) => state.syncStatus.isSheetOpen);
  const dispatch = useAppDispatch();
  return isOpen ? <SyncSheet onClose={() => dispatch(setIsSyncSheetOpen(false))} /> : null;
}
