import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoList } from '../../components/InfoList';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { FORMAT_NAMES } from '../../domain/transfer/formats/layout';
import { MAX_FILE_MEGABYTES } from '../../domain/transfer/importFile';
import { useBaby } from '../../hooks/useBaby';
import { OfflineNotice } from './OfflineNotice';
import { ImportFrame } from './TransferFrame';
import { TransferHeading } from './TransferHeading';

const INSTRUCTIONS = [
  { key: 'export', icon: 'tray-arrow-up', tone: 'feeding' },
  { key: 'choose', icon: 'file-multiple-outline', tone: 'diaper' },
  { key: 'review', icon: 'eye-check-outline', tone: 'nap' },
] as const;

export function ImportIntro({ onChooseFiles }: { onChooseFiles: () => void }) {
  const { t } = useTranslation();
  const { name } = useBaby();
  return (
    <ImportFrame
      footer={
        <Button icon="folder-open-outline" label={t('transfer.intro.action')} onPress={onChooseFiles} />
      }
    >
      <TransferHeading
        icon="tray-arrow-down"
        title={t('transfer.intro.title')}
        message={t('transfer.intro.message', { name })}
      />
      <OfflineNotice message={t('transfer.import.offline')} />
      <Card>
        <Text role="heading" variant="overline" color="textSecondary">
          {t('transfer.intro.apps')}
        </Text>
        <Row canWrap gap="sm">
          {Object.values(FORMAT_NAMES).map((formatName) => (
            <Badge key={formatName} tone="nap" label={formatName} />
          ))}
        </Row>
      </Card>
      <InfoList
        items={INSTRUCTIONS}
        getText={(key) => ({
          title: t(`transfer.intro.${key}.title`),
          subtitle: t(`transfer.intro.${key}.message`, { limit: MAX_FILE_MEGABYTES }),
        })}
      />
    </ImportFrame>
  );
}
