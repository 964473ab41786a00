import { colors } from './colors';

/** Screens draw their own Header. */
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
