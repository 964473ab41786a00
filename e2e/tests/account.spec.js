import { readFileSync } from 'node:fs';
import { listFiles } from '../../scripts/steps/paths.js';
import { button, expect, field, test } from '../support/fixtures.js';

test('an owner passes one project on, deletes another, and then their account', async ({
  world,
  open,
}) => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const heir = await world.member(studio, 'staff');
  const card = await owner.post(`/projects/${project.id}/cards`, { title: 'Плитка' });
  await owner.post(`/cards/${card.id}/comments`, { text: 'Образцы в студии' });
  await owner.post('/projects', { name: 'Дом «Ёлки»', designStartDate: '2027-01-11' });

  const page = await open(owner, '/profile');
  await button(page, 'Удалить аккаунт').click();
  await expect(page.getByText('Сначала передайте или удалите свои проекты.')).toBeVisible();

  await button(page.getByRole('group', { name: 'Квартира' }), 'Передать проект').click();
  await button(page, /Борис/).click();
  await button(page, 'Передать').click();
  await expect(page.getByRole('group', { name: 'Квартира' })).toBeHidden();

  await button(page, 'Удалить проект').click();
  await field(page, 'Введите название проекта').fill('Дом');
  await button(page, 'Удалить навсегда').click();
  await expect(page.getByText('Название не совпадает')).toBeVisible();
  await field(page, 'Введите название проекта').fill('дом "елки" ');
  await button(page, 'Удалить навсегда').click();

  await expect(page.getByText(/Мы сотрём ваше имя/)).toBeVisible();
  await button(page, 'Удалить аккаунт').click();
  await button(page, 'Удалить навсегда').click();
  await expect(page).toHaveURL(/sign-in/);
  expect((await owner.try.get('/me')).status).toBe(401);
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .not.toMatch(new RegExp(`Анна|Квартира|${owner.id}`));

  const heirPage = await open(heir, `/projects/${project.id}/cards/${card.id}`);
  await expect(heirPage.getByText('Образцы в студии')).toBeVisible();
  await expect(heirPage.getByText('Удалённый пользователь')).toBeVisible();
});

test('in a browser the microphone is off, and a project is deleted in its settings', async ({
  world,
  open,
}) => {
  const { owner, project } = await world.ownerWithProject();
  const page = await open(owner, `/projects/${project.id}/board`);
  await button(page, 'Надиктовать карточку').click();
  await expect(page.getByText('Голосовой ввод есть только в приложении')).toBeVisible();
  await button(page, 'Ввести текстом').click();
  await expect(field(page, 'Название')).toBeVisible();
  await button(page, 'Закрыть').click();

  await button(page, 'Настройки проекта').click();
  await button(page, 'Удалить проект').click();
  await field(page, 'Введите название проекта').fill('Квартира');
  await button(page, 'Удалить навсегда').click();
  await expect(page.getByText('Создайте первый проект')).toBeVisible();
  expect((await owner.get('/projects')).projects).toEqual([]);
});

test('a build with no DSN holds none of Sentry', ({ world }) => {
  const scripts = listFiles(world.services.settings.webDir).filter((file) => file.endsWith('.js'));
  expect(scripts).not.toEqual([]);
  expect(scripts.filter((file) => readFileSync(file, 'utf8').includes('sentry_key'))).toEqual([]);
});

test('a new name is saved from the profile', async ({ world, open }) => {
  const { owner } = await world.ownerWithProject();
  const page = await open(owner, '/profile');
  await field(page, 'Имя и фамилия').fill('Анна Лесная');
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Сохранено')).toBeVisible();
  expect((await owner.get('/me')).name).toBe('Анна Лесная');
});
