import { test as base, expect } from '@playwright/test';
import { MONDAY, startWorld } from '../../backend/tests/support/world.js';
import { signedInState } from './signedInState.js';

export { expect };

export const test = base.extend({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const world = await startWorld();
      await provide(world);
      await world.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The real server, with its clock on MONDAY. */
  async world({ server }, provide) {
    server.setTime(MONDAY);
    await provide(server);
  },

  /**
   * `open(person, path, options)` gives a page in a browser of its own: a Russian phone unless
   * `options` say otherwise, signed in unless `person` is null. A crash on it fails the test.
   */
  async open({ browser, world }, provide) {
    const contexts = [];
    const crashes = [];
    await provide(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: world.url,
        storageState: await signedInState(world, person),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).and(scope.locator('input, textarea'));
