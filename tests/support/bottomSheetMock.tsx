import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { ScrollView, TextInput } from 'react-native';

// The real sheet opens and closes on layout events, which Jest lacks. The acceptance tests run the real one.

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

type ModalProps = PropsWithChildren<{ onChange: (snapIndex: number) => void }>;

function OpenSheet({ onChange, children }: ModalProps) {
  const reportOpened = useEffectEvent(() => onChange(0));
  useEffect(() => reportOpened(), []);
  return children;
}

export function BottomSheetModal({ onChange, children }: ModalProps) {
  return (
    <Portal>
      <OpenSheet onChange={onChange}>{children}</OpenSheet>
    </Portal>
  );
}
