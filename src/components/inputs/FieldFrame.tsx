import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { ErrorMessage } from '../ErrorMessage';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  icon: IconName;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  /** Omits the label above the box, for children that show it themselves. */
  isLabelHidden?: boolean;
  isActive?: boolean;
  picker?: ReactNode;
}

/** The box, label, hint and error that all form fields share. */
export function FieldFrame({
  label,
  icon,
  hint,
  error,
  isLabelHidden,
  isActive,
  picker,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const { colors } = useTheme();
  const validBorderColor = isActive ? colors.primary : colors.muted;
  const appearance = {
    borderColor: error ? colors.error : validBorderColor,
    backgroundColor: error || isActive ? colors.surface : colors.muted,
  };
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="textSecondary" style={styles.caption}>
          {label}
        </Text>
      )}
      <Row gap="sm" style={[styles.box, appearance]}>
        <Icon name={icon} size={20} color="textSecondary" />
        {children}
      </Row>
      <ErrorMessage message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {hint}
        </Text>
      )}
      {picker}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingLeft: spacing.md + spacing.xxs,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
  caption: { paddingHorizontal: spacing.xs },
});
