import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

// Expo puts a content hash in the name of every script and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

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
