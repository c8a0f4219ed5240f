import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../hooks/useServices';
import type { Session } from '../store/session/openSession';
import { startSessions } from '../store/session/startSessions';

/** Provides the current session's store, and remounts `children` when the user changes. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [session, setSession] = useState<Session>();

  useEffect(() => {
    const stopSessions = startSessions(services, setSession);
    return () => void stopSessions();
  }, [services]);

  if (!session) return null;
  return (
    <Provider key={session.user?.id} store={session.store}>
      {children}
    </Provider>
  );
}
