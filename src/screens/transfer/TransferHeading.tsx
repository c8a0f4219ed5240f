import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { applyOpacity, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

interface TransferHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Introduces a step. It announces `title`, because steps replace each other without navigation. */
export function TransferHeading({ icon, tone = 'nap', title, message }: TransferHeadingProps) {
  const { colors } = useTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column gap="sm" align="center" style={styles.heading}>
      <Column
        align="center"
        justify="center"
        style={[styles.circle, { backgroundColor: applyOpacity(colors[tone], 0.13) }]}
      >
        <Icon name={icon} size={38} color={tone} />
      </Column>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  circle: { width: 76, height: 76, marginBottom: spacing.xs, borderRadius: radii.pill },
});
