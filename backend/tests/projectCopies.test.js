import assert from 'node:assert/strict';
import { test } from 'node:test';
import { baseCaseIn, shift } from './support/schedule.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const like = ({ project }) => ({
  name: 'Дом',
  designStartDate: '2027-02-01',
  likeProjectId: project.id,
});

test('a project like another gets its design stages, staff and sections, and no client or sum', async () => {
  const model = await baseCaseIn(world);
  const { owner, path, a, b } = model;
  const foreman = await world.member(model, 'staff', { board: 'edit', schedule: 'view' });
  await owner.delete(`/members/${(await world.member(model, 'staff')).membershipId}`);
  await model.change(a, shift(2));
  for (const stage of [a, b]) await model.act(stage, 'complete');
  await owner.post(`${path}/renovation`, { startDate: '2027-02-01' });
  await model.add('Демонтаж', 7);
  await world.member(model, 'client');
  const kitchen = await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
  await owner.post(`${path}/budget/sections`, { name: 'Ванная', afterId: null });
  await owner.post(`/budget/sections/${kitchen.id}/items`, {
    name: 'Плитка',
    qty: '1',
    unitPrice: '100',
  });

  const copy = `/projects/${(await owner.post('/projects', like(model))).id}`;
  const { phases, changes } = await foreman.get(`${copy}/schedule`);
  assert.deepEqual(
    phases.flatMap(({ stages }) =>
      stages.map(({ name, state, endDate }) => `${name} ${state} ${endDate}`),
    ),
    ['A planned 2027-02-05', 'B planned 2027-02-10'],
  );
  assert.deepEqual(changes, []);
  const { members } = await owner.get(`${copy}/members`);
  assert.deepEqual(
    members.map(({ userId, rights }) => [userId, rights]),
    [[foreman.id, (await foreman.get(path)).rights]],
  );
  const { sections, total } = await owner.get(`${copy}/budget`);
  assert.deepEqual([sections.map(({ name }) => name), total], [['Ванная', 'Кухня'], '0.00']);
});

test('only its owner copies a project, and a refusal leaves nothing behind', async () => {
  const model = await baseCaseIn(world);
  const [outsider, staff] = [
    await world.person(),
    await world.member(model, 'staff', { schedule: 'edit' }),
  ];
  await assertRefused(
    outsider.try.post('/projects', like(model)),
    404,
    'not_found',
    'likeProjectId',
  );
  await assertRefused(staff.try.post('/projects', like(model)), 403, 'forbidden');
  assert.deepEqual((await outsider.get('/projects')).projects, []);
});
