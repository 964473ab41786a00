import { newStudio } from '../../backend/tests/support/cards.js';
import { pdfOf, PNG, upload } from '../../backend/tests/support/files.js';
import { card, column } from '../support/board.js';
import { DESKTOP } from '../support/devices.js';
import { downloadBy, pick } from '../support/files.js';
import { button, expect, field, test } from '../support/fixtures.js';

test('a card made offline takes its picture to the client, who answers with a file', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const client = await world.member(studio, 'client');
  const path = `/projects/${project.id}`;
  await upload(owner, `${path}/documents`, { name: 'Закупка.pdf' });
  const saved = async () => (await owner.get(`${path}/cards`)).cards[0];
  const savedFiles = async () => (await saved())?.attachments.map(({ fileName }) => fileName);

  const page = await open(owner, `${path}/board`, DESKTOP);
  const dialog = page.getByRole('dialog');
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill('Фасады');
  await page.getByRole('radio', { name: 'Согласование' }).click();
  await button(page, 'Добавить фото или файл').click();
  await page.context().setOffline(true);
  await pick(page, button(page, 'Фото'), { 'Кухня.png': PNG, 'Остров.png': PNG }, 'image/png');
  await expect(button(page, 'Убрать «Кухня.png»')).toBeVisible();
  await button(page, 'Сохранить').click();
  await expect(card(page, 'Фасады').locator('img')).toHaveJSProperty('naturalWidth', 1);
  await page.context().setOffline(false);
  await expect.poll(savedFiles).toEqual(['Кухня.png', 'Остров.png']);

  await card(page, 'Фасады').click();
  await button(page, 'Добавить фото или файл').click();
  await button(page, 'Документ проекта').click();
  await button(dialog, /Закупка\.pdf/).click();
  await expect(page.getByText('Клиент не увидит «Закупка.pdf»')).toBeVisible();
  await expect.poll(savedFiles).toContain('Закупка.pdf');
  const { id } = await saved();
  await owner.post(`/cards/${id}/move`, { column: 'waiting_client' });

  const phone = await open(client, `/client/${project.id}/cards/${id}`);
  await expect(button(phone, 'Остров.png')).toBeVisible();
  await expect(phone.getByText('Закупка')).toBeHidden();
  await button(page, 'Остров.png').click();
  await button(dialog, 'Убрать').click();
  await expect(page.getByText('Убрать файл из карточки?')).toBeVisible();
  await button(page, 'Убрать').click();
  await expect(button(phone, 'Остров.png')).toBeHidden();

  await button(phone, 'Прикрепить').click();
  await pick(phone, button(phone, 'Файл'), { 'Пожелания.pdf': pdfOf() });
  await expect(button(phone, 'Убрать «Пожелания.pdf»')).toBeVisible();
  await button(phone, 'Отправить').click();
  expect(await downloadBy(page, button(page, /^Пожелания/))).toEqual({
    name: 'Пожелания.pdf',
    bytes: pdfOf(),
  });
});

test('a request added with a picture reaches the client only with it', async ({ world, open }) => {
  const { owner, client, project, cards } = await newStudio(world);
  const page = await open(owner, `/projects/${project.id}/board`, DESKTOP);
  let letThrough;
  const slowLink = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/uploads', (route) => slowLink.then(() => route.continue()));
  await button(page, 'Добавить карточку: Ждём клиента').click();
  await field(page, 'Название').fill('Фасады');
  await page.getByRole('radio', { name: 'Согласование' }).click();
  await button(page, 'Добавить фото или файл').click();
  await pick(page, button(page, 'Фото'), { 'Кухня.png': PNG }, 'image/png');
  await expect(button(page, 'Убрать «Кухня.png»')).toBeVisible();
  await button(page, 'Сохранить и ещё').click();
  await expect(field(page, 'Название')).toHaveValue('');
  await field(page, 'Название').fill('Замер');
  await button(page, 'Сохранить').click();

  await expect(card(column(page, 'waiting_client'), 'Фасады')).toBeVisible();
  await expect.poll(async () => (await owner.get(cards)).cards).toHaveLength(2);
  expect((await client.get(cards)).cards).toEqual([]);
  letThrough();
  await expect
    .poll(async () => (await client.get(cards)).cards)
    .toMatchObject([{ attachments: [{ fileName: 'Кухня.png' }] }]);
});
