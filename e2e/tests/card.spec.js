import { Card } from '../../backend/src/models/Card.js';
import { turnTo } from '../support/board.js';
import { button, expect, field, test } from '../support/fixtures.js';

async function withCard(world, fields) {
  const team = await world.ownerWithProject();
  const cards = `/projects/${team.project.id}/cards`;
  const card = await team.owner.post(cards, { title: 'Плитка в санузел', ...fields });
  const api = `/cards/${card.id}`;
  return { ...team, cards, api, path: `${cards}/${card.id}`, stored: () => team.owner.get(api) };
}

test('a field error keeps the text, and an edit sends only what changed', async ({
  world,
  open,
}) => {
  const { owner, api, path, stored } = await withCard(world, {
    dueDate: '2027-01-09',
    status: 'draft',
  });
  const page = await open(owner, path);
  await expect(page.getByText('Просрочено на 2 дня')).toBeVisible();
  await button(page, 'Изменить').click();
  await field(page, 'Название').fill('Счёт за плитку');
  await page.getByRole('radio', { name: 'Счёт' }).click();
  await page.getByRole('radio', { name: 'Анна' }).click();
  await field(page, 'Сумма, ₽').fill('много');
  await button(page, 'Сохранить').click();
  await expect(field(page, 'Сумма, ₽')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Название')).toHaveValue('Счёт за плитку');

  await owner.patch(api, { description: 'С другого устройства' });
  await field(page, 'Сумма, ₽').fill('48 500,5');
  await button(page, 'Сохранить').click();
  await expect(page.getByText(/48\s500,50/)).toBeVisible();
  await expect.poll(stored).toMatchObject({
    type: 'invoice',
    title: 'Счёт за плитку',
    amount: '48500.50',
    assigneeId: owner.id,
    status: 'active',
    description: 'С другого устройства',
  });
});

test('the client reads only the comments addressed to them', async ({ world, open }) => {
  const team = await withCard(world, { type: 'approval', column: 'waiting_client' });
  const client = await world.member(team, 'client');
  const page = await open(team.owner, team.path);
  await expect(page.getByText('Комментариев пока нет.')).toBeVisible();
  await field(page, 'Комментарий').fill('Поставщик даст скидку');
  await button(page, 'Отправить').click();
  await expect(field(page, 'Комментарий')).toHaveValue('');

  await page.context().setOffline(true);
  await field(page, 'Комментарий').fill('Образцы уже в студии');
  await page.getByRole('radio', { name: 'Команда и клиент' }).click();
  await button(page, 'Отправить').click();
  await expect(page.getByText('Видно клиенту')).toBeVisible();
  await expect(page.getByText('Ждёт отправки').last()).toBeVisible();
  await page.context().setOffline(false);

  const readBy = (person) => async () =>
    (await person.get(`${team.api}/comments`)).comments.map(({ text }) => text);
  await expect.poll(readBy(team.owner)).toEqual(['Поставщик даст скидку', 'Образцы уже в студии']);
  expect(await readBy(client)()).toEqual(['Образцы уже в студии']);
});

test('the menu moves a card within its column and to another', async ({ world, open }) => {
  const { owner, cards, path, stored } = await withCard(world);
  for (const title of ['Б', 'А']) await owner.post(cards, { title, afterId: null });
  const page = await open(owner, path);
  const move = async (where) => {
    await button(page, 'Переместить').click();
    await button(page, where).click();
  };
  const order = async () => (await owner.get(cards)).cards.map(({ title }) => title[0]).join('');

  for (const [where, expected] of [
    ['Выше', 'АПБ'],
    ['Ниже', 'АБП'],
    ['В начало колонки', 'ПАБ'],
  ]) {
    await move(where);
    await expect.poll(order).toBe(expected);
  }
  await move('В колонку «Готово»');
  await expect.poll(stored).toMatchObject({ column: 'done' });
});

test('a card is deleted after a confirmation, and its link then says so', async ({
  world,
  open,
}) => {
  const { owner, cards, path } = await withCard(world);
  const page = await open(owner, path);
  await button(page, 'Удалить карточку').click();
  await button(page, 'Удалить').click();
  await expect(page).toHaveURL(/\/board$/);
  await expect.poll(async () => (await owner.get(cards)).cards).toEqual([]);
  await page.goto(path);
  await expect(page.getByText('Страница недоступна')).toBeVisible();
});

test('someone who may only view the board is offered no changes', async ({ world, open }) => {
  const team = await withCard(world);
  const page = await open(await world.member(team, 'staff', { board: 'view' }), team.path);
  await expect(page.getByText('Плитка в санузел')).toBeVisible();
  await expect(button(page, /Изменить|Переместить|Удалить|Отправить/)).toHaveCount(0);
});

test('a card made offline takes comments before it is sent', async ({ world, open }) => {
  const { owner, project, cards } = await withCard(world);
  const page = await open(owner, `/projects/${project.id}/board`);
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill('Замер ниши');
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Сохранить').click();
  await page.getByText('Замер ниши').click();
  await expect(page.getByText('Комментариев пока нет.')).toBeVisible();
  await field(page, 'Комментарий').fill('Взять дальномер');
  await button(page, 'Отправить').click();
  await expect(field(page, 'Комментарий')).toHaveValue('');
  await expect(page.getByText('Взять дальномер')).toBeVisible();

  await page.unroute('**/api/**');
  await expect
    .poll(async () => (await owner.get(cards)).cards.at(-1), { timeout: 25_000 })
    .toMatchObject({ title: 'Замер ниши', commentCount: 1 });
  await expect(page.getByText('Ждёт отправки')).toHaveCount(0);
  await expect(page.getByText('Взять дальномер')).toHaveCount(1);
});

test('asking the client again needs a confirmation, and Undo brings the decision back', async ({
  world,
  open,
}) => {
  const team = await withCard(world, { type: 'approval', column: 'done' });
  const client = await world.member(team, 'client');
  const decisions = [{ decision: 'rejected', authorId: client.id, at: world.now() }];
  await Card.updateOne({ projectId: team.project.id }, { clientDecision: 'rejected', decisions });
  const page = await open(team.owner, team.path);
  await button(page, 'Переместить').click();
  await button(page, 'В колонку «Ждём клиента»').click();
  await button(page, 'Спросить заново').click();
  await expect
    .poll(team.stored)
    .toMatchObject({ column: 'waiting_client', clientDecision: 'none' });
  await expect(page.getByText(/^Отклонено · Борис/)).toBeVisible();
  await button(page, 'Вернуть').click();
  await expect.poll(team.stored).toMatchObject({ column: 'done', clientDecision: 'rejected' });
});

test('the browser’s Back asks before typed text is lost', async ({ world, open }) => {
  const { owner, project } = await withCard(world);
  const page = await open(owner, `/projects/${project.id}/board`);
  const session = await page.context().newCDPSession(page);
  // Playwright's own goBack would wait for the navigation that is held.
  async function pressBack() {
    const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
    await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }
  await page.getByText('Плитка в санузел').click();
  await field(page, 'Комментарий').fill('Матовая');

  // Back is for the sheet on top, and leaves the comment under it alone.
  await button(page, 'Изменить').click();
  await field(page, 'Название').fill('Плитка в прихожую');
  await pressBack();
  await button(page, 'Продолжить ввод').click();
  await expect(field(page, 'Название')).toHaveValue('Плитка в прихожую');
  await pressBack();
  await button(page, 'Не сохранять').click();
  await expect(field(page, 'Название')).toBeHidden();
  await expect(field(page, 'Комментарий')).toHaveValue('Матовая');

  await pressBack();
  await button(page, 'Продолжить ввод').click();
  await expect(field(page, 'Комментарий')).toHaveValue('Матовая');
  await pressBack();
  await button(page, 'Не сохранять').click();
  await expect(page).toHaveURL(/board$/);
});

test('a task that waits for the client says that they cannot see it', async ({ world, open }) => {
  const { owner, project } = await withCard(world);
  await world.member({ project }, 'client');
  const page = await open(owner, `/projects/${project.id}/board`);
  const warning = (scope) => scope.getByText(/^Задачи клиент не видит/);
  const sheet = page.getByRole('dialog');
  await turnTo(page, 'waiting_client');
  await button(page, 'Добавить карточку: Ждём клиента').click();
  await field(page, 'Название').fill('Цвет затирки');
  await expect(warning(sheet)).toBeVisible();
  await button(page, 'Сохранить').click();
  await expect(sheet).toHaveCount(0);

  await page.getByText('Цвет затирки').click();
  await expect(warning(page)).toBeVisible();
  await button(page, 'Изменить').click();
  await page.getByRole('radio', { name: 'Вопрос' }).click();
  await expect(warning(sheet)).toHaveCount(0);
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Клиент видит эту карточку и может ответить')).toBeVisible();
  await expect(warning(page)).toHaveCount(0);
});
