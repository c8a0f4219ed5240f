import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FormPasswordField, FormTextField } from '../../components/inputs/FormTextField';
import { NoticeCard } from '../../components/NoticeCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { signInSchema, signUpSchema, type Credentials } from '../../domain/account/credentialsSchema';
import type { ErrorCode } from '../../domain/errors';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';

const MODES = ['signIn', 'signUp'] as const;
type Mode = (typeof MODES)[number];

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof Credentials>> = {
  emailInUse: 'email',
  wrongPassword: 'password',
  wrongCredentials: 'password',
  weakPassword: 'password',
};

export function CredentialsForm() {
  const { t, i18n } = useTranslation();
  const { auth } = useServices();
  const { runRequest, isPending, errorCode, errorMessage, clearError } = useRequest();
  const [mode, setMode] = useState<Mode>('signIn');
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const isSignUp = mode === 'signUp';
  const { control, handleSubmit, setFocus, clearErrors, trigger, getValues } = useForm<Credentials>({
    resolver: standardSchemaResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });

  const errorField = errorCode ? FIELD_BY_ERROR_CODE[errorCode] : undefined;
  const getRequestError = (field?: keyof Credentials) => (field === errorField ? errorMessage : undefined);
  const submitForm = handleSubmit((credentials) => runRequest(() => auth[mode](credentials)));

  function changeMode(nextMode: Mode) {
    setMode(nextMode);
    setResetEmail(null);
    clearErrors();
    clearError();
  }

  async function resetPassword() {
    clearErrors();
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = getValues('email').trim();
    if (await runRequest(() => auth.sendPasswordReset(email, i18n.language))) setResetEmail(email);
  }

  return (
    <>
      <SegmentedControl
        label={t('welcome.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`welcome.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {isSignUp && (
        <FormTextField
          control={control}
          name="displayName"
          label={t('welcome.displayName')}
          icon="account-outline"
          isLabelHidden
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('welcome.email')}
        icon="email-outline"
        isLabelHidden
        error={getRequestError('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t('welcome.password')}
        isLabelHidden
        hint={isSignUp ? t('welcome.passwordHint') : undefined}
        error={getRequestError('password')}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorMessage message={getRequestError()} />
      {resetEmail !== null && (
        <NoticeCard
          icon="email-check-outline"
          tone="success"
          title={t('welcome.resetSent.title')}
          message={t('welcome.resetSent.message', { email: resetEmail })}
        />
      )}
      <Button label={t(`welcome.${mode}`)} isLoading={isPending} onPress={submitForm} />
      {!isSignUp && <Button label={t('welcome.forgotPassword')} variant="text" onPress={resetPassword} />}
    </>
  );
}
