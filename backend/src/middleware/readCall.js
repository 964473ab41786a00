import { notFound } from '@turnkey/domain/errors';
import { id } from '@turnkey/domain/schemas/fields';
import { revisionText } from '@turnkey/domain/schemas/since';
import { validate } from '@turnkey/domain/schemas/validate';
import { ipKeyGenerator } from 'express-rate-limit';
import * as z from 'zod';
import { clock } from '../config/clock.js';

const headersSchema = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
  'edited-at': z.iso.datetime({ offset: true }).optional(),
  'seen-revision': revisionText.optional(),
  'origin-id': z.string().max(100).optional(),
});

// The app counts pauses from this time, and nothing was edited before the product existed.
const EARLIEST_EDIT = Date.UTC(2020, 0, 1);

export const languageOf = (request) => request.acceptsLanguages('ru', 'en') || 'ru';

function readParams({ params }) {
  const ids = Object.entries(params).map(([name, value]) => [name, id.safeParse(value).data]);
  if (ids.some(([, value]) => !value)) throw notFound();
  return Object.fromEntries(ids);
}

/** All that a controller needs of a request, checked, so that none of them touches Express. */
export function readCall(route, request) {
  const now = clock.now();
  const language = languageOf(request);
  const headers = validate(headersSchema, request.headers);
  const claimedAt = headers['edited-at'] ? Date.parse(headers['edited-at']) : now;
  return {
    now,
    language,
    userId: request.userId,
    address: route.public && request.ip ? ipKeyGenerator(request.ip) : undefined,
    params: readParams(request),
    query: route.query && validate(route.query, request.query, language),
    rawBody: request.body ?? {},
    storageKey: request.storageKey,
    idempotencyKey: headers['idempotency-key'],
    editedAt: Math.min(Math.max(claimedAt, EARLIEST_EDIT), now),
    seenRevision: headers['seen-revision'],
    origin: headers['origin-id'],
  };
}
