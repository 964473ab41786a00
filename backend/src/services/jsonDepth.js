import { Refusal } from '@turnkey/domain/errors';

// Far deeper than any route's body. JSON.parse takes depths that overflow the stack of other code.
const MAX_DEPTH = 32;

function isDeeperThan(depth, value) {
  if (value === null || typeof value !== 'object') return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

export function requireShallow(body) {
  if (isDeeperThan(MAX_DEPTH, body)) throw new Refusal('unreadable_request');
}
