import assert from 'node:assert/strict';
import { test } from 'node:test';
import { latestReason } from '@turnkey/domain/schedule/describe';
import { saveHolidays } from '../src/services/holidays.js';
import { baseCaseIn, kindsFor, PAUSE, shift } from './support/schedule.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const baseCase = (fields) => baseCaseIn(world, fields);
const on = (day) => world.setTime(`2027-01-${day}T12:00:00+03:00`);

test('stages follow each other in working days', async () => {
  const { owner, dates, stages } = await baseCase();
  assert.deepEqual(await dates(), ['2027-01-11 2027-01-15', '2027-01-18 2027-01-20']);
  assert.deepEqual(
    (await stages()).map(({ state }) => state),
    ['active', 'planned'],
  );
  const [listed] = (await owner.get('/projects')).projects;
  assert.deepEqual(
    [listed.role, listed.currentPhase, listed.currentStage, listed.handoverWeek],
    ['owner', 'design', 'A', '2027-01-18'],
  );
});

test('days off come from the Holiday table, and an unpublished year is provisional', async () => {
  assert.equal((await baseCase({ designStartDate: '2026-12-28' })).a.endDate, '2027-01-12');
  const later = await baseCase({ designStartDate: '2031-01-01' });
  assert.deepEqual([later.a.startDate, later.a.provisional], ['2031-01-09', true]);
  await saveHolidays({ 2031: ['2031-01-01'] });
  const [a] = await later.stages();
  assert.deepEqual([a.startDate, a.provisional], ['2031-01-02', false]);
});

test("no route takes a stage's date", async () => {
  const { owner, path, a, edit } = await baseCase();
  await assertRefused(edit(a, { endDate: '2027-02-01' }), 422, 'unknown_field', 'endDate');
  const stage = { name: 'C', durationDays: 1, startDate: '2027-02-01' };
  await assertRefused(owner.try.post(`${path}/stages`, stage), 422, 'unknown_field');
});

test('a shift moves what follows, is recorded, and is told to the client even within a week', async () => {
  const base = await baseCase();
  const client = await world.member(base, 'client');
  const { body } = await base.change(base.a, shift(2));
  assert.equal(body.newEndDate, '2027-01-19');
  assert.deepEqual(await base.dates(), ['2027-01-11 2027-01-19', '2027-01-20 2027-01-22']);
  const { changes, slipDays } = await client.get(`${base.path}/schedule`);
  assert.deepEqual(
    [changes[0].reason, changes[0].authorName, slipDays],
    ['Задержка плитки', 'Анна', 2],
  );
  assert.deepEqual(await kindsFor(client), ['stage_shift']);
});

test('a shift stays in range and leaves a stage one day', async () => {
  const { a, change, dates, edit } = await baseCase();
  await assertRefused(change(a, shift(0)), 422, 'zero_shift', 'days');
  await assertRefused(change(a, shift(91)), 422, 'out_of_range', 'days');
  await assertRefused(change(a, shift(-31)), 422, 'out_of_range', 'days');
  await assertRefused(change(a, shift(-5)), 422, 'stage_too_short', 'days');
  assert.equal((await change(a, shift('−4'))).status, 201);
  assert.equal((await dates())[0], '2027-01-11 2027-01-11');
  await assertRefused(edit(a, { durationDays: 4 }), 422, 'stage_too_short', 'durationDays');
});

test('a shift and a pause need a reason', async () => {
  const { a, change } = await baseCase();
  for (const reason of [undefined, '', '  \u00a0 ']) {
    await assertRefused(change(a, { ...PAUSE, reason }), 422, 'reason_required', 'reason');
    await assertRefused(change(a, { ...shift(1), reason }), 422, 'reason_required', 'reason');
  }
  await assertRefused(change(a, { ...PAUSE, reason: 'ok' }), 422, 'reason_length');
});

test('stages are completed in order, with no date moving, and the latest can be reopened', async () => {
  const { a, b, act, change, dates, schedule, stages } = await baseCase();
  const before = await dates();
  await assertRefused(act(b, 'complete'), 422, 'complete_in_order');
  world.setTime('2027-01-16T12:00:00+03:00');
  assert.deepEqual(
    (await stages()).map((stage) => stage.behindSchedule),
    [true, false],
  );
  await act(a, 'complete');
  await act(b, 'complete');
  assert.deepEqual(await dates(), before);
  await assertRefused(change(a, shift(1)), 422, 'stage_done');
  await assertRefused(act(a, 'reopen'), 422, 'reopen_latest');
  await act(b, 'reopen');
  assert.equal((await schedule()).currentStage, 'B');
});

test('the first stage is planned until its phase starts', async () => {
  const { a, stages } = await baseCase({ designStartDate: '2027-01-12' });
  assert.equal(a.state, 'planned');
  world.setTime('2027-01-12T00:01:00+03:00');
  assert.equal((await stages())[0].state, 'active');
});

test("another project's stage id cannot be taken", async () => {
  const [mine, theirs] = [await baseCase(), await baseCase()];
  const stage = { id: theirs.a.id, name: 'C', durationDays: 1 };
  await assertRefused(mine.owner.try.post(`${mine.path}/stages`, stage), 409, 'id_taken');
});

test('a project goes from design through renovation to the keys, and one step back', async () => {
  const { owner, path, a, b, add, act, schedule } = await baseCase();
  const renovate = () => owner.try.post(`${path}/renovation`, { startDate: '2027-02-01' });
  const handover = async () => {
    const { currentPhase, handoverPhase, handoverWeek } = await schedule();
    return [currentPhase, handoverPhase, handoverWeek];
  };
  await assertRefused(renovate(), 422, 'design_unfinished');
  await act(a, 'complete');
  await act(b, 'complete');
  await renovate();
  await assertRefused(renovate(), 422, 'already_renovation');
  assert.deepEqual(await handover(), ['renovation', 'design', '2027-01-18']);

  const demolition = await add('Демонтаж', 6);
  await assertRefused(owner.try.post(`${path}/handover`), 422, 'renovation_unfinished');
  await act(demolition, 'complete');
  await owner.post(`${path}/handover`);
  assert.deepEqual(await handover(), ['handed_over', 'renovation', '2027-02-08']);
  await owner.delete(`${path}/handover`);
  assert.equal((await owner.get(path)).currentPhase, 'renovation');
});

test('a renovation alone needs no design stages', async () => {
  const { owner, project } = await world.ownerWithProject();
  const phase = await owner.post(`/projects/${project.id}/renovation`, { startDate: '2027-01-11' });
  assert.deepEqual([phase.kind, phase.status], ['renovation', 'active']);
});

test('an older rename loses to a newer one, and its author is told', async () => {
  const { b, edit } = await baseCase();
  await edit(b, { name: 'Новое' });
  const old = { 'Edited-At': '2027-01-10T09:00:00Z' };
  const { body } = await edit(b, { name: 'Старое', durationDays: 4 }, old);
  assert.deepEqual([body.name, body.durationDays, body.superseded], ['Новое', 4, ['name']]);
});

test('a phase that starts on a Saturday is active from Monday', async () => {
  const { stages } = await baseCase({ designStartDate: '2027-01-16' });
  on(17);
  assert.equal((await stages())[0].state, 'planned');
  on(18);
  assert.equal((await stages())[0].state, 'active');
});

test('a project is behind by the working days since its stage should have ended, unless paused', async () => {
  const { owner, a, change, schedule } = await baseCase();
  const behind = async () => [
    (await schedule()).behindDays,
    (await owner.get('/projects')).projects[0].behindDays,
  ];
  for (const [day, days] of Object.entries({ 15: 0, 16: 0, 18: 1, 19: 2, 23: 5 })) {
    on(day);
    assert.deepEqual(await behind(), [days, days]);
  }
  await change(a, PAUSE);
  assert.deepEqual(await behind(), [0, 0]);
});

test('a stage ends on the day named, whatever shift its completion had not seen', async () => {
  for (const [unseen, logged] of [
    [2, [2]],
    [5, [-3, 5]],
  ]) {
    const { a, act, change, dates, schedule } = await baseCase();
    on(21);
    await change(a, shift(unseen));
    await act(a, 'complete', { date: '2027-01-19', reason: 'Ждали ключи' });
    assert.deepEqual(await dates(), ['2027-01-11 2027-01-19', '2027-01-20 2027-01-22']);
    assert.deepEqual(
      (await schedule()).changes.map(({ days }) => days),
      logged,
    );
  }
});

test('reopening a stage takes back the shift that it was completed with, and its reason', async () => {
  const base = await baseCase();
  const { a, b, act, change, dates, schedule } = base;
  const client = await world.member(base, 'client');
  await change(b, shift(1));
  const before = await dates();
  const date = '2027-01-13';
  on(13);
  await assertRefused(act(a, 'complete', { date }), 422, 'reason_required', 'reason');
  assert.equal(
    (await act(a, 'complete', { date, reason: 'Успели раньше' })).body.endDate,
    '2027-01-13',
  );
  assert.equal(latestReason((await schedule()).changes).reason, 'Успели раньше');

  for (const action of ['reopen', 'complete', 'reopen']) await act(a, action);
  const { changes, slipDays } = await schedule();
  assert.deepEqual(await dates(), before);
  assert.deepEqual([changes.map(({ days }) => days), slipDays], [[2, -2, 1], 1]);
  assert.equal(latestReason(changes).reason, shift(1).reason);
  assert.equal((await kindsFor(client)).length, 3);
});

test('clients are told of the renovation, of its first plan as a plan, and of the keys', async () => {
  const base = await baseCase();
  const { owner, path, a, b, add, act, schedule } = base;
  const client = await world.member(base, 'client');
  for (const stage of [a, b]) await act(stage, 'complete');
  await owner.post(`${path}/renovation`, { startDate: '2027-02-01' });
  await act(await add('Отделка', 97), 'complete');
  const {
    changes: [plan],
    slipDays,
  } = await schedule();
  assert.deepEqual([plan.days, plan.previousHandoverWeek, slipDays], [null, null, 0]);

  on(27);
  await owner.post(`${path}/handover`);
  assert.equal((await client.get(path)).handoverDate, '2027-01-27');
  await owner.delete(`${path}/handover`);
  assert.equal((await client.get(path)).handoverDate, null);
  assert.deepEqual(
    (await schedule()).changes.map(({ edit }) => edit.what),
    ['handover_undone', 'handover', 'planned', 'renovation'],
  );
  assert.equal((await kindsFor(client)).length, 4);
});

test('the renovation cannot start before the design, which gives way only if it was skipped', async () => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  const code = 'renovation_before_design';
  await assertRefused(
    owner.try.post(`${path}/renovation`, { startDate: '2026-01-11' }),
    422,
    code,
    'startDate',
  );
  await owner.post(`${path}/renovation`, { startDate: '2027-01-11' });
  const earlier = { renovationStartDate: '2026-12-01' };
  await assertRefused(owner.try.patch(path, earlier), 422, code, 'renovationStartDate');
  const moved = await owner.patch(path, { ...earlier, designStartDate: '2026-12-01' });
  assert.equal(moved.renovationStartDate, '2026-12-01');
});
