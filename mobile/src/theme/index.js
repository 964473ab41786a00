export { colors, shadows, tones } from './colors';
export { radius, sizes, space, useIsWide } from './metrics';
export { stackOptions } from './navigation';
export { fonts, typography } from './typography';
export { useAppFonts } from './useAppFonts';
