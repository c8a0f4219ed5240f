import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';
import { useOverlayTitle } from './useOverlayTitle';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface DialogProps extends DialogOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { titleRef, focusTitle } = useOverlayTitle(title);
  const cancelDialog = () => onAnswer(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onShow={focusTitle}
      onRequestClose={cancelDialog}
    >
      <ScrollView style={{ backgroundColor: colors.backdrop }} contentContainerStyle={styles.backdrop}>
        {/* A flattened view would not receive VoiceOver's escape gesture from its children. */}
        <Card collapsable={false} onAccessibilityEscape={cancelDialog} style={styles.dialog}>
          <Text ref={titleRef} accessible role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <Column gap="xs" style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="text"
                style={styles.cancel}
                onPress={cancelDialog}
              />
            )}
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
  dialog: { width: '100%', maxWidth: 380, padding: spacing.xl, borderRadius: radii.hero },
  cancel: { marginBottom: -spacing.sm },
  actions: { marginTop: spacing.sm },
});
