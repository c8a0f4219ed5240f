import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';

export function OfflineNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;
  return <NoticeCard icon="cloud-off-outline" title={t('errors.offline')} message={message} />;
}
