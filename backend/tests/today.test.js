import assert from 'node:assert/strict';
import { test } from 'node:test';
import { todayItems } from '@turnkey/domain/today';
import { baseCaseIn } from './support/schedule.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();
const TUESDAY = '2027-01-19T12:00:00+03:00';
const wordsOf = (items) => items.map(({ kind, title, days }) => `${kind} ${title} ${days}`);
const todayOf = async (person) => wordsOf((await person.get('/today')).items);

async function studio() {
  const base = await baseCaseIn(world);
  const foreman = await world.member(base, 'staff', { board: 'edit', schedule: 'view' });
  const add = (card) => base.owner.post(`${base.path}/cards`, card);
  await add({ title: 'Розетки', dueDate: '2027-01-15', assigneeId: foreman.id });
  await add({ title: 'Замер', dueDate: '2027-01-19' });
  await add({ title: 'Завтра', dueDate: '2027-01-20' });
  await add({ title: 'Готово', dueDate: '2027-01-19', column: 'done' });
  await add({ title: 'Плитка', type: 'approval', column: 'waiting_client' });
  return { ...base, foreman, add };
}

test('the owner gets all that needs attention, staff their own, and clients none', async () => {
  const scene = await studio();
  const client = await world.member(scene, 'client');
  const other = await scene.owner.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
  await scene.owner.post(`/projects/${other.id}/cards`, { title: 'Смета', dueDate: '2027-01-12' });
  assert.deepEqual(await todayOf(scene.owner), []);

  world.setTime(TUESDAY);
  assert.deepEqual(await todayOf(scene.owner), [
    'stage_behind A 2',
    'overdue Смета 7',
    'overdue Розетки 4',
    'due_today Замер 0',
    'client_wait Плитка 8',
  ]);
  const [{ projectId, targetId }] = (await scene.owner.get('/today')).items;
  assert.deepEqual([projectId, targetId], [scene.project.id, scene.a.id]);
  assert.deepEqual(await todayOf(scene.foreman), ['stage_behind A 2', 'overdue Розетки 4']);
  const { items, cards } = await client.get('/today');
  assert.deepEqual([items, cards.map(({ title }) => title)], [[], ['Плитка']]);
});

test('nothing comes of what a person may not see, even if it is assigned to them', async () => {
  const scene = await studio();
  const fitter = await world.member(scene, 'staff');
  const card = await scene.add({ title: 'Щиток', dueDate: '2027-01-18', assigneeId: fitter.id });
  await scene.foreman.post(`${scene.path}/cards`, {
    title: 'Черновик',
    dueDate: '2027-01-18',
    status: 'draft',
  });
  world.setTime(TUESDAY);
  const { items, cards } = await fitter.get('/today');
  assert.deepEqual([items, cards], [[], []]);
  assert.doesNotMatch(JSON.stringify(await scene.owner.get('/today')), /Черновик/);
  await scene.owner.put(`/cards/${card.id}/shares/${fitter.id}`);
  assert.deepEqual(await todayOf(fitter), ['overdue Щиток 1']);
});

test("last week's reply gives the same cards as the server does today", async () => {
  const { owner } = await studio();
  const { cards } = await owner.get('/today');
  world.setTime(TUESDAY);
  assert.deepEqual(wordsOf(todayItems([], cards, world.now())), (await todayOf(owner)).slice(1));
});
