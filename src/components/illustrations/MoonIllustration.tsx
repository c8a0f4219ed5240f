import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Moon } from './Moon';
import { NightSky } from './NightSky';
import { Waves } from './Waves';

const SIZE = 148;

/** The app's mark in a circle, with a badge that shows the subject. */
export function MoonIllustration({ icon }: { icon: IconName }) {
  const { colors, tints } = useTheme();
  return (
    <View aria-hidden>
      <NightSky style={styles.sky}>
        <Moon hasHalo size={120} />
        <Waves height={58} frontColor={colors.wave} />
      </NightSky>
      <Column
        align="center"
        justify="center"
        style={[styles.badge, { backgroundColor: tints.nap, borderColor: colors.background }]}
      >
        <Icon name={icon} size={26} color="primary" />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { width: SIZE, height: SIZE, alignItems: 'center', borderRadius: SIZE / 2 },
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -4,
    width: 58,
    height: 58,
    borderWidth: 4,
    borderRadius: radii.pill,
  },
});
