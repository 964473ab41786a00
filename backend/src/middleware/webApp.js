import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { HASHED_NAME } from '../config/webFiles.js';

/** Serves the built web app. Every address that is not a file is one of its screens. */
export function serveWebApp(webDir) {
  const files = expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, path) {
        const caching = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.set('Cache-Control', caching);
      },
    },
  });

  return Router()
    .use(files)
    .get(/^[^.]*$/, (request, response, next) => {
      request.url = '/index.html';
      files(request, response, next);
    });
}
