import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, round: 999 };

export const sizes = { touch: 44, button: 48, field: 50, dialog: 520, content: 720, wide: 900 };

/** True where there is room for four board columns, a budget table and centred dialogs. */
export const useIsWide = () => useWindowDimensions().width >= sizes.wide;
