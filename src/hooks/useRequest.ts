import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type ErrorCode } from '../domain/errors';
import { useServices } from './useServices';

/**
 * Tracks one asynchronous user action. A call during a pending one is ignored, and `requestId` stays the
 * same until the action succeeds, so that the server can recognize a retry.
 */
export function useRequest() {
  const { t } = useTranslation();
  const { device } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const isPendingRef = useRef(false);
  const requestIdRef = useRef<string | null>(null);

  /** Resolves to true when `action` succeeded. */
  async function runRequest(action: (requestId: string) => Promise<unknown>): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    requestIdRef.current ??= device.createId();
    setIsPending(true);
    setErrorCode(null);
    try {
      await action(requestIdRef.current);
      requestIdRef.current = null;
      return true;
    } catch (error) {
      setErrorCode(getErrorCode(error));
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    runRequest,
    isPending,
    errorCode,
    errorMessage: errorCode ? t(`errors.${errorCode}`) : undefined,
    clearError: () => setErrorCode(null),
  };
}
