import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from './support/world.js';

async function connectPolicy(env) {
  const world = await startWorld({ env });
  const { headers } = await world.anonymous.try.get('/health');
  await world.stop();
  return headers['content-security-policy'].match(/connect-src ([^;]+)/)[1];
}

test('the page may reach the host for crash reports only when one is set', async () => {
  assert.equal(await connectPolicy(), "'self' blob:");
  const env = { EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example:8443/7' };
  assert.equal(await connectPolicy(env), "'self' blob: https://sentry.example:8443");
});
