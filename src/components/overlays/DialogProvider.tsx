import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';

interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms. */
type RequestConfirmation = (options: DialogOptions) => Promise<boolean>;

interface OpenDialog extends DialogOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

const [DialogContext, useConfirmation] = createRequiredContext<RequestConfirmation>('DialogContext');
export { useConfirmation };

function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }: OpenDialog) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={{ backgroundColor: colors.backdrop }} contentContainerStyle={styles.backdrop}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading">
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
                onPress={() => onAnswer(false)}
              />
            )}
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) =>
      new Promise((resolve) => {
        function handleAnswer(isConfirmed: boolean) {
          setDialog(null);
          resolve(isConfirmed);
        }
        Keyboard.dismiss();
        setDialog({ ...options, onAnswer: handleAnswer });
      }),
    [],
  );

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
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
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.hero,
  },
  actions: { marginTop: spacing.sm },
});
