import { messages } from '@turnkey/domain/messages/index';
import { createInstance } from 'i18next';

const i18n = createInstance();
i18n.init({
  resources: { ru: { translation: messages.ru }, en: { translation: messages.en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const translate = (language, code, params = {}) =>
  i18n.t(code, { lng: language, count: params.count, replace: params });
