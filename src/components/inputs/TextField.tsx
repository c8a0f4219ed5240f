import { use, useState, type ReactNode, type RefCallback } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/theme';
import { fontFamilies, sizes, spacing } from '../../theme/tokens';
import { IsInSheetContext } from '../overlays/Sheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useNativeInputs, type FocusTarget } from './nativeInputs';
import { useInputColors } from './useInputColors';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Uses `label` as the placeholder, for a field whose purpose is obvious. */
  isLabelHidden?: boolean;
  trailing?: ReactNode;
  ref?: RefCallback<FocusTarget>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  isLabelHidden,
  trailing,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const { SheetTextInput } = useNativeInputs();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      icon={icon}
      hint={hint}
      error={error}
      isActive={isFocused}
    >
      <Input
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        {...inputColors}
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md + spacing.xxs,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
});
