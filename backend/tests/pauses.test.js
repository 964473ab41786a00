import assert from 'node:assert/strict';
import { test } from 'node:test';
import { baseCaseIn, kindsFor, PAUSE } from './support/schedule.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const baseCase = (fields) => baseCaseIn(world, fields);
const on = (day) => world.setTime(`2027-01-${day}T12:00:00+03:00`);

test('a pause holds the dates until resume adds the working days it took', async () => {
  const base = await baseCase();
  const { a, change, act, dates } = base;
  const client = await world.member(base, 'client');
  world.setTime('2027-01-13T12:00:00+03:00');
  await change(a, PAUSE);
  await assertRefused(change(a, PAUSE), 422, 'already_paused');
  await assertRefused(act(a, 'complete'), 422, 'stage_paused');

  world.setTime('2027-01-18T00:30:00+03:00');
  const paused = await base.schedule();
  assert.deepEqual([paused.pauseReason, paused.handoverProvisional], [PAUSE.reason, true]);
  assert.deepEqual(await dates(), ['2027-01-11 2027-01-15', '2027-01-18 2027-01-20']);

  assert.equal((await change(a, { kind: 'resume' })).body.days, 3);
  assert.deepEqual(await dates(), ['2027-01-11 2027-01-20', '2027-01-21 2027-01-25']);
  assert.deepEqual(await kindsFor(client), ['stage_pause', 'stage_shift']);
  await assertRefused(change(a, { kind: 'resume' }), 422, 'not_paused');
});

test('a pause and a resume that were sent late count from the days they were tapped', async () => {
  const { a, change } = await baseCase();
  world.setTime('2027-01-25T12:00:00+03:00');
  await change(a, PAUSE, { 'Edited-At': '2027-01-13T09:00:00Z' });
  const resumed = await change(a, { kind: 'resume' }, { 'Edited-At': '2027-01-18T09:00:00Z' });
  assert.equal(resumed.body.days, 3);
  await change(a, PAUSE);
  assert.equal((await change(a, { kind: 'resume' })).body.days, 0);
});

test('a pause that two devices both report is counted once, and an old resume ends no new pause', async () => {
  const { a, change, dates } = await baseCase();
  world.setTime('2027-01-25T12:00:00+03:00');
  const madeOn = (day) => ({ 'Edited-At': `2027-01-${day}T09:00:00Z` });
  for (const expectedDays of [3, 0]) {
    await change(a, PAUSE, madeOn(13));
    assert.equal((await change(a, { kind: 'resume' }, madeOn(18))).body.days, expectedDays);
  }
  assert.deepEqual(await dates(), ['2027-01-11 2027-01-20', '2027-01-21 2027-01-25']);

  await change(a, PAUSE, madeOn(20));
  await assertRefused(change(a, { kind: 'resume' }, madeOn(18)), 422, 'not_paused');
});

// Each step pauses or resumes a stage on a day of January.
for (const [steps, added] of [
  ['b12 b14', [0]],
  ['b12 b19', [1]],
  ['a13 b13 b20 a20', [0, 5]],
  ['a13 b13 a18 b22', [3, 1]],
  ['b12 a20 b22 a22', [2, 2]],
  ['b12 a20 a22 b22', [2, 2]],
  ['a25 b25 a27 b27', [2, 0]],
]) {
  test(`a later stage's pause costs only its own days, each once: ${steps}`, async () => {
    const base = await baseCase();
    const paused = new Set();
    const days = [];
    for (const step of steps.split(' ')) {
      const stage = base[step[0]];
      on(step.slice(1));
      const { body } = await base.change(stage, paused.has(stage) ? { kind: 'resume' } : PAUSE);
      if (paused.has(stage)) days.push(body.days);
      paused.add(stage);
    }
    assert.deepEqual(days, added);
  });
}

test("a later stage's pause leaves the running stage and the week on show", async () => {
  const base = await baseCase();
  const client = await world.member(base, 'client');
  await base.change(base.b, PAUSE);
  const { currentStage, pauseReason, handoverWeek, handoverProvisional } = await client.get(
    base.path,
  );
  assert.deepEqual(
    [currentStage, pauseReason, handoverWeek, handoverProvisional],
    ['A', null, '2027-01-18', true],
  );
  assert.deepEqual((await base.schedule()).laterPauses, [
    { id: base.b.id, name: 'B', pauseReason: PAUSE.reason },
  ]);
});
