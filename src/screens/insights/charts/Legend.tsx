import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { applyOpacity } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useChartColors } from './useChartColors';

export function Legend({ hasGaps }: { hasGaps: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chartColors = useChartColors();
  const names = (['night', 'nap', 'target', 'gap'] as const).filter((name) => hasGaps || name !== 'gap');
  return (
    <Row aria-hidden canWrap justify="center" style={styles.legend}>
      {names.map((name) => (
        <Row key={name} gap="xs">
          <View
            style={[
              styles.swatch,
              name === 'gap' && styles.gapSwatch,
              name === 'target' && { borderWidth: 1, borderColor: applyOpacity(colors.success, 0.45) },
              { backgroundColor: chartColors[name] },
            ]}
          />
          <Text variant="caption" color="textSecondary">
            {t(`insights.legend.${name}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  gapSwatch: { height: 3 },
});
