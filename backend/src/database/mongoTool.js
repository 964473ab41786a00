import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import { StartupError } from '../config/startupError.js';
import { findMongoTool } from './mongoProgram.js';

// Every three seconds mongorestore says how much it has loaded of each collection under way.
const PROGRESS = /\t *[^\s.]+\.(?<collection>\S+)\s+(?<size>[\d.]+[KMG]?B)$/;
// The line that names a failure's cause. After a crash, a stack follows it.
const CAUSE = /Failed:|^panic:|^fatal error:/;
const URI_PARTS = /^(?<server>[^/]*\/\/[^/?]*)\/?(?<database>[^?]*)\??(?<query>.*)$/s;

/** The tools take a database in a URI as the only one to work on, so it is left out. */
function wholeServerUri(uri, authSource) {
  const { server, query } = uri.match(URI_PARTS).groups;
  const needsSource = authSource && !/(^|&)authSource=/i.test(query);
  const options = [query, needsSource && `authSource=${encodeURIComponent(authSource)}`];
  return `${server}/?${options.filter(Boolean).join('&')}`;
}

/**
 * Runs mongodump or mongorestore on the server at `uri`, with an archive in the file `archive`.
 * The URI goes in a private file, since any user of the machine can read a command line.
 */
export async function runMongoTool(name, args, { uri, authSource, archive, signal, onProgress }) {
  const program = await findMongoTool(name);
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'turnkey-tool-'));
  try {
    const config = path.join(folder, 'config.yaml');
    await fs.writeFile(config, `uri: ${JSON.stringify(wholeServerUri(uri, authSource))}\n`);
    signal?.throwIfAborted();
    const tool = spawn(program, [`--config=${config}`, `--archive=${archive}`, ...args], {
      stdio: ['ignore', 'ignore', 'pipe'],
      signal,
      killSignal: 'SIGKILL',
    });
    let reason = '';
    readline.createInterface(tool.stderr).on('line', (line) => {
      if (!CAUSE.test(reason)) reason = line;
      const progress = line.match(PROGRESS)?.groups;
      if (progress) onProgress?.(progress);
    });
    const [code] = await once(tool, 'close');
    if (code === 0) return;
    throw new StartupError(`${name} failed: ${reason.replace(/^\S+\t|(?<=:\/\/)\S*@/g, '')}`);
  } finally {
    await fs.rm(folder, { recursive: true, force: true });
  }
}
