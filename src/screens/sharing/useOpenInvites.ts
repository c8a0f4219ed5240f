import { unionBy } from 'es-toolkit/array';
import { useEffect, useState } from 'react';

import { getInviteStatus, type Invite } from '../../domain/sharing/invite';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow } from '../../store/runtime/runtimeSlice';

/** Subscribes to a baby's open invites, oldest first. `invites` is undefined until the first snapshot. */
export function useOpenInvites(babyId: string) {
  const { sharing } = useServices();
  const now = useAppSelector(selectNow);
  const [invites, setInvites] = useState<Invite[]>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    return sharing.subscribeToInvites(babyId, { onValue: setInvites, onError: () => setHasFailed(true) });
  }, [sharing, babyId, hasFailed]);

  return {
    invites: invites
      ?.filter((invite) => getInviteStatus(invite, now) === 'open')
      .sort((first, second) => first.expiresAt - second.expiresAt),
    hasFailed,
    retrySubscription: () => setHasFailed(false),
    /** Shows a new invite without waiting for its snapshot. */
    addInvite: (invite: Invite) =>
      setInvites((current = []) => unionBy(current, [invite], ({ code }) => code)),
  };
}
