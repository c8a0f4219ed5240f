import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Moon } from '../../../components/illustrations/Moon';
import { NightSky } from '../../../components/illustrations/NightSky';
import { Waves } from '../../../components/illustrations/Waves';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/theme';
import { FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing, typography } from '../../../theme/tokens';
import { ARC_BOX } from './arcGeometry';
import { DayArc, type DayArcProps } from './DayArc';

/** The room for the headline between the arc's sides, in `ARC_BOX` units. */
const HEADLINE_WIDTH = 212;
const AVERAGE_GLYPH_WIDTH_EM = 0.56;

export interface HeroContent {
  label: string;
  headline: string;
  pill: { text: string; isAccented: boolean };
  footer: string;
  /** Without an arc the card shows the moon over waves. */
  arc?: DayArcProps;
}

/** Shrinks the display style until `headline` fits inside the arc. */
function getHeadlineStyle(headline: string, scale: number): TextStyle {
  const { fontSize, lineHeight, letterSpacing } = typography.display;
  const fontScale =
    scale * Math.min(1, HEADLINE_WIDTH / (headline.length * AVERAGE_GLYPH_WIDTH_EM * fontSize));
  return {
    fontSize: fontSize * fontScale,
    letterSpacing: letterSpacing * fontScale,
    lineHeight: lineHeight * scale,
  };
}

export function HeroCard({
  label,
  headline,
  pill,
  footer,
  arc,
  onFooterPress,
}: HeroContent & { onFooterPress: () => void }) {
  const { colors } = useTheme();
  const cardWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.lg;
  const scale = cardWidth / ARC_BOX.width;

  return (
    <NightSky style={styles.card}>
      <Column
        accessible
        role="summary"
        aria-label={`${label}, ${headline}, ${pill.text}`}
        align="center"
        justify="flex-end"
        style={{ height: ARC_BOX.height * scale, paddingBottom: 36 * scale }}
      >
        {arc ? <DayArc {...arc} /> : <Waves height={36} />}
        {!arc && (
          <View style={{ marginBottom: spacing.sm * scale }}>
            <Moon size={44 * scale} />
          </View>
        )}
        <Text
          variant="overline"
          color="onSkySecondary"
          align="center"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={{ maxWidth: 190 * scale }}
        >
          {label}
        </Text>
        <Text
          variant="display"
          color="onSky"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={getHeadlineStyle(headline, scale)}
        >
          {headline}
        </Text>
        <View
          style={[styles.pill, { backgroundColor: pill.isAccented ? colors.accent : colors.skyHighlight }]}
        >
          <Text
            variant="bodyStrong"
            color={pill.isAccented ? 'onAccent' : 'onSky'}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {pill.text}
          </Text>
        </View>
      </Column>
      <Touchable onPress={onFooterPress} style={[styles.footer, { backgroundColor: colors.skyShade }]}>
        <Icon name="information-outline" size={20} color="onSky" />
        <Text color="onSky" style={styles.footerText}>
          {footer}
        </Text>
        <Icon name="chevron-right" size={20} color="onSky" />
      </Touchable>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  pill: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footerText: { flex: 1 },
});
