import { findChromium } from './chromium.js';

// The backend's modules are imported late, since they need the installed packages.

/** Forgets the shell's server settings, so that tests and benchmarks never reach real data. */
export async function forgetServerSettings() {
  const { SETTING_NAMES } = await import('../../backend/src/config/settings.js');
  for (const name of SETTING_NAMES) delete process.env[name];
}

/** Finds mongod once for all the processes that we go on to start. */
export async function provideMongod() {
  const { findMongod } = await import('../../backend/src/database/mongoProgram.js');
  process.env.MONGOMS_SYSTEM_BINARY = await findMongod();
}

export async function provideChromium() {
  process.env.CHROME_PATH = await findChromium();
}
