// The `turnkey` command in processes of its own, as an operator runs it.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SETTING_NAMES } from '../../src/config/settings.js';
import { createCaller } from './world.js';

const TURNKEY = fileURLToPath(new URL('../../../bin/turnkey.js', import.meta.url));
const UNSET = Object.fromEntries(SETTING_NAMES.map((name) => [name, undefined]));
const PATIENCE_MS = 60_000;

/** Resolves to the first truthy result of `check`. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const result = await check();
    if (result) return result;
    assert.ok(Date.now() < deadline, `Gave up waiting for ${check}`);
    await sleep(25);
  }
}

/** `output` grows as the command prints; `ended` resolves to `{ code, output }`. */
export function runTurnkey(args, env, { program = TURNKEY, cwd } = {}) {
  const child = spawn(process.execPath, [program, ...args], {
    cwd,
    env: { ...process.env, ...UNSET, ...env },
  });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  }
  run.ended = once(child, 'close').then(([code]) => ({ code, output: run.output }));
  return run;
}

/** A listening server, which is stopped when the test `t` is over. */
export async function serveTurnkey(t, env, options) {
  const run = runTurnkey([], { PORT: '0', WRITES_PER_MINUTE: '1000000', ...env }, options);
  const stop = () => {
    run.child.kill();
    return run.ended;
  };
  t.after(stop);
  const printed = (pattern) =>
    eventually(() => {
      assert.equal(run.child.exitCode, null, run.output);
      return run.output.match(pattern)?.[1];
    });
  const url = await printed(/running at (\S+)\n/);
  const callerWith = (token) => createCaller(url, () => token);
  const anonymous = callerWith();

  /** Signs in a new owner with the printed code, and gives them a project. */
  async function ownerWithProject() {
    const phone = '+79161234567';
    await anonymous.post('/auth/sms/request', { phone });
    const code = await printed(/^SMS to \S+ (\d{6})/m);
    const { accessToken: token } = await anonymous.post('/auth/sms/verify', { phone, code });
    const owner = callerWith(token);
    await owner.patch('/me', { name: 'Анна', studioName: 'Студия' });
    const project = await owner.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
    return { owner, token, project };
  }
  return Object.assign(run, { url, stop, anonymous, callerWith, ownerWithProject });
}

/** The id of the mongod that has this data folder open. */
export function mongodOf(dataDir) {
  const pid = Number(fs.readFileSync(path.join(dataDir, 'mongodb', 'mongod.lock'), 'utf8'));
  assert.ok(pid > 1, 'no mongod has the folder open');
  return pid;
}
