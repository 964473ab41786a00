// The fixture is a device's disk and its server's database as release 0.2.0 left them, with made-up
// people. Never change it to suit the code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@turnkey/domain/dates';
import mongoose from 'mongoose';
import { migrate } from '../../../backend/src/database/migrate.js';
import { canRetry } from '../../src/sync/queue/problems.js';
import { NETWORKS } from './support/device.mjs';
import { setScene, summary } from './support/scene.mjs';
import { createDisk } from './support/storage.mjs';

const scene = setScene();
const fixture = JSON.parse(readFileSync(new URL('fixtures/device-0.2.0.json', import.meta.url)));
const { projectId } = fixture;

async function upgrade() {
  for (const [name, records] of Object.entries(fixture.database)) {
    const collection = mongoose.connection.collection(name);
    await collection.deleteMany({});
    await collection.insertMany(mongoose.mongo.BSON.EJSON.deserialize(records));
  }
  await migrate();
  scene.world.advance(DAY_MS);
  const disk = createDisk();
  await disk.connect().multiSet(fixture.disk);
  const person = await scene.world.personAt(fixture.phone);
  return { person, device: await scene.deviceOf(person, { disk, network: NETWORKS.down }) };
}

/** What the queue's edits come to, in the resources that `read(name)` gives. */
async function assertHoldsQueue(read) {
  const { cards } = await read('cards');
  const card = (title) => cards.find((each) => each.title.startsWith(title));
  assert.deepEqual(
    [card('Замер').description, card('Аванс').amount, card('Аванс').assigneeName, card('Лишняя')],
    ['С лазером', '5000.00', 'Анна', undefined],
  );
  assert.deepEqual([card('Двери').column, card('Двери').dueDate], ['in_progress', '2027-02-01']);
  assert.deepEqual(
    (await read('schedule')).phases[0].stages.map(
      ({ name, state, endDate }) => `${name} ${state} ${endDate}`,
    ),
    [
      'Замер active 2027-01-19',
      'Чертежи planned 2027-01-26',
      'Планировка planned 2027-02-04',
      'Визуализация planned 2027-02-09',
    ],
  );
  assert.deepEqual(
    (await read('budget')).sections.flatMap((section) =>
      section.items.map(({ name, total, spent }) => `${section.name}: ${name} ${total} ${spent}`),
    ),
    [
      'Санузел: Смеситель 900.00 0.00',
      'Кухня: Плитка 150.50 40.00',
      'Кухня: Краска 100.00 0.00',
      'Прихожая: Клей 200.00 0.00',
    ],
  );
  assert.deepEqual(
    (await read('documents')).documents.map(({ fileName, category, clientVisible }) => [
      fileName,
      category,
      clientVisible,
    ]),
    [['plan.pdf', 'drawing', true]],
  );
  assert.deepEqual(
    (await read('messages')).messages.map(({ text, document }) => text || document.fileName),
    ['act.pdf', 'Едем'],
  );
}

test('a device that 0.2.0 left with every kind of edit opens offline, and replays whole', async () => {
  const { person, device } = await upgrade();
  const onServer = (name) => person.get(`/projects/${projectId}/${name}`);
  const stored = fixture.disk.filter(([key]) => key.startsWith('turnkey.edit:'));
  assert.equal(device.sync.edits.get().length, stored.length);
  assert.equal(new Set(device.sync.edits.get().map(({ kind }) => kind)).size, 27);
  await assertHoldsQueue((name) => device.shown(name, projectId));

  const notSent = device.problems();
  device.network = NETWORKS.up;
  await device.sendAll();
  assert.deepEqual(device.problems(), notSent);
  await assertHoldsQueue(onServer);
  const { comments } = await person.get(`/cards/${notSent[0].targetId}/comments`);
  assert.deepEqual(
    comments.map(({ text }) => text),
    ['Готово'],
  );

  // The refused shift is of a stage that the queue went on to delete.
  for (const edit of notSent.filter((each) => canRetry(each) && each.kind !== 'changeStage')) {
    await device.sync.retry(edit);
    await device.sendAll();
  }
  assert.deepEqual(
    device.problems().map(({ label, body }) => body.text ?? body.reason ?? label),
    ['Важный текст', 'Без права', 'Успеем раньше'],
  );
  assert.deepEqual(summary(await onServer('cards')), [
    'Аванс: todo',
    'Двери: in_progress',
    'Обмеры: todo',
    'Отложенная: done',
    'Свет: todo',
  ]);
  assert.equal((await onServer('budget')).spent, '70.00');
});
