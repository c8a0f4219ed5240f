import { useEffect, useState, type PropsWithChildren } from 'react';

import { SECOND_MS } from '../../domain/time/duration';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useServices } from '../../hooks/useServices';
import { Toast, type ToastOptions } from './Toast';

const TOAST_DURATION_MS = 6 * SECOND_MS;

/** Shows a toast in place of the current one; null hides it. */
type ShowToast = (toast: ToastOptions | null) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
const [ToastInsetContext, useSetToastInset] =
  createRequiredContext<(bottomInset: number) => void>('ToastInsetContext');
export { useSetToastInset, useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [bottomInset, setBottomInset] = useState(0);

  useEffect(() => {
    if (!toast) return;
    device.announceWithPriority([toast.message, toast.detail].filter(Boolean).join('. '));
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device, toast]);

  return (
    <ToastContext value={setToast}>
      <ToastInsetContext value={setBottomInset}>{children}</ToastInsetContext>
      {toast && <Toast {...toast} bottomInset={bottomInset} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}
