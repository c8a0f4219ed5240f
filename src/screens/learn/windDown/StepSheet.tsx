import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { stepSchema } from '../../../domain/windDown/windDown';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';

interface StepSheetProps {
  initialName: string;
  onSave: (name: string) => void;
  /** Absent for a new step. */
  onDelete?: () => void;
  onClose: () => void;
}

export function StepSheet({ initialName, onSave, onDelete, onClose }: StepSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: standardSchemaResolver(stepSchema), defaultValues: { name: initialName } });

  // An unchanged suggested step stays unnamed, and so keeps following the app's language.
  const submitForm = handleSubmit(({ name }) => (isDirty ? onSave(name) : onClose()));

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(onDelete ? 'learn.windDown.editStep' : 'learn.windDown.newStep')}
      canSwipeToClose={!isDirty}
      onRequestClose={requestClose}
    >
      <FormTextField
        control={control}
        name="name"
        icon="pencil-outline"
        label={t('learn.windDown.stepName')}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
      {onDelete && <Button variant="destructiveText" label={t('common.delete')} onPress={onDelete} />}
    </Sheet>
  );
}
