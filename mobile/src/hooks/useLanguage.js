import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/locales';

const KEY = 'turnkey.language';

export async function restoreLanguage() {
  const chosen = await AsyncStorage.getItem(KEY);
  if (chosen && chosen !== i18n.language) await i18n.changeLanguage(chosen);
}

async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(KEY, language);
}

export const useLanguage = () => [useTranslation().i18n.language, chooseLanguage];
