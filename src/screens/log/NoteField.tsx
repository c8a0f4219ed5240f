import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '../../components/inputs/TextField';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/tokens';

interface NoteFieldProps {
  value: string | null;
  maxLength: number;
  error: string | undefined;
  onChange: (note: string | null) => void;
}

/** Accepts text past `maxLength`, so that a pasted note is refused with an error and never cut silently. */
export function NoteField({ value, maxLength, error, onChange }: NoteFieldProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const length = value?.length ?? 0;
  return (
    <TextField
      label={t('log.note')}
      icon="pencil-outline"
      isLabelHidden
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={value ?? ''}
      error={error}
      onChangeText={(text) => onChange(text || null)}
      trailing={
        (length > 0 || !hasLargeText) && (
          <Text
            variant="caption"
            color={length > maxLength ? 'error' : 'textSecondary'}
            isTabular
            style={styles.counter}
          >
            {length}/{maxLength}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0, paddingRight: spacing.sm },
});
