// Stands in for the native recogniser, with the events that its Swift and Kotlin sources send.
const { EventEmitter } = require('node:events');
const { Platform } = require('react-native');

const events = new EventEmitter();
const phone = {};
const resetPhone = () =>
  Object.assign(phone, { locales: ['ru-RU', 'en-US'], grants: true, listening: null });
resetPhone();

function finish() {
  phone.listening = null;
  setTimeout(() => events.emit('end'));
}

const ExpoSpeechRecognitionModule = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  requestPermissionsAsync: async () => ({ granted: phone.grants }),
  getSupportedLocales: async () => ({
    locales: ['ru-RU', 'en-US'],
    installedLocales: Platform.OS === 'ios' ? ['ru-RU', 'en-US'] : phone.locales,
  }),
  ...(Platform.OS === 'ios' && { supportsLocaleOnDevice: (lang) => phone.locales.includes(lang) }),
  start(options) {
    phone.listening = options;
    events.emit('start');
  },
  stop: finish,
  abort: finish,
};

globalThis.expo.modules.ExpoSpeechRecognition = ExpoSpeechRecognitionModule;

module.exports = { events, phone, resetPhone };
