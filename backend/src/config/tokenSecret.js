import { generateSecret, keptSecret, prepareDataFolder } from './dataFolder.js';
import { THROWAWAY_DATA_DIR } from './settings.js';

const SECRET_FILE = 'token-secret';

/** The secret that signs tokens. A generated one is kept, so a restart signs nobody out. */
export function loadTokenSecret({ tokenSecret, dataDir }) {
  if (tokenSecret) return tokenSecret;
  if (dataDir === THROWAWAY_DATA_DIR) return generateSecret();

  prepareDataFolder(dataDir);
  return keptSecret(dataDir, SECRET_FILE);
}
