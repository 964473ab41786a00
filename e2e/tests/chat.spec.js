import { PNG } from '../../backend/tests/support/files.js';
import { DESKTOP } from '../support/devices.js';
import { downloadBy, pick } from '../support/files.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { asksBeforeReload } from '../support/reload.js';

test('a client and a designer talk, with a photo, and a failed message is sent once', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const path = `/projects/${project.id}/messages`;
  const client = await world.member(studio, 'client', {}, 'Ирина');
  const designer = await open(owner, `/projects/${project.id}/chat`, DESKTOP);
  await expect(designer.getByText('Сообщений пока нет')).toBeVisible();

  const page = await open(client, `/client/${project.id}/chat`);
  await button(page, 'Прикрепить').click();
  await pick(page, button(page, 'Фото'), { 'Стена.png': PNG }, 'image/png');
  await field(page, 'Сообщение').fill('Вот <b>стена</b>');
  await expect(button(page, 'Убрать «Стена.png»')).toBeVisible();
  await button(page, 'Отправить').click();
  await expect(field(page, 'Сообщение')).toHaveValue('');

  await expect(designer.getByTestId('message').last()).toContainText('ИринаВот <b>стена</b>');
  await expect(designer.locator('img[alt="Стена.png"]')).toHaveJSProperty('naturalWidth', 1);
  await expect.poll(async () => (await owner.get('/notifications')).unreadCount).toBe(0);
  await button(designer, 'Стена.png').click();
  expect(await downloadBy(designer, button(designer, 'Скачать'))).toEqual({
    name: 'Стена.png',
    bytes: PNG,
  });
  await button(designer, 'Закрыть').click();

  let attempts = 0;
  await designer.route(`**/api${path}`, async (route) => {
    if (route.request().method() !== 'POST' || (attempts += 1) > 1) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await field(designer, 'Сообщение').fill('Спасибо');
  await field(designer, 'Сообщение').press('Enter');
  await expect(page.getByTestId('message').first()).toContainText('Спасибо');
  await expect.poll(() => attempts).toBe(2);
  await expect(designer.getByText('Ждёт отправки')).toBeHidden();
  await expect(designer.getByTestId('message')).toHaveCount(2);
  expect((await owner.get(path)).total).toBe(2);
});

test('staff who may only read scroll back through the whole thread', async ({ world, open }) => {
  const studio = await world.ownerWithProject();
  const path = `/projects/${studio.project.id}`;
  for (let number = 1; number <= 110; number += 1) {
    await studio.owner.post(`${path}/messages`, { text: `Запись ${number}.` });
  }
  const page = await open(await world.member(studio, 'staff', { chat: 'view' }), `${path}/chat`);
  await expect(page.getByText('Запись 110.')).toBeInViewport();
  await expect(field(page, 'Сообщение')).toBeHidden();
  await expect(async () => {
    await page.getByTestId('thread').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Запись 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a reload asks while a message is unsent, in any section', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const page = await open(owner, `/projects/${project.id}/chat`);
  await field(page, 'Сообщение').fill('Плитку привезут в среду');
  await page.getByRole('tab', { name: 'Люди' }).click();
  expect(await asksBeforeReload(page)).toBe(true);

  await page.getByRole('tab', { name: 'Чат' }).click();
  await button(page, 'Отправить').click();
  await expect(page.getByTestId('message')).toContainText('Плитку привезут в среду');
  await expect(field(page, 'Сообщение')).toHaveValue('');
  expect(await asksBeforeReload(page)).toBe(false);
});
