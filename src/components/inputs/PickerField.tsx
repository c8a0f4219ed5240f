import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldFrame';
import type { PickerMode, PickerOptions } from './nativeInputs';
import { PickerFrame } from './PickerFrame';

interface PickerFieldProps extends FieldProps, Omit<PickerOptions, 'value'> {
  mode: PickerMode;
  value: string | null;
  /** Where the picker starts while `value` is empty. */
  initialValue: string;
  onClear?: () => void;
}

/** A field for one calendar date or one clock time. */
export function PickerField({ mode, value, initialValue, min, max, onChange, ...frame }: PickerFieldProps) {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const formatValue = (text: string) =>
    mode === 'date' ? formatDate(text, 'withYear') : formatClockTime(text);
  const valueText = value ? formatValue(value) : t('common.choose');

  return (
    <PickerFrame
      {...frame}
      hasValue={Boolean(value)}
      getPickerOptions={() => ({ value: value || initialValue, min, max, onChange })}
      renderValue={({ openMode, togglePicker }) => (
        <Touchable
          aria-label={`${frame.label}, ${valueText}`}
          aria-expanded={openMode === mode}
          onPress={() => togglePicker(mode)}
          style={styles.value}
        >
          <Text variant={value ? 'bodyStrong' : 'body'} color={value ? 'text' : 'textSecondary'}>
            {valueText}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
