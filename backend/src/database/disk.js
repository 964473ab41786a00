import fs from 'node:fs/promises';
import os from 'node:os';
import { THROWAWAY_DATA_DIR } from '../config/settings.js';
import { StartupError } from '../config/startupError.js';

// mongod dies when it cannot add a 100 MB journal file, and builds no index with under 500 MB free.
const RESERVE_BYTES = 1024 ** 3;
// What is stored goes to the journal and the oplog as well.
const COPIES = 3;
const NO_SPACE = /ENOSPC|No space left on device|OutOfDiskSpace/;

const folderOf = (dataDir) => (dataDir === THROWAWAY_DATA_DIR ? os.tmpdir() : dataDir);

/** Whether the embedded database would be short of room after storing `bytes` more. */
export async function isDiskNearlyFull({ mongodbUri, dataDir }, bytes = 0) {
  if (mongodbUri) return false;
  const { bavail, bsize } = await fs.statfs(folderOf(dataDir));
  return bavail * bsize - COPIES * bytes < RESERVE_BYTES;
}

/** A failure for want of disk space as a sentence for the operator, and any other as it is. */
export function explainNoSpace({ mongodbUri, dataDir }, error) {
  if (!NO_SPACE.test(`${error.codeName} ${error.message}`)) return error;
  const disk = mongodbUri ? "the database's disk" : `the disk that holds ${folderOf(dataDir)}`;
  return new StartupError(
    `There is too little free space on ${disk}. Free at least 1 GB, then start Turnkey again.`,
    { cause: error },
  );
}
