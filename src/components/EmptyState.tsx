import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { spacing } from '../theme/tokens';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { MoonIllustration } from './illustrations/MoonIllustration';
import { IntroText } from './IntroText';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: Action;
}

/** The empty, error, offline or locked state of a screen: an illustration, one sentence and one action. */
export function EmptyState({ icon, title, message, action, children }: PropsWithChildren<EmptyStateProps>) {
  const gap = useIsCompactLayout() ? 'lg' : 'xl';
  return (
    <Column
      gap={gap}
      align="center"
      justify="center"
      style={[styles.container, { paddingVertical: spacing[gap] }]}
    >
      <MoonIllustration icon={icon} />
      <IntroText title={title} titleVariant="heading" message={message} />
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg },
  actions: { minWidth: 220, maxWidth: '100%' },
});
