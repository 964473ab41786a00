import { button, expect, field, test } from '../support/fixtures.js';

const INVOICE = { type: 'invoice', title: 'Счёт за плитку', amount: '48517.35' };
const tabs = (page) => page.getByRole('tablist', { name: 'Разделы проекта' }).getByRole('tab');

/** Opens the app as `person`. `replies()` is all that the server has told that browser. */
async function openRecorded(open, person) {
  // With a service worker in between, the page's calls could pass unseen.
  const page = await open(person, 'about:blank', { serviceWorkers: 'block' });
  const bodies = [];
  page.on('response', (response) => {
    if (/\/(api|socket\.io)\//.test(response.url())) bodies.push(response.text().catch(() => ''));
  });
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => bodies.push(payload)),
  );
  await page.goto('/');
  return { page, replies: async () => (await Promise.all(bodies)).join('\n') };
}

async function invite(page, whom, phone) {
  await button(page, `Пригласить ${whom}`).click();
  await field(page, 'Номер телефона').fill(phone);
}

test('a fourth client is refused, and the button is disabled at three', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const inviteElsewhere = (phone) =>
    owner.post(`/projects/${project.id}/members`, { phone, role: 'client' });
  await inviteElsewhere('+79035550201');
  const page = await open(owner, `/projects/${project.id}/people`);

  await invite(page, 'клиента', '8 903');
  await button(page, 'Пригласить').click();
  await expect(page.getByRole('alert')).toContainText('Введите номер мобильного');
  await field(page, 'Номер телефона').fill('8 (903) 555-02-01');
  await button(page, 'Пригласить').click();
  await expect(page.getByRole('alert')).toHaveText('Этот номер уже приглашён в проект');
  await field(page, 'Номер телефона').fill('8 (903) 555-02-02');
  await button(page, 'Пригласить').click();
  await expect(field(page, 'Номер телефона')).toBeHidden();

  // The third seat is taken from another device while this form is open.
  await invite(page, 'клиента', '8 (903) 555-02-04');
  await inviteElsewhere('+79035550203');
  await button(page, 'Пригласить').click();
  const cap = 'В проекте может быть не больше 3 контактов клиента';
  await expect(page.getByRole('alert')).toContainText(cap);
  await button(page, 'Закрыть').last().click();
  await button(page, 'Не сохранять').click();
  await expect(button(page, 'Пригласить клиента')).toBeDisabled();

  await button(page, /555-02-02/).click();
  await button(page, 'Отозвать приглашение').click();
  await button(page, 'Отозвать').click();
  await expect(button(page, 'Пригласить клиента')).toBeEnabled();
});

test('staff without the budget get no tab and no amount', async ({ world, open }) => {
  const studio = await world.ownerWithProject();
  const { owner } = studio;
  const path = `/projects/${studio.project.id}`;
  await owner.post(`${path}/cards`, INVOICE);
  const section = await owner.post(`${path}/budget/sections`, { name: 'Санузел' });
  const line = { name: 'Смеситель', qty: '1', unitPrice: '7345.61' };
  await owner.post(`/budget/sections/${section.id}/items`, line);
  const foreman = await world.member(studio, 'staff', { board: 'edit', schedule: 'view' });

  const { page, replies } = await openRecorded(open, foreman);
  await button(page, /Квартира/).click();
  await expect(tabs(page)).toHaveText(['Доска', 'График']);
  await page.getByText(INVOICE.title).click();
  await button(page, 'Изменить').click();
  await expect(field(page, 'Название')).toHaveValue(INVOICE.title);
  await expect(page.getByText(/₽|48\s517/)).toHaveCount(0);
  expect(await replies()).toContain(INVOICE.title);
  await page.goto(`${path}/budget`);
  await expect(page.getByText('Этот раздел вам закрыт')).toBeVisible();
  expect(await replies()).not.toMatch(/48517\.35|7345\.61|Смеситель|Санузел|"amount"/);

  await owner.patch(`/members/${foreman.membershipId}`, {
    rights: { board: 'none', budget: 'view' },
  });
  await page.goto(`${path}/board`);
  await expect(tabs(page)).toHaveText(['График', 'Бюджет']);
  await expect(page).toHaveURL(/schedule$/);

  // The right goes while its section is on screen.
  await tabs(page).getByText('Бюджет').click();
  await expect(page.getByText('Смеситель')).toBeVisible();
  await owner.patch(`/members/${foreman.membershipId}`, {
    rights: { board: 'edit', budget: 'none' },
  });
  await expect(page.getByText('Этот раздел вам закрыт')).toBeVisible();
  await expect(page).toHaveURL(/budget$/);
  await button(page, 'Открыть раздел «Доска»').click();
  await expect(page).toHaveURL(/board$/);
  await expect(tabs(page)).toHaveText(['Доска', 'График']);
});

test('an invited fitter signs in and works on the one shared card', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject({ address: 'Липовый Вал, 21' });
  const path = `/projects/${project.id}`;
  await owner.post(`${path}/stages`, { name: 'Демонтаж', durationDays: 5 });
  await owner.post(`${path}/cards`, { title: 'Сменить прораба' });
  const card = await owner.post(`${path}/cards`, INVOICE);
  const phone = world.newPhone();

  const ownerPage = await open(owner, `${path}/people`);
  await invite(ownerPage, 'сотрудника', phone);
  await button(ownerPage, 'Пригласить').click();
  await expect(button(ownerPage, /Ждём входа/)).toContainText('Только отдельные карточки');

  const { page, replies } = await openRecorded(open, null);
  await field(page, 'Номер телефона').fill(phone);
  await button(page, 'Получить код').click();
  await expect(field(page, 'Код из СМС')).toBeVisible();
  await field(page, 'Код из СМС').fill(world.lastCode(phone));
  await field(page, 'Имя и фамилия').fill('Глеб');
  await expect(field(page, 'Название студии')).toHaveCount(0);
  await button(page, 'Продолжить').click();
  await button(page, /Квартира/).click();
  await expect(page.getByText('Карточек для вас пока нет')).toBeVisible();

  await ownerPage.goto(`${path}/cards/${card.id}`);
  await button(ownerPage, 'Поделиться с сотрудником').click();
  await ownerPage.getByRole('switch', { name: 'Глеб' }).click();
  await expect(ownerPage.getByText('Доступ: Глеб')).toBeAttached();

  await expect(page.getByTestId('card')).toHaveText([/Счёт за плитку/]);
  await expect(tabs(page)).toHaveCount(0);
  await page.getByTestId('card').click();
  await field(page, 'Комментарий').fill('Плитка на объекте');
  await button(page, 'Отправить').click();
  await button(page, 'Переместить').click();
  await button(page, 'В колонку «Готово»').click();
  await expect
    .poll(() => owner.get(`/cards/${card.id}`))
    .toMatchObject({ column: 'done', commentCount: 1 });
  expect(await replies()).toContain(INVOICE.title);
  expect(await replies()).not.toMatch(/48517\.35|Сменить прораба|Демонтаж|Липовый Вал/);

  await ownerPage.goto(`${path}/people`);
  await button(ownerPage, /Глеб/).click();
  await button(ownerPage, 'Убрать из проекта').click();
  await button(ownerPage, 'Убрать').click();
  await expect(ownerPage.getByText('Глеб')).toHaveCount(0);
  await button(page, 'К проектам').click();
  await expect(page.getByText('С вами пока не поделились проектами')).toBeVisible();

  await button(page, 'Новый проект').click();
  await field(page, 'Название').fill('Дача');
  await field(page, 'Название студии').fill('Бригада Глеба');
  await button(page, 'Создать проект').click();
  await expect(tabs(page).last()).toHaveText('Люди');
});
