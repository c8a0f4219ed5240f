import { useEffect, useRef, useState } from 'react';

import { getErrorCode, type ErrorCode } from '../../domain/errors';
import { throwIfAborted } from '../../store/transfer/fetchLog';

export interface TaskContext<State> {
  signal: AbortSignal;
  /** Throws once the task is aborted, so that a stale task ends without changing the screen. */
  showState: (state: State) => void;
}

/** The state of a screen that runs one long task at a time. Leaving the screen aborts the task. */
export function useTransferState<State>(initialState: State) {
  const [state, setState] = useState(initialState);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Ignores a call while a task is running, such as the second half of a double tap. */
  async function runTask(
    task: (context: TaskContext<State>) => Promise<void>,
    getFailedState: (errorCode: ErrorCode, current: State) => State,
  ) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function showState(nextState: State) {
      throwIfAborted(signal);
      setState(nextState);
    }
    try {
      await task({ signal, showState });
    } catch (error) {
      if (!signal.aborted) setState((current) => getFailedState(getErrorCode(error), current));
    }
    if (!signal.aborted) controllerRef.current = null;
  }

  function resetState() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(initialState);
  }

  return { state, runTask, resetState };
}
