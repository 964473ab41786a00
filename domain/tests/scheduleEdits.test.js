import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { createCalendar } from '../src/calendar.js';
import { addDays } from '../src/dates.js';
import { Refusal } from '../src/errors.js';
import { isPaused, latestPhase, stagesOf } from '../src/schedule/describe.js';
import { editSchedule } from '../src/schedule/edits.js';
import { openPlanOf, planChanges, stillPossible } from '../src/schedule/planChanges.js';
import { shiftFormFor } from '../src/schemas/shiftForms.js';
import { validate } from '../src/schemas/validate.js';

const MONDAY = '2027-01-11';
const calendar = createCalendar({});
const atStart = { calendar, today: MONDAY };
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function promised(durations) {
  const plan = {
    currentPhase: 'design',
    hasClient: true,
    phases: [{ kind: 'design', startDate: MONDAY, stages: [] }],
  };
  const stages = durations.map((durationDays, index) => ({
    id: `s${index}`,
    name: 'Этап',
    durationDays,
  }));
  return editSchedule(plan, 'addStages', { stages }, atStart).schedule;
}

/** Every step's input, from a number that picks a stage and a number of days. */
function inputsFor(schedule, { pick, days }, id) {
  const { phase, stages } = openPlanOf(schedule);
  const stageId = stages[pick % stages.length]?.id ?? 'none';
  const durationDays = Math.abs(days);
  const fresh = { id, name: 'Новый', durationDays };
  const startDate = addDays(latestPhase(schedule).startDate, days);
  const rows = [
    fresh,
    ...stages
      .slice(pick % 3)
      .map((stage) => (stage.id === stageId ? { ...stage, durationDays } : stage)),
  ];
  const lastOf = (matches) => stagesOf(schedule).findLast(matches)?.id ?? 'none';
  return {
    addStages: { stages: [fresh] },
    editStage: { stageId, durationDays },
    moveStage: { stageId },
    deleteStage: { stageId },
    editPlan: { phase, ...stillPossible(planChanges(stages, rows), stages) },
    setPhaseStart: { kind: phase, startDate },
    'changeStage shift': { stageId, kind: 'shift', days },
    'changeStage pause': { stageId, kind: 'pause', reason: 'Ждём' },
    'changeStage resume': { stageId: days > 0 ? lastOf(isPaused) : stageId, kind: 'resume' },
    completeStage: { stageId: stages[0]?.id ?? 'none' },
    'completeStage shifted': {
      stageId: stages[0]?.id ?? 'none',
      date: addDays(stages[0]?.endDate ?? MONDAY, days),
    },
    reopenStage: { stageId: lastOf(({ state }) => state === 'done') },
    startRenovation: { id, startDate },
    handOver: {},
    undoHandover: {},
  };
}

it('with a client, the end never moves later without a reason, and the history adds up to the slip', () => {
  const gestures = Object.keys(inputsFor(promised([1]), { pick: 0, days: 1 }));
  const anyStep = fc.record({
    gesture: fc.constantFrom(...gestures),
    pick: fc.nat(11),
    days: fc.integer({ min: -6, max: 12 }).filter(Boolean),
    reason: fc.constantFrom('Причина', undefined),
    wait: fc.nat(4),
  });
  const taken = new Set();

  function play(steps) {
    let schedule = promised([5, 3]);
    let today = MONDAY;
    const history = [];
    const ends = { design: ['2027-01-20'], renovation: [] };
    for (const [index, step] of steps.entries()) {
      const changeId = `c${index}`;
      const input = { reason: step.reason, ...inputsFor(schedule, step, changeId)[step.gesture] };
      today = addDays(today, step.wait);
      let change;
      try {
        ({ schedule, change } = editSchedule(schedule, step.gesture.split(' ')[0], input, {
          calendar,
          today,
          changeId,
        }));
      } catch (error) {
        if (error instanceof Refusal) continue;
        throw error;
      }
      taken.add(step.gesture);
      if (change) history.push({ ...change, id: changeId });

      const { kind, stages } = latestPhase(schedule);
      const end = stages.at(-1)?.endDate;
      if (!end) continue;
      const previous = ends[kind].at(-1) ?? end;
      if (end !== previous) assert.ok(change, 'the end moved with no entry');
      if (end > previous && !change.reason) {
        // Only the undoing of an early completion needs no words of its own.
        assert.equal(history.find(({ id }) => id === change.edit.takesBack).days, -change.days);
      }
      ends[kind].push(end);
      const logged = history.filter(({ phaseKind }) => phaseKind === kind);
      assert.equal(schedule.slipDays, sum(logged.map(({ days }) => days ?? 0)));
      assert.equal(schedule.slipDays, calendar.workingDaysBetween(ends[kind][0], end));
    }
  }

  fc.assert(fc.property(fc.array(anyStep, { maxLength: 60, size: 'max' }), play), {
    seed: 2027,
    numRuns: 500,
  });
  assert.deepEqual([...taken].sort(), gestures.sort());
});

it('a plan is saved as its rows were left, however they were dragged, added and removed', () => {
  const anyGesture = fc.tuple(fc.constantFrom('drag', 'add', 'remove'), fc.nat(6), fc.nat(6));
  const outline = (stages) => stages.map(({ id, durationDays }) => [id, durationDays]);
  function play(gestures) {
    const schedule = promised([1, 2, 3, 4, 5]);
    const { phase, stages } = openPlanOf(schedule);
    const rows = [...stages];
    for (const [index, [gesture, from, to]] of gestures.entries()) {
      const [row] =
        gesture === 'add'
          ? [{ id: `n${index}`, name: 'Новый', durationDays: 9 }]
          : rows.splice(from, 1);
      if (row && gesture !== 'remove') rows.splice(to, 0, { ...row, wasMoved: gesture === 'drag' });
    }
    const input = { phase, ...planChanges(stages, rows), reason: 'Причина' };
    assert.deepEqual(
      outline(stagesOf(editSchedule(schedule, 'editPlan', input, atStart).schedule)),
      outline(rows),
    );
  }
  fc.assert(fc.property(fc.array(anyGesture), play), { seed: 2027, numRuns: 500 });
});

it("a shift's limit is worded for its direction", () => {
  const [stage] = stagesOf(promised([50]));
  const read = (direction, days) =>
    validate(shiftFormFor(stage), { direction, days, reason: 'Причина' }).days;
  assert.deepEqual(
    [read('earlier', '30'), read('earlier', '−3'), read('later', '90')],
    [-30, -3, 90],
  );
  assert.throws(() => read('earlier', '36'), {
    code: 'shift_too_early',
    field: 'days',
    params: { limit: 30 },
  });
  assert.throws(() => read('later', '91'), { code: 'shift_too_late', params: { limit: 90 } });
});

it('the day on which a stage ended is read as a shift', () => {
  const read = (date, today = '2027-01-19') =>
    editSchedule(
      promised([5]),
      'completeStage',
      { stageId: 's0', date, reason: 'Причина' },
      { calendar, today },
    ).change?.days;
  assert.deepEqual(
    [read('2027-01-13'), read('2027-01-16'), read('2027-01-19')],
    [-2, undefined, 2],
  );
  assert.throws(() => read('2027-01-20'), { code: 'ends_in_future', field: 'date' });
  assert.throws(() => read('2027-01-10'), { code: 'stage_too_short', field: 'date' });
  assert.throws(() => read('2027-09-01', '2027-09-01'), { code: 'shift_too_late', field: 'date' });
});
