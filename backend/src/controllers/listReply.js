// How the board and the budget are sent: what changed if the caller has an earlier copy, else whole.
//
// A list is `{ part, needs, whole(view), changes(view, changed), merge(copy, changes) }`. `whole` and
// `changes` give the pieces of the reply's fields, and lower `view.validUntil` to the time at which
// those go out of date by themselves. If it `mayRunAhead`, its changes may show a record as it is after
// the reply's revision: the next changes bring that record again.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { nextTurn } from '../database/largeReads.js';
import { admit, projectTarget } from '../services/access.js';
import { inOneSnapshot } from '../services/budget/store.js';
import { accessKeyOf } from '../services/members.js';
import { changedSince, markOf } from '../services/writes/journal.js';
import { collect, fieldsJson, sendPieces } from './jsonPieces.js';

const MEGABYTE = 1024 * 1024;
// A larger reply is never held whole.
const HELD_BYTES = 6 * MEGABYTE;

const gzip = promisify(zlib.gzip);
// Each chunk of output is a trip to the thread pool and back.
const GZIP_OPTIONS = { level: 3, chunkSize: 128 * 1024 };

/** A changed record without those of its `large` fields that the viewer has already. */
export function withoutUnchanged(shown, { wasHidden, fields }, large) {
  const kept = wasHidden || !fields ? [] : large.filter((field) => !fields.has(field));
  return { ...shown, ...Object.fromEntries(kept.map((field) => [field, undefined])) };
}

const changedFor = (list, view, held) => held && changedSince(view, list.part, held);

async function* piecesOf(list, view, held, changed) {
  const { project } = view;
  const { part } = list;
  const since = changed ? held.since : undefined;
  yield '{';
  yield* changed ? list.changes(view, changed) : list.whole(view);
  yield `,${fieldsJson({ since, revision: project.revisions[part], mark: markOf(project, part) })}}`;
}

async function read(list, call, held, take) {
  function present(admitted, changed) {
    const view = { ...call, ...admitted, validUntil: Infinity };
    return take(piecesOf(list, view, held, changed), view);
  }
  const changed = list.mayRunAhead && (await changedFor(list, call, held));
  if (changed) return present(call, changed);
  // The rights, the revision and the records are read at one instant, so later changes fit exactly.
  return inOneSnapshot(async () => {
    const admitted = await admit({ target: projectTarget, needs: list.needs }, call);
    return present(admitted, await changedFor(list, admitted, held));
  });
}

/** `json` is undefined if it is too large. */
const readIntoMemory = (list, call, held) =>
  read(list, call, held, async (pieces, view) => ({
    json: await collect(pieces, HELD_BYTES),
    since: view.project.revisions[list.part],
    mark: markOf(view.project, list.part),
    validUntil: view.validUntil,
  }));

// A merge reads no text, so UTF-8 passes through it undecoded, which is several times faster.
const BYTES = 'latin1';
const parseBytes = (json) => JSON.parse(json.toString(BYTES));

/** Brings a whole reply up to date in the way that a device does. */
async function renew(list, call, old) {
  if (!old?.json || old.validUntil <= call.now) return readIntoMemory(list, call);
  const next = await readIntoMemory(list, call, old);
  if (!next.json) return next;
  await nextTurn();
  const changes = parseBytes(next.json);
  if (changes.since === undefined) return next;
  const json = Buffer.from(JSON.stringify(list.merge(parseBytes(old.json), changes)), BYTES);
  const validUntil = Math.min(old.validUntil, next.validUntil);
  return { ...next, json: json.length > HELD_BYTES ? undefined : json, validUntil };
}

// The last whole reply to each viewer.
const replies = new LRUCache({
  maxSize: 64 * MEGABYTE,
  sizeCalculation: ({ json }) => 1024 + (json?.length ?? 0),
  // A reply that is being built is still owed to the requests that wait for it.
  ignoreFetchAbort: true,
  fetchMethod: (_key, old, { context: { list, call } }) => renew(list, call, old),
});

/** The call's rights and mark were just read from the database, so no instance's write is missed. */
async function wholeReply(list, call) {
  const { project, viewer, now } = call;
  const key = [project._id, list.part, accessKeyOf(viewer)].join();
  const fetch = (forceRefresh) => replies.fetch(key, { context: { list, call }, forceRefresh });
  const isCurrent = ({ mark, validUntil }) =>
    mark === markOf(project, list.part) && validUntil > now;

  const kept = replies.get(key, { allowStale: true });
  if (kept && isCurrent(kept)) return kept;
  const reply = await fetch(true);
  // It may have joined a reading that began before the last write. The next one cannot have.
  return isCurrent(reply) || reply.since > project.revisions[list.part] ? reply : fetch(true);
}

export async function listReply(list, call) {
  const held = call.query.since === undefined ? undefined : call.query;
  const reply = await (held ? readIntoMemory(list, call, held) : wholeReply(list, call));

  return async (request, response) => {
    if (!reply.json) return read(list, call, held, (pieces) => sendPieces(response, pieces));
    response.type('json').vary('Accept-Encoding');
    if (held || !request.acceptsEncodings('gzip')) return response.send(reply.json);
    reply.gzipped ??= gzip(reply.json, GZIP_OPTIONS);
    return response.set('Content-Encoding', 'gzip').send(await reply.gzipped);
  };
}
