import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { StartupError } from '../../backend/src/config/startupError.js';
import { Interrupted } from './command.js';
import { ROOT } from './paths.js';
import { STOP_SIGNALS } from './signals.js';

const IS_WINDOWS = process.platform === 'win32';

/**
 * Runs a program on this terminal until it ends, and fails if it does. `env` is laid over ours, and
 * `undefined` there unsets a variable. A stop signal to us, or aborting `signal`, stops the program.
 */
export async function run(program, args, { name = program, env, signal, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });

  // SIGINT is the one signal after which every tool here also stops the processes that it started.
  const stop = () => child.kill('SIGINT');
  let interrupted = false;
  const passOn = () => {
    interrupted = true;
    // A Windows console tells every process itself, and a kill there allows no tidying up.
    if (!IS_WINDOWS) stop();
  };
  for (const stopSignal of STOP_SIGNALS) process.on(stopSignal, passOn);
  signal?.addEventListener('abort', stop);

  try {
    const [code, killedBy] = await once(child, 'exit');
    if (interrupted) throw new Interrupted();
    if (code !== 0) throw new StartupError(`${name} failed (${killedBy ?? `exit code ${code}`}).`);
  } finally {
    for (const stopSignal of STOP_SIGNALS) process.off(stopSignal, passOn);
    signal?.removeEventListener('abort', stop);
  }
}

export const runNode = (args, options) => run(process.execPath, args, options);

export function runNpm(args, options) {
  // On Windows npm is a batch file, which only a shell can start.
  return run('npm', args, { name: `npm ${args[0]}`, shell: IS_WINDOWS, ...options });
}

/** Runs an installed package's program with Node itself, so that no shell stands in between. */
export function runTool(tool, args, { from = tool, cwd = ROOT, ...options } = {}) {
  const require = createRequire(path.join(cwd, 'package.json'));
  const manifest = require.resolve(`${from}/package.json`);
  const { bin } = require(manifest);
  const script = path.join(path.dirname(manifest), bin[tool] ?? bin);
  return runNode([script, ...args], { name: tool, cwd, ...options });
}

export const runPlaywright = (args, options) =>
  runTool('playwright', args, { from: '@playwright/test', ...options });
