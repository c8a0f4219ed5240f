import { Portal, PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { ScrollView, TextInput } from 'react-native';

// The real sheet opens and closes on layout events, which Jest lacks. The acceptance tests run the real one.

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export function BottomSheetModal({ children }: PropsWithChildren) {
  return <Portal>{children}</Portal>;
}
