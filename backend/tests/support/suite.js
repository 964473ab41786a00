import assert from 'node:assert/strict';
import { after, before, beforeEach } from 'node:test';
import { MONDAY, startWorld } from './world.js';

/** One server for a test file. Each test starts on MONDAY. */
export function worldForFile(options) {
  const world = {};
  before(async () => Object.assign(world, await startWorld(options)));
  beforeEach(() => world.setTime?.(MONDAY));
  after(() => world.stop());
  return world;
}

/** Asserts that a `try` call was refused with this status and code, and returns the error. */
export async function assertRefused(call, status, code, field) {
  const { status: actualStatus, body } = await call;
  assert.deepEqual({ status: actualStatus, code: body.code }, { status, code });
  assert.notEqual(body.message, code, 'the refusal has no wording');
  assert.doesNotMatch(body.message, /\{\{/, 'the wording has an unfilled blank');
  if (field) assert.equal(body.field, field);
  return body;
}
