import { useState, type PropsWithChildren } from 'react';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveBaby } from '../../store/babies/babySelectors';
import type { LogRequest } from './logRequest';
import { LogSheet } from './LogSheet';

const [LogSheetContext, useLogSheet] =
  createRequiredContext<(request: LogRequest) => void>('LogSheetContext');
export { useLogSheet };

export function LogSheetProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<LogRequest | null>(null);

  // Losing access to a baby activates another one, whose log the open form must not write to.
  const babyId = useAppSelector((state) => selectActiveBaby(state)?.id);
  const [previousBabyId, setPreviousBabyId] = useState(babyId);
  if (babyId !== previousBabyId) {
    setPreviousBabyId(babyId);
    setRequest(null);
  }

  return (
    <LogSheetContext value={setRequest}>
      {children}
      {request && <LogSheet request={request} onRequestChange={setRequest} />}
    </LogSheetContext>
  );
}
