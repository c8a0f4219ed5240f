import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/screen/Screen';
import type { HistoryFilter } from '../../domain/history/historyItems';
import { useBaby } from '../../hooks/useBaby';
import { useAppDispatch } from '../../hooks/useStore';
import { clearOlderLogs } from '../../store/history/historySlice';
import { BabyTabHeader } from '../babySwitcher/BabyTabHeader';
import { SyncChip } from '../sync/SyncChip';
import { FilterChips } from './FilterChips';
import { HistoryList } from './HistoryList';

export function HistoryScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const [filter, setFilter] = useState<HistoryFilter>('all');

  // Sync does not report imported events that predate the cache, so each visit fetches older days anew.
  useFocusEffect(useCallback(() => () => void dispatch(clearOlderLogs()), [dispatch]));

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BabyTabHeader title={t('common.tabs.History')} trailing={<SyncChip />} />
          <FilterChips value={filter} onChange={setFilter} />
        </>
      }
    >
      <HistoryList key={`${baby.id}:${filter}`} filter={filter} />
    </Screen>
  );
}
