import './pluralRules';
import { LANGUAGES, messages } from '@turnkey/domain/messages/index';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './account';
import agreed from './agreed';
import board from './board';
import budget from './budget';
import budgetTable from './budgetTable';
import budgetFiles from './budgetFiles';
import budgetHistory from './budgetHistory';
import card from './card';
import chat from './chat';
import client from './client';
import common from './common';
import { deviceLanguage } from './deviceLanguage';
import documents from './documents';
import invoices from './invoices';
import notifications from './notifications';
import people from './people';
import profile from './profile';
import projects from './projects';
import schedule from './schedule';
import signIn from './signIn';
import sync from './sync';
import voice from './voice';

const areas = {
  account,
  agreed,
  board,
  budget,
  budgetTable,
  budgetFiles,
  budgetHistory,
  card,
  chat,
  client,
  common,
  documents,
  errors: messages,
  invoices,
  notifications,
  people,
  profile,
  projects,
  schedule,
  signIn,
  sync,
  voice,
};

const textsIn = (language) =>
  Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  // Screen readers on the web choose their voice by this.
  globalThis.document?.documentElement.setAttribute('lang', language);
});

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: textsIn(language) }]),
  ),
  lng: deviceLanguage() === 'en' ? 'en' : 'ru',
  fallbackLng: 'ru',
  initAsync: false,
  interpolation: { escapeValue: false },
});
