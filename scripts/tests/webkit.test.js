import assert from 'node:assert/strict';
import { test } from 'node:test';
import { provideWebKit } from '../steps/webkit.js';

test('without WebKit its step says that it is skipped, and in CI it fails', async (t) => {
  const printed = t.mock.method(console, 'log', () => {}).mock;
  process.env.PATH = '';
  delete process.env.CI;
  assert.equal(await provideWebKit(), false);
  assert.match(printed.calls[0].arguments[0], /Skipped: WebKit is missing/);

  process.env.CI = '1';
  await assert.rejects(provideWebKit(), /apt-get install webkit2gtk-driver xvfb/);
});
