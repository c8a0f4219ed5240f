import { useTranslation } from 'react-i18next';

import { useBaby } from '../../hooks/useBaby';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportProgressBar } from './ImportProgressBar';
import { ImportQuestionStep } from './ImportQuestionStep';
import { ImportSummary } from './ImportSummary';
import { TransferActivity } from './TransferActivity';
import { TransferFailure } from './TransferFailure';
import { ImportFrame } from './TransferFrame';
import { useImportFlow } from './useImportFlow';

function ImportFlow() {
  const { t } = useTranslation();
  const { state, chooseFiles, continueDraft, runImport, cancelImport } = useImportFlow();

  switch (state.step) {
    case 'intro':
      return <ImportIntro onChooseFiles={chooseFiles} />;
    case 'reading':
      return (
        <ImportFrame>
          <TransferActivity
            icon="file-search-outline"
            title={t('transfer.reading.title')}
            message={t('transfer.reading.message')}
            onCancel={cancelImport}
          />
        </ImportFrame>
      );
    case 'failed':
      return (
        <ImportFrame>
          <TransferFailure
            title={t('transfer.import.failed')}
            errorCode={state.errorCode}
            offlineMessage={t('transfer.import.offline')}
            onRetry={() => (state.draft ? continueDraft(state.draft) : chooseFiles())}
          />
        </ImportFrame>
      );
    case 'question':
      return (
        <ImportQuestionStep
          key={state.question.id}
          question={state.question}
          onAnswer={(answer) => continueDraft(state.draft, { [state.question.id]: answer })}
          onCancel={cancelImport}
        />
      );
    case 'preview':
      return (
        <ImportPreview
          selection={state.draft}
          plan={state.plan}
          onConfirm={(summary) => runImport({ parsed: state.parsed, summary, addedCount: 0 }, state.plan)}
          onChooseFiles={chooseFiles}
        />
      );
    case 'writing':
      return <ImportProgress addedCount={state.run.addedCount} totalCount={state.run.summary.totalCount} />;
    case 'interrupted':
      return (
        <ImportFrame>
          <TransferFailure
            title={t('transfer.interrupted.title')}
            errorCode={state.errorCode}
            offlineMessage={t('transfer.interrupted.offline')}
            onRetry={() => runImport(state.run)}
          >
            <ImportProgressBar addedCount={state.run.addedCount} totalCount={state.run.summary.totalCount} />
          </TransferFailure>
        </ImportFrame>
      );
    case 'done':
      return <ImportSummary summary={state.summary} onChooseFiles={chooseFiles} />;
  }
}

/** A plan belongs to one baby, so the flow restarts when the active baby changes. */
export function ImportScreen() {
  return <ImportFlow key={useBaby().id} />;
}
