import { useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { Dialog, type DialogOptions, type DialogProps } from './Dialog';

/** Resolves to true when the user confirms. */
type RequestConfirmation = (options: DialogOptions) => Promise<boolean>;

const [DialogContext, useConfirmation] = createRequiredContext<RequestConfirmation>('DialogContext');
export { useConfirmation };

export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<DialogProps | null>(null);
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
