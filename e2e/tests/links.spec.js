import { button, expect, field, test } from '../support/fixtures.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const messageBox = (page) => field(page, 'Сообщение').filter({ visible: true });
const banner = (page) => page.getByTestId('alert').getByRole('button').first();

async function twoProjects(world) {
  const { owner, project: flat } = await world.ownerWithProject();
  const house = await owner.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
  const client = await world.member({ project: flat }, 'client');
  await owner.post(`/projects/${house.id}/members`, { phone: client.phone, role: 'client' });
  return { owner, client, flat, house };
}

for (const [reader, writer, root] of [
  ['owner', 'client', '/projects'],
  ['client', 'owner', '/client'],
]) {
  test(`a banner takes the ${reader} to another project's own chat`, async ({ world, open }) => {
    const { flat, house, ...people } = await twoProjects(world);
    const say = ({ id }, text) => people[writer].post(`/projects/${id}/messages`, { text });
    const textsIn = async ({ id }) =>
      (await people.owner.get(`/projects/${id}/messages`)).messages.map(({ text }) => text);
    await say(flat, 'Про квартиру');
    const page = await open(people[reader], 'about:blank');
    const feed = page.waitForResponse(/api\/notifications/);
    await page.goto(`${root}/${flat.id}/chat`);
    await feed;
    async function expectChat({ id }, own, foreign) {
      await expect(page).toHaveURL(`${root}/${id}/chat`);
      await expect(shown(page, own)).toBeVisible();
      await expect(shown(page, foreign)).toHaveCount(0);
    }
    const inFlat = () => expectChat(flat, 'Про квартиру', 'Про дом');
    const inHouse = () => expectChat(house, 'Про дом', 'Про квартиру');
    await inFlat();

    await say(house, 'Про дом');
    await banner(page).click();
    await inHouse();
    await messageBox(page).fill('Отвечаю');
    await button(page, 'Отправить').click();
    await expect.poll(() => textsIn(house)).toEqual(['Отвечаю', 'Про дом']);
    expect(await textsIn(flat)).toEqual(['Про квартиру']);

    await page.goBack();
    await inFlat();
    await page.goForward();
    await inHouse();
    // After a reload the router knows the other entries of the history only by their addresses.
    await page.reload();
    await inHouse();
    await page.goBack();
    await inFlat();
    await page.reload();
    await inFlat();
    await page.goForward();
    await inHouse();
  });
}

test('a banner shows above a sheet, which waits in its own project', async ({ world, open }) => {
  const { owner, client, flat, house } = await twoProjects(world);
  const request = { type: 'approval', title: 'Фасады', column: 'waiting_client' };
  const card = await owner.post(`/projects/${house.id}/cards`, request);
  const page = await open(owner, 'about:blank');
  const feed = page.waitForResponse(/api\/notifications/);
  await page.goto(`/projects/${flat.id}/people`);
  await feed;
  await button(page, /Пригласить клиента/).click();
  await page.getByRole('textbox').fill('8 916');

  await client.post(`/cards/${card.id}/decision`, { decision: 'approved', version: card.version });
  await banner(page).click();
  await expect(page).toHaveURL(`/projects/${house.id}/cards/${card.id}`);
  await expect(shown(page, 'Фасады').first()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Назад').click();
  await expect(page).toHaveURL(`/projects/${flat.id}/people`);
  await expect(page.getByRole('textbox')).toHaveValue('8 916');
});

for (const state of ['signed out', 'with a sign-in that has expired']) {
  test(`a link opened ${state} leads to its target after sign-in`, async ({ world, open }) => {
    const { owner, client, flat } = await twoProjects(world);
    const request = { type: 'approval', title: 'Фасады', column: 'waiting_client' };
    const card = await owner.post(`/projects/${flat.id}/cards`, request);
    const link = `/client/${flat.id}/cards/${card.id}`;
    const page = await open(state === 'signed out' ? null : client, 'about:blank');
    world.setTime('2028-01-11T10:00:00+03:00');
    await page.goto(link);

    await page.getByRole('textbox').fill(client.phone);
    await button(page, 'Получить код').click();
    await expect(field(page, 'Код из СМС')).toBeVisible();
    await field(page, 'Код из СМС').fill(world.lastCode(client.phone));
    await expect(page).toHaveURL(link);
    await expect(button(page, 'Согласовать')).toBeVisible();
    await button(page, 'Назад').click();
    await expect(page.getByTestId('project')).toHaveCount(2);
  });
}

test('losing a section keeps the others, and what was being typed', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const rights = { board: 'view', schedule: 'edit', documents: 'view', chat: 'edit' };
  const foreman = await world.member({ project }, 'staff', rights);
  await owner.post(`/projects/${project.id}/stages`, { name: 'Обмеры', durationDays: 5 });
  const page = await open(foreman, `/projects/${project.id}/schedule`);
  await button(page, 'Изменить план').click();
  await page.getByRole('textbox').first().fill('Согласование перепланировки');

  await owner.patch(`/members/${foreman.membershipId}`, { rights: { schedule: 'none' } });
  await expect(shown(page, 'Страница недоступна')).toBeVisible();
  await button(page, 'Назад').click();
  await page.getByRole('tab', { name: 'Чат' }).click();
  await expect(messageBox(page)).toBeVisible();

  await owner.patch(`/members/${foreman.membershipId}`, { rights: { chat: 'none' } });
  await expect(shown(page, 'Этот раздел вам закрыт')).toBeVisible();
  await page.getByRole('tab', { name: 'Документы' }).click();
  await expect(shown(page, 'Документов пока нет')).toBeVisible();

  await button(page, 'Показать').click();
  await expect(page.getByRole('dialog')).toContainText('Согласование перепланировки');
  await button(page, 'Удалить текст').click();
  await expect(button(page, 'Показать')).toHaveCount(0);
});

test('a client with one project opens on their home, above the tabs', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  await owner.patch('/me', { studioName: 'Бюро «Север»' });
  const client = await world.member({ project }, 'client');
  for (const type of ['question', 'approval', 'task']) {
    await owner.post(`/projects/${project.id}/cards`, {
      type,
      title: type,
      column: 'waiting_client',
    });
  }
  const page = await open(client);
  await expect(shown(page, 'Дизайн · Бюро «Север»')).toBeVisible();
  await expect(button(page, 'Назад')).toHaveCount(0);
  await page.goto(`/client/${project.id}/chat`);
  await button(page, 'Назад').click();
  await expect(page.getByTestId('home-requests')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Профиль' })).toBeVisible();

  await button(page, /создать свой проект/).click();
  await field(page, 'Название').fill('Дача');
  await button(page, 'Создать проект').click();
  await expect(page).toHaveURL(/schedule$/);
  await button(page, 'Назад').click();
  const listed = page.getByTestId('project').filter({ hasText: 'Квартира' });
  await expect(listed).toContainText('2 ждут ответа');
});
