import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useConfirmation } from '../../components/overlays/DialogProvider';
import { ImportProgressBar, type ProgressProps } from './ImportProgressBar';
import { OfflineNotice } from './OfflineNotice';
import { ImportFrame } from './TransferFrame';

/** Leaving the screen stops the import, so it asks first. */
export function ImportProgress(progress: ProgressProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('transfer.stop.title'),
      message: t('transfer.stop.message'),
      confirmLabel: t('transfer.stop.confirm'),
      cancelLabel: t('transfer.stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <ImportFrame>
      <OfflineNotice message={t('transfer.import.offline')} />
      <EmptyState
        icon="tray-arrow-down"
        title={t('transfer.writing.title')}
        message={t('transfer.writing.message')}
      >
        <ImportProgressBar {...progress} />
      </EmptyState>
    </ImportFrame>
  );
}
