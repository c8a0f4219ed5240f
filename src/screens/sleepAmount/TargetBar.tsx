import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { AgeRule } from '../../domain/age/ageRule';
import { applyOpacity, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, SHARED_ROW_FONT_SCALE } from '../../theme/tokens';

const SCALE_MARGIN_HOURS = 4;

interface TargetBarProps {
  totalMinutes: number;
  rule: AgeRule;
}

function toPercentage(hours: number, rule: AgeRule) {
  return `${Math.min(100, (hours / (rule.totalSleepMaxH + SCALE_MARGIN_HOURS)) * 100)}%` as const;
}

/** The total sleep as a bar against the target range. */
export function TargetTrack({
  totalMinutes,
  rule,
  color = 'primary',
}: TargetBarProps & { color?: ColorName }) {
  const { colors } = useTheme();
  const targetStyle = {
    left: toPercentage(rule.totalSleepMinH, rule),
    width: toPercentage(rule.totalSleepMaxH - rule.totalSleepMinH, rule),
    backgroundColor: applyOpacity(colors.success, 0.14),
    borderColor: applyOpacity(colors.success, 0.45),
  };
  return (
    <Column justify="center" style={styles.bar}>
      <View style={[styles.track, { width: '100%', backgroundColor: colors.muted }]} />
      <View style={[styles.target, targetStyle]} />
      <View
        style={[
          styles.track,
          { width: toPercentage(totalMinutes / 60, rule), backgroundColor: colors[color] },
        ]}
      />
    </Column>
  );
}

/** A `TargetTrack` with the target written below its range. */
export function TargetBar({ totalMinutes, rule }: TargetBarProps) {
  const { t } = useTranslation();
  const { totalSleepMinH: min, totalSleepMaxH: max } = rule;
  return (
    <Column gap="xs">
      <TargetTrack totalMinutes={totalMinutes} rule={rule} />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}
        style={{ marginLeft: toPercentage(min - SCALE_MARGIN_HOURS, rule) }}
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
