// A receipt lasts for months and every move makes one, so it keeps its reply in short.
import { createHash } from 'node:crypto';
import { LIMITS } from '@turnkey/domain/limits';

const FIELD_LENGTH = 2000;

const isLong = (value) => typeof value === 'string' && value.length > LIMITS.nameLength;

export const digestOf = (text) => createHash('sha256').update(text).digest('base64url');

/** The JSON with a digest for each long text, and without any field that is large even so. */
export function shortenReply(json) {
  const reply = JSON.parse(json, (_name, value) =>
    isLong(value) ? { textDigest: digestOf(value) } : value,
  );
  const kept = Object.entries(reply).filter(
    ([, value]) => JSON.stringify(value).length <= FIELD_LENGTH,
  );
  return JSON.stringify(Object.fromEntries(kept));
}

/** Puts back the long texts that are still somewhere in `sources`, and leaves out the others. */
export function restoreReply(shortened, sources) {
  const texts = new Map();
  JSON.stringify(sources, (_name, value) => {
    // A request's texts are trimmed before they are stored.
    if (isLong(value)) texts.set(digestOf(value.trim()), value.trim());
    return value;
  });
  return JSON.stringify(JSON.parse(shortened), (_name, value) =>
    value?.textDigest ? texts.get(value.textDigest) : value,
  );
}
