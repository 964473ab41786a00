import { comment, move, newStudio } from '../../backend/tests/support/cards.js';
import { PNG, upload } from '../../backend/tests/support/files.js';
import { card as face } from '../support/board.js';
import { pick } from '../support/files.js';
import { button, expect, field, test } from '../support/fixtures.js';

const pageOf = ({ id, projectId }) => `/projects/${projectId}/cards/${id}`;
const boardOf = ({ id }) => `/projects/${id}/board`;
const choice = (page, name) => page.getByRole('radio', { name });

async function attachPhoto(page, opener, name) {
  await button(page, opener).click();
  await pick(page, button(page, 'Фото'), { [name]: PNG }, 'image/png');
  await expect(page.getByText(name)).toBeVisible();
}

test('a client answers in words, and a reason typed before rejecting goes along', async ({
  world,
  open,
}) => {
  const { owner, client, ask } = await newStudio(world);
  const [question, approval] = [await ask(), await ask({ type: 'approval' })];
  const page = await open(client, pageOf(question));
  const sheet = page.getByRole('dialog');
  await button(page, 'Ответить').click();
  await button(sheet, 'Ответить').click();
  await expect(sheet.getByText('Напишите ответ')).toBeVisible();
  await field(sheet, 'Ваш ответ').fill('Светлый');
  await button(sheet, 'Ответить').click();
  await expect(page.getByTestId('request')).toContainText(/Есть ответ · Ольга.*Светлый/);
  await expect(field(page, 'Комментарий')).toHaveValue('');
  await field(page, 'Комментарий').fill('И побыстрее');
  await button(page, 'Отправить').click();
  await expect(page.getByTestId('comment')).toContainText('И побыстрее');

  await page.goto(pageOf(approval));
  await field(page, 'Комментарий').fill('Нужен матовый');
  await button(page, 'Отклонить').click();
  await expect(field(sheet, 'Что нужно изменить?')).toHaveValue('Нужен матовый');
  await button(sheet, 'Отклонить').click();
  await expect(field(page, 'Комментарий')).toHaveValue('');

  const feed = await open(owner, '/notifications');
  await expect(feed.getByTestId('notification')).toContainText([
    /отклонил.*Нужен матовый/,
    /ответил.*Светлый/,
  ]);
});

test('an invoice keeps its typed sum, goes after a question, and shows an edit after payment', async ({
  world,
  open,
}) => {
  const { owner, client, project, add } = await newStudio(world);
  const invoice = await add({ type: 'invoice' });
  await upload(owner, `/cards/${invoice.id}/attachments`, { name: 'Счёт 14.pdf' });
  const page = await open(owner, pageOf(invoice));
  async function send() {
    await button(page, 'Переместить').click();
    await button(page, 'В колонку «Ждём клиента»').click();
  }
  await send();
  await expect(page.getByText(/^Укажите сумму/)).toBeVisible();

  await button(page, 'Изменить').click();
  await field(page, 'Сумма, ₽').fill('10 000');
  for (const type of ['Вопрос', 'Счёт']) await choice(page, type).click();
  await expect(field(page, 'Сумма, ₽')).toHaveValue('10 000');
  await button(page, 'Сохранить').click();
  await send();
  await expect(page.getByRole('dialog')).toContainText(/10\s000,00\s₽\sФайлы: Счёт 14\.pdf/);
  await button(page, 'Отправить клиенту').click();

  await page.evaluate(() => (navigator.share = async ({ text }) => (globalThis.shared = text)));
  await button(page, 'Напомнить').click();
  expect(await page.evaluate('shared')).toContain(
    `${world.url}/client/${project.id}/cards/${invoice.id}`,
  );

  await expect(() => client.post(`/cards/${invoice.id}/decision`, { decision: 'paid' })).toPass();
  await page.goto(boardOf(project));
  await expect(face(page, 'Плитка').getByText('Оплачено', { exact: true })).toBeAttached();
  await owner.patch(`/cards/${invoice.id}`, { amount: '95000' });
  await expect(face(page, 'Плитка')).toContainText('Оплачено, потом изменено');
});

test('a closed request stays with the client, and a withdrawn one claims no readers', async ({
  world,
  open,
}) => {
  const { owner, client, project, ask } = await newStudio(world);
  const card = await ask();
  await comment(owner, card, { text: 'Решили по телефону', forClient: true });
  await move(owner, card, 'done');
  const hers = await open(client, `/client/${project.id}/requests`);
  await hers.getByRole('tab', { name: /С ответом/ }).click();
  await button(hers, /Закрыт без ответа/).click();
  await expect(hers.getByText('Решили по телефону')).toBeVisible();
  await expect(button(hers, 'Согласовать')).toHaveCount(0);

  await move(owner, card, 'todo');
  const page = await open(owner, pageOf(card));
  await expect(page.getByTestId('comment')).toContainText('Клиент увидит, когда получит');
});

test("a client's comment is unread until opened, and the reply goes to them", async ({
  world,
  open,
}) => {
  const { owner, client, project, ask } = await newStudio(world);
  const card = await ask();
  await comment(client, card, { text: 'Как здесь: https://example.com/tile' });
  const page = await open(owner, boardOf(project), { viewport: { width: 1280, height: 800 } });
  await page.getByRole('img', { name: 'Комментарии: 1, есть новые' }).click();
  await expect(page.getByRole('link', { name: 'https://example.com/tile' })).toBeVisible();
  await expect(choice(page, 'Команда и клиент')).toBeChecked();
  await attachPhoto(page, 'Прикрепить', 'Образец.png');
  await button(page, 'Отправить').click();
  await expect.poll(() => client.get(`/cards/${card.id}`)).toMatchObject({ commentCount: 2 });

  await choice(page, 'Только команда').click();
  await field(page, 'Комментарий').fill('Наценка 10%');
  await comment(client, card, { text: 'Спасибо' });
  await expect(page.getByText('Спасибо')).toBeVisible();
  await button(page, 'Отправить').click();
  const aside = page.getByTestId('comment').filter({ hasText: 'Наценка' });
  await expect(aside).toContainText('Клиент не видит');

  await button(aside, 'Удалить комментарий').click();
  await button(page, 'Удалить').click();
  await expect(aside).toHaveCount(0);
  await button(page, 'Назад').click();
  await expect(page.getByRole('img', { name: 'Комментарии: 3', exact: true })).toBeVisible();
});

test('cards are added one after another for a fitter, who is given them', async ({
  world,
  open,
}) => {
  const studio = await newStudio(world);
  const { owner, project, cards } = studio;
  const fitter = await world.member(studio, 'staff', {}, 'Глеб');
  const page = await open(owner, boardOf(project));
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill('Розетки');
  await field(page, 'Срок').fill('2027-02-01');
  await choice(page, 'Глеб').click();
  await expect(page.getByText(/^Глеб не видит доску/)).toBeVisible();
  await page.getByRole('switch').click();
  await attachPhoto(page, 'Добавить фото или файл', 'Стена.png');
  await button(page, 'Сохранить и ещё').click();
  await expect(field(page, 'Название')).toHaveValue('');
  await expect(field(page, 'Название')).toBeFocused();
  await field(page, 'Название').fill('Бра');
  await page.getByRole('switch').click();
  await button(page, 'Сохранить').click();

  const given = async () => (await fitter.get(cards)).cards;
  const first = { title: 'Розетки', attachments: [{ fileName: 'Стена.png' }] };
  await expect.poll(given).toMatchObject([first]);
  await face(page, 'Бра').click();
  await button(page, 'Дать доступ').click();
  const second = { title: 'Бра', dueDate: '2027-02-01', assigneeId: fitter.id, attachments: [] };
  await expect.poll(given).toMatchObject([first, second]);
});

for (const [cause, takeAway] of Object.entries({
  'the card is deleted': ({ owner }, card) => owner.delete(`/cards/${card.id}`),
  'the right to edit is lost': ({ owner, foreman }) =>
    owner.patch(`/members/${foreman.membershipId}`, { rights: { board: 'view' } }),
})) {
  test(`text typed in the form and in a comment is kept when ${cause}`, async ({ world, open }) => {
    const studio = await newStudio(world);
    const card = await studio.add();
    const page = await open(studio.foreman, pageOf(card));
    await field(page, 'Комментарий').fill('Нужно ещё два мешка');
    await button(page, 'Изменить').click();
    await field(page, 'Описание').fill('Раскладка от окна');
    await takeAway(studio, card);
    await button(page, 'Показать').click();
    for (const text of ['Нужно ещё два мешка', 'Раскладка от окна']) {
      await expect(page.getByRole('dialog')).toContainText(text);
    }
  });
}
