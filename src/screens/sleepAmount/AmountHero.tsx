import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SkyBadge } from '../../components/SkyBadge';
import { SkyCard } from '../../components/SkyCard';
import { Text } from '../../components/Text';
import type { SleepAmount } from '../../domain/amount/sleepAmount';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/theme';
import { radii, SHARED_ROW_FONT_SCALE, spacing } from '../../theme/tokens';
import { DIAL_COLORS, DIAL_SIZE, SleepDial } from './SleepDial';
import { STATUS_APPEARANCE } from './statusAppearance';

export function AmountHero({ amount }: { amount: SleepAmount }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { colors } = useTheme();
  const parts = [
    { kind: 'night', minutes: amount.nightMinutes },
    { kind: 'nap', minutes: amount.napMinutes },
  ] as const;

  const figures = parts.map(({ kind, minutes }) => (
    <Row key={kind} accessible gap="sm" align="stretch">
      <View style={[styles.swatch, { backgroundColor: colors[DIAL_COLORS[kind]] }]} />
      <Column>
        <Text variant="caption" color="onSkySecondary" maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}>
          {t(`sleepAmount.part.${kind}`)}
        </Text>
        <Text variant="subheading" color="onSky" maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}>
          {formatDuration(minutes)}
        </Text>
      </Column>
    </Row>
  ));

  return (
    <SkyCard figures={figures}>
      <View style={styles.dial}>
        <SleepDial interval={amount.interval} />
        <Column align="center" justify="space-between" style={[StyleSheet.absoluteFill, styles.face]}>
          <Icon name="moon-waning-crescent" size={16} color="onSkySecondary" />
          <Column accessible align="center" gap="xs">
            <Text variant="overline" color="onSkySecondary" maxFontSizeMultiplier={1}>
              {t('sleepAmount.dialLabel')}
            </Text>
            <Text variant="title" color="onSky" maxFontSizeMultiplier={1}>
              {formatDuration(amount.totalMinutes)}
            </Text>
            <SkyBadge
              label={t(`sleepAmount.status.${amount.status}`)}
              {...STATUS_APPEARANCE[amount.status]}
            />
          </Column>
          <Icon name="white-balance-sunny" size={16} color="accent" />
        </Column>
      </View>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', width: DIAL_SIZE, height: DIAL_SIZE, marginVertical: spacing.md },
  face: { paddingVertical: spacing.xxl },
  swatch: { width: 6, marginVertical: spacing.xs, borderRadius: radii.pill },
});
