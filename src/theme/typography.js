// Each weight is its own family: Android does not select a loaded font by `fontWeight`.
export const fonts = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const defineText = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  title: { ...defineText(fonts.serif, 28, 34), letterSpacing: -0.5 },
  titleSmall: { ...defineText(fonts.serif, 22, 28), letterSpacing: -0.25 },
  heading: defineText(fonts.semiBold, 18, 24),
  bodyStrong: defineText(fonts.semiBold, 16, 24),
  body: defineText(fonts.regular, 16, 24),
  smallStrong: defineText(fonts.semiBold, 14, 20),
  small: defineText(fonts.regular, 14, 20),
  captionStrong: defineText(fonts.semiBold, 12, 16),
  caption: defineText(fonts.regular, 12, 16),
  label: { ...defineText(fonts.semiBold, 12, 16), letterSpacing: 0.5, textTransform: 'uppercase' },
  tab: defineText(fonts.semiBold, 11, 14),
  figureGuide: defineText(fonts.bold, 52, 56),
  figureLarge: defineText(fonts.bold, 44, 48),
  figure: defineText(fonts.bold, 28, 34),
  figureSmall: defineText(fonts.bold, 22, 28),
};
