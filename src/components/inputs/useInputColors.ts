import { Platform } from 'react-native';

import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

/** Returns the props that apply the theme to a text input and its keyboard. */
export function useInputColors() {
  const { colors, scheme } = useTheme();
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.textSecondary,
    // Only iOS makes the highlight translucent itself, and an opaque one hides the selected text.
    selectionColor: Platform.OS === 'ios' ? colors.primary : applyOpacity(colors.primary, 0.3),
    selectionHandleColor: colors.primary,
    cursorColor: colors.primary,
  };
}
