import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { accessKeyOf } from '../services/members.js';

const gzip = promisify(zlib.gzip);

// Each chunk of output is a trip to the thread pool and back.
const GZIP_OPTIONS = { level: 3, chunkSize: 128 * 1024 };

const replies = new LRUCache({
  maxSize: 64 * 1024 * 1024,
  sizeCalculation: ({ json }) => json.length,
  // A reply that is being built is still owed to the requests that wait for it.
  ignoreFetchAbort: true,
  fetchMethod: async (_key, _stale, { context: build }) => ({
    validUntil: Infinity,
    ...(await build()),
  }),
});

/** Names what a viewer is shown of a project while `part` stays at its present revision. */
export const viewKeyOf = ({ project, viewer }, part) =>
  [project._id, +project.createdAt, part, project.revisions[part], accessKeyOf(viewer)].join();

/**
 * Answers a large read from memory while nothing that it shows has changed. The key holds the
 * viewer's rights and the part's revision, just read from the database, so no write on any
 * instance is missed. `build(revision)` gives `{ json, validUntil }`: the reply's bytes, and when
 * time alone changes them, if it does.
 */
export async function cachedReply(call, part, build) {
  const { project, now } = call;
  const key = viewKeyOf(call, part);
  const context = () => build(project.revisions[part]);
  let reply = await replies.fetch(key, { context });
  if (reply.validUntil <= now) reply = await replies.fetch(key, { context, forceRefresh: true });

  return async (request, response) => {
    response.type('json').vary('Accept-Encoding');
    if (!request.acceptsEncodings('gzip')) return response.send(reply.json);
    reply.gzipped ??= gzip(reply.json, GZIP_OPTIONS);
    return response.set('Content-Encoding', 'gzip').send(await reply.gzipped);
  };
}
