import os from 'node:os';
import { StartupError } from '../backend/src/config/startupError.js';
import { buildWeb } from './steps/buildWeb.js';
import { command, say, secondsSince } from './steps/command.js';
import { exportForPhones } from './steps/expo.js';
import { install } from './steps/install.js';
import { fromRoot, listFiles } from './steps/paths.js';
import { runNode, runNpm, runPlaywright, runTool } from './steps/run.js';
import { forgetServerSettings, provideChromium, provideMongod } from './steps/sandbox.js';
import { provideWebKit } from './steps/webkit.js';

// Each API test file runs a mongod of its own.
const FILES_AT_ONCE = Math.min(4, os.availableParallelism());
// A hung file fails after this long. Jest and Playwright have their limits in their own settings.
const FILE_TIMEOUT_MS = 10 * 60_000;

function runNodeTests(folder, nodeFlags = []) {
  const files = listFiles(fromRoot(folder)).filter((file) => /\.test\.m?js$/.test(file));
  if (files.length === 0) throw new StartupError(`There are no tests in ${folder}.`);
  const flags = [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${FILES_AT_ONCE}`,
    `--test-timeout=${FILE_TIMEOUT_MS}`,
  ];
  return runNode([...nodeFlags, ...flags, ...files], { name: `A test in ${folder}` });
}

const SKIPPED = 'skipped';

const STEPS = {
  lint: () => runTool('oxlint', []),
  format: () => runTool('prettier', ['--check', '--log-level', 'warn', '.']),
  scripts: () => runNodeTests('scripts/tests'),
  domain: () => runNodeTests('domain/tests'),
  async api() {
    await provideMongod();
    await runNodeTests('backend/tests');
  },
  async sync() {
    await provideMongod();
    // Expo's config files are CommonJS, so the app's package cannot declare itself a module.
    await runNodeTests('mobile/tests/sync', ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON']);
  },
  app: () => runNpm(['test', '--workspace', 'mobile']),
  native: exportForPhones,
  web: buildWeb,
  async package() {
    await buildWeb();
    await provideMongod();
    await runNodeTests('e2e/package');
  },
  async browser() {
    await buildWeb();
    await provideMongod();
    await provideChromium();
    await runPlaywright(['test', '--config', 'e2e']);
  },
  async webkit() {
    if (!(await provideWebKit())) return SKIPPED;
    await buildWeb();
    await provideMongod();
    await runNodeTests('e2e/webkit');
  },
};

function chooseSteps(asked) {
  const all = Object.keys(STEPS);
  const unknown = asked.filter((name) => !all.includes(name));
  if (unknown.length > 0) {
    throw new StartupError(`No such step: ${unknown.join(', ')}. The steps are ${all.join(', ')}.`);
  }
  return all.filter((name) => asked.length === 0 || asked.includes(name));
}

/** A failed step does not stop the rest, so one run shows everything that is wrong. */
async function attempt(name) {
  const start = Date.now();
  try {
    const outcome = (await STEPS[name]()) === SKIPPED ? SKIPPED : 'passed';
    return { name, outcome, seconds: secondsSince(start) };
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    return { name, outcome: 'FAILED', seconds: secondsSince(start) };
  }
}

await command(async () => {
  const names = chooseSteps(process.argv.slice(2));
  await install();
  await forgetServerSettings();

  const results = [];
  for (const [index, name] of names.entries()) {
    say(`Step ${index + 1} of ${names.length}: ${name}`);
    results.push(await attempt(name));
  }

  console.log();
  for (const { name, outcome, seconds } of results) {
    console.log(`${outcome.padEnd(7)} ${name.padEnd(8)} ${seconds} s`);
  }
  if (results.some(({ outcome }) => outcome === 'FAILED')) process.exitCode = 1;
});
