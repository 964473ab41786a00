import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import { fingerprint } from '../steps/fingerprint.js';
import { isInstalled } from '../steps/install.js';
import { lanAddress } from '../steps/lanAddress.js';
import { listFiles } from '../steps/paths.js';
import { runNode } from '../steps/run.js';

function folderWith(t, files) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'turnkey-test-'));
  t.after(() => fs.rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), JSON.stringify(content));
  }
  return folder;
}

describe('the install check', () => {
  const zod = (version) => ({ 'node_modules/zod': { version } });
  const forAnotherSystem = { 'node_modules/fsevents': { version: '2.0.0', optional: true } };
  const lockfile = {
    'package-lock.json': { packages: { '': {}, ...zod('4.0.0'), ...forAnotherSystem } },
  };
  const record = (packages) => ({ 'node_modules/.package-lock.json': { packages } });
  const zodFiles = { 'node_modules/zod/package.json': {} };

  for (const [situation, files, expected] of [
    ['a finished install', { ...record(zod('4.0.0')), ...zodFiles }, true],
    ['a fresh clone', {}, false],
    ['an interrupted install', zodFiles, false],
    ['another version', { ...record(zod('3.0.0')), ...zodFiles }, false],
    ['a package added to the lockfile', record({}), false],
    ['a deleted package', record(zod('4.0.0')), false],
  ]) {
    it(`${expected ? 'keeps' : 'installs after'} ${situation}`, (t) => {
      assert.equal(isInstalled(folderWith(t, { ...lockfile, ...files })), expected);
    });
  }
});

it('a fingerprint follows contents, names and settings, and not file times', (t) => {
  const folder = folderWith(t, { 'src/a.js': 1 });
  const file = path.join(folder, 'src/a.js');
  const current = (settings = {}) => fingerprint(listFiles(folder), settings);
  const seen = [current()];

  fs.utimesSync(file, 0, 0);
  assert.equal(current(), seen[0]);

  seen.push(current({ EXPO_PUBLIC_SENTRY_DSN: 'x' }));
  fs.writeFileSync(file, '2');
  seen.push(current());
  fs.renameSync(file, path.join(folder, 'src/b.js'));
  seen.push(current());
  assert.equal(new Set(seen).size, 4);
});

it("a phone is given the Wi-Fi address, not a container's or a VPN's", () => {
  const adapter = (address, internal = false) => [{ address, internal, family: 'IPv4' }];
  const unreachable = {
    lo: adapter('127.0.0.1', true),
    docker0: adapter('172.17.0.1'),
    utun3: adapter('10.8.0.2'),
    'vEthernet (WSL)': adapter('192.168.80.1'),
    en5: adapter('169.254.3.3'),
  };
  assert.equal(lanAddress(unreachable), undefined);
  assert.equal(lanAddress({ ...unreachable, en0: adapter('10.0.0.7') }), '10.0.0.7');
});

it('a program that fails is named with its exit code', async () => {
  await assert.rejects(runNode(['-e', 'process.exit(3)'], { name: 'The build' }), {
    message: 'The build failed (exit code 3).',
  });
});
