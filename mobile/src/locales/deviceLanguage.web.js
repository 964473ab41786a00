// expo-localization also works out number formats for each locale, which is slow at the start.
export const deviceLanguage = () => navigator.language.split('-')[0];
