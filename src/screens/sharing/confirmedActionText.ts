import type { TFunction } from 'i18next';

/** Returns the text props of a `ConfirmedRequestButton`. `name` is that of the affected member or baby. */
export function getConfirmedActionText(t: TFunction, action: 'transfer' | 'remove' | 'leave', name: string) {
  return {
    label: t(`sharing.${action}.label`, { name }),
    dialog: {
      title: t(`sharing.${action}.title`, { name }),
      message: t(`sharing.${action}.message`, { name }),
      confirmLabel: t(`sharing.${action}.confirm`),
      isDestructive: action !== 'transfer',
    },
    successMessage: t(`sharing.${action}.success`, { name }),
  };
}
