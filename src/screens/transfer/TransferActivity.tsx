import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { useTheme } from '../../theme/theme';

interface TransferActivityProps {
  icon: IconName;
  title: string;
  message: string;
  onCancel: () => void;
}

/** Work whose total is not known in advance. */
export function TransferActivity({ onCancel, ...state }: TransferActivityProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EmptyState {...state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </EmptyState>
  );
}
