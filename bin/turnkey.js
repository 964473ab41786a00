#!/usr/bin/env node
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { StartupError } from '../backend/src/config/startupError.js';
import { command, Interrupted } from '../scripts/steps/command.js';
import { STOP_SIGNALS } from '../scripts/steps/signals.js';

const USAGE = `Usage: turnkey [COMMAND]

  serve                     Serve the API and the web app (the default)
  backup FILE [--replace]   Save the database and the uploaded files; the server may be running
  restore FILE [--replace]  Load a backup into an empty database, or in place of what is there
  holidays FILE             Load years of the production calendar from a JSON file
  sms-test PHONE            Send one text through the SMS gateway, and print its reply
  --help, --version

Settings are environment variables, such as PORT, HOST, DATA_DIR (./data) and MONGODB_URI.
They are listed in ${path.resolve(import.meta.dirname, '../docs/running.md')}`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  replace: { type: 'boolean' },
};

const misuse = (problem) => new StartupError(`${problem}\n\n${USAGE}`);

// The server's modules are imported late, so that help comes at once.
const databaseSettings = async () =>
  (await import('../backend/src/config/settings.js')).readDatabaseSettings();

/** A stop signal aborts the job instead of ending the process, so that it can tidy up. */
async function runBackupJob(name, file, replace) {
  const jobs = await import('../backend/src/database/backup.js');
  const stopping = new AbortController();
  const { signal } = stopping;
  for (const stopSignal of STOP_SIGNALS) process.on(stopSignal, () => stopping.abort());
  await jobs[name](await databaseSettings(), file, { replace, signal }).catch((error) => {
    throw signal.aborted ? new Interrupted() : error;
  });
}

const FILE_COMMANDS = {
  async backup(file, { replace }) {
    await runBackupJob('backUp', file, replace);
    console.log(`Saved the database and the files to ${file}.`);
  },
  async restore(file, { replace }) {
    await runBackupJob('restore', file, replace);
    console.log(`Restored ${file}.`);
    console.log('A backup holds no token secret: unless it is the same, everyone signs in again.');
  },
  async holidays(file) {
    const { loadHolidayFile } = await import('../backend/src/loadHolidays.js');
    const years = await loadHolidayFile(await databaseSettings(), file);
    console.log(`Loaded the days off of ${years.join(', ')}.`);
  },
};

async function testSms(phone) {
  const { readSettings } = await import('../backend/src/config/settings.js');
  const { sendTestSms } = await import('../backend/src/sendTestSms.js');
  console.log(await sendTestSms(readSettings(), phone));
}

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw misuse(error.message.split('. ')[0]);
  }
}

await command(async () => {
  const { values, positionals } = readArguments();
  const [name = 'serve', ...operands] = positionals;
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(createRequire(import.meta.url)('../package.json').version);
  if (name === 'serve') {
    if (operands.length > 0) throw misuse('serve takes no arguments.');
    return import('../backend/src/index.js');
  }
  if (name === 'sms-test') {
    if (operands.length === 0) throw misuse('sms-test takes a PHONE.');
    // The shell splits a number that is typed with spaces.
    return testSms(operands.join(' '));
  }
  if (!Object.hasOwn(FILE_COMMANDS, name)) throw misuse(`There is no command "${name}".`);
  if (operands.length !== 1) throw misuse(`${name} takes one FILE.`);
  return FILE_COMMANDS[name](path.resolve(operands[0]), values);
});
