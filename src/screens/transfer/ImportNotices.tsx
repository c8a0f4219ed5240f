import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { MAX_NOTE_LENGTH } from '../../domain/events/eventSchema';
import { getCalendarDate } from '../../domain/time/zonedTime';
import { MAX_FILE_MEGABYTES, type RefusedFile } from '../../domain/transfer/importFile';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { useBaby } from '../../hooks/useBaby';

/** What the user should know before confirming: refused files, a suspicious date span and lost text. */
export function ImportNotices({ plan, refusedFiles }: { plan: ImportPlan; refusedFiles: RefusedFile[] }) {
  const { t } = useTranslation();
  const { name, birthDate, timeZone } = useBaby();
  return (
    <>
      {refusedFiles.map(({ fileName, refusal }, index) => (
        <NoticeCard
          key={index}
          icon="file-alert-outline"
          tone="error"
          title={t('transfer.preview.refused', { fileName })}
          message={t(`transfer.refusal.${refusal}`, { limit: MAX_FILE_MEGABYTES })}
        />
      ))}
      {plan.summary && getCalendarDate(plan.summary.firstTime, timeZone) < birthDate && (
        <NoticeCard
          icon="calendar-alert-outline"
          title={t('transfer.preview.beforeBirth.title')}
          message={t('transfer.preview.beforeBirth.message', { name })}
        />
      )}
      {plan.truncatedNoteCount > 0 && (
        <NoticeCard
          icon="content-cut"
          title={t('transfer.preview.truncated', { count: plan.truncatedNoteCount, limit: MAX_NOTE_LENGTH })}
        />
      )}
    </>
  );
}
