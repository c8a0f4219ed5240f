import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { Column } from '../Layout';
import { useToast } from './ToastProvider';

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

const [SheetRegistryContext, useSheetRegistry] = createRequiredContext<RegisterSheet>('SheetRegistryContext');
export { useSheetRegistry };

const IsSheetOpenContext = createContext(false);

export function useIsSheetOpen(): boolean {
  return use(IsSheetOpenContext);
}

/** Hosts sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  const showToast = useToast();
  const registerSheet = useCallback(() => {
    // A toast from the previous action would cover the sheet's controls.
    showToast(null);
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [showToast]);

  return (
    <SheetRegistryContext value={registerSheet}>
      <BottomSheetModalProvider>
        <Column isFlexible collapsable={false} aria-hidden={openCount > 0}>
          <IsSheetOpenContext value={openCount > 0}>{children}</IsSheetOpenContext>
        </Column>
      </BottomSheetModalProvider>
    </SheetRegistryContext>
  );
}
