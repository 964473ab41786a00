import path from 'node:path';
import { HASHED_NAME } from '../../backend/src/config/webFiles.js';

// The functions in these routes are copied into the worker as text, so they can use nothing here.

/**
 * A screen's address gets the stored page, which spares a poor link its round trips. A reload asks
 * the server first, as does any opening once a newer release is known; with no answer, a slow one
 * or a proxy's error page, these get the stored page too.
 */
const screens = {
  urlPattern: ({ request, url }) =>
    request.mode === 'navigate' && !/^\/api\/|\./.test(url.pathname),
  handler: async ({ request }) => {
    const {
      caches,
      registration: { installing, waiting },
    } = globalThis;
    const [name] = (await caches.keys()).filter((each) => each.includes('precache'));
    // The stored address ends in a revision. A newer release's page is stored after this one's.
    const pages = await (await caches.open(name)).matchAll('/index.html', { ignoreSearch: true });
    // Once its files are all there it is preferred, since this release may not know its queued edits.
    const stored = pages.at(waiting && !installing ? -1 : 0);
    if (!stored) return fetch(request);
    if (request.cache === 'default' && !installing && !waiting) return stored;
    return fetch('/index.html', { signal: AbortSignal.timeout(2000) }).then(
      (response) => (response.ok ? response : stored),
      () => stored,
    );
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
