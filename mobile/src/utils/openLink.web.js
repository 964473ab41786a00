import { router } from 'expo-router';

// In a browser, expo-linking would load the whole page again.
export const openLink = (path) => router.push(path);
