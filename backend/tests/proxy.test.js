import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Allowance } from '../src/models/Allowance.js';
import { startWorld } from './support/world.js';

const [CLAIMED, FORWARDED, PEER] = ['198.51.100.1', '203.0.113.7', '127.0.0.1'];

for (const [TRUST_PROXY, expected] of [
  [undefined, PEER],
  ['1', FORWARDED],
  ['loopback', FORWARDED],
  ['10.0.0.0/8', PEER],
]) {
  test(`with TRUST_PROXY=${TRUST_PROXY ?? ''} a code is counted against ${expected}`, async (t) => {
    const world = await startWorld({ env: { TRUST_PROXY } });
    t.after(world.stop);
    const headers = { 'X-Forwarded-For': `${CLAIMED}, ${FORWARDED}` };
    await world.anonymous.post('/auth/sms/request', { phone: world.newPhone() }, headers);
    assert.ok(await Allowance.exists({ _id: world.services.signer.hash('address', expected) }));
  });
}
