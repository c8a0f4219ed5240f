import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, VirtualizedList } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { getListItem, type ChunkedList } from '../../domain/history/chunkedList';
import type { HistoryFilter, HistoryItem } from '../../domain/history/historyItems';
import { useBabySelector } from '../../hooks/useBaby';
import { selectHistoryItems } from '../../store/history/historySelectors';
import { useTheme } from '../../theme/theme';
import { contentColumn, radii, spacing } from '../../theme/tokens';
import { useLogSheet } from '../log/LogSheetProvider';
import { DayHeader } from './DayHeader';
import { EmptyHistory } from './EmptyHistory';
import { EntryRow } from './EntryRow';
import { HistoryEnd } from './HistoryEnd';

const ADD_BUTTON_SIZE = 56;

/** Unlike a list footer, the last item is mounted only near the viewport, which is when it loads older days. */
const END_ITEM = { type: 'end', id: 'end' } as const;

type ListItem = HistoryItem | typeof END_ITEM;

function getItemCount({ itemCount }: ChunkedList<HistoryItem>): number {
  return itemCount === 0 ? 0 : itemCount + 1;
}

function getItem(list: ChunkedList<HistoryItem>, index: number): ListItem {
  return getListItem(list, index) ?? END_ITEM;
}

function getItemKey(item: ListItem): string {
  return item.type === 'day' ? item.date : item.id;
}

export function HistoryList({ filter }: { filter: HistoryFilter }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const openLogSheet = useLogSheet();
  const data = useBabySelector((state, baby) => selectHistoryItems(state, baby, filter));
  const hasItems = getItemCount(data) > 0;
  const addEntry = () => openLogSheet({ type: filter === 'all' ? 'sleep' : filter });

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (item.type === 'end') return <HistoryEnd filter={filter} />;
      return item.type === 'day' ? <DayHeader day={item} filter={filter} /> : <EntryRow entry={item} />;
    },
    [filter],
  );

  return (
    <>
      <VirtualizedList
        data={data}
        getItem={getItem}
        getItemCount={getItemCount}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={12}
        windowSize={7}
        ListEmptyComponent={<EmptyHistory filter={filter} onAdd={addEntry} />}
        contentContainerStyle={[styles.content, hasItems && styles.aboveAddButton]}
      />
      {hasItems && (
        <Touchable
          aria-label={t('history.add')}
          onPress={addEntry}
          style={[styles.addButton, { backgroundColor: colors.primary, boxShadow: shadows.floating }]}
        >
          <Icon name="plus" size={28} color="onPrimary" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1 },
  aboveAddButton: { paddingBottom: ADD_BUTTON_SIZE + spacing.xxl },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
