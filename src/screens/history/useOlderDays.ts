import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryFilter } from '../../domain/history/historyItems';
import { useBaby } from '../../hooks/useBaby';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHistoryStatus, selectOlderLog } from '../../store/history/historySelectors';
import { loadOlderPage } from '../../store/history/historyThunks';

/** Loads one older page after another for as long as the calling component is mounted. */
export function useOlderDays(filter: HistoryFilter) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const isFocused = useIsFocused();
  const status = useAppSelector((state) => selectHistoryStatus(state, baby, filter));
  const log = useAppSelector((state) => selectOlderLog(state, baby, filter));

  useEffect(() => {
    if (isFocused && status === 'idle') void dispatch(loadOlderPage(baby, filter));
  }, [dispatch, baby, filter, isFocused, status, log]);

  return {
    status,
    errorMessage: t(`errors.${log?.errorCode ?? 'unknown'}`),
    retryAction: { label: t('common.retry'), onPress: () => void dispatch(loadOlderPage(baby, filter)) },
  };
}
