import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import type { AgeRule } from '../../domain/age/ageRule';
import { getTypicalDay } from '../../domain/growth/typicalDay';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';

const APPEARANCES = {
  sky: { height: 14, nap: 'accent', track: 'plannedOnSky', icon: 'onSky' },
  active: { height: 12, nap: 'nap', track: 'borderStrong', icon: 'textSecondary' },
  past: { height: 12, nap: 'borderStrong', track: 'border', icon: 'borderStrong' },
} as const satisfies Record<string, { height: number } & Record<'nap' | 'track' | 'icon', ColorName>>;

/** The naps of a typical day, drawn to scale between the morning wake and bedtime. */
export function DayShape({ rule, variant }: { rule: AgeRule; variant: keyof typeof APPEARANCES }) {
  const { colors } = useTheme();
  const { height, nap, track, icon } = APPEARANCES[variant];
  const { napOffsets, napMinutes, bedtimeOffset } = getTypicalDay(rule);
  const toPercentage = (minutes: number) => `${(minutes / bedtimeOffset) * 100}%` as const;
  const napStyle = { height, width: toPercentage(napMinutes), backgroundColor: colors[nap] };

  return (
    <Row aria-hidden gap="sm">
      <Icon name="white-balance-sunny" size={height + 4} color={icon} />
      <Column isFlexible justify="center" style={{ height }}>
        <View style={[styles.track, { backgroundColor: colors[track] }]} />
        {napOffsets.map((offset) => (
          <View key={offset} style={[styles.nap, napStyle, { left: toPercentage(offset) }]} />
        ))}
      </Column>
      <Icon name="moon-waning-crescent" size={height + 4} color={icon} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 2, borderRadius: radii.pill },
  nap: { position: 'absolute', borderRadius: radii.pill },
});
