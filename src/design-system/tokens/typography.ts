/** PostScript names of assets/fonts, which Android and iOS both resolve. Never add fontWeight. */
const fontFamilies = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
} as const;

const { regular, medium, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  section: { fontFamily: bold, fontSize: 20, lineHeight: 28 },
  headline: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  subtitle: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

/** Has no lineHeight, which misaligns single-line TextInput text on iOS. */
export const inputTypography = { fontFamily: regular, fontSize: 16 } as const;
