import { MINUTE_MS } from '@turnkey/domain/dates';
import { LINE } from '../../backend/tests/support/budget.js';
import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';

const sheet = (page) => page.getByRole('dialog');
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const replacedRow = (page) => page.getByTestId('notification').filter({ hasText: 'заменили' });

const aMinuteAgo = (world) => ({ 'edited-at': new Date(world.now() - MINUTE_MS).toISOString() });

async function newTeam(world) {
  const { owner, project } = await world.ownerWithProject();
  const boris = await world.member({ project }, 'staff', { board: 'edit', budget: 'edit' });
  const path = `/projects/${project.id}`;
  const { id } = await owner.post(`${path}/cards`, { title: 'Замер' });
  return { owner, boris, path, card: `/cards/${id}` };
}

test('of two people in one form, the first to save is told and puts their text back', async ({
  world,
  open,
}) => {
  const { owner, boris, path, card } = await newTeam(world);
  const [hers, his] = [await open(owner, path + card), await open(boris, path + card)];
  for (const page of [hers, his]) await button(page, 'Изменить').click();
  await field(his, 'Описание').fill('Взять лазер');
  await field(hers, 'Описание').fill('Ключи у консьержа');
  // Two devices' clocks may differ by more than the time between the two taps.
  await his.route(
    `**/api${card}`,
    (route) => route.continue({ headers: { ...route.request().headers(), ...aMinuteAgo(world) } }),
    { times: 1 },
  );
  await button(sheet(his), 'Сохранить').click();
  // Her device has his text, under the form.
  await expect(hers.getByText('Взять лазер')).toBeAttached();
  await button(sheet(hers), 'Сохранить').click();

  await his.getByTestId('alert').getByText('Вашу правку заменили — Замер').click();
  await expect(replacedRow(his)).toContainText(
    /Анна.*Описание.*Ваш вариант.*Взять лазер.*Ключи у консьержа/,
  );
  await button(his, 'Применить мой вариант').click();
  await expect(shown(hers, 'Взять лазер')).toBeVisible();
  await button(replacedRow(his), 'Открыть').click();
  await expect(his).toHaveURL(path + card);
});

test('a price typed in the table over one that changed meanwhile tells its author', async ({
  world,
  open,
}) => {
  const { owner, boris, path } = await newTeam(world);
  const section = await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
  const tile = await owner.post(`/budget/sections/${section.id}/items`, {
    ...LINE,
    name: 'Плитка',
  });
  const hers = await open(owner, `${path}/budget`, DESKTOP);
  await field(hers, 'Цена, ₽: Плитка').fill('1 500');
  await boris.patch(
    `/budget/items/${tile.id}`,
    { unitPrice: '1200', unit: 'уп.' },
    aMinuteAgo(world),
  );
  await expect(hers.locator('input[value="уп."]')).toBeVisible();
  await hers.keyboard.press('Enter');

  const his = await open(boris, '/notifications', DESKTOP);
  await expect(replacedRow(his)).toContainText(/Плитка.*Цена.*1\s200,00.*1\s500,00/);
});

test('"Not sent" names the winner and both values of an edit that was saved in part', async ({
  world,
  open,
}) => {
  const { owner, boris, path, card } = await newTeam(world);
  const page = await open(boris, path + card);
  await page.route(
    `**/api${card}`,
    async (route) => {
      world.advance(MINUTE_MS);
      await owner.patch(card, { assigneeId: owner.id });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Изменить').click();
  await field(page, 'Описание').fill('Взять лазер');
  await sheet(page).getByText('Борис', { exact: true }).click();
  await button(sheet(page), 'Сохранить').click();

  await expect(page.getByText('«Замер»: сохранено не всё')).toBeVisible();
  await shown(page, 'Не отправлено: 1').click();
  const entry = page.getByTestId('not-sent');
  await expect(entry).toContainText(/Исполнитель.*Ваш вариант.*Борис.*Другой вариант.*Анна/);
  await expect(entry).not.toContainText('Взять лазер');
  await button(entry, 'Открыть').click();
  await expect(page).toHaveURL(path + card);
  await page.goBack();
  await button(page, 'Применить мой вариант').click();
  await expect
    .poll(() => owner.get(card))
    .toMatchObject({ assigneeId: boris.id, description: 'Взять лазер' });
});

test('a lost duration that needs a reason by now asks for one', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const boris = await world.member({ project }, 'staff', { schedule: 'edit' });
  const path = `/projects/${project.id}`;
  const { id } = await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 9 });
  await world.member({ project }, 'client');
  await boris.patch(`/stages/${id}`, { durationDays: 7 }, aMinuteAgo(world));
  await owner.patch(
    `/stages/${id}`,
    { durationDays: 5 },
    { ...aMinuteAgo(world), 'Seen-Revision': '0' },
  );

  const page = await open(boris, '/notifications');
  await button(page, 'Применить мой вариант').click();
  await field(page, 'Причина').fill('За пять дней не успеть');
  await button(sheet(page), 'Сохранить').click();
  await expect
    .poll(() =>
      owner
        .get(`${path}/schedule`)
        .then(({ phases, changes }) => [phases[0].stages[0].durationDays, changes[0].reason]),
    )
    .toEqual([7, 'За пять дней не успеть']);
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByText('Остался несохранённый текст')).toHaveCount(0);
});
