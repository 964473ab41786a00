// What `expo prebuild` makes of the app's config, in a copy. It needs no phone SDK and no network.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fromRoot } from '../steps/paths.js';

const SPEECH = 'node_modules/expo-speech-recognition';
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const { resolve } = createRequire(fromRoot('mobile/package.json'));
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'turnkey-prebuild-'));
const app = path.join(root, 'mobile');
const read = (file) => fs.readFileSync(path.join(app, file), 'utf8');
const readIos = (ending) => {
  const files = fs.readdirSync(path.join(app, 'ios'), { recursive: true });
  return read(`ios/${files.find((file) => file.endsWith(path.normalize(ending)))}`);
};
const pairsIn = (text, pattern) =>
  Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));

before(() => {
  const copy = (from, to) => fs.cpSync(from, path.join(app, to), { recursive: true });
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
    copy(fromRoot(`mobile/${name}`), name);
  }
  // The one package that prebuild changes is a copy too.
  copy(path.dirname(resolve('expo-speech-recognition/package.json')), SPEECH);
  fs.symlinkSync(fromRoot('node_modules'), path.join(root, 'node_modules'), 'junction');
  const template = path.join(path.dirname(resolve('expo/package.json')), 'template.tgz');
  const args = [resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync(process.execPath, args, { cwd: app, env, stdio: 'pipe' });
});
after(() => fs.rmSync(root, { recursive: true, force: true }));

test('Android asks for the microphone and camera alone, and backs nothing up', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = Object.entries(
    pairsIn(manifest, /<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  );
  const named = (isRemoved) =>
    permissions
      .filter(([, rest]) => rest.includes('tools:node="remove"') === isRemoved)
      .map(([name]) => name)
      .sort();

  assert.deepEqual(named(false), ['INTERNET', 'RECORD_AUDIO']);
  // Libraries' own manifests would bring these in when the app is compiled.
  for (const name of ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'USE_BIOMETRIC']) {
    assert.ok(named(true).includes(name), name);
  }
  // The photo picker's own manifest brings this one.
  assert.ok(!named(true).includes('CAMERA'));
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:windowSoftInputMode="adjustResize"/);
  assert.match(manifest, /android\.speech\.RecognitionService/);
});

test('iOS asks for the microphone, speech, camera and photos, in Russian and English', () => {
  const translated = (language) =>
    pairsIn(readIos(`${language}.lproj/InfoPlist.strings`), /(\w+UsageDescription)"? = "(.+)";/g);
  const base = pairsIn(
    readIos('/Info.plist'),
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)</g,
  );

  assert.deepEqual(Object.keys(base).sort(), USAGE_KEYS);
  assert.deepEqual(translated('ru'), base);
  for (const key of USAGE_KEYS) {
    assert.match(base[key], /^[^a-z]+$/);
    assert.match(translated('en')[key], /^[^а-я]+$/);
  }
});

test('the iOS recogniser refuses rather than fall back to a server', () => {
  const recogniser = read(`${SPEECH}/ios/ExpoSpeechRecognizer.swift`);
  assert.doesNotMatch(recogniser, /if recognizer\.supportsOnDeviceRecognition/);
  assert.match(
    recogniser,
    /supportsOnDeviceRecognition \|\| !options\.requiresOnDeviceRecognition/,
  );
  assert.match(read(`${SPEECH}/ios/ExpoSpeechRecognitionModule.swift`), /"supportsLocaleOnDevice"/);
});
