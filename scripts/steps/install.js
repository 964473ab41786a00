import fs from 'node:fs';
import path from 'node:path';
import { withProgress } from './command.js';
import { ROOT } from './paths.js';
import { runNpm } from './run.js';

// NODE_ENV=production would leave out the tools that build and test, and an npm command that runs
// us, such as `npm install --global` or `npm pack --dry-run`, hands its own flags down.
const WHATEVER_IS_SET = ['--include=dev', '--no-global', '--location=project', '--no-dry-run'];

const lockedPackages = (file) => JSON.parse(fs.readFileSync(file, 'utf8')).packages;

/** Compares the lockfile with the record that npm writes when an install has finished. */
export function isInstalled(root = ROOT) {
  const record = path.join(root, 'node_modules', '.package-lock.json');
  if (!fs.existsSync(record)) return false;
  const installed = lockedPackages(record);
  return Object.entries(lockedPackages(path.join(root, 'package-lock.json')))
    .filter(([folder]) => folder.includes('node_modules/'))
    .every(([folder, { version, optional }]) =>
      installed[folder]
        ? installed[folder].version === version && fs.existsSync(path.join(root, folder))
        : // Optional packages are the builds for other systems.
          optional,
    );
}

export async function install() {
  if (isInstalled()) return;
  await withProgress('Installing packages, which takes a minute or two', () =>
    runNpm(['ci', '--loglevel=error', ...WHATEVER_IS_SET]),
  );
}
