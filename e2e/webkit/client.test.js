import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { upload } from '../../backend/tests/support/files.js';
import { startWorld } from '../../backend/tests/support/world.js';
import { expect, startWebKit } from './browser.js';

test("a client's visit works in Safari's engine", { timeout: 300_000 }, async (t) => {
  const page = await startWebKit((stop) => t.after(stop));
  const world = await startWorld();
  t.after(() => world.stop());
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  const phone = world.newPhone();
  await owner.post(`${path}/stages`, { name: 'Планировка', durationDays: 5 });
  await owner.post(`${path}/members`, { phone, role: 'client' });
  const request = { type: 'approval', title: 'Фасады кухни', column: 'waiting_client' };
  const card = await owner.post(`${path}/cards`, request);
  await upload(owner, `${path}/documents`, { name: 'План.pdf', clientVisible: true });

  await page.open(world.url);
  await page.type('Номер телефона', phone);
  await page.press('Получить код');
  await page.expectText('Код из СМС');
  await page.type('Код из СМС', world.lastCode(phone));
  await page.type('Имя и фамилия', 'Вера');
  await page.press('Продолжить');

  await page.expectText('Дизайн · Студия');
  await page.expectText('Планировка');

  await page.press('Фасады кухни');
  await page.press('Согласовать');
  await page.expectText('Согласовать?');
  await page.press('Согласовать');
  await expect
    .poll(() => owner.get(`/cards/${card.id}`))
    .toMatchObject({ clientDecision: 'approved' });

  await page.open(world.url);
  await page.press('Чат');
  await page.type('Сообщение', 'Когда замер?');
  await page.press('Отправить');
  await expect
    .poll(() => owner.get(`${path}/messages`))
    .toMatchObject({ messages: [{ text: 'Когда замер?' }] });
  await owner.post(`${path}/messages`, { text: 'Во вторник' });
  await page.expectText('Во вторник');

  // The browser asks where to save in a window of its own, so the server is the witness.
  const downloads = [];
  subscribe('http.server.response.finish', ({ response }) => {
    if (response.hasHeader('Content-Disposition'))
      downloads.push(response.getHeader('Content-Type'));
  });
  await page.press('Назад');
  await page.press('Документы');
  await page.press('План.pdf');
  await expect.poll(() => downloads).toEqual(['application/pdf']);
  await page.expectText('План.pdf');
});
