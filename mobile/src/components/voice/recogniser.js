import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

// Expo Go lacks the native half, and there importing the package throws.
const findRecogniser = () =>
  requireOptionalNativeModule('ExpoSpeechRecognition') &&
  require('expo-speech-recognition').ExpoSpeechRecognitionModule;

const LOCALES = { ru: 'ru-RU', en: 'en-US' };
const ANDROID_13 = 33;
// How long the recogniser gets to deliver its last words after a stop.
const LAST_WORDS_MS = 3000;

const PROBLEMS = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

/** `{ lang }`, in which this phone recognises `language` with no server, or else `{ problem }`. */
async function localeOnDevice(speech, language) {
  const usual = LOCALES[language];
  const unavailable = { problem: 'unavailable' };
  if (Platform.OS === 'ios') {
    // plugins/onDeviceSpeech.js adds this function, so a build that lacks its patch has no voice.
    return speech.supportsLocaleOnDevice?.(usual) ? { lang: usual } : unavailable;
  }
  // Before Android 13, recognition on the device is only a preference.
  if (Platform.Version < ANDROID_13) return unavailable;
  // Some makers' recognisers refuse the question.
  const supported = await speech.getSupportedLocales({}).catch(() => null);
  if (!supported) return unavailable;
  const { locales, installedLocales } = supported;
  const lang = [usual, ...installedLocales].find(
    (locale) => installedLocales.includes(locale) && locale.startsWith(`${language}-`),
  );
  if (lang) return { lang };
  return locales.includes(usual) ? { problem: 'notDownloaded' } : unavailable;
}

/** Resolves to whether the language is ready: Android may only open a dialog, or wait for Wi-Fi. */
export async function downloadLanguage(language) {
  const locale = LOCALES[language];
  const { status } = await findRecogniser().androidTriggerOfflineModelDownload({ locale });
  return status === 'download_success';
}

/**
 * Takes one dictation. `onHear(text)` gets all that is heard so far, starting with '' once the
 * microphone is on. `onEnd({ text, problem })` comes once, unless `cancel` is called first.
 */
export function dictate(language, { onHear, onEnd }) {
  const speech = findRecogniser();
  let phrases = '';
  let text = '';
  let isOver = false;
  let subscriptions = [];
  let timer;

  function cancel() {
    if (isOver) return;
    isOver = true;
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
    if (subscriptions.length > 0) speech.abort();
  }

  function end(problem) {
    if (isOver) return;
    cancel();
    onEnd({ text, problem });
  }

  // After a final result, the next one starts from nothing.
  function hear({ isFinal, results }) {
    const phrase = results[0]?.transcript.trim();
    if (phrase) text = `${phrases} ${phrase}`.trim();
    if (isFinal) phrases = text;
    onHear(text);
  }

  async function begin() {
    if (!speech) return end('missing');
    const { lang, problem } = await localeOnDevice(speech, language);
    if (isOver || problem) return end(problem);
    // iOS's speech permission is for sending audio to Apple, so it is never asked for.
    const { granted } = await speech.requestMicrophonePermissionsAsync();
    if (isOver || !granted) return end('denied');

    subscriptions = [
      speech.addListener('start', () => onHear(text)),
      speech.addListener('result', hear),
      speech.addListener('error', ({ error }) => end(PROBLEMS[error] ?? 'failed')),
      speech.addListener('end', () => end('silence')),
    ];
    speech.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  }

  function stop() {
    if (isOver || timer || subscriptions.length === 0) return;
    timer = setTimeout(() => end('silence'), LAST_WORDS_MS);
    speech.stop();
  }

  begin().catch(() => end('failed'));
  return { stop, cancel };
}
