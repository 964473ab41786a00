import { readSettings } from './config/settings.js';
import { StartupError } from './config/startupError.js';
import { explainNoSpace } from './database/disk.js';
import { startServer } from './server.js';

/** Runs the server as this process, until a signal stops it. `prepare` runs once it listens. */
export async function serve(prepare) {
  let settings;
  let server;
  function report(failure) {
    const error = settings ? explainNoSpace(settings, failure) : failure;
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
  async function exit() {
    await server?.stop().catch(report);
    process.exit();
  }

  try {
    settings = readSettings();
    server = await startServer(settings);
    await prepare?.(server);
  } catch (error) {
    report(error);
    await exit();
  }
  console.log(`Turnkey is running at ${server.url}`);

  let exiting;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (exiting ??= exit()));
}
