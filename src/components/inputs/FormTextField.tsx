import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useValidationMessage } from '../../hooks/useValidationMessage';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form. Its validation message takes precedence over `error`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values>) {
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getValidationMessage(fieldState.error) ?? error}
    />
  );
}

export function FormPasswordField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'icon'>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          color="textSecondary"
          hasBackground={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
