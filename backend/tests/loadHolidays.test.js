import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { loadHolidays } from '../src/services/holidays.js';
import { temporaryFolder } from './support/temporaryFolder.js';
import { startWorld } from './support/world.js';

const COMMAND = fileURLToPath(new URL('../../bin/turnkey.js', import.meta.url));

test('one command loads a year, and a date under the wrong year loads nothing', async () => {
  const folder = await temporaryFolder();
  const env = { DATA_DIR: path.join(folder, 'data') };
  const file = path.join(folder, 'days.json');
  const load = (holidays) => {
    writeFileSync(file, `\ufeff${JSON.stringify(holidays)}`);
    return spawnSync(process.execPath, [COMMAND, 'holidays', file], {
      env: { ...process.env, ...env },
    });
  };
  assert.match(String(load({ 2029: ['2028-01-03'] }).stderr), /2028-01-03 is listed under 2029/);
  assert.equal(load({ 2028: ['2028-01-03'] }).status, 0);

  const world = await startWorld({ env });
  const holidays = await loadHolidays().finally(world.stop);
  assert.deepEqual(Object.keys(holidays), ['2024', '2025', '2026', '2027', '2028']);
  assert.deepEqual(holidays[2028], ['2028-01-03']);
});
