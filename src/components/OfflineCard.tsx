import { useTranslation } from 'react-i18next';

import { NoticeCard } from './NoticeCard';

export function OfflineCard({ message }: { message: string }) {
  const { t } = useTranslation();
  return <NoticeCard icon="cloud-off-outline" tone="neutral" title={t('errors.offline')} message={message} />;
}
