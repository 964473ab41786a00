import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@turnkey/domain/dates';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { NETWORKS, until } from './support/device.mjs';
import { setScene, summary, textOn } from './support/scene.mjs';

const scene = setScene();
const { up, down, losesReplies } = NETWORKS;
const SHIFT = { kind: 'shift', days: '+2', reason: 'Плитка' };

async function projectWithStage() {
  const made = await scene.project();
  const stage = await made.owner.post(`${made.path}/stages`, { name: 'Замер', durationDays: 5 });
  const slipOnServer = async () => (await made.owner.get(`${made.path}/schedule`)).slipDays;
  await made.device.fetch('schedule', made.id);
  return { ...made, stage, slipOnServer };
}

test('a shift whose reply is lost is shown once and made once', async () => {
  const { id, device, stage, slipOnServer } = await projectWithStage();
  device.network = (pass, { method }) => (method === 'get' ? up : losesReplies)(pass);
  await device.submit('changeStage', id, stage.id, SHIFT);
  await until(slipOnServer);

  await device.fetch('schedule', id);
  assert.equal((await device.shown('schedule', id)).slipDays, 2);
  assert.ok(device.sync.hasUnsent());
  device.network = up;
  await device.sendAll();
  assert.ok(device.writes.length > 1);
  assert.equal(await slipOnServer(), 2);
  assert.deepEqual(device.problems(), []);
});

test('an app closed in mid-request makes that edit once, and then the rest', async () => {
  const { id, device, stage, slipOnServer } = await projectWithStage();
  device.network = (pass) => pass().then(() => new Promise(() => {}));
  await device.submit('changeStage', id, stage.id, SHIFT);
  await device.submit('changeStage', id, stage.id, { ...SHIFT, days: 3 });
  await until(slipOnServer);

  const restarted = await scene.restart(device, { network: up });
  await until(() => !restarted.sync.hasUnsent());
  assert.equal(await slipOnServer(), 5);
  assert.deepEqual(restarted.problems(), []);
});

test('a refetch that arrives before the replay hides no edit', async () => {
  const { id, owner, path, device, cards } = await scene.project('Замер');
  device.network = (pass, { method }) => (method === 'get' ? up : down)(pass);
  await device.submit('moveCard', id, cards[0].id, { column: 'done' });
  await owner.post(`${path}/cards`, { title: 'Чужая' });
  await device.fetch('cards', id);
  assert.deepEqual(summary(await device.shown('cards', id)), ['Замер: done', 'Чужая: todo']);
});

test('an edit of a deleted card keeps its text in "Not sent", and later edits arrive', async () => {
  const { id, owner, device, cards, onServer } = await scene.project('Удалённая');
  device.network = down;
  await device.submit('addComment', id, cards[0].id, { text: 'Длинный важный текст' });
  const made = await device.submit('createCard', id, null, { title: 'Плинтус' });
  await device.submit('moveCard', id, made.id, { column: 'done', afterId: cards[0].id });
  await owner.delete(`/cards/${cards[0].id}`);
  device.network = up;
  await device.sendAll();
  assert.deepEqual(await onServer(), ['Плинтус: done']);

  const restarted = await scene.restart(device);
  const [edit, ...others] = restarted.problems();
  assert.deepEqual(others, []);
  assert.equal(edit.body.text, 'Длинный важный текст');
  assert.deepEqual(edit.problem, { status: 404, message: 'Запись удалена или недоступна' });
  await restarted.sync.dismiss(edit);
  assert.doesNotMatch(textOn(restarted), /важный/);
});

test('an edit whose right was taken away while offline is dropped with its cause', async () => {
  const { id, owner, project, cards, onServer } = await scene.project('Замер');
  const staff = await scene.world.member({ project }, 'staff', { board: 'edit', budget: 'edit' });
  const device = await scene.deviceOf(staff, { network: down });
  await device.submit('addSection', id, null, { name: 'Кухня' });
  await device.submit('moveCard', id, cards[0].id, { column: 'done' });
  await owner.patch(`/members/${staff.membershipId}`, {
    rights: { board: 'edit', budget: 'none' },
  });
  device.network = up;
  await device.sendAll();

  assert.deepEqual(
    device.problems().map(({ body, problem }) => [body, problem.message]),
    [[{}, 'У вас нет прав на это действие']],
  );
  assert.deepEqual(await onServer(), ['Замер: done']);
});

test('an edit that lost to a later one is reported, and can be made again', async () => {
  const { id, owner, device, cards } = await scene.project('Замер');
  const [card] = cards;
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  device.network = down;
  await device.submit('editCard', id, card.id, { title: 'Понедельник', description: 'Моё' });
  scene.world.advance(DAY_MS);
  await owner.patch(`/cards/${card.id}`, { title: 'Вторник' });
  device.network = up;
  await device.sendAll();

  const restarted = await scene.restart(device, { network: down });
  const [shown] = (await restarted.shown('cards', id)).cards;
  assert.deepEqual([shown.title, shown.description], ['Замер', 'Моё']);
  assert.deepEqual(restarted.problems()[0].superseded, ['title']);

  restarted.network = up;
  await restarted.sync.retry(restarted.problems()[0]);
  await restarted.sendAll();
  assert.equal((await owner.get(`/cards/${card.id}`)).title, 'Понедельник');
  assert.deepEqual(restarted.problems(), []);
});

test('a duration that lost is made again with its reason', async () => {
  const { id, owner, project, path, device, stage } = await projectWithStage();
  await scene.world.member({ project }, 'client');
  device.network = down;
  await device.submit('editStage', id, stage.id, { durationDays: 7, reason: 'Плитка' });
  scene.world.advance(HOUR_MS);
  await owner.patch(`/stages/${stage.id}`, { durationDays: 9, reason: 'Двери' });
  device.network = up;
  await device.sendAll();

  await device.sync.retry(device.problems()[0]);
  await device.sendAll();
  assert.deepEqual(device.problems(), []);
  assert.equal((await owner.get(`${path}/schedule`)).phases[0].stages[0].durationDays, 7);
});

test('a refused message is shown again when it is sent again', async () => {
  const { id, owner, path, device } = await scene.project();
  await device.fetch('messages', id);
  const response = { status: 422, headers: {}, data: { code: 'invalid_value', message: 'Нет' } };
  device.network = () => Promise.reject({ response });
  await device.submit('sendMessage', id, null, { text: 'Едем', phaseKind: 'design' });
  await device.sendAll();

  device.network = up;
  await device.sync.retry(device.problems()[0]);
  assert.equal((await device.shown('messages', id)).messages[0].text, 'Едем');
  await device.sendAll();
  assert.equal((await owner.get(`${path}/messages`)).messages[0].text, 'Едем');
});

test('an expired sign-in keeps the queue for its author, and from anyone else', async () => {
  const { id, owner, project, device, onServer } = await scene.project('Замер');
  const colleague = await scene.world.member({ project }, 'staff', { board: 'edit' });
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  device.network = down;
  for (const title of ['Раз', 'Два']) await device.submit('createCard', id, null, { title });
  scene.world.advance(400 * DAY_MS);
  device.network = up;
  device.sync.flush();
  await until(() => device.sync.waitingForSignIn.get() === 2);
  assert.equal(device.session.get(), null);
  assert.doesNotMatch(textOn(device), /Замер/);

  device.session.set(await colleague.newSession());
  await device.sync.ready();
  await device.sync.flush();
  assert.deepEqual(device.sync.edits.get(), []);
  assert.equal(await device.shown('cards', id), undefined);
  await device.sync.wipe();
  assert.deepEqual(await onServer(), ['Замер: todo']);

  device.session.set(await owner.newSession());
  await device.sync.ready();
  await device.sendAll();
  assert.deepEqual(await onServer(), ['Два: todo', 'Замер: todo', 'Раз: todo']);
});

test('signing out leaves nothing of the user on the device', async () => {
  const { id, device } = await scene.project('Замер');
  await Promise.all([device.fetch('cards', id), device.fetchProjects()]);
  device.network = down;
  await device.submit('createCard', id, null, { title: 'Раз' });
  const late = device.submit('createCard', id, null, { title: 'Два' }).catch(() => {});
  device.sync.saveReplies();
  await Promise.all([device.sync.wipe(), late]);
  assert.deepEqual([...device.disk.items.keys()], ['turnkey.clockOffset']);
  assert.equal(device.sync.waitingForSignIn.get(), 0);
});

test('two tabs with no lock between them keep the order and repeat nothing', async () => {
  const { id, owner, device, stage, slipOnServer, onServer } = await projectWithStage();
  const other = await scene.deviceOf(owner, { disk: device.disk, network: down });
  device.network = down;
  const card = await device.submit('createCard', id, null, { title: 'Плинтус' });
  await until(() => other.sync.hasUnsent());
  await other.submit('moveCard', id, card.id, { column: 'done' });
  await other.submit('changeStage', id, stage.id, SHIFT);
  await device.submit('changeStage', id, stage.id, SHIFT);
  await until(() => [device, other].every(({ sync }) => sync.edits.get().length === 4));

  device.network = other.network = up;
  await Promise.all([device.sendAll(), other.sendAll()]);
  assert.deepEqual(await onServer(), ['Плинтус: done']);
  assert.equal(await slipOnServer(), 4);
  assert.deepEqual([...device.problems(), ...other.problems()], []);
});

test('on a full disk the cache gives way, and then an edit is refused whole', async () => {
  const { id, device, onServer } = await scene.project('Замер', 'План', 'Свет');
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  device.network = down;
  device.disk.capacity = device.disk.used;

  await device.submit('createCard', id, null, { title: 'Влезла' });
  const tooLong = { title: 'Не влезла', description: 'я'.repeat(5000) };
  await assert.rejects(device.submit('createCard', id, null, tooLong), { code: 'device_full' });
  assert.equal((await device.shown('cards', id)).cards.length, 4);

  await (await scene.restart(device, { network: up })).sendAll();
  assert.deepEqual(await onServer(), ['Влезла: todo', 'Замер: todo', 'План: todo', 'Свет: todo']);
});

test('a server that accepts the connection and never answers is tried again', async (t) => {
  const { id, device, onServer } = await scene.project();
  const sockets = [];
  const silent = createServer((socket) => sockets.push(socket.on('error', () => {})));
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  t.after(() => silent.close() && sockets.forEach((socket) => socket.destroy()));
  const { baseURL, timeout } = device.api.defaults;
  assert.equal(timeout, 15_000);
  const silentUrl = `http://127.0.0.1:${silent.address().port}`;
  Object.assign(device.api.defaults, { baseURL: silentUrl, timeout: 200 });

  await device.submit('createCard', id, null, { title: 'Плинтус' });
  await until(() => sockets.length >= 2);
  Object.assign(device.api.defaults, { baseURL, timeout });
  await until(() => !device.sync.hasUnsent());
  assert.deepEqual(await onServer(), ['Плинтус: todo']);
});

test('after an offline restart an edit has the server’s time, not the device’s', async () => {
  const { id, owner, cards } = await scene.project('Замер');
  const device = await scene.deviceOf(owner, { deviceNow: () => scene.world.now() - 3 * DAY_MS });
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  const restarted = await scene.restart(device, { network: down });
  await restarted.submit('editCard', id, cards[0].id, { title: 'Обмеры' });
  assert.ok(Math.abs(restarted.sync.edits.get()[0].editedAt - scene.world.now()) < HOUR_MS);
});

test('an entry in format 1 is replayed, and one that cannot be read is left alone', async () => {
  const { id, owner, device, onServer } = await scene.project();
  const key = randomUUID();
  const prefix = `turnkey.edit:${owner.id}:`;
  // Devices hold entries like this one. Never change it to suit the code.
  const entry = `{"format":1,"edit":{"targetId":"${id}","projectId":"${id}","label":"Плинтус",
    "kind":"createCard","body":{"id":"${randomUUID()}","title":"Плинтус","column":"done"},
    "key":"${key}","author":{"id":"${owner.id}","name":"Анна"},"editedAt":1799650800000,
    "state":"pending","order":1799650800000}}`;
  device.disk.items.set(prefix + key, entry);
  device.disk.items.set(`${prefix}newer`, '{"format":99}').set(`${prefix}damaged`, '{"form');

  await (await scene.restart(device)).sendAll();
  assert.deepEqual(await onServer(), ['Плинтус: done']);
  assert.equal(device.disk.items.get(`${prefix}newer`), '{"format":99}');
});

test('a long queue is stored, shown and sent in order with a fixed amount of work per edit', async (t) => {
  const COUNT = 100;
  const { id, owner, path, device } = await scene.project();
  await device.fetch('cards', id);
  device.network = down;
  const applied = t.mock.method(EDIT_KINDS.createCard.apply, 'cards');
  device.sync.edits.listen(() => device.shown('cards', id));
  const titles = Array.from({ length: COUNT }, (_, index) => `Дело ${index}`);
  await Promise.all(titles.map((title) => device.submit('createCard', id, null, { title })));

  device.network = up;
  await device.sendAll();
  await until(() => device.sync.edits.get().length === 0);
  const { cards } = await owner.get(`${path}/cards`);
  assert.deepEqual(
    cards.map(({ title }) => title),
    titles,
  );
  assert.equal(device.writes.length, COUNT);
  assert.ok(applied.mock.callCount() <= 3 * COUNT, `${applied.mock.callCount()} applications`);
  assert.ok(device.disk.writes <= 4 * COUNT, `${device.disk.writes} writes to disk`);
});
