import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Shows and announces `message`; renders nothing without one. */
export function ErrorMessage({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row accessible role="alert" gap="xs" align="flex-start" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <Text variant="caption" color="error">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
});
