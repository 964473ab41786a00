import { createURL, openURL } from 'expo-linking';

/** Opens a path of the app by its deep link, as a tap on a system notification would. */
export const openLink = (path) => openURL(createURL(path));
