import { pathToFileURL } from 'node:url';
import { buildWeb } from './buildWeb.js';
import { install } from './install.js';
import { fromRoot } from './paths.js';

/** Installs and builds, then becomes the server: in this process, it gets signals first-hand. */
export async function serve(entry) {
  await install();
  // A mistyped setting is better reported before the build than after it.
  const { readSettings } = await import('../../backend/src/config/settings.js');
  readSettings();
  await buildWeb();
  await import(pathToFileURL(fromRoot(entry)));
}
