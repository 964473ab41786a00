import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import pinoHttp from 'pino-http';
import { LOG_SERIALIZERS } from './config/logger.js';
import { createApi } from './middleware/api.js';
import { answerError } from './middleware/errors.js';
import { serveWebApp } from './middleware/webApp.js';
import { routes } from './routes/index.js';
import { eraseDeletedProjects } from './services/erasure.js';
import { createSigner } from './services/signer.js';
import { createSweeper } from './services/sweeper.js';
import { createWriter } from './services/writes/writer.js';

// The photo picker measures a picture through a blob: address.
const imgSrc = ["'self'", 'data:', 'blob:'];

/** What the server's parts share. Every call to a controller carries these. */
export function createServices({ settings, tokenSecret, sms, logger }) {
  const changes = new EventEmitter();
  const writer = createWriter({ changes, logger });
  const eraser = createSweeper(eraseDeletedProjects, logger);
  return { settings, sms, logger, changes, writer, eraser, signer: createSigner(tokenSecret) };
}

/** Builds the Express app without listening. */
export function buildApp(services) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', services.settings.trustProxy);
  app.use(
    pinoHttp({
      logger: services.logger,
      genReqId: () => randomUUID(),
      serializers: LOG_SERIALIZERS,
      wrapSerializers: false,
      customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    }),
  );
  // The app reads a picked file back through its blob: address.
  const connectSrc = ["'self'", 'blob:', services.settings.crashReportsOrigin].filter(Boolean);
  // On the local network the app is served over plain HTTP, where an upgrade would break it.
  app.use(
    helmet({
      contentSecurityPolicy: { directives: { connectSrc, imgSrc, upgradeInsecureRequests: null } },
    }),
  );
  app.use('/api', compression(), createApi(routes, services));
  app.use(serveWebApp(services.settings.webDir));
  app.use(answerError);
  return app;
}
