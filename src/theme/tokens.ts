import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 14, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, header: 48, button: 50, tabBar: 62 } as const;

export const MOTION_DURATION_MS = 200;

/** Fixed-height bars and badges grow with the system's text size only up to this factor. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const textVariants = {
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 23, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  chip: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  // No lineHeight: iOS draws the text of a single-line input off centre with one.
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;

/** As in the platforms' own type scales, large type grows less than body text. */
export const fontScaleLimits: Record<TextVariant, number> = {
  figure: 1.4,
  title: 1.5,
  section: 1.75,
  cardTitle: 1.9,
  body: 2,
  label: 2,
  caption: 2,
  chip: 2,
  overline: 2,
  input: 2,
};
