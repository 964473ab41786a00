// npm runs this after every install in the checkout, where there is nothing to do. It is also the
// only script that npm runs before it packs a clone for another project (`npm install GIT_URL`).
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from './steps/paths.js';

const {
  npm_config_cache: cache,
  npm_config_global_prefix: globalPrefix,
  npm_config_local_prefix: project,
} = process.env;

const realPathOf = (file) => (fs.existsSync(file) ? fs.realpathSync(file) : undefined);
const here = realPathOf(ROOT);

/**
 * `npm install --global GIT_URL` hands its flag down to the install in its temporary clone, which
 * then puts a link to that clone where the package is about to be unpacked. Put the folder back.
 */
function undoGlobalLinkToClone() {
  if (!here.startsWith(realPathOf(cache) + path.sep)) return;
  const lib = process.platform === 'win32' ? '' : 'lib';
  const destination = path.join(globalPrefix, lib, 'node_modules', 'turnkey');
  if (realPathOf(destination) !== here) return;
  fs.unlinkSync(destination);
  fs.mkdirSync(destination);
}

if (project && realPathOf(project) !== here) {
  undoGlobalLinkToClone();
  await import('./build.js');
}
