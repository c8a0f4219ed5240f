import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Moon } from './Moon';
import { NightSky } from './NightSky';
import { Waves } from './Waves';

/** The app's mark in a circle, with a badge that shows the subject. */
export function MoonIllustration({ icon }: { icon: IconName }) {
  const { colors, tints } = useTheme();
  const size = useIsCompactLayout() ? 112 : 148;
  const badgeSize = size * 0.4;
  return (
    <View aria-hidden>
      <NightSky style={[styles.sky, { width: size, height: size }]}>
        <Moon hasHalo size={size * 0.8} />
        <Waves height={size * 0.4} frontColor={colors.wave} />
      </NightSky>
      <Column
        align="center"
        justify="center"
        style={[
          styles.badge,
          { width: badgeSize, height: badgeSize, backgroundColor: tints.nap, borderColor: colors.background },
        ]}
      >
        <Icon name={icon} size={badgeSize * 0.45} color="primary" />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', borderRadius: radii.pill },
  badge: { position: 'absolute', right: -8, bottom: -4, borderWidth: 4, borderRadius: radii.pill },
});
