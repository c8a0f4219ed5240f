import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { MoonIllustration } from './illustrations/MoonIllustration';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: Action;
}

/** The empty, error, offline or locked state of a screen: an illustration, one sentence and one action. */
export function EmptyState({ icon, title, message, action, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <MoonIllustration icon={icon} />
      <Column gap="sm">
        {title !== undefined && (
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  actions: { minWidth: 220, maxWidth: '100%' },
});
