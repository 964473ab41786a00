import { StartupError } from '../backend/src/config/startupError.js';
import { buildWeb } from './steps/buildWeb.js';
import { command, say } from './steps/command.js';
import { runExpo } from './steps/expo.js';
import { install } from './steps/install.js';
import { lanAddress } from './steps/lanAddress.js';
import { runNode } from './steps/run.js';

const EVERY_ADAPTER = '0.0.0.0';
const NOT_AN_ADDRESS_FOR_A_PHONE = /^(127\.|localhost$|0\.0\.0\.0$|::1?$)/;

await command(async () => {
  await install();
  const { readSettings } = await import('../backend/src/config/settings.js');
  const { host, port } = readSettings();
  if (port === 0) throw new StartupError('A phone needs a fixed PORT, not 0.');

  const chosen = NOT_AN_ADDRESS_FOR_A_PHONE.test(host) ? undefined : host;
  const address = chosen ?? lanAddress();
  if (!address) {
    throw new StartupError(
      "Found no local network. Join the phone's Wi-Fi, or set HOST to this computer's address.",
    );
  }
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || `http://${address}:${port}`;

  await buildWeb();
  say(`The phone will use ${serverUrl}. If that is the wrong network, set HOST.`);
  say('Scan the code below with Expo Go. Sign-in codes are printed here too.');

  const stopping = new AbortController();
  const { signal } = stopping;
  const programs = [
    runNode(['backend/src/index.js'], {
      name: 'The server',
      env: { HOST: chosen ?? EVERY_ADAPTER },
      // The keyboard belongs to Expo's menu.
      stdio: ['ignore', 'inherit', 'inherit'],
      signal,
    }),
    runExpo(['start', ...process.argv.slice(2)], {
      env: {
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: address,
        NODE_ENV: 'development',
      },
      signal,
    }),
  ];
  // Neither is of use without the other.
  await Promise.race(programs).finally(() => {
    stopping.abort();
    return Promise.allSettled(programs);
  });
});
