// A tour of every screen. With SCREENSHOTS set to a folder, it leaves a picture of each there.
import { readdirSync } from 'node:fs';
import axe from 'axe-core';
import { RAW_KEY, wordsIn } from '../support/catalogue.js';
import { expect, test } from '../support/fixtures.js';
import { layoutFaults } from '../support/layoutFaults.js';
import { tourScene } from '../support/tourScene.js';
import { STOPS } from '../support/tourStops.js';

// A sheet keeps the frame that it opened in, so it is opened once for each layout.
const TOURS = [
  { language: 'ru', layouts: [[360, 768], [1280]] },
  { language: 'en', layouts: [[360]] },
];
const HEIGHT = 800;

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

test('the tour stops at every route', () => {
  const routes = readdirSync(new URL('../../mobile/src/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.js') && !/(_layout|\+native-intent)\.js$/.test(file))
    .map((file) => file.replaceAll('\\', '/').replace('.js', ''));
  const visited = Object.values(STOPS).flatMap((stops) => stops.map(({ route }) => route));
  expect([...new Set(visited)].sort()).toEqual(routes.sort());
});

const addressOf = ({ route, card }, { projectId, cards }) =>
  `/${route}`
    .replace(/\/\(\w+\)|index$/g, '')
    .replace('[projectId]', projectId)
    .replace('[cardId]', () => cards.find(card).id);

function controlsOf(page, words) {
  const dialogs = page.getByRole('dialog');
  const button = (name) =>
    page.getByRole('button', { name: name instanceof RegExp ? name : words(name) }).first();
  return {
    button,
    press: (name) => button(name).click(),
    fill: (key, text) => page.getByRole('textbox', { name: words(key) }).fill(text),
    async closeSheet() {
      await page.keyboard.press('Escape');
      await expect(dialogs).toHaveCount(0);
    },
  };
}

/** Resolves when nothing is loading, and nothing has moved for a few frames. */
async function settle(page, words) {
  await expect(page.getByRole('progressbar', { name: words('common.loading') })).toHaveCount(0);
  await page.evaluate(async () => {
    const places = () =>
      [...document.querySelectorAll('[dir]')]
        .map((text) => Object.values(text.getBoundingClientRect().toJSON()))
        .join();
    await document.fonts.ready;
    for (let before, stillFrames = 0; stillFrames < 4;) {
      await new Promise(requestAnimationFrame);
      const now = places();
      stillFrames = now === before ? stillFrames + 1 : 0;
      before = now;
    }
  });
}

/** What axe finds serious or critical. The rule on regions is neither, and takes long. */
async function barriersOn(page, checksContrast) {
  // Loaded once for each page: loading it takes longer than most of its runs.
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  const rules = { 'color-contrast': { enabled: checksContrast }, region: { enabled: false } };
  return page.evaluate(
    async (options) =>
      (await globalThis.axe.run(options)).violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    { rules, resultTypes: ['violations'], selectors: false, preload: false },
  );
}

async function faultsOf(page, { words, typed, checksContrast }) {
  await settle(page, words);
  const labelled = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel),
  ]);
  return [
    ...(await barriersOn(page, checksContrast)),
    ...labelled.filter((text) => RAW_KEY.test(text)).map((text) => `not worded: ${text}`),
    ...(await page.evaluate(layoutFaults, typed)),
  ];
}

for (const { language, layouts } of TOURS) {
  for (const [who, stops] of Object.entries(STOPS)) {
    test(`${who}, ${language}: every screen is accessible, whole and self-contained`, async ({
      world,
      open,
    }) => {
      const { visitors, typed } = await tourScene(world);
      const visitor = visitors[who];
      const words = wordsIn(language);
      const page = await open(visitor.person, 'about:blank', {
        locale: language,
        reducedMotion: 'reduce',
      });
      const controls = controlsOf(page, words);
      const scope = { world, page, visitor, words, visit: {}, ...controls };
      const faults = [];

      const { host } = new URL(world.url);
      const watch = (request) => {
        const url = new URL(request.url());
        if (url.host && url.host !== host) faults.push(`a request to ${url}`);
      };
      page.context().on('request', watch);
      page.on('websocket', watch);
      // A request that the page's own policy stops is never made, and shows only here.
      page.on('console', (line) => {
        if (line.text().includes('Content Security Policy')) faults.push(line.text());
      });

      const resize = (width) => page.setViewportSize({ width, height: HEIGHT });

      async function inspect(name, widths) {
        for (const width of widths) {
          await resize(width);
          // The slowest check, and colours change only with the layout.
          const checks = { words, typed, checksContrast: language === 'ru' && width === widths[0] };
          let found = await faultsOf(page, checks);
          // A busy machine can hold a slide still for a few frames. A real fault stays.
          for (let look = 0; look < 2 && found.length > 0; look += 1) {
            found = await faultsOf(page, checks);
          }
          faults.push(...found.map((fault) => `${name} at ${width}: ${fault}`));
          const { SCREENSHOTS } = process.env;
          const file = `${language}-${width}-${who}-${name}.png`.replaceAll(' ', '-');
          if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${file}` });
        }
      }

      for (const stop of stops) {
        const name = stop.name ?? stop.route.split('/').at(-1).replace(/\W/g, '');
        await (stop.first ? stop.first(scope) : page.goto(addressOf(stop, visitor)));
        await page.getByText(words(stop.sees)).filter({ visible: true }).first().waitFor();

        for (const widths of layouts) {
          await inspect(name, widths);
          for (const [sheet, buttons] of Object.entries(stop.sheets ?? {})) {
            await resize(widths[0]);
            for (const button of buttons) await controls.press(button);
            await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport();
            await inspect(`${name} ${sheet}`, widths);
            await controls.closeSheet();
          }
        }
        await resize(layouts[0][0]);
      }
      expect(faults).toEqual([]);
    });
  }
}
