// On iOS, expo-speech-recognition sends audio to Apple when a language has no model on the device,
// even if told not to. Prebuild patches its Swift source to refuse instead.
const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const PATCHES = [
  {
    file: 'ExpoSpeechRecognizer.swift',
    before: 'guard let recognizer, recognizer.isAvailable else {',
    after: `guard let recognizer, recognizer.isAvailable,
      recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition
    else {`,
  },
  {
    file: 'ExpoSpeechRecognizer.swift',
    before: `if recognizer.supportsOnDeviceRecognition {
      request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition
    }`,
    after: 'request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition // Always.',
  },
  // Last, because the app takes this function as proof of the patches above.
  {
    file: 'ExpoSpeechRecognitionModule.swift',
    before: 'Function("supportsOnDeviceRecognition") {',
    after: `Function("supportsLocaleOnDevice") { (lang: String) -> Bool in
      let recognizer = SFSpeechRecognizer(locale: Locale(identifier: lang))
      return recognizer?.supportsOnDeviceRecognition ?? false
    }

    Function("supportsOnDeviceRecognition") {`,
  },
];

function patch(folder, { file, before, after }) {
  const target = path.join(folder, file);
  const source = fs.readFileSync(target, 'utf8');
  if (source.includes(after)) return;
  if (source.split(before).length !== 2) {
    throw new Error(`expo-speech-recognition's ${file} has changed: update ${__filename}.`);
  }
  // A new file, since the installed one may be a hard link into a package store.
  fs.rmSync(target);
  fs.writeFileSync(target, source.replace(before, after));
}

module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const paths = [mod.modRequest.projectRoot];
      const manifest = require.resolve('expo-speech-recognition/package.json', { paths });
      for (const change of PATCHES) patch(path.join(path.dirname(manifest), 'ios'), change);
      return mod;
    },
  ]);
