import { groupBy, uniq } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { SkippedRow, SkipReason } from '../../domain/transfer/skippedRow';
import { spacing } from '../../theme/tokens';

const PAGE_SIZE = 20;
const MAX_EXAMPLE_COUNT = 4;

function SkippedRowGroup({ reason, rows }: { reason: SkipReason; rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;
  const examples = uniq(rows.flatMap((row) => row.value ?? [])).slice(0, MAX_EXAMPLE_COUNT);

  return (
    <Column>
      <ListRow
        title={t(`transfer.skipReason.${reason}`)}
        subtitle={examples.join(' · ') || undefined}
        value={t('transfer.number', { value: rows.length })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {isExpanded && (
        <Column gap="xs" style={styles.lines}>
          {rows.slice(0, visibleCount).map(({ fileName, line, value }, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {t('transfer.skipped.location', { fileName, line })}
              {value && ` · ${value}`}
            </Text>
          ))}
          {rows.length > visibleCount && (
            <Button
              label={t('transfer.skipped.showMore')}
              variant="text"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </Column>
      )}
    </Column>
  );
}

/** The skipped rows by reason. Each reason expands to its files and lines. */
export function SkippedRowList({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const rowsByReason = useMemo(() => groupBy(rows, (row) => row.reason), [rows]);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('transfer.skipped.title', { count: rows.length })} />
      <ListGroup>
        {uniq(rows.map((row) => row.reason)).map((reason) => (
          <SkippedRowGroup key={reason} reason={reason} rows={rowsByReason[reason]} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingBottom: spacing.md },
});
