import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { LogSummary } from '../../domain/transfer/logSummary';
import { useBaby } from '../../hooks/useBaby';
import { openTab } from '../../navigation/routes';
import { LogSummaryCard } from './LogSummaryCard';
import { ImportFrame } from './TransferFrame';
import { TransferHeading } from './TransferHeading';

interface ImportSummaryProps {
  summary: LogSummary;
  onChooseFiles: () => void;
}

export function ImportSummary({ summary, onChooseFiles }: ImportSummaryProps) {
  const { t } = useTranslation();
  const { name } = useBaby();
  return (
    <ImportFrame
      footer={
        <>
          <Button label={t('transfer.done.action')} onPress={() => openTab('Today')} />
          <Button label={t('transfer.done.importMore')} variant="text" onPress={onChooseFiles} />
        </>
      }
    >
      <TransferHeading
        icon="check"
        tone="success"
        title={t('transfer.done.title')}
        message={t('transfer.done.message')}
      />
      <LogSummaryCard label={t('transfer.done.label', { name })} summary={summary} />
    </ImportFrame>
  );
}
