// Stands in for the native recogniser, with the events that its Swift and Kotlin sources send.
const { EventEmitter } = require('node:events');
const { Platform } = require('react-native');

const events = new EventEmitter();
const phone = {};
const resetPhone = () =>
  Object.assign(phone, {
    locales: ['ru-RU', 'en-US'],
    downloadable: [],
    grants: true,
    listening: null,
  });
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
  // The call that also asks for iOS's speech permission is left out: the app must not make it.
  requestMicrophonePermissionsAsync: async () => ({ granted: phone.grants }),
  async androidTriggerOfflineModelDownload({ locale }) {
    phone.locales.push(locale);
    return { status: 'download_success' };
  },
  getSupportedLocales: async () => ({
    locales: [...phone.locales, ...phone.downloadable],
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
