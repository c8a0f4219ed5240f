import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { NativeInputsContext, type NativeInputs } from './components/inputs/nativeInputs';
import { DialogProvider } from './components/overlays/DialogProvider';
import { ToastProvider } from './components/overlays/ToastProvider';
import { ServicesContext } from './hooks/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import { ActiveBabyProvider } from './providers/ActiveBabyProvider';
import { LanguageProvider } from './providers/LanguageProvider';
import { SessionProvider } from './providers/SessionProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import type { Services } from './services/services';
import { fontAssets } from './theme/fonts';

interface AppProps {
  services: Services;
  inputs: NativeInputs;
}

/** `children` render above the screens, with access to the store and the theme. */
export function App({ services, inputs, children }: PropsWithChildren<AppProps>) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <NativeInputsContext value={inputs}>
            <SessionProvider>
              <LanguageProvider>
                <ErrorBoundary>
                  <ThemeProvider>
                    <ActiveBabyProvider>
                      <DialogProvider>
                        <ToastProvider>
                          {(areFontsLoaded || fontError) && <AppNavigation />}
                          {children}
                        </ToastProvider>
                      </DialogProvider>
                    </ActiveBabyProvider>
                  </ThemeProvider>
                </ErrorBoundary>
              </LanguageProvider>
            </SessionProvider>
          </NativeInputsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
