import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ErrorCode } from '../../domain/errors';

interface TransferFailureProps {
  title: string;
  errorCode: ErrorCode;
  offlineMessage: string;
  onRetry: () => void;
}

export function TransferFailure({
  title,
  errorCode,
  offlineMessage,
  onRetry,
  children,
}: PropsWithChildren<TransferFailureProps>) {
  const { t } = useTranslation();
  const isOffline = errorCode === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      title={title}
      message={isOffline ? offlineMessage : t(`errors.${errorCode}`)}
    >
      {children}
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
