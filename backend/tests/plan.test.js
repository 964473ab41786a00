import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildEdit } from '@turnkey/domain/edits/index';
import { openPlanOf, planChanges } from '@turnkey/domain/schedule/planChanges';
import { up as freeReplannedStages } from '../src/database/migrations/002-free-replanned-stages.js';
import { Schedule } from '../src/models/Schedule.js';
import { baseCaseIn, kindsFor, PAUSE, shift } from './support/schedule.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const reason = 'Добавили балкон';

async function baseCase(fields) {
  const base = await baseCaseIn(world, fields);
  return {
    ...base,
    plan: (body, headers) =>
      base.owner.try.post(`${base.path}/plan`, { phase: 'design', ...body }, headers),
    outline: async () =>
      (await base.stages()).map((stage) => stage.name + stage.durationDays).join(' '),
    colleague: () => world.member(base, 'staff', { schedule: 'edit' }),
  };
}

const lossesOf = async (person) =>
  (await person.get('/notifications')).notifications.filter(({ kind }) => kind === 'edit_replaced');

test('once a client is invited, no edit moves the end later without a reason', async () => {
  const { owner, path, a, b, add, edit, plan, schedule } = await baseCase({
    designStartDate: '2027-02-01',
  });
  await edit(a, { durationDays: 6 });
  await owner.post(`${path}/members`, { phone: world.newPhone(), role: 'client' });

  const stage = { name: 'C', durationDays: 1 };
  const start = { designStartDate: '2027-02-03' };
  for (const attempt of [
    edit(b, { durationDays: 8 }),
    owner.try.post(`${path}/stages`, stage),
    owner.try.post(`${path}/stages/batch`, { stages: [stage] }),
    owner.try.patch(path, start),
    plan({ added: [stage] }),
  ]) {
    await assertRefused(attempt, 422, 'reason_required', 'reason');
  }

  await edit(b, { durationDays: 8, reason });
  assert.equal((await schedule()).slipDays, 5);
  await edit(b, { name: 'Концепция' });
  await edit(b, { durationDays: 7 });
  await owner.delete(`/stages/${(await add('C', 10, reason)).id}`);
  await owner.patch(path, { ...start, reason });
  const { changes, slipDays } = await schedule();
  assert.deepEqual(changes.map(({ edit: { what }, days }) => `${what} ${days}`).reverse(), [
    'duration 5',
    'duration -1',
    'added 10',
    'deleted -10',
    'start 2',
  ]);
  assert.equal(slipDays, 6);
});

test('a whole plan is one entry and one notification', async () => {
  const base = await baseCase();
  const c = await base.add('C', 2);
  const client = await world.member(base, 'client');
  const id = randomUUID();
  await base.plan({
    removed: [base.a.id],
    changed: [{ id: base.b.id, name: 'Б', durationDays: 8 }],
    added: [{ id, name: 'D', durationDays: 4 }],
    moved: [
      { id: c.id, afterId: null },
      { id, afterId: c.id },
    ],
    reason,
  });
  assert.equal(await base.outline(), 'C2 D4 Б8');
  const { changes } = await base.schedule();
  assert.deepEqual(
    changes.map((change) => [change.days, change.reason]),
    [[4, reason]],
  );
  const { notifications } = await client.get('/notifications');
  assert.deepEqual(
    notifications.map(({ details }) => details.changeId),
    [changes[0].id],
  );
});

test("a plan leaves a colleague's changes alone, and tells them of one that it replaces", async () => {
  const { path, a, b, plan, outline, schedule, colleague } = await baseCase();
  const boris = await colleague();
  const seen = { 'Seen-Revision': (await schedule()).revision };
  await boris.post(`${path}/stages`, { name: 'C', durationDays: 2 });
  await boris.patch(`/stages/${b.id}`, { name: 'Б', durationDays: 4 });

  await plan({ removed: [a.id], changed: [{ id: b.id, durationDays: 9 }] }, seen);
  assert.equal(await outline(), 'Б9 C2');
  const [{ targetId, details }] = await lossesOf(boris);
  assert.deepEqual(
    [targetId, details.edit, details.body],
    [b.id, 'editStage', { durationDays: 4 }],
  );
});

test('stages keep the place that a plan gave them when the one above is deleted meanwhile', async () => {
  for (const [deleted, expected] of [
    ['b', 'A5 N4 D1 C2'],
    ['ab', 'N4 D1 C2'],
  ]) {
    const base = await baseCase();
    const { owner, a, b } = base;
    const [c, d] = [await base.add('C', 2), await base.add('D', 1)];
    const rows = [
      a,
      b,
      { id: randomUUID(), name: 'N', durationDays: 4 },
      { ...d, wasMoved: true },
      c,
    ];
    for (const name of deleted) await owner.delete(`/stages/${base[name].id}`);
    await base.plan(planChanges([a, b, c, d], rows));
    assert.equal(await base.outline(), expected);
  }
});

test('with its only client revoked a plan is promised to nobody, until the next invite', async () => {
  const { owner, path, b, edit, schedule } = await baseCase();
  const invite = () => owner.post(`${path}/members`, { phone: world.newPhone(), role: 'client' });
  const { id } = await invite();
  await edit(b, { durationDays: 4, reason });
  await owner.delete(`/members/${id}`);
  assert.equal((await edit(b, { durationDays: 8 })).status, 200);
  await invite();
  await assertRefused(edit(b, { durationDays: 9 }), 422, 'reason_required', 'reason');
  const { changes, slipDays } = await schedule();
  assert.deepEqual([changes.map(({ days }) => days), slipDays], [[1], 1]);
});

test('a plan sent late loses only the values set since, and its author is told', async () => {
  const { owner, a, b, plan, outline, colleague } = await baseCase();
  await (await colleague()).patch(`/stages/${b.id}`, { durationDays: 4 });
  const changed = [a, b].map(({ id }) => ({ id, durationDays: 9 }));
  await plan({ changed }, { 'Edited-At': '2027-01-10T09:00:00Z' });
  assert.equal(await outline(), 'A9 B4');
  const [{ authorName, details }] = await lossesOf(owner);
  assert.deepEqual(
    [authorName, details.conflicts],
    ['Борис', [{ field: 'durationDays', lost: 9, kept: 4 }]],
  );
});

test('a plan about a stage that is done by now is refused, and sent again without it', async () => {
  const { project, a, b, act, plan, outline, schedule } = await baseCase();
  await act(a, 'complete');
  const body = { removed: [a.id], changed: [{ id: b.id, durationDays: 9 }], added: [], moved: [] };
  await assertRefused(plan(body), 409, 'plan_outdated');
  await assertRefused(plan({ phase: 'renovation' }), 422, 'plan_of_other_phase');
  const seen = openPlanOf(await schedule(), project.id);
  await plan(buildEdit('editPlan', seen, body, { newId: randomUUID }).body);
  assert.equal(await outline(), 'A5 B9');
});

test('any unfinished stage with no shift or pause is moved or deleted, the current one too', async () => {
  const { owner, a, b, add, act, change, edit, outline } = await baseCase();
  const [c, d] = [await add('C', 2), await add('D', 1)];
  await edit(a, { durationDays: 6, reason });
  await act(a, 'move', { afterId: b.id });
  await act(c, 'move', { afterId: null });
  assert.equal(await outline(), 'C2 B3 A6 D1');
  await owner.delete(`/stages/${c.id}`);

  await act(b, 'complete');
  await change(a, shift(1));
  await assertRefused(act(d, 'move', { afterId: null }), 422, 'before_started_stage');
  await assertRefused(owner.try.delete(`/stages/${b.id}`), 422, 'stage_has_history');
  await assertRefused(act(a, 'move', { afterId: d.id }), 422, 'stage_has_history');
  await assertRefused(act(d, 'move', { afterId: (await baseCase()).a.id }), 422, 'other_project');
});

test('a stage that 0.2.0 fixed in place for a new duration is freed', async () => {
  const { project, a, change, stages } = await baseCase();
  await change(a, shift(1));
  await Schedule.updateOne({ _id: project.id }, { 'phases.0.stages.1.hasHistory': true });
  await freeReplannedStages();
  assert.deepEqual(
    (await stages()).map(({ hasHistory }) => hasHistory),
    [true, false],
  );
});

test('the owner is told of what staff do to the schedule, and not of their own acts', async () => {
  const { owner, path, a, b, change, colleague } = await baseCase();
  const boris = await colleague();
  await change(a, shift(1));
  await boris.post(`/stages/${a.id}/changes`, shift(2));
  await boris.post(`/stages/${a.id}/changes`, PAUSE);
  await boris.post(`${path}/plan`, { phase: 'design', removed: [b.id] });
  await boris.post(`${path}/plan`, { phase: 'design' });
  assert.deepEqual(await kindsFor(owner), ['stage_shift', 'stage_pause', 'stage_shift']);
  assert.deepEqual(await kindsFor(boris), []);
});

test('no stage goes above one whose pause has cost days', async () => {
  const { a, b, act, change, plan, outline } = await baseCase({ designStartDate: '2026-12-21' });
  await change(a, PAUSE);
  await Schedule.updateOne(
    { 'phases.stages.id': a.id },
    { $set: { 'phases.0.stages.0.pausedAt': '2026-12-22' } },
  );
  await assertRefused(act(b, 'move', { afterId: null }), 422, 'before_paused_stage');
  await assertRefused(plan({ moved: [{ id: b.id, afterId: null }] }), 422, 'before_paused_stage');
  await change(a, { kind: 'resume' });
  await act(b, 'move', { afterId: null });
  assert.equal(await outline(), 'B3 A5');
});
