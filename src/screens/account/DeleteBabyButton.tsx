import { useTranslation } from 'react-i18next';

import {
  ConfirmedRequestButton,
  type ConfirmedRequestButtonProps,
} from '../../components/ConfirmedRequestButton';
import type { Baby } from '../../domain/baby/baby';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteBaby } from '../../store/babies/babyThunks';

interface DeleteBabyButtonProps extends Pick<ConfirmedRequestButtonProps, 'variant' | 'icon' | 'onSuccess'> {
  baby: Baby;
}

export function DeleteBabyButton({ baby: { id, name }, ...button }: DeleteBabyButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmedRequestButton
      {...button}
      label={t('account.deleteBaby.label', { name })}
      dialog={{
        title: t('account.deleteBaby.title', { name }),
        message: t('account.deleteBaby.message'),
        confirmLabel: t('account.deleteForever'),
        isDestructive: true,
      }}
      sendRequest={(requestId) => dispatch(deleteBaby(id, requestId))}
      successMessage={t('account.deleteBaby.success', { name })}
    />
  );
}
