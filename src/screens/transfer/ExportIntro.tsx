import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InfoList } from '../../components/InfoList';
import { useBaby } from '../../hooks/useBaby';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';
import { OfflineNotice } from './OfflineNotice';
import { ExportFrame } from './TransferFrame';
import { TransferHeading } from './TransferHeading';

const FACTS = [
  { key: 'contents', icon: 'format-list-bulleted', tone: 'nap' },
  { key: 'spreadsheet', icon: 'table-large', tone: 'diaper' },
  { key: 'backup', icon: 'backup-restore', tone: 'feeding' },
] as const;

export function ExportIntro({ onExport }: { onExport: () => void }) {
  const { t } = useTranslation();
  const { name } = useBaby();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <ExportFrame
      footer={
        <Button
          icon="tray-arrow-up"
          label={t('transfer.export.action')}
          isDisabled={!isOnline}
          onPress={onExport}
        />
      }
    >
      <TransferHeading
        icon="tray-arrow-up"
        title={t('transfer.export.heading')}
        message={t('transfer.export.message', { name })}
      />
      <OfflineNotice message={t('transfer.export.offline')} />
      <InfoList
        items={FACTS}
        getText={(key) => ({
          title: t(`transfer.export.${key}.title`),
          subtitle: t(`transfer.export.${key}.message`),
        })}
      />
    </ExportFrame>
  );
}
