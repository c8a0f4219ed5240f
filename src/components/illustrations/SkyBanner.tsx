import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/theme';
import { Moon } from './Moon';
import { NightSky } from './NightSky';
import { Waves } from './Waves';

/** The moon over waves, as the `banner` of a screen. `height` excludes the status bar. */
export function SkyBanner({ height, children }: PropsWithChildren<{ height: number }>) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View>
      {isFocused && <StatusBar style="light" />}
      <NightSky style={{ height: height + top, paddingTop: top + height * 0.06, alignItems: 'center' }}>
        <Moon hasHalo size={height * 0.66} />
      </NightSky>
      <Waves height={height * 0.3} frontColor={colors.background} />
      {children}
    </View>
  );
}
