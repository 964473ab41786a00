import { canvas, upload } from '../../backend/tests/support/files.js';
import {
  boardWith,
  card,
  carryToDone,
  column,
  COLUMN_TITLES,
  fillsScreen,
  longColumn,
  pickUp,
  tasks,
} from '../support/board.js';
import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { centreOf, finger } from '../support/touch.js';

function watchWrites(page) {
  const writes = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET' && request.url().includes('/cards')) writes.push(request);
  });
  return writes;
}

/** Stops the page's timers, so that a finger rests for just as long as a test runs them. */
async function stopClock(page) {
  await page.clock.install();
  await page.reload();
  await expect(page.getByTestId('card').first()).toBeVisible();
  await page.clock.pauseAt(Date.now() + 5000);
}

for (const width of [360, 390]) {
  test(`a card lands in the column that fills ${width} px, either way`, async ({ world, open }) => {
    const { owner, link, saved } = await boardWith(world, tasks('Обмеры'));
    const page = await open(owner, link, { viewport: { width, height: 700 } });
    const rightward = ['in_progress', 'waiting_client', 'done'].map((name) => [name, width - 4]);
    const leftward = ['waiting_client', 'in_progress', 'todo'].map((name) => [name, 4]);
    await stopClock(page);
    const touch = await finger(page);

    for (const [name, x] of [...rightward, ...leftward]) {
      await touch.down(await centreOf(card(page, 'Обмеры')));
      await page.clock.runFor(600);
      await touch.moveTo({ x });
      await page.clock.runFor(400);
      await expect(column(page, name)).toBeInViewport({ ratio: 0.99 });
      // A person takes a moment to see that the column is there.
      await page.clock.runFor(700);
      await touch.up();
      await page.clock.resume();
      await expect(page.getByText(`Карточка в колонке «${COLUMN_TITLES[name]}»`)).toBeVisible();
      await expect.poll(() => saved(name)).toEqual(['Обмеры']);
      await fillsScreen(page, name);
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    }
  });
}

test('a finger that rests for 350 ms still scrolls', async ({ world, open }) => {
  const { owner, link } = await boardWith(world, longColumn());
  const page = await open(owner, link);
  await stopClock(page);
  const touch = await finger(page);
  await touch.down(await centreOf(card(page, 'Дело 4.')));
  await page.clock.runFor(350);
  await touch.moveTo({ y: 230 });
  await page.clock.runFor(1000);
  await expect(card(page, 'Дело 1.')).not.toBeInViewport();
  await expect(page.getByTestId('held-card')).toBeHidden();
});

test('one gesture takes a card from To do to Done at 360 px', async ({ world, open }) => {
  const { owner, link, saved } = await boardWith(world, tasks('Обмеры', 'Коллаж'));
  const page = await open(owner, link, { viewport: { width: 360, height: 640 } });
  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
  expect(await saved('todo')).toEqual(['Коллаж']);
});

test('a card is dragged to the top, the middle and the end', async ({ world, open }) => {
  const { owner, link, saved } = await boardWith(world, tasks('Обмеры', 'Коллаж', 'Смета'));
  const page = await open(owner, link);
  const writes = watchWrites(page);
  const first = await centreOf(card(page, 'Обмеры'));
  const second = await centreOf(card(page, 'Коллаж'));

  for (const [title, y, order] of [
    ['Смета', first.y, ['Смета', 'Обмеры', 'Коллаж']],
    ['Смета', second.y, ['Обмеры', 'Смета', 'Коллаж']],
    ['Обмеры', 700, ['Смета', 'Коллаж', 'Обмеры']],
  ]) {
    const touch = await pickUp(page, title);
    await touch.moveTo({ y });
    await touch.up();
    await expect.poll(() => saved('todo')).toEqual(order);
    await expect(page.getByTestId('card')).toContainText(order);
    await expect(page.getByTestId('held-card')).toBeHidden();
  }
  const afterIds = writes.map((request) => request.postDataJSON().afterId);
  expect(afterIds).toEqual([null, expect.any(String), undefined]);
});

test('a card is held by its picture, and its gap is as high as it', async ({ world, open }) => {
  const { owner, link, saved, ids } = await boardWith(world, tasks('Коллаж', 'Обмеры', 'Смета'));
  const bytes = await canvas(160, 100).jpeg().toBuffer();
  await upload(owner, `/cards/${ids[0]}/attachments`, { name: 'Коллаж.jpg', bytes });
  const page = await open(owner, link);
  await expect(card(page, 'Коллаж').locator('img')).toBeAttached();
  const { y, height } = await card(page, 'Коллаж').boundingBox();

  const touch = await pickUp(page, 'Коллаж');
  await touch.moveTo({ y: y + height / 2 + 50 });
  await expect(page.getByTestId('landing-gap')).toHaveCSS('height', `${height}px`);
  await expect.poll(async () => (await card(page, 'Обмеры').boundingBox()).y).toBe(y);
  await touch.up();
  await expect.poll(() => saved('todo')).toEqual(['Обмеры', 'Коллаж', 'Смета']);
});

test('a hold in place and a swipe send nothing, and a tap opens', async ({ world, open }) => {
  const { owner, link } = await boardWith(world, longColumn());
  const page = await open(owner, link);
  const writes = watchWrites(page);
  const touch = await pickUp(page, 'Дело 2.');
  await touch.up();
  await expect(page.getByTestId('held-card')).toBeHidden();

  await touch.swipe(await centreOf(card(page, 'Дело 8.')), { y: 300 });
  await expect(card(page, 'Дело 1.')).not.toBeInViewport();
  await expect(page).toHaveURL(link);
  expect(writes).toEqual([]);

  await page.reload();
  await card(page, 'Дело 1.').tap();
  await expect(page).toHaveURL(/\/cards\//);
});

test('a long column draws few cards and scrolls under a held one', async ({ world, open }) => {
  const { owner, link, saved } = await boardWith(world, longColumn());
  const page = await open(owner, link);
  const touch = await pickUp(page, 'Дело 3.');
  expect(await page.getByTestId('card').count()).toBeLessThan(30);
  await touch.moveTo({ y: 840 });
  await expect(card(page, 'Дело 60.')).toBeInViewport({ ratio: 0.9, timeout: 60_000 });
  await expect.poll(async () => (await centreOf(card(page, 'Дело 60.'))).y).toBeLessThan(620);
  await touch.moveTo({ y: 760 });
  await touch.up();
  await expect.poll(async () => (await saved('todo')).at(-1)).toBe('Дело 3.');
});

test('a mouse drags at once, without opening the card', async ({ world, open }) => {
  const cards = [{ title: 'Обмеры' }, { title: 'Коллаж', column: 'done' }];
  const { owner, link, saved } = await boardWith(world, cards);
  const page = await open(owner, link, DESKTOP);
  const from = await centreOf(card(page, 'Обмеры'));
  const to = await centreOf(card(page, 'Коллаж'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 10 });
  await expect(column(page, 'done').getByTestId('landing-gap')).toBeVisible();
  await page.mouse.up();
  await expect.poll(() => saved('done')).toEqual(['Обмеры', 'Коллаж']);
  await expect(page).toHaveURL(link);
});

test('the right card is picked up after a visit to its screen', async ({ world, open }) => {
  const cards = [{ title: 'Коллаж' }, { title: 'Обмеры', column: 'in_progress' }];
  const { owner, link, saved } = await boardWith(world, cards);
  const page = await open(owner, link);
  await expect(card(page, 'Коллаж')).toBeVisible();
  await (await finger(page)).swipe({ x: 330, y: 500 }, { x: 30 });
  await fillsScreen(page, 'in_progress');
  await card(page, 'Обмеры').tap();
  await expect(page).toHaveURL(/\/cards\//);
  await page.goBack();
  await expect(card(page, 'Обмеры')).toBeInViewport({ ratio: 0.95 });
  // Waits for the cover that guards the tap's place against a double tap.
  await card(page, 'Обмеры').click({ trial: true });
  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
});

test('the right card is picked up after one is added to a short column', async ({
  world,
  open,
}) => {
  const { owner, link, saved } = await boardWith(world, tasks('Обмеры', 'Коллаж', 'Чертежи'));
  const page = await open(owner, link);
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill('Плинтус');
  await button(page, 'Сохранить').click();
  await expect(card(page, 'Плинтус')).toBeVisible();
  await card(page, 'Обмеры').click({ trial: true });
  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
});

test('the right card is picked up in a column that shrank out of sight', async ({
  world,
  open,
}) => {
  const { owner, link, saved } = await boardWith(world, longColumn().slice(0, 20));
  const page = await open(owner, link);
  await page.getByTestId('card').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByTestId('card').first()).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Бюджет' }).click();
  const { cards } = await owner.get(link.replace('board', 'cards'));
  for (const { id } of cards.slice(3)) await owner.delete(`/cards/${id}`);
  await page.waitForResponse(/\/cards\?since/);
  await page.getByRole('tab', { name: 'Доска' }).click();
  await expect(page.getByTestId('card')).toHaveCount(3);
  await carryToDone(page, await pickUp(page, cards[0].title));
  await expect.poll(() => saved('done')).toEqual([cards[0].title]);
});

test('the right card is picked up in a column that shrank under a card’s screen', async ({
  world,
  open,
}) => {
  const { owner, ids, link, saved } = await boardWith(world, longColumn().slice(0, 20));
  const page = await open(owner, link);
  await page.getByTestId('card').first().hover();
  await page.mouse.wheel(0, 5000);
  await card(page, 'Дело 20.').click();
  await expect(page).toHaveURL(/\/cards\//);
  for (const id of ids.slice(3, -1)) await owner.delete(`/cards/${id}`);
  await expect(card(page, 'Дело 19.')).toHaveCount(0);
  await page.goBack();
  await card(page, 'Дело 1.').click({ trial: true });
  await carryToDone(page, await pickUp(page, 'Дело 1.'));
  await expect.poll(() => saved('done')).toEqual(['Дело 1.']);
});
