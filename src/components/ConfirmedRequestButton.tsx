import { useRequest } from '../hooks/useRequest';
import { Button, type ButtonVariant } from './Button';
import { ErrorMessage } from './ErrorMessage';
import type { IconName } from './Icon';
import type { DialogOptions } from './overlays/Dialog';
import { useConfirmation } from './overlays/DialogProvider';
import { useToast } from './overlays/ToastProvider';

export interface ConfirmedRequestButtonProps {
  label: string;
  variant: ButtonVariant;
  icon?: IconName;
  dialog: DialogOptions;
  sendRequest: (requestId: string) => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
}

/** A button that asks for confirmation, sends a request and shows its outcome. */
export function ConfirmedRequestButton({
  dialog,
  sendRequest,
  successMessage,
  onSuccess,
  ...button
}: ConfirmedRequestButtonProps) {
  const { runRequest, isPending, errorMessage } = useRequest();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function handlePress() {
    if (!(await requestConfirmation(dialog))) return;
    if (!(await runRequest(sendRequest))) return;
    showToast({ message: successMessage });
    onSuccess?.();
  }

  return (
    <>
      <Button {...button} isLoading={isPending} onPress={handlePress} />
      <ErrorMessage message={errorMessage} />
    </>
  );
}
