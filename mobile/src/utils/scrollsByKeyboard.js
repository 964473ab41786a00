import { Platform } from 'react-native';

/** Props for a scroll view: in a browser, one that holds no button cannot be reached otherwise. */
export const SCROLLS_BY_KEYBOARD = Platform.OS === 'web' ? { tabIndex: 0 } : {};
