import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, field: 14, button: 16, card: 20, hero: 28, pill: 999 } as const;

export const sizes = { touchTarget: 48, field: 52, actionBar: 64, tabBar: 58, maxContentWidth: 560 } as const;

/** The centered column between a screen's margins. */
export const contentColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  paddingHorizontal: spacing.lg,
} as const;

export const MOTION_DURATION_MS = 200;

export const fontFamilies = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The font scale limit for text inside a shape of fixed size, such as the day arc or the sleep button. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;

/** The font scale limit for text that shares its row with other text or controls. */
export const SHARED_ROW_FONT_SCALE = 1.4;
