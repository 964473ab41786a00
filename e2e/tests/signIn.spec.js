import { HOUR_MS } from '@turnkey/domain/dates';
import { button, expect, field, test } from '../support/fixtures.js';

test('a new owner signs in, names their studio and creates a project', async ({ world, open }) => {
  const page = await open(null);
  await field(page, 'Номер телефона').fill('8 903');
  await button(page, 'Получить код').click();
  await expect(page.getByRole('alert')).toContainText('Введите номер мобильного');

  await field(page, 'Номер телефона').fill('8 (903) 555-01-02');
  await button(page, 'Получить код').click();
  await expect(field(page, 'Код из СМС')).toBeFocused();
  const code = world.lastCode('+79035550102');
  await field(page, 'Код из СМС').fill(code === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toHaveText('Неверный код');
  await field(page, 'Код из СМС').fill(code);

  await field(page, 'Имя и фамилия').fill('Анна Ветрова');
  await field(page, 'Название студии').fill('Бюро «Ветер»');
  await button(page, 'Продолжить').click();
  await expect(page.getByText('Создайте первый проект')).toBeVisible();

  await button(page, 'Создать проект').click();
  await expect(field(page, 'Начало дизайна')).toHaveValue('2027-01-11');
  await button(page, 'Создать проект').last().click();
  await expect(page.getByRole('alert')).toHaveText('Заполните это поле');
  await field(page, 'Название').fill('Квартира на Пресне');
  await button(page, 'Создать проект').last().click();
  await expect(page.getByRole('tab', { name: 'График' })).toHaveAttribute('aria-selected', 'true');

  await button(page, 'Настройки проекта').click();
  await field(page, 'Адрес').fill('Пресненский Вал, 21');
  await button(page, 'Сохранить').click();
  await expect(field(page, 'Адрес')).toBeHidden();
  await button(page, 'Назад').click();
  await expect(button(page, /Квартира на Пресне/)).toContainText('Пресненский Вал, 21');
});

test('a server that never answers gives Retry after 15 seconds, and keeps the number', async ({
  world,
  open,
}) => {
  const page = await open(null);
  await page.route('**/auth/sms/request', () => {}, { times: 1 });
  await field(page, 'Номер телефона').fill(world.newPhone());
  await button(page, 'Получить код').click();
  await expect(page.getByRole('alert')).toContainText('15 секунд', { timeout: 30_000 });
  await button(page, 'Повторить').click();
  await expect(field(page, 'Код из СМС')).toBeVisible();
});

test('an expired token is renewed unseen, and an expired sign-in leads back to the start', async ({
  world,
  open,
}) => {
  const { owner } = await world.ownerWithProject();
  const page = await open(owner);
  await expect(button(page, /Квартира/)).toBeVisible();
  const renewal = page.waitForResponse('**/auth/refresh');
  world.advance(HOUR_MS);
  await page.reload();
  expect((await renewal).status()).toBe(200);
  await expect(button(page, /Квартира/)).toBeVisible();

  world.advance(100 * 24 * HOUR_MS);
  await page.reload();
  await expect(field(page, 'Номер телефона')).toBeVisible();
});

test('the language is kept, and signing out ends the sign-in', async ({ world, open }) => {
  const page = await open(await world.person(), '/profile');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.reload();
  await button(page, 'Sign out').click();
  await expect(field(page, 'Phone number')).toBeVisible();
  await page.goto('/profile');
  await expect(field(page, 'Phone number')).toBeVisible();
});

test("a link to someone else's project gives a way back", async ({ world, open }) => {
  const { project } = await world.ownerWithProject();
  const page = await open(await world.person(), `/projects/${project.id}/board`);
  await button(page, 'К проектам').click();
  await expect(page.getByText('Создайте первый проект')).toBeVisible();
});
