import { button, expect, field, test } from '../support/fixtures.js';

async function plannedProject(world) {
  const team = await world.ownerWithProject();
  const { owner, project } = team;
  const path = `/projects/${project.id}`;
  const stage = await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5 });
  await owner.post(`${path}/stages`, { name: 'Планировка', durationDays: 3 });
  return {
    ...team,
    path,
    change: (body) => owner.post(`/stages/${stage.id}/changes`, body),
    ask: (fields) => owner.post(`${path}/cards`, { column: 'waiting_client', ...fields }),
  };
}

async function answer(page, name) {
  // The second half of a double tap must neither answer the question nor dismiss it.
  await button(page, name).dblclick();
  await button(page.getByRole('dialog'), name).click();
}

test('an invited client signs in, and follows a shift and a pause', async ({ world, open }) => {
  const { owner, project, path, change } = await plannedProject(world);
  const section = await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
  const line = { name: 'Плитка', qty: '2', unitPrice: '6500' };
  const item = await owner.post(`/budget/sections/${section.id}/items`, line);
  await owner.post(`/budget/items/${item.id}/expenses`, { amount: '3000', note: 'Со скидкой' });
  const phone = world.newPhone();
  await owner.post(`${path}/members`, { phone, role: 'client' });

  const page = await open(null);
  await field(page, 'Номер телефона').fill(phone);
  await button(page, 'Получить код').click();
  await expect(field(page, 'Код из СМС')).toBeFocused();
  await field(page, 'Код из СМС').fill(world.lastCode(phone));
  await field(page, 'Имя и фамилия').fill('Ольга');
  await button(page, 'Продолжить').click();

  const when = page.getByTestId('home-schedule');
  await expect(when).toContainText('неделя с 18 янв');
  await expect(when).toContainText('Замер');
  await expect(page.getByTestId('home-budget')).toContainText(/3\s000,00\s₽из 13\s000,00\s₽/);

  await change({ kind: 'shift', days: 2, reason: 'Задержка плитки' });
  await expect(when).toContainText('Задержка плитки');
  await expect(when).toContainText('неделя с 18 янв');
  await change({ kind: 'shift', days: 1, reason: 'Ждём затирку' });
  await expect(when).toContainText(/неделя с 25 янв.*Ждём затирку/);

  await change({ kind: 'pause', reason: 'Нет доступа в квартиру' });
  await expect(when).toContainText('На паузе: Нет доступа в квартиру');
  await expect(when).not.toContainText('неделя с');

  await page.goto(`${path}/budget`);
  await expect(page).toHaveURL(`/client/${project.id}/budget`);
  await expect(page.getByTestId('grand-total')).toHaveText(/13\s000,00/);
  await expect(button(page, 'Добавить позицию')).toBeHidden();
});

test('two clients answer requests, and the owner hears of it', async ({ world, open }) => {
  const team = await plannedProject(world);
  const { owner, project, ask } = team;
  const olga = await world.member(team, 'client', {}, 'Ольга');
  const igor = await world.member(team, 'client', {}, 'Игорь');
  const tile = await ask({ type: 'approval', title: 'Плитка в санузел' });
  const invoice = await ask({ type: 'invoice', title: 'Аванс', amount: '48500' });
  await owner.post(`/cards/${tile.id}/comments`, { text: 'Наценка 10%' });

  const hers = await open(olga, `/client/${project.id}`);
  await expect(hers.getByTestId('tile-requests')).toContainText('2 ждут ответа');
  await button(hers, /Плитка в санузел/).click();
  await field(hers, 'Комментарий').fill('Берём серую');
  await button(hers, 'Отправить').click();
  await expect(hers.getByText('Берём серую')).toBeVisible();
  await expect(hers.getByText('Наценка 10%')).toBeHidden();

  const his = await open(igor, `/client/${project.id}/cards/${tile.id}`);
  await button(his, 'Отклонить').click();
  await answer(hers, 'Согласовать');
  await expect(hers.getByText(/Согласовано · Ольга/)).toBeVisible();
  await button(his.getByRole('dialog'), 'Отклонить').click();
  await expect(his.getByRole('alert')).toContainText('На этот запрос уже есть ответ: Ольга');

  await button(his, 'Назад').click();
  await button(his, /Аванс/).click();
  await button(his, 'Отметить оплату').click();
  await owner.patch(`/cards/${invoice.id}`, { amount: '52000' });
  await button(his.getByRole('dialog'), 'Отметить оплату').click();
  await expect(his.getByRole('alert')).toContainText('Запрос изменился');
  await expect(his.getByTestId('request').last()).toContainText(/52\s000,00/);
  await answer(his, 'Отметить оплату');
  await expect(his.getByText(/Оплачено · Игорь/)).toBeVisible();
  await button(his, 'Назад').click();
  await his.getByRole('tab', { name: /С ответом/ }).click();
  await expect(his.getByTestId('request')).toHaveText([/Оплачено/, /Согласовано/]);

  const page = await open(owner, '/notifications');
  const unread = page.getByRole('img', { name: 'Не прочитано' });
  await expect(unread).toHaveCount(3);
  await button(page, /Клиент согласовал/).click();
  await expect(page.getByText(/Согласовано · Ольга/)).toBeVisible();
  await expect(page.getByText('Берём серую')).toBeVisible();
  await button(page, 'Переместить').click();
  await button(page, 'В колонку «Ждём клиента»').click();
  await button(page, 'Спросить заново').click();
  await expect(button(hers, 'Согласовать')).toBeVisible();

  await button(page, 'Назад').click();
  // The comment has been read on the card.
  await expect(unread).toHaveCount(1);
  await button(page, /Клиент отметил оплату/).click();
  await expect(page).toHaveURL(new RegExp(invoice.id));
  await owner.delete(`/cards/${invoice.id}`);
  await expect(page.getByText('Страница недоступна')).toBeVisible();
  await button(page, 'Назад').click();
  await expect(page.getByRole('tab', { name: 'Доска' })).toBeVisible();
});

test('a new row raises an alert that opens its target', async ({ world, open }) => {
  const team = await plannedProject(world);
  const client = await world.member(team, 'client');
  await team.change({ kind: 'shift', days: 3, reason: 'Задержка плитки' });

  const page = await open(client, '/notifications');
  await expect(page.getByTestId('notification')).toContainText(
    'Сдвиг: Замер, +3 рабочих дняЗадержка плиткиСдача — неделя с 25 янв',
  );
  await button(page, 'Прочитать все').click();
  await expect(page.getByRole('img', { name: 'Не прочитано' })).toBeHidden();
  await page.getByRole('tab', { name: 'Проекты' }).click();

  await team.ask({ type: 'question', title: 'Цвет стен' });
  await button(page.getByTestId('alert'), /Нужен ваш ответ — Цвет стен/).click();
  await expect(button(page, 'Согласовать')).toBeVisible();
  await expect.poll(async () => (await client.get('/notifications')).unreadCount).toBe(0);

  await page.context().setOffline(true);
  await expect(page.getByText('Чтобы ответить, нужен интернет')).toBeVisible();
  await expect(button(page, 'Согласовать')).toBeDisabled();
});
