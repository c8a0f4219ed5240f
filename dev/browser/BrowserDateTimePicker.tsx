import type { DateTimePickerProps } from '../../src/components/inputs/nativeInputs';
import { useTheme } from '../../src/theme/theme';
import { fontFamilies, radii, spacing } from '../../src/theme/tokens';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      autoFocus
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={min}
      max={max}
      onChange={({ target }) => target.value && target.checkValidity() && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        colorScheme: scheme,
        padding: spacing.md,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radii.field,
        font: `17px ${fontFamilies.semibold}`,
      }}
    />
  );
}
