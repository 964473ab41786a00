import { once } from 'node:events';
import fs from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { buildApp } from '../../backend/src/app.js';
import { writeServiceWorker } from '../../scripts/steps/serviceWorker.js';
import { expect, test } from '../support/fixtures.js';
import { signedInState } from '../support/signedInState.js';

const SCRIPTS = '_expo/static/js/web';
const isSource = (file) => !/(\.br|\.gz|sw\.js)$/.test(file);

/** Copies the built app as release `digit`, in which every script has a name of its own. */
async function makeRelease(builtDir, webDir, digit) {
  await fs.cp(builtDir, webDir, { recursive: true, filter: isSource });
  const renamed = (text) => text.replace(/(-[0-9a-f]{31})[0-9a-f]\.js/g, `$1${digit}.js`);
  const scripts = await fs.readdir(path.join(webDir, SCRIPTS));
  for (const file of ['index.html', ...scripts.map((name) => path.join(SCRIPTS, name))]) {
    const text = await fs.readFile(path.join(webDir, file), 'utf8');
    await fs.rm(path.join(webDir, file));
    await fs.writeFile(path.join(webDir, renamed(file)), renamed(text));
  }
  await writeServiceWorker(webDir);
}

/** A second address of the real server, whose release the test can change or take away. */
async function startSite({ services }, folder) {
  let answer;
  const unanswered = [];
  const server = createServer((request, response) => answer(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async release(digit) {
      const webDir = path.join(folder, `release-${digit}`);
      await makeRelease(services.settings.webDir, webDir, digit);
      answer = buildApp({ ...services, settings: { ...services.settings, webDir } });
      // A check for a new worker that was left unanswered would hold up the next one.
      unanswered.forEach((response) => response.destroy());
    },
    /** The API goes on answering, so that a screen shows all that it has. */
    loseFiles(fail) {
      const app = buildApp(services);
      answer = (request, response) =>
        request.url.startsWith('/api/') ? app(request, response) : fail(response, unanswered);
    },
    stop: () => server.close().closeAllConnections(),
  };
}

const releaseOf = async (page) =>
  (await page.locator('script[src*="/__common-"]').getAttribute('src')).at(-4);

const workerState = (page, slot) =>
  page.evaluate(
    async (name) => (await navigator.serviceWorker.getRegistration())?.[name]?.state,
    slot,
  );

async function dropHttpCache(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

test('the app starts from its stored files, and takes a new release', async ({ world, open }) => {
  const site = await startSite(world, test.info().outputDir);
  try {
    const { owner, project } = await world.ownerWithProject();
    const link = `/projects/${project.id}`;
    const card = await owner.post(`${link}/cards`, { type: 'task', title: 'Обмеры' });
    await owner.post(`${link}/budget/sections`, { name: 'Кухня' });
    await site.release(1);
    const storageState = await signedInState({ url: site.url }, owner);
    const page = await open(null, `${link}/board`, { baseURL: site.url, storageState });
    await expect.poll(() => workerState(page, 'active'), { timeout: 60_000 }).toBe('activated');

    await dropHttpCache(page);
    const asked = [];
    site.loseFiles((response) => {
      asked.push(response.req.url);
      response.destroy();
    });
    await page.goto(`${link}/board`);
    expect(asked).not.toContain('/index.html');
    await page.reload();
    expect(asked).toContain('/index.html');

    for (const fail of [
      (response) => response.destroy(),
      (response) => response.writeHead(502).end('Bad Gateway'),
      (response, unanswered) => unanswered.push(response),
    ]) {
      site.loseFiles(fail);
      await page.goto(`${link}/cards/${card.id}`);
      await expect(page.getByText('Обмеры').first()).toBeVisible();
      await page.reload();
      await expect(page.getByText('Обмеры').first()).toBeVisible();
    }
    const fonts = await page.evaluate(async () =>
      [...(await document.fonts.ready)].map(({ status }) => status),
    );
    expect(fonts).toEqual(['loaded', 'loaded', 'loaded']);

    await page.goto(`${link}/board`);
    await site.release(2);
    const newer = await page.context().newPage();
    await newer.goto(`${link}/board`);
    await newer.reload();
    expect(await releaseOf(newer)).toBe('2');
    await expect.poll(() => workerState(newer, 'waiting'), { timeout: 60_000 }).toBe('installed');
    await newer.goto(`${link}/schedule`);
    expect(await releaseOf(newer)).toBe('2');

    // Each tab gets its own release's script for a screen that it has not yet shown.
    await dropHttpCache(page);
    site.loseFiles((response) => response.destroy());
    for (const tab of [page, newer]) {
      await tab.bringToFront();
      await tab.getByText('Бюджет', { exact: true }).click();
      await expect(tab.getByText('Кухня').first()).toBeVisible();
    }
    expect(await releaseOf(page)).toBe('1');
    // The older app would not show or send the edits that the newer one has queued.
    await newer.reload();
    expect(await releaseOf(newer)).toBe('2');

    await newer.close();
    await expect(async () => {
      await page.goto('about:blank');
      await page.waitForTimeout(500);
      await page.goto(`${link}/board`);
      expect(await releaseOf(page)).toBe('2');
    }).toPass();
    const stored = await page.evaluate(async () => {
      const names = await caches.keys();
      const lists = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
      return lists.flat().map(({ url }) => url);
    });
    expect(stored.filter((url) => /\/api\/|1\.js$/.test(url))).toEqual([]);
  } finally {
    site.stop();
  }
});
