import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissNotice, selectIsNoticeDismissed } from '../../store/account/accountSlice';
import { selectToday } from '../../store/babies/babySelectors';
import { selectIsLogLoaded } from '../../store/events/eventSelectors';
import { selectHasStorageFailure } from '../../store/runtime/runtimeSlice';
import { selectIsOffline, selectRefusedRevisions } from '../../store/sync/syncSelectors';
import { setIsSyncSheetOpen } from '../../store/sync/syncStatusSlice';
import { defineNotice, type Notice } from '../today/notices/notice';

function RefusedWritesCard({ subject: count }: { subject: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <NoticeCard
      icon="cloud-alert"
      tone="error"
      title={t('sync.refused.title', { count })}
      message={t('sync.refused.message', { count })}
      onPress={() => dispatch(setIsSyncSheetOpen(true))}
    />
  );
}

function StorageFailureCard({ subject: noticeId }: { subject: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <NoticeCard
      icon="content-save-alert-outline"
      tone="error"
      title={t('sync.storage.title')}
      message={t('sync.storage.message')}
      onDismiss={() => dispatch(dismissNotice(noticeId))}
    />
  );
}

function LogNotLoadedCard() {
  const { t } = useTranslation();
  return (
    <NoticeCard
      icon="cloud-download-outline"
      title={t('sync.notLoaded.title')}
      message={t('sync.notLoaded.message')}
    />
  );
}

export const syncNotices: Notice[] = [
  defineNotice((state) => selectRefusedRevisions(state).length || null, RefusedWritesCard),
  defineNotice((state, baby) => {
    if (!selectHasStorageFailure(state)) return null;
    const noticeId = `storageFailure:${selectToday(state, baby)}`;
    return selectIsNoticeDismissed(state, noticeId) ? null : noticeId;
  }, StorageFailureCard),
  {
    selectIsActive: (state, baby) => selectIsOffline(state) && !selectIsLogLoaded(state, baby),
    Card: LogNotLoadedCard,
  },
];
