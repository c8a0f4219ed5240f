import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { SheetProvider } from '../components/overlays/SheetProvider';
import { LogSheetProvider } from '../screens/log/LogSheetProvider';
import { NotificationRouter } from '../screens/notifications/NotificationRouter';
import { RevokedAccessDialog } from '../screens/sharing/RevokedAccessDialog';
import { useTheme } from '../theme/theme';
import { RootStack } from './RootStack';
import { navigationRef } from './routes';

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, background, surface, text, border } = colors;
    return { ...base, colors: { ...base.colors, primary, background, card: surface, text, border } };
  }, [scheme, colors]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={hideSplashScreen}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SheetProvider>
        <LogSheetProvider>
          <RootStack />
        </LogSheetProvider>
        <NotificationRouter />
      </SheetProvider>
      <RevokedAccessDialog />
    </NavigationContainer>
  );
}
