import type { ErrorCode } from '../../domain/errors';
import { readImportFiles, type ImportSelection } from '../../domain/transfer/importFile';
import type { LogSummary } from '../../domain/transfer/logSummary';
import { parseTables, type ParsedImport } from '../../domain/transfer/parseTables';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { findQuestion, type ImportAnswers, type ImportQuestion } from '../../domain/transfer/questions';
import { useBaby } from '../../hooks/useBaby';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { prepareImport, writeImport } from '../../store/transfer/importThunks';
import { useTransferState, type TaskContext } from './useTransferState';

interface ImportDraft extends ImportSelection {
  answers: ImportAnswers;
}

/** An import that the user has confirmed. */
interface ImportRun {
  parsed: ParsedImport;
  summary: LogSummary;
  addedCount: number;
}

type ImportState =
  | { step: 'intro' }
  | { step: 'reading'; draft?: ImportDraft }
  | { step: 'failed'; draft?: ImportDraft; errorCode: ErrorCode }
  | { step: 'question'; draft: ImportDraft; question: ImportQuestion }
  | { step: 'preview'; draft: ImportDraft; parsed: ParsedImport; plan: ImportPlan }
  | { step: 'writing'; run: ImportRun }
  | { step: 'interrupted'; run: ImportRun; errorCode: ErrorCode }
  | { step: 'done'; summary: LogSummary };

type ImportContext = TaskContext<ImportState>;

function getFailedState(errorCode: ErrorCode, current: ImportState): ImportState {
  return { step: 'failed', errorCode, draft: current.step === 'reading' ? current.draft : undefined };
}

export function useImportFlow() {
  const { clock, device, files } = useServices();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const { state, runTask, resetState } = useTransferState<ImportState>({ step: 'intro' });

  async function showQuestionOrPreview(draft: ImportDraft, { signal, showState }: ImportContext) {
    const question = findQuestion(draft.tables, draft.answers);
    if (question) return showState({ step: 'question', draft, question });
    showState({ step: 'reading', draft });
    const parsed = await parseTables(draft.tables, draft.answers, baby.timeZone, clock.getNow());
    showState({ step: 'preview', draft, parsed, plan: await dispatch(prepareImport(baby, parsed, signal)) });
  }

  function chooseFiles() {
    void runTask(async (context) => {
      const pickedFiles = await files.pickFiles();
      if (pickedFiles.length === 0) return;
      context.showState({ step: 'reading' });
      await showQuestionOrPreview({ ...(await readImportFiles(pickedFiles)), answers: {} }, context);
    }, getFailedState);
  }

  function continueDraft(draft: ImportDraft, newAnswers: ImportAnswers = {}) {
    const answers = { ...draft.answers, ...newAnswers };
    void runTask((context) => showQuestionOrPreview({ ...draft, answers }, context), getFailedState);
  }

  /** Without `previewedPlan` it resumes: the log is read again, because an unanswered batch may have arrived. */
  function runImport(run: ImportRun, previewedPlan?: ImportPlan) {
    void runTask(
      async ({ signal, showState }) => {
        showState({ step: 'writing', run });
        const plan = previewedPlan ?? (await dispatch(prepareImport(baby, run.parsed, signal)));
        const earlierCount = run.summary.totalCount - (plan.summary?.totalCount ?? 0);
        const onProgress = (count: number) =>
          showState({ step: 'writing', run: { ...run, addedCount: earlierCount + count } });
        await dispatch(writeImport(plan, { onProgress, signal }));
        showState({ step: 'done', summary: run.summary });
        device.playHaptic();
      },
      (errorCode, current) => ({ step: 'interrupted', errorCode, run: 'run' in current ? current.run : run }),
    );
  }

  return { state, chooseFiles, continueDraft, runImport, cancelImport: resetState };
}
