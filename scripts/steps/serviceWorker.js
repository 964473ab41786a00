import path from 'node:path';
import { HASHED_NAME } from '../../backend/src/config/webFiles.js';

// The functions in these routes are copied into the worker as text, so they can use nothing here.

/**
 * A screen's address asks the server first, so a reload brings a new release at once. With no
 * answer, a slow one or a proxy's error page, it gets the stored page.
 */
const screens = {
  urlPattern: ({ request, url }) =>
    request.mode === 'navigate' && !/^\/api\/|\./.test(url.pathname),
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        requestWillFetch: () => new Request('/index.html', { signal: AbortSignal.timeout(2000) }),
        fetchDidSucceed: ({ response }) =>
          response.ok ? response : Promise.reject(new Error(`The page gave ${response.status}`)),
      },
    ],
  },
};

/** The files of a newer release, which its own worker has stored while it waits to take over. */
const newerFiles = {
  urlPattern: HASHED_NAME,
  handler: async ({ request }) => (await globalThis.caches.match(request)) ?? fetch(request),
};

/** Writes sw.js into a web build. It stores the app's own files, and never a reply of the API. */
export async function writeServiceWorker(webDir) {
  // Imported late, since it needs the installed packages.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: HASHED_NAME,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    directoryIndex: null,
    runtimeCaching: [screens, newerFiles],
    clientsClaim: true,
    // Taking over deletes the old release's files, which a tab that is still open may yet ask for.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
