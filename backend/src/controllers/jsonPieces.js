// A reply that may be too large to hold is made as an async iterable of pieces of its text.
import { pipeline } from 'node:stream/promises';

const CHUNK_CHARACTERS = 64 * 1024;
// MongoDB ends a transaction after as long.
const SEND_MS = 60_000;

/** The fields of an object as JSON, without the braces. */
export const fieldsJson = (fields) => JSON.stringify(fields).slice(1, -1);

/** A JSON array of what `present` gives for each record. Those for which it gives nothing are left out. */
export async function* arrayJson(records, present = (record) => record) {
  let separator = '';
  let text = '[';
  for await (const record of records) {
    const shown = present(record);
    if (!shown) continue;
    text += separator + JSON.stringify(shown);
    separator = ',';
    // A piece costs several promises on its way out, which is more than a small record does.
    if (text.length < CHUNK_CHARACTERS) continue;
    yield text;
    text = '';
  }
  yield `${text}]`;
}

async function* inChunks(pieces) {
  let text = '';
  for await (const piece of pieces) {
    text += piece;
    if (text.length < CHUNK_CHARACTERS) continue;
    yield Buffer.from(text);
    text = '';
  }
  yield Buffer.from(text);
}

/** All the bytes, or undefined if there are more than `limit`. */
export async function collect(pieces, limit) {
  const chunks = [];
  let size = 0;
  for await (const chunk of inChunks(pieces)) {
    size += chunk.length;
    if (size > limit) return undefined;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Makes the pieces only as fast as the caller reads them. */
export async function sendPieces(response, pieces) {
  try {
    await pipeline(inChunks(pieces), response.type('json'), {
      signal: AbortSignal.timeout(SEND_MS),
    });
  } catch (error) {
    // The caller has left, or stopped reading.
    if (!['ERR_STREAM_PREMATURE_CLOSE', 'ABORT_ERR'].includes(error.code)) throw error;
  }
}

/** The reply of a read: `lists`, each an async iterable of any length, and then `fields`. */
export function streamedReply(lists, fields) {
  async function* pieces() {
    let opening = '{';
    for (const [name, entries] of Object.entries(lists)) {
      yield `${opening}"${name}":`;
      yield* arrayJson(entries);
      opening = ',';
    }
    yield fields ? `,${fieldsJson(fields)}}` : '}';
  }
  return (_request, response) => sendPieces(response, pieces());
}
