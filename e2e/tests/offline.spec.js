import { DAY_MS } from '@turnkey/domain/dates';
import { fillProject } from '../../bench/seed.js';
import { card, carryToDone, column, pickUp } from '../support/board.js';
import { DESKTOP } from '../support/devices.js';
import { pick } from '../support/files.js';
import { button, expect, field, test } from '../support/fixtures.js';

const PENDING = 'Ждёт отправки';

const banner = (page) => page.getByTestId('sync-banner').filter({ visible: true });
const pendingMark = (scope) => scope.getByText(PENDING).or(scope.getByLabel(PENDING));
const sheet = (page) => page.getByRole('dialog');
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage).join());

async function projectWith(world, ...titles) {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  const cards = [];
  for (const title of titles) cards.push(await owner.post(`${path}/cards`, { title }));
  const saved = async () => (await owner.get(`${path}/cards`)).cards.map(({ title }) => title);
  return { owner, path, cards, saved, board: `${path}/board` };
}

/** Cuts the connection once the device holds the app and the project. */
async function goOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  for (const part of ['/cards/', '/schedule/', '/budget/', ':projects']) {
    await expect.poll(() => storedKeys(page)).toContain(part);
  }
  await page.context().setOffline(true);
  await expect(banner(page)).toContainText('Нет связи');
}

async function addCard(page, title) {
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill(title);
  await button(sheet(page), 'Сохранить').click();
}

async function comment(page, title, text) {
  await card(page, title).click();
  await field(page, 'Комментарий').fill(text);
  await button(page, 'Отправить').click();
  await expect(field(page, 'Комментарий')).toHaveValue('');
  await expect(page.getByText(text)).toBeVisible();
  await button(page, 'Назад').click();
}

for (const reloads of [false, true]) {
  test(`a card dragged to Done offline reaches another device${reloads ? ' after a reload' : ''}`, async ({
    world,
    open,
  }) => {
    const { owner, board } = await projectWith(world, 'Обмеры');
    const [phone, desk] = [await open(owner, board), await open(owner, board, DESKTOP)];
    await goOffline(phone);
    await carryToDone(phone, await pickUp(phone, 'Обмеры'));
    const moved = card(column(phone, 'done'), 'Обмеры');
    await expect(pendingMark(moved)).toHaveCount(1);

    if (reloads) await phone.reload();
    await expect(pendingMark(moved)).toHaveCount(1);
    await expect(banner(phone)).toContainText(
      /Нет связи · данные на 10 янв, 23:0\d · в очереди: 1/,
    );
    await expect(card(column(desk, 'todo'), 'Обмеры')).toBeVisible();

    await phone.context().setOffline(false);
    await expect(card(column(desk, 'done'), 'Обмеры')).toBeVisible();
    await expect(pendingMark(moved)).toHaveCount(0);
    await expect(banner(phone)).toHaveCount(0);
  });
}

test('a day on site: cards, comments, a shift and a line, of which one is refused', async ({
  world,
  open,
}) => {
  const { owner, path, board, cards, saved } = await projectWith(world, 'Обмеры');
  await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5 });
  await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
  const page = await open(owner, board);
  await goOffline(page);
  await page.reload();

  await comment(page, 'Обмеры', 'Ниша 62 см, а не 60');
  await addCard(page, 'Плинтус');
  await comment(page, 'Плинтус', 'Дуб, 80 мм');

  await page.getByRole('tab', { name: 'График' }).click();
  await page.getByTestId('stage').click();
  await button(sheet(page), 'Сдвинуть').click();
  await field(page, 'На сколько рабочих дней').fill('2');
  await field(page, 'Причина').fill('Задержка плитки');
  await button(sheet(page), 'Сдвинуть').click();
  await expect(page.getByTestId('stage')).toContainText('11–19 янв');
  await expect(pendingMark(page.getByTestId('stage'))).toHaveCount(1);

  await page.getByRole('tab', { name: 'Бюджет' }).click();
  await button(page, 'Добавить позицию в «Кухня»').click();
  await field(page, 'Наименование').fill('Стул');
  await field(page, 'Количество').fill('2');
  await field(page, 'Цена, ₽').fill('1 500');
  await button(page, 'Готово').click();
  await expect(page.getByTestId('grand-total')).toHaveText('3 000,00 ₽');
  await expect(pendingMark(page.getByTestId('budget-item'))).toHaveCount(1);

  await page.goto('/');
  await expect(page.getByText('неделя с 18 янв')).toBeVisible();
  await owner.delete(`/cards/${cards[0].id}`);
  await page.context().setOffline(false);
  await expect.poll(async () => (await owner.get(`${path}/budget`)).total).toBe('3000.00');
  expect((await owner.get(`${path}/schedule`)).slipDays).toBe(2);
  expect(await saved()).toEqual(['Плинтус']);

  await page.reload();
  await button(page, 'Не отправлено: 1').click();
  await expect(page.getByText('Ниша 62 см, а не 60')).toBeVisible();
  await expect(page.getByText('Запись удалена или недоступна')).toBeVisible();
  await button(page, 'Убрать').click();
  await expect(page.getByText('Здесь пусто')).toBeVisible();
});

test('sections that are not on screen follow others, and are right offline', async ({
  world,
  open,
}) => {
  const { owner, path, board } = await projectWith(world);
  await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5 });
  const [stage] = (await owner.get(`${path}/schedule`)).phases[0].stages;
  const page = await open(owner, board);
  const stored = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(stored).toContain('Замер');
  await expect.poll(() => storedKeys(page)).toContain('/budget/');

  await owner.post(`/stages/${stage.id}/changes`, { kind: 'shift', days: 2, reason: 'Нет плитки' });
  await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
  await expect.poll(stored).toContain('Кухня');
  await expect.poll(stored).toContain('Нет плитки');
  await goOffline(page);
  await page.reload();

  await page.getByRole('tab', { name: 'График' }).click();
  await expect(page.getByTestId('stage')).toContainText('11–19 янв');
  await page.getByRole('tab', { name: 'Бюджет' }).click();
  await expect(button(page, 'Добавить позицию в «Кухня»')).toBeVisible();
});

test('two tabs see each other’s edits and send each once, in order', async ({ world, open }) => {
  const { owner, board, saved } = await projectWith(world);
  const first = await open(owner, board);
  const second = await first.context().newPage();
  await second.goto(board);
  await expect(column(second, 'todo')).toBeVisible();
  await goOffline(first);

  const titles = ['Раз', 'Два', 'Три'];
  for (const [index, title] of titles.entries()) {
    await addCard([first, second][index % 2], title);
    for (const tab of [first, second]) await expect(pendingMark(card(tab, title))).toHaveCount(1);
  }
  await first.context().setOffline(false);
  for (const tab of [first, second]) {
    await expect(pendingMark(tab)).toHaveCount(0);
    await expect(tab.getByTestId('card')).toHaveCount(3);
  }
  expect(await saved()).toEqual(titles);
});

test('with storage full the form stays and a drag snaps back', async ({ world, open }) => {
  const { owner, board, saved } = await projectWith(world, 'Обмеры');
  const page = await open(owner, board);
  await goOffline(page);
  await page.evaluate(() => {
    const copies = Object.keys(localStorage).filter((key) => key.startsWith('turnkey.copy:'));
    copies.forEach((key) => localStorage.removeItem(key));
    let filler = '';
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // The next, smaller size is tried.
      }
    }
  });

  await addCard(page, 'Плинтус');
  await expect(sheet(page)).toContainText('Не сохранено: на устройстве нет места');
  await expect(field(page, 'Название')).toHaveValue('Плинтус');
  await page.evaluate(() => localStorage.setItem('filler', localStorage.filler.slice(600)));
  await button(sheet(page), 'Сохранить').click();
  await expect(pendingMark(card(page, 'Плинтус'))).toHaveCount(1);

  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect(page.getByText('Не сохранено: на устройстве нет места')).toBeVisible();
  await expect(card(column(page, 'todo'), 'Обмеры')).toHaveCount(1);
  await page.context().setOffline(false);
  await expect.poll(saved).toEqual(['Обмеры', 'Плинтус']);
});

test('signing out warns of unsent edits, and an expired sign-in says they wait', async ({
  world,
  open,
}) => {
  const { owner, board } = await projectWith(world);
  const page = await open(owner, board);
  await goOffline(page);
  await addCard(page, 'Плинтус');
  await expect(pendingMark(card(page, 'Плинтус'))).toHaveCount(1);
  await page.goto('/profile');
  await button(page, 'Выйти').click();
  await expect(page.getByText('Есть неотправленные изменения')).toBeVisible();
  await button(page, 'Отмена').click();

  world.advance(400 * DAY_MS);
  await page.context().setOffline(false);
  await expect(page.getByText('Неотправленные изменения сохранены на устройстве: 1')).toBeVisible();
});

test('a failing edit is set aside, and a file that a reload lost is reported', async ({
  world,
  open,
}) => {
  const { owner, path, board, saved } = await projectWith(world);
  const page = await open(owner, `${path}/documents`);
  page.on('dialog', (question) => question.accept());
  await expect(page.getByText('Документов пока нет')).toBeVisible();
  await goOffline(page);
  await pick(page, button(page, 'Загрузить файлы').first(), { 'Акт.pdf': Buffer.from('%PDF-1.7') });
  await page.getByRole('radio', { name: 'Акт', exact: true }).click();
  await button(page, 'Загрузить').click();
  await expect(page.getByText('Загрузится, когда появится связь')).toBeVisible();

  await page.goto(board);
  for (const title of ['Плинтус', 'Двери']) {
    await addCard(page, title);
    await expect(sheet(page)).toHaveCount(0);
  }
  const failure = { status: 500, json: { code: 'server_error', message: 'Ошибка' } };
  await page
    .context()
    .route('**/api/projects/*/cards*', (route) =>
      route.request().postData()?.includes('Плинтус') ? route.fulfill(failure) : route.continue(),
    );
  await page.context().setOffline(false);
  await button(page, 'Отправка остановилась · в очереди: 2').click();
  await expect(page.getByTestId('upload')).toContainText('Выберите его ещё раз');
  await button(page, 'Отложить').click();
  await expect.poll(saved).toEqual(['Двери']);
});

test('the banner counts edits that are slow to send', async ({ world, open }) => {
  const { owner, board, saved } = await projectWith(world);
  const page = await open(owner, board);
  const held = new Promise((resolve) =>
    page.route('**/api/projects/*/cards*', (route) =>
      route.request().method() === 'POST' ? resolve(route) : route.continue(),
    ),
  );
  await addCard(page, 'Обмеры');
  await expect(banner(page)).toContainText('Отправляем изменения: 1');

  await (await held).continue();
  await expect(banner(page)).toHaveCount(0);
  expect(await saved()).toEqual(['Обмеры']);
});

async function largeBoard(world) {
  const fieldsOf = () => ({ description: 'я'.repeat(10_000) });
  return fillProject(await world.ownerWithProject(), { cards: 250, fieldsOf });
}

const storedFiles = async (page) =>
  (await page.context().storageState({ indexedDB: true })).origins[0].indexedDB
    ?.find(({ name }) => name === 'turnkey.copies')
    ?.stores.flatMap(({ records }) => records).length;

test('a board larger than localStorage opens offline, and goes at sign-out', async ({
  world,
  open,
}) => {
  const { owner, path } = await largeBoard(world);
  const page = await open(owner, `${path}/board`);
  await expect.poll(() => storedFiles(page)).toBe(1);
  await goOffline(page);
  await page.reload();
  await expect(card(page, 'Карточка 0 ')).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Выйти').click();
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test('a board that the browser will not store is said not to be available offline', async ({
  world,
  open,
}) => {
  const { owner, path } = await largeBoard(world);
  const page = await open(owner, '/');
  await page.context().addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is used up', 'QuotaExceededError');
    };
  });
  await page.goto(`${path}/board`);
  await expect(page.getByTestId('card').first()).toBeVisible();
  await button(page, 'Назад').click();
  await expect(page.getByText('Недоступен без сети')).toBeVisible();
});
