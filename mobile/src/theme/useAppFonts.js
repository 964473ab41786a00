import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FILES = {
  'Onest-Regular': { uri: Onest_400Regular, display: FontDisplay.SWAP },
  'Onest-SemiBold': { uri: Onest_600SemiBold, display: FontDisplay.SWAP },
  ...Ionicons.font,
};

/** Loads the fonts, and says whether the app may draw. The web draws at once and swaps them in. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FILES);
  return Platform.OS === 'web' || loaded || Boolean(error);
}
