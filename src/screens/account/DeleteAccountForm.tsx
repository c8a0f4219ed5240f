import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FormPasswordField } from '../../components/inputs/FormTextField';
import { useConfirmation } from '../../components/overlays/DialogProvider';
import { SectionHeader } from '../../components/SectionHeader';
import { signInSchema } from '../../domain/account/credentialsSchema';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAccount } from '../../store/account/accountThunks';
import { selectSessionUser } from '../../store/runtime/runtimeSlice';

const formSchema = signInSchema.pick({ password: true });

export function DeleteAccountForm() {
  const { t } = useTranslation();
  const { runRequest, isPending, errorCode, errorMessage } = useRequest();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const user = useAppSelector(selectSessionUser);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { password: '' },
  });
  // The address is known here, so `wrongCredentials` also means a wrong password.
  const isPasswordWrong = errorCode === 'wrongPassword' || errorCode === 'wrongCredentials';

  const submitForm = handleSubmit(async ({ password }) => {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deleteForever'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest((requestId) => dispatch(deleteAccount(password, requestId)));
  });

  return (
    <>
      <SectionHeader title={t('account.deletion.passwordTitle')} subtitle={user?.email} />
      <FormPasswordField
        control={control}
        name="password"
        label={t('welcome.password')}
        isLabelHidden
        error={isPasswordWrong ? t('errors.wrongPassword') : undefined}
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorMessage message={isPasswordWrong ? undefined : errorMessage} />
      <Button
        label={t('account.deletion.submit')}
        variant="destructive"
        icon="trash-can-outline"
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );
}
