import { pdfOf, phonePhoto, PNG, upload } from '../../backend/tests/support/files.js';
import { DESKTOP } from '../support/devices.js';
import { pick } from '../support/files.js';
import { button, expect, field, test } from '../support/fixtures.js';

const UPLOADS = /\/(attachments|uploads|documents)$/;

const tab = (page, name) => page.getByRole('tab', { name });
const picture = (scope, name) => scope.locator(`img[alt="${name}"]`);

async function attachPhoto(page, name, bytes = PNG) {
  await button(page, 'Прикрепить').click();
  await pick(page, button(page, 'Фото'), { [name]: bytes }, 'image/png');
  await expect(button(page, `Убрать «${name}»`)).toBeVisible();
}

async function say(page, text) {
  await field(page, 'Сообщение').fill(text);
  await button(page, 'Отправить').click();
  await expect(field(page, 'Сообщение')).toHaveValue('');
}

async function threadOf({ owner, project }) {
  const { messages } = await owner.get(`/projects/${project.id}/messages`);
  return messages.map(({ text, document }) => [text, document?.fileName]).reverse();
}

/** Keeps uploads from reaching the server until the returned function is called. */
async function holdUploads(page) {
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  await page.route(UPLOADS, (route) => held.then(() => route.continue()));
  return letGo;
}

const keptPictures = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('turnkey'));
    return resultOf(database.transaction('pictures').objectStore('pictures').count());
  });

test('an upload that is cancelled once the server has it all is never published', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const client = await world.member(studio, 'client');
  const path = `/projects/${studio.project.id}/documents`;
  const page = await open(studio.owner, path, DESKTOP);
  const network = await page.context().newCDPSession(page);
  const replyIsHeld = new Promise((resolve) =>
    network.on('Fetch.requestPaused', ({ requestId, responseStatusCode }) =>
      responseStatusCode === 201 ? resolve() : network.send('Fetch.continueRequest', { requestId }),
    ),
  );
  async function send(name) {
    await pick(page, button(page, 'Загрузить файлы'), { [name]: pdfOf() });
    await page.getByRole('radio', { name: 'Смета' }).click();
    await page.getByRole('switch').click();
    await button(page, 'Загрузить').click();
  }

  await expect(page.getByText('Документов пока нет')).toBeVisible();
  const patterns = [{ urlPattern: `*/api${path}*`, requestStage: 'Response' }];
  await network.send('Fetch.enable', { patterns });
  await send('Чужая смета.pdf');
  await replyIsHeld;
  await button(page, 'Отменить загрузку').click();
  await expect(page.getByTestId('upload')).toBeHidden();
  await network.send('Fetch.disable');

  await send('Смета.pdf');
  await expect
    .poll(async () => (await client.get(path)).documents.map(({ fileName }) => fileName))
    .toEqual(['Смета.pdf']);
  expect(JSON.stringify(await client.get('/notifications'))).not.toContain('Чужая');
});

test('on a slow link a message keeps its photo and its place, and other edits go past', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const path = `/projects/${studio.project.id}`;
  const { id } = await studio.owner.post(`${path}/cards`, { title: 'Обмеры' });
  const page = await open(studio.owner, `${path}/chat`, DESKTOP);
  const letGo = await holdUploads(page);
  for (const name of ['Стена', 'Пол']) {
    await attachPhoto(page, `${name}.png`);
    await say(page, name);
  }
  await say(page, 'Что скажете?');

  await tab(page, 'Доска').click();
  await page.getByText('Обмеры').click();
  await button(page, 'Переместить').click();
  await button(page.getByRole('dialog'), /В работе/).click();
  await expect
    .poll(async () => (await studio.owner.get(`/cards/${id}`)).column)
    .toBe('in_progress');

  letGo();
  await expect
    .poll(() => threadOf(studio))
    .toEqual([
      ['Стена', 'Стена.png'],
      ['Пол', 'Пол.png'],
      ['Что скажете?', undefined],
    ]);
});

test('a refused or lost file keeps its text and lets later messages go', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const page = await open(studio.owner, `/projects/${studio.project.id}/chat`);
  await attachPhoto(page, 'Страница.png', Buffer.from('<html></html>'));
  await say(page, 'Первое');
  await say(page, 'Второе');
  await expect.poll(() => threadOf(studio)).toEqual([['Второе', undefined]]);
  await button(page, 'Убрать').click();

  const letGo = await holdUploads(page);
  await attachPhoto(page, 'Стена.png');
  await say(page, 'Третье');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.accept());
  await Promise.all([asked, page.reload()]);
  letGo();
  await pick(page, button(page, 'Выбрать ещё раз'), { 'Стена.png': PNG }, 'image/png');
  await expect
    .poll(() => threadOf(studio))
    .toEqual([
      ['Второе', undefined],
      ['Первое', undefined],
      ['Третье', 'Стена.png'],
    ]);
});

test('a chat never opened takes messages offline, a draft keeps its photo, and an author deletes', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const path = `/projects/${studio.project.id}`;
  await studio.owner.post(`${path}/messages`, { text: 'Старое' });
  const page = await open(studio.owner, `${path}/people`);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await expect(tab(page, 'Чат')).toBeVisible();
  await page.context().setOffline(true);
  async function remove(which) {
    await button(page, 'Действия с сообщением')[which]().click();
    await button(page, 'Удалить у всех').click();
  }

  await tab(page, 'Чат').click();
  await attachPhoto(page, 'Стена.png');
  await tab(page, 'Люди').click();
  await tab(page, 'Чат').click();
  await say(page, 'Стена');
  await attachPhoto(page, 'Кот.png');
  await say(page, 'Не сюда');
  await remove('first');
  await expect(page.getByTestId('upload')).toHaveText([/Стена\.png.*когда появится связь/]);

  await page.context().setOffline(false);
  await expect(page.getByText('Старое')).toBeVisible();
  await remove('last');
  await expect.poll(() => threadOf(studio)).toEqual([['Стена', 'Стена.png']]);
});

test('20 phone photos take under 1 MB, then nothing, and leave the device with the right', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const path = `/projects/${studio.project.id}`;
  const bytes = await phonePhoto();
  const documentIds = [];
  for (let number = 1; number <= 20; number += 1) {
    const file = { name: `${number}.jpg`, bytes };
    documentIds.push((await upload(studio.owner, `${path}/messages/attachments`, file)).id);
  }
  await studio.owner.post(`${path}/messages`, { documentIds });
  const foreman = await world.member(studio, 'staff', { chat: 'view', board: 'view' });
  const page = await open(foreman, `${path}/board`);
  const sizes = [];
  page.on('response', (response) => {
    if (/\/download|\/api\/files\//.test(response.url()))
      sizes.push(Number(response.headers()['content-length']));
  });
  const pictures = page.getByTestId('message').locator('img');

  await tab(page, 'Чат').click();
  await expect(pictures).toHaveCount(20);
  expect(sizes.splice(0).reduce((sum, size) => sum + size)).toBeLessThan(1_000_000);
  await page.reload();
  await expect(pictures).toHaveCount(20);
  expect([sizes, await keptPictures(page)]).toEqual([[], 20]);

  await button(page, '19.jpg').click();
  await expect(picture(page.getByRole('dialog'), '19.jpg')).toBeInViewport();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('dialog')).toContainText('20 из 20');
  await button(page, 'Закрыть').click();

  await studio.owner.patch(`/members/${foreman.membershipId}`, { rights: { chat: 'none' } });
  await expect.poll(() => keptPictures(page)).toBe(0);
});

test('a picture that failed to load comes when the signal does', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  await upload(owner, `${path}/documents`, { name: 'Кухня.png', bytes: PNG });
  const page = await open(owner, `${path}/people`);
  await page.route('**/api/files/**', (route) => route.abort());
  await tab(page, 'Документы').click();
  await button(page, /^Кухня\.png/).click();
  await expect(page.getByText('Не удалось показать')).toBeVisible();
  await page.unrouteAll();
  await expect(picture(page.getByRole('dialog'), 'Кухня.png')).toHaveJSProperty('naturalWidth', 1);
});
