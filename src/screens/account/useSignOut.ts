import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/DialogProvider';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { selectOutboxEntries } from '../../store/events/eventSelectors';
import { unregisterDevice } from '../../store/notifications/unregisterDevice';

/** Returns a function that signs out, after a warning if the outbox has entries. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { auth } = useServices();
  const requestConfirmation = useConfirmation();
  const store = useAppStore();

  return async () => {
    const count = selectOutboxEntries(store.getState()).length;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('account.signOut.title', { count }),
        message: t('account.signOut.message', { count }),
        confirmLabel: t('account.signOut.confirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    // The rules let only a signed-in user remove their push token.
    await store.dispatch(unregisterDevice());
    await auth.signOut();
  };
}
