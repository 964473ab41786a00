import { StartupError } from '../../backend/src/config/startupError.js';
import { stopWithNpm } from './signals.js';

const PROGRESS_EVERY_MS = 20_000;

/** The user stopped the command, so no further step should start. */
export class Interrupted extends Error {}

export const say = (text) => console.log(`▸ ${text}`);

export const secondsSince = (start) => Math.round((Date.now() - start) / 1000);

/** Announces a long step, and keeps saying that it goes on while its program is silent. */
export async function withProgress(text, work) {
  say(`${text}…`);
  const start = Date.now();
  const report = () => console.log(`  still working, ${secondsSince(start)} s`);
  const timer = setInterval(report, PROGRESS_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}

/** Runs a script's body. Expected failures end it with their message and no stack. */
export async function command(body) {
  stopWithNpm();
  try {
    const [major, minor] = process.versions.node.split('.').map(Number);
    if (major < 20 || (major === 20 && minor < 19)) {
      throw new StartupError(`Turnkey needs Node 20.19 or later, and this is ${process.version}.`);
    }
    await body();
  } catch (error) {
    if (error instanceof Interrupted) {
      process.exitCode = 130;
      return;
    }
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
}
