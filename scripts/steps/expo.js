import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { withProgress } from './command.js';
import { fingerprint } from './fingerprint.js';
import { fromRoot, listFiles } from './paths.js';
import { runTool } from './run.js';

export const APP_DIR = fromRoot('mobile');

const APP_CONFIG_FILES = ['app.json', 'app.config.js'].map((name) => path.join(APP_DIR, name));

export function runExpo(args, { env, ...options } = {}) {
  return runTool('expo', args, {
    cwd: APP_DIR,
    env: { EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

/** The variables that Expo writes into a bundle, with the server's address set as given. */
export function bundledSettings(serverUrl) {
  const names = Object.keys(process.env).filter((name) => name.startsWith('EXPO_PUBLIC_'));
  return {
    ...Object.fromEntries(names.sort().map((name) => [name, process.env[name]])),
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  };
}

/**
 * Metro caches compiled files under the temporary folder, with the settings and the app's config
 * written in but not in the cache's keys. So each combination of them gets a folder of its own.
 */
function temporaryFolderFor(settings) {
  const configFiles = APP_CONFIG_FILES.flatMap((file) => listFiles(file));
  const key = fingerprint(configFiles, [settings, os.homedir()]);
  const folder = path.join(os.tmpdir(), `turnkey-metro-${key}`);
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}

export function exportApp(args, settings) {
  const temporary = temporaryFolderFor(settings);
  return runExpo(['export', ...args], {
    env: {
      ...settings,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      NODE_ENV: 'production',
      TMPDIR: temporary,
      TEMP: temporary,
    },
    // Its standard output is a list of every asset; errors come on the other stream.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Proves that the app bundles for phones, which catches imports that only the web accepts. */
export function exportForPhones() {
  const args = ['--platform', 'android', '--platform', 'ios', '--output-dir', 'dist-native'];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || 'https://turnkey.invalid';
  return withProgress('Bundling the app for Android and iOS, which takes a few minutes', () =>
    exportApp(args, bundledSettings(serverUrl)),
  );
}
