import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useNativeInputs, type DateTimePickerProps } from './nativeInputs';

interface PickerFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'min' | 'max' | 'onChange'> {
  value: string | null;
  /** Where the picker starts while `value` is empty. */
  initialValue: string;
  onClear?: () => void;
}

/** A field for one calendar date or one clock time. */
export function PickerField({
  label,
  icon,
  hint,
  error,
  value,
  initialValue,
  onClear,
  ...picker
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const { DateTimePicker } = useNativeInputs();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = (text: string) =>
    picker.mode === 'date' ? formatDate(text, 'withYear') : formatClockTime(text);
  const valueText = value ? formatValue(value) : t('common.choose');

  function togglePicker() {
    Keyboard.dismiss();
    // The inline picker of iOS reports only changes, so the value that it starts on counts as picked.
    if (!value && Platform.OS === 'ios') picker.onChange(initialValue);
    setIsOpen(!isOpen);
  }

  function clearValue() {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <FieldFrame
      label={label}
      icon={icon}
      hint={hint}
      error={error}
      isActive={isOpen}
      picker={
        isOpen && (
          <DateTimePicker
            {...picker}
            label={label}
            value={value || initialValue}
            onClose={() => setIsOpen(false)}
          />
        )
      }
    >
      <Touchable
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.value}
      >
        <Text variant={value ? 'bodyStrong' : 'body'} color={value ? 'text' : 'textSecondary'}>
          {valueText}
        </Text>
      </Touchable>
      {onClear && Boolean(value) && (
        <IconButton
          icon="close"
          label={t('common.clear', { label })}
          color="textSecondary"
          hasBackground={false}
          onPress={clearValue}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
