import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { AgeRule } from '../../domain/age/ageRule';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';

const SCALE_MARGIN_HOURS = 4;

/** The total sleep as a bar against the target range. */
export function TargetBar({ totalMinutes, rule }: { totalMinutes: number; rule: AgeRule }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { totalSleepMinH: min, totalSleepMaxH: max } = rule;
  const scaleHours = max + SCALE_MARGIN_HOURS;
  const toPercentage = (hours: number) => `${Math.min(100, (hours / scaleHours) * 100)}%` as const;
  const targetStyle = {
    left: toPercentage(min),
    width: toPercentage(max - min),
    backgroundColor: applyOpacity(colors.success, 0.14),
    borderColor: applyOpacity(colors.success, 0.45),
  };

  return (
    <Column gap="xs">
      <Column justify="center" style={styles.bar}>
        <View style={[styles.track, { width: '100%', backgroundColor: colors.muted }]} />
        <View style={[styles.target, targetStyle]} />
        <View
          style={[styles.track, { width: toPercentage(totalMinutes / 60), backgroundColor: colors.primary }]}
        />
      </Column>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={{ marginLeft: toPercentage(min - SCALE_MARGIN_HOURS) }}
      >
        {t('sleepAmount.target', { min, max })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 20 },
  track: { position: 'absolute', height: 10, borderRadius: radii.pill },
  target: { position: 'absolute', height: 20, borderRadius: 6, borderWidth: 1 },
});
