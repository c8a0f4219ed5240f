import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorMessage } from '../../components/ErrorMessage';
import type { ErrorCode } from '../../domain/errors';
import { useBaby } from '../../hooks/useBaby';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { openTab } from '../../navigation/routes';
import { prepareExport, type LogExport } from '../../store/transfer/exportThunks';
import { ExportIntro } from './ExportIntro';
import { LogSummaryCard } from './LogSummaryCard';
import { TransferActivity } from './TransferActivity';
import { TransferFailure } from './TransferFailure';
import { ExportFrame } from './TransferFrame';
import { TransferHeading } from './TransferHeading';
import { useTransferState } from './useTransferState';

type ExportState =
  | { step: 'intro' | 'empty' }
  | { step: 'reading'; readCount: number }
  | { step: 'failed'; errorCode: ErrorCode }
  | { step: 'ready'; logExport: LogExport };

export function ExportScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const shareRequest = useRequest();
  const { state, runTask, resetState } = useTransferState<ExportState>({ step: 'intro' });

  const shareExport = ({ file }: LogExport) => shareRequest.runRequest(() => files.shareCsvFile(file));

  function exportLog() {
    void runTask(
      async ({ signal, showState }) => {
        const onProgress = (readCount: number) => showState({ step: 'reading', readCount });
        onProgress(0);
        const logExport = await dispatch(prepareExport(baby, { onProgress, signal }));
        if (!logExport) return showState({ step: 'empty' });
        showState({ step: 'ready', logExport });
        await shareExport(logExport);
      },
      (errorCode) => ({ step: 'failed', errorCode }),
    );
  }

  switch (state.step) {
    case 'intro':
      return <ExportIntro onExport={exportLog} />;
    case 'reading':
      return (
        <ExportFrame>
          <TransferActivity
            icon="tray-arrow-up"
            title={t('transfer.export.reading')}
            message={t('transfer.export.progress', { count: state.readCount })}
            onCancel={resetState}
          />
        </ExportFrame>
      );
    case 'empty':
      return (
        <ExportFrame>
          <EmptyState
            icon="tray-arrow-up"
            title={t('transfer.export.empty.title')}
            message={t('transfer.export.empty.message')}
            action={{ label: t('transfer.export.empty.action'), onPress: () => openTab('Today') }}
          />
        </ExportFrame>
      );
    case 'failed':
      return (
        <ExportFrame>
          <TransferFailure
            title={t('transfer.export.failed')}
            errorCode={state.errorCode}
            offlineMessage={t('transfer.export.offline')}
            onRetry={exportLog}
          />
        </ExportFrame>
      );
    case 'ready':
      return (
        <ExportFrame
          footer={
            <>
              {shareRequest.errorCode && <ErrorMessage message={t('transfer.export.shareFailed')} />}
              <Button
                icon="share-variant"
                label={t('transfer.export.ready.action')}
                onPress={() => shareExport(state.logExport)}
              />
            </>
          }
        >
          <TransferHeading
            icon="check"
            tone="success"
            title={t('transfer.export.ready.title')}
            message={t('transfer.export.ready.message')}
          />
          <LogSummaryCard label={state.logExport.file.name} summary={state.logExport.summary} />
        </ExportFrame>
      );
  }
}
