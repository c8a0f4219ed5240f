import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { pick } from 'es-toolkit/object';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '../../components/overlays/ToastProvider';
import { createBabyEditSchema, type BabyInput } from '../../domain/baby/babySchema';
import { useBaby } from '../../hooks/useBaby';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { updateBaby } from '../../store/babies/babyThunks';
import { selectNow } from '../../store/runtime/runtimeSlice';

const EDITED_FIELDS = ['name', 'birthDate', 'dueDate', 'wakeTime', 'bedWindowStart', 'bedWindowEnd'] as const;

/** Edits the active baby's profile, and asks before the screen closes with unsaved changes. */
export function useBabyProfileForm() {
  const { t } = useTranslation();
  const { runRequest, isPending, errorMessage } = useRequest();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const baby = useBaby();
  const now = useAppSelector(selectNow);
  const { control, handleSubmit, reset, formState } = useForm<BabyInput>({
    resolver: standardSchemaResolver(createBabyEditSchema(now, baby.birthDate)),
    values: pick(baby, [...EDITED_FIELDS, 'timeZone']),
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  useUnsavedChangesGuard(isDirty);

  const submitForm = handleSubmit(async (values) => {
    Keyboard.dismiss();
    if (!(await runRequest(() => dispatch(updateBaby(baby.id, pick(values, EDITED_FIELDS)))))) return;
    reset(values, { keepDirtyValues: false });
    showToast({ message: t('settings.baby.saved') });
  });

  return {
    control,
    isDirty,
    submitForm,
    isPending,
    // The invalid field can be scrolled out of view.
    errorMessage: hasFieldErrors ? t('errors.invalidInput') : errorMessage,
  };
}
