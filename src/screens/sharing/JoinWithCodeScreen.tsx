import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { NoticeCard } from '../../components/NoticeCard';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { INVITE_CODE_LENGTH, joinInputSchema } from '../../domain/sharing/invite';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { openTab } from '../../navigation/routes';
import { selectHasNoBaby } from '../../store/babies/babySelectors';
import { joinWithCode } from '../../store/sharing/sharingThunks';

export function JoinWithCodeScreen() {
  const { t } = useTranslation();
  const { runRequest, isPending, errorMessage, clearError } = useRequest();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isFirstBaby = useAppSelector(selectHasNoBaby);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(joinInputSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submitForm = handleSubmit(({ code }) =>
    runRequest(async (requestId) => {
      const { name } = await dispatch(joinWithCode(code, requestId));
      showToast({ message: t('sharing.join.success', { name }) });
      // With a first baby, the stack replaces this screen with Today by itself.
      if (!isFirstBaby) openTab('Today');
    }),
  );

  function changeCode(text: string) {
    clearError();
    field.onChange(text);
  }

  return (
    <Screen header={<StackHeader title={t('babySetup.joinWithCode')} />}>
      <ScreenIntro
        icon="email-heart-outline"
        title={t('sharing.join.title')}
        message={t('sharing.join.message')}
      />
      <TextField
        label={t('sharing.invite.title')}
        icon="key-outline"
        hint={t('sharing.join.hint', { length: INVITE_CODE_LENGTH })}
        error={fieldState.invalid ? t('sharing.join.invalid', { length: INVITE_CODE_LENGTH }) : errorMessage}
        value={field.value}
        onChangeText={changeCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('sharing.join.submit')} isLoading={isPending} onPress={submitForm} />
      <NoticeCard
        icon="help-circle-outline"
        tone="nap"
        title={t('sharing.join.helpTitle')}
        message={t('sharing.join.helpMessage')}
      />
    </Screen>
  );
}
