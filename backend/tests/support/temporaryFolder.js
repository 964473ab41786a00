import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

const parent = fs.mkdtempSync(path.join(os.tmpdir(), 'turnkey-test-'));
after(() => fs.rmSync(parent, { recursive: true, force: true }));

/** A new empty folder, which is removed when the file's tests are over. */
export const temporaryFolder = () => fs.mkdtempSync(path.join(parent, 'папка с пробелом '));
