import { Refusal } from '@turnkey/domain/errors';
import express from 'express';

// Far deeper than any route's body. JSON.parse takes depths that overflow the stack of other code.
const MAX_DEPTH = 32;

function isDeeperThan(depth, value) {
  if (value === null || typeof value !== 'object') return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

function refuseDeepBody({ body }, _response, next) {
  next(isDeeperThan(MAX_DEPTH, body) ? new Refusal('unreadable_request') : undefined);
}

/** Reads the body as JSON whatever type it claims, so that none is taken for an empty one. */
export const jsonBody = (limit) => [express.json({ limit, type: () => true }), refuseDeepBody];
