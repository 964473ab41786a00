import estimate from '@turnkey/domain/messages/estimate';
import { messages } from '@turnkey/domain/messages/index';
import { createInstance } from 'i18next';

const textsIn = (language) => ({ translation: { ...messages[language], ...estimate[language] } });

const i18n = createInstance();
i18n.init({
  resources: { ru: textsIn('ru'), en: textsIn('en') },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const translate = (language, code, params = {}) =>
  i18n.t(code, { lng: language, count: params.count, replace: params });
