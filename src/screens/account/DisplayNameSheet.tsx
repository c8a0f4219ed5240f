import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/inputs/FormTextField';
import { Sheet } from '../../components/overlays/Sheet';
import { nameSchema } from '../../domain/validation';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUserSettings } from '../../store/account/accountSelectors';
import { updateUserSettings } from '../../store/account/accountSlice';

const formSchema = z.object({ displayName: nameSchema });

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useDiscardConfirmation();
  const { displayName } = useAppSelector(selectUserSettings);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: standardSchemaResolver(formSchema), defaultValues: { displayName } });

  const submitForm = handleSubmit((values) => {
    dispatch(updateUserSettings(values));
    onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={t('account.name.title')} canSwipeToClose={!isDirty} onRequestClose={requestClose}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
