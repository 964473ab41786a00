import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { accessKeyOf } from '../services/members.js';

const gzip = promisify(zlib.gzip);

const replies = new LRUCache({
  maxSize: 64 * 1024 * 1024,
  sizeCalculation: ({ json }) => json.length,
  // A reply that is being built is still owed to the requests that wait for it.
  ignoreFetchAbort: true,
  async fetchMethod(_key, _stale, { context: build }) {
    const { body, validUntil = Infinity } = await build();
    return { json: Buffer.from(JSON.stringify(body)), validUntil };
  },
});

/**
 * Answers a large read from memory while nothing that it shows has changed. The key holds the
 * viewer's rights and the part's revision, just read from the database, so no write on any
 * instance is missed. `build` gives `{ body, validUntil }`, the latter when time changes the body.
 */
export async function cachedReply({ project, viewer, now }, part, build) {
  const revision = project.revisions[part];
  const key = [project._id, +project.createdAt, part, revision, accessKeyOf(viewer)].join();
  const context = async () => {
    const { body, validUntil } = await build();
    return { body: { ...body, revision }, validUntil };
  };
  let reply = await replies.fetch(key, { context });
  if (reply.validUntil <= now) reply = await replies.fetch(key, { context, forceRefresh: true });

  return async (request, response) => {
    response.type('json').vary('Accept-Encoding');
    if (!request.acceptsEncodings('gzip')) return response.send(reply.json);
    reply.gzipped ??= gzip(reply.json, { level: 3 });
    return response.set('Content-Encoding', 'gzip').send(await reply.gzipped);
  };
}
