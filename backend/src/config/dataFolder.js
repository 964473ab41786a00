import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { StartupError } from './startupError.js';

/** Makes the data folder, for its owner's eyes only, and proves that it can be written to. */
export function prepareDataFolder(dataDir) {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    fs.accessSync(dataDir, fs.constants.W_OK);
  } catch (cause) {
    throw new StartupError(
      `Cannot keep data in ${dataDir} (${cause.code}). Set DATA_DIR to a folder you can write to.`,
      { cause },
    );
  }
}

/** The text of a file in the data folder, or undefined if there is no such file. */
export function readDataFile(dataDir, name) {
  const file = path.join(dataDir, name);
  return fs.existsSync(file) ? fs.readFileSync(file, 'utf8').trim() : undefined;
}

/** Replaces a file in one step, so that a crash never leaves half of it. */
export function writeDataFile(dataDir, name, text) {
  const file = path.join(dataDir, name);
  const draft = `${file}.${process.pid}.tmp`;
  try {
    fs.writeFileSync(draft, text, { mode: 0o600, flush: true });
    fs.renameSync(draft, file);
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

export const generateSecret = () => randomBytes(32).toString('hex');

/** The secret in a file of the data folder, which is generated the first time. */
export function keptSecret(dataDir, name) {
  if (!readDataFile(dataDir, name)) writeDataFile(dataDir, name, `${generateSecret()}\n`);
  return readDataFile(dataDir, name);
}
