import { randomBytes } from 'node:crypto';
import { prepareDataFolder, readDataFile, writeDataFile } from './dataFolder.js';
import { THROWAWAY_DATA_DIR } from './settings.js';

const SECRET_FILE = 'token-secret';

const generateSecret = () => randomBytes(48).toString('base64url');

/** The secret that signs tokens. A generated one is kept, so a restart signs nobody out. */
export function loadTokenSecret({ tokenSecret, dataDir }) {
  if (tokenSecret) return tokenSecret;
  if (dataDir === THROWAWAY_DATA_DIR) return generateSecret();

  prepareDataFolder(dataDir);
  const kept = readDataFile(dataDir, SECRET_FILE)?.trim();
  if (kept) return kept;

  const secret = generateSecret();
  writeDataFile(dataDir, SECRET_FILE, `${secret}\n`);
  return secret;
}
