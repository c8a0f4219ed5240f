import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Moon } from './Moon';
import { NightSky } from './NightSky';
import { Waves } from './Waves';

/** The moon over waves, as the `banner` of a screen. */
export function SkyBanner({ height, children }: PropsWithChildren<{ height: number }>) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View>
      {isFocused && <StatusBar style="light" />}
      <NightSky slant={0} style={{ height, paddingTop: height * 0.06, alignItems: 'center' }}>
        <Moon hasHalo size={height * 0.66} />
      </NightSky>
      <Waves height={height * 0.3} frontColor={colors.background} />
      {children}
    </View>
  );
}
