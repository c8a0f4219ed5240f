import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { getZoneCity } from '../../domain/time/zonedTime';
import { FORMAT_NAMES } from '../../domain/transfer/formats/layout';
import type { ImportSelection, ImportTable } from '../../domain/transfer/importFile';
import type { LogSummary } from '../../domain/transfer/logSummary';
import type { ImportPlan } from '../../domain/transfer/planImport';
import { useBaby } from '../../hooks/useBaby';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';
import { ImportNotices } from './ImportNotices';
import { LogSummaryCard } from './LogSummaryCard';
import { OfflineNotice } from './OfflineNotice';
import { SkippedRowList } from './SkippedRowList';
import { ImportFrame } from './TransferFrame';
import { TransferHeading } from './TransferHeading';

function FileList({ tables, plan }: { tables: ImportTable[]; plan: ImportPlan }) {
  const { t } = useTranslation();
  const { timeZone } = useBaby();
  if (tables.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('transfer.preview.files', { count: tables.length })}
        subtitle={t('transfer.preview.timeZone', { city: getZoneCity(timeZone) })}
      />
      <ListGroup>
        {tables.map(({ fileName, layout, records }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="file-check-outline" tone="success" />}
            title={fileName}
            subtitle={t('transfer.preview.rows', { app: FORMAT_NAMES[layout.format], count: records.length })}
          />
        ))}
        {plan.existingCount > 0 && (
          <ListRow
            leading={<IconTile icon="check-all" tone="neutral" />}
            title={t('transfer.preview.existing', { count: plan.existingCount })}
            subtitle={t('transfer.preview.existingDetail')}
          />
        )}
        {plan.mergedCount > 0 && (
          <ListRow
            leading={<IconTile icon="call-merge" tone="nap" />}
            title={t('transfer.preview.merged', { count: plan.mergedCount })}
            subtitle={t('transfer.preview.mergedDetail')}
          />
        )}
      </ListGroup>
    </>
  );
}

function NoEntriesHeading({ isAlreadyLogged }: { isAlreadyLogged: boolean }) {
  const { t } = useTranslation();
  const { name } = useBaby();
  const key = isAlreadyLogged ? 'nothingNew' : 'nothingFound';
  return (
    <TransferHeading
      icon={isAlreadyLogged ? 'check-all' : 'file-search-outline'}
      title={t(`transfer.preview.${key}.title`)}
      message={t(`transfer.preview.${key}.message`, { name })}
    />
  );
}

interface ImportPreviewProps {
  selection: ImportSelection;
  plan: ImportPlan;
  onConfirm: (summary: LogSummary) => void;
  onChooseFiles: () => void;
}

export function ImportPreview({ selection, plan, onConfirm, onChooseFiles }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { name } = useBaby();
  const isOnline = useAppSelector(selectIsOnline);
  const { summary } = plan;
  return (
    <ImportFrame
      footer={
        <>
          {summary && (
            <Button
              label={t('transfer.preview.action', { count: summary.totalCount })}
              isDisabled={!isOnline}
              onPress={() => onConfirm(summary)}
            />
          )}
          <Button
            label={t('transfer.preview.chooseOthers')}
            variant={summary ? 'text' : 'primary'}
            onPress={onChooseFiles}
          />
        </>
      }
    >
      {summary ? (
        <>
          <OfflineNotice message={t('transfer.import.offline')} />
          <LogSummaryCard label={t('transfer.preview.label', { name })} summary={summary} />
        </>
      ) : (
        <NoEntriesHeading isAlreadyLogged={plan.existingCount > 0} />
      )}
      <ImportNotices plan={plan} refusedFiles={selection.refusedFiles} />
      <FileList tables={selection.tables} plan={plan} />
      <SkippedRowList rows={plan.skippedRows} />
    </ImportFrame>
  );
}
