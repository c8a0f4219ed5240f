import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/DialogProvider';
import { useAppStore } from '../../hooks/useStore';
import { signOut } from '../../store/account/accountThunks';
import { selectOutboxEntries } from '../../store/events/eventSelectors';

/** Returns a function that signs out, after a warning if the outbox has entries. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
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
    if (isConfirmed) await store.dispatch(signOut());
  };
}
