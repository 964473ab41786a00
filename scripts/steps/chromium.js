import { findOnPath, isProgram } from '../../backend/src/config/programs.js';
import { StartupError } from '../../backend/src/config/startupError.js';
import { withProgress } from './command.js';
import { installFromDebian } from './debian.js';
import { runPlaywright } from './run.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome-stable', 'google-chrome'];

const fromPath = () => NAMES.map(findOnPath).find(Boolean);

async function fromDebian() {
  await installFromDebian('Chromium', ['--no-install-recommends', 'chromium']);
  return fromPath();
}

async function fromPlaywright() {
  const { chromium } = await import('@playwright/test');
  if (!isProgram(chromium.executablePath())) {
    await withProgress("Downloading Playwright's Chromium (or set CHROME_PATH to your own)", () =>
      runPlaywright(['install', '--no-shell', 'chromium']),
    );
  }
  return chromium.executablePath();
}

/** The path of a Chromium, which is installed first if this machine has none. */
export async function findChromium() {
  const chosen = process.env.CHROME_PATH;
  if (!chosen) return fromPath() ?? (await fromDebian()) ?? fromPlaywright();
  if (isProgram(chosen)) return chosen;
  throw new StartupError(`CHROME_PATH is ${chosen}, but there is no program there.`);
}
