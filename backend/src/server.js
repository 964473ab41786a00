import { once } from 'node:events';
import { createServer } from 'node:http';
import { LIMITS } from '@turnkey/domain/limits';
import { buildApp, createServices } from './app.js';
import { createLogger } from './config/logger.js';
import { smsGatewayFor } from './config/smsGateway.js';
import { StartupError } from './config/startupError.js';
import { loadTokenSecret } from './config/tokenSecret.js';
import { openDatabase } from './database/connection.js';
import { migrate } from './database/migrate.js';
import { sweepFiles } from './services/files.js';
import { createSweeper } from './services/sweeper.js';
import { attachSocketServer, WebSocketOnlyRequest } from './socketServer.js';

// How long requests under way get to finish when the server stops.
const DRAIN_MS = 10_000;

async function listen(server, { port, host }) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST.`);
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${server.address().port}`;
}

async function drain(server) {
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const closeAll = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(closeAll);
}

/** Opens the database and listens. Resolves to `{ url, services, stop }`. */
export async function startServer(
  settings,
  { sms = smsGatewayFor(settings), logger = createLogger(settings.logLevel) } = {},
) {
  const database = await openDatabase(settings);
  try {
    await migrate();
    const tokenSecret = await loadTokenSecret(settings);
    const services = createServices({ settings, tokenSecret, sms, logger });
    // Node's own five minutes would cut off a large upload over a slow connection.
    const options = { requestTimeout: LIMITS.uploadMs, IncomingMessage: WebSocketOnlyRequest };
    const server = createServer(options, buildApp(services));
    const url = await listen(server, settings);
    const sweepers = [services.eraser, createSweeper(sweepFiles, logger)];
    for (const sweeper of sweepers) sweeper.start();
    const sockets = attachSocketServer(server, services);
    function stop() {
      for (const sweeper of sweepers) sweeper.stop();
      sockets.hangUp();
      return drain(server).then(sockets.close).finally(database.close);
    }
    return { url, services, stop };
  } catch (error) {
    await database.close();
    throw error;
  }
}
