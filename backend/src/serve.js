import { readSettings } from './config/settings.js';
import { StartupError } from './config/startupError.js';
import { startServer } from './server.js';

/** Runs the server as this process, until a signal stops it. `prepare` runs once it listens. */
export async function serve(prepare) {
  let server;
  try {
    server = await startServer(readSettings());
    await prepare?.(server);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    await server?.stop();
    process.exit(1);
  }
  console.log(`Turnkey is running at ${server.url}`);

  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
}
