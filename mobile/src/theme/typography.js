import { Platform } from 'react-native';

// The web shows the system font, in the right weight, until Onest arrives.
const face = (family, fontWeight) =>
  Platform.OS === 'web'
    ? { fontFamily: `${family}, system-ui, sans-serif`, fontWeight }
    : { fontFamily: family };

export const fonts = { regular: face('Onest-Regular', '400'), bold: face('Onest-SemiBold', '600') };

const style = (font, fontSize, lineHeight) => ({ ...font, fontSize, lineHeight });

export const typography = {
  display: style(fonts.bold, 30, 36),
  headline: style(fonts.bold, 24, 30),
  title: style(fonts.bold, 20, 26),
  heading: style(fonts.bold, 17, 22),
  strong: style(fonts.bold, 15, 21),
  body: style(fonts.regular, 15, 21),
  label: style(fonts.bold, 13, 18),
  small: style(fonts.regular, 13, 18),
  badge: style(fonts.bold, 12, 16),
  caption: style(fonts.regular, 12, 16),
  tiny: style(fonts.bold, 11, 14),
  // Safari on iOS zooms the page when a field under 16 px takes focus.
  input: { ...fonts.regular, fontSize: 16 },
};
