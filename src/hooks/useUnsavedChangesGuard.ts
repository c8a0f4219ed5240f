import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks before a back button or the back gesture closes a screen that has unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
