import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createCalendar } from '../src/calendar.js';
import { moscowDate } from '../src/dates.js';
import { describeSchedule } from '../src/schedule/describe.js';
import { shiftToEndToday } from '../src/schedule/stageRules.js';

const holidays = JSON.parse(
  readFileSync(new URL('../../backend/src/seed/daysOff.json', import.meta.url)),
);
const calendar = createCalendar(holidays);

const stageOf = (durationDays, shiftDaysTotal = 0, pausedDaysTotal = 0) => ({
  durationDays,
  shiftDaysTotal,
  pausedDaysTotal,
  state: 'planned',
});
const scheduleOf = (startDate, stages) =>
  describeSchedule(
    { currentPhase: 'design', phases: [{ kind: 'design', startDate, stages }] },
    calendar,
    '2027-01-11',
  );
const onlyStage = (startDate, days) => scheduleOf(startDate, [stageOf(days)]).phases[0].stages[0];

// The naive count: write out every day of a wall calendar, and cross out the days off.
const wallCalendar = Array.from({ length: 366 + 3 * 365 }, (_, index) => {
  const day = new Date(Date.UTC(2024, 0, 1 + index));
  return { date: day.toISOString().slice(0, 10), weekday: day.getUTCDay() };
});
const daysOff = Object.values(holidays).flat();
const workingDays = wallCalendar
  .filter(({ date, weekday }) => weekday !== 0 && weekday !== 6 && !daysOff.includes(date))
  .map(({ date }) => date);

const anyDate = (lastIndex) => fc.nat(lastIndex).map((index) => wallCalendar[index].date);
const anyStage = fc
  .tuple(fc.integer({ min: 1, max: 30 }), fc.integer({ min: -10, max: 10 }), fc.nat(5))
  .filter(([duration, shift, pause]) => duration + shift + pause > 0);

for (const zone of ['Europe/Moscow', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  describe(`on a machine in ${zone}`, () => {
    const inZone = (check) => () => {
      process.env.TZ = zone;
      check();
    };
    const holds = (...parts) =>
      inZone(() => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 200 }));

    it(
      'stages take consecutive working days',
      holds(anyDate(1000), fc.array(anyStage, { minLength: 1, maxLength: 6 }), (start, lengths) => {
        const schedule = scheduleOf(
          start,
          lengths.map((parts) => stageOf(...parts)),
        );
        const left = workingDays.filter((date) => date >= start);
        const expected = lengths.map(([duration, shift, pause]) => {
          const taken = left.splice(0, duration + shift + pause);
          return [taken[0], taken.at(-1)];
        });
        assert.deepEqual(
          schedule.phases[0].stages.map(({ startDate, endDate }) => [startDate, endDate]),
          expected,
        );
        const monday = wallCalendar.findLast(
          ({ date, weekday }) => weekday === 1 && date <= expected.at(-1)[1],
        );
        assert.equal(schedule.handoverWeek, monday.date);
      }),
    );

    it(
      'working days are counted from the first date up to the second',
      holds(anyDate(1400), anyDate(1400), (from, to) => {
        const before = (limit) => workingDays.filter((date) => date < limit).length;
        assert.equal(calendar.workingDaysBetween(from, to), before(to) - before(from));
      }),
    );

    it(
      "today is Moscow's",
      inZone(() => {
        assert.equal(moscowDate('2027-01-12T20:59:59Z'), '2027-01-12');
        assert.equal(moscowDate('2027-01-12T21:00:00Z'), '2027-01-13');
      }),
    );
  });
}

it('holidays and decreed working Saturdays are not counted', () => {
  assert.equal(onlyStage('2026-12-28', 5).endDate, '2027-01-12');
  assert.equal(onlyStage('2027-04-26', 10).endDate, '2027-05-11');
  assert.equal(onlyStage('2027-02-19', 2).endDate, '2027-02-24');
});

it('a year with no published calendar follows the Labour Code', () => {
  // In 2030, 1 and 8 January are Tuesdays, and 23 February is a Saturday.
  assert.equal(calendar.workingDayFrom('2030-01-01'), '2030-01-09');
  assert.equal(calendar.workingDayFrom('2030-02-23'), '2030-02-26');
  assert.equal(calendar.workingDayFrom('2030-11-04'), '2030-11-05');
  assert.deepEqual(
    [onlyStage('2027-12-20', 5).provisional, onlyStage('2027-12-20', 15).provisional],
    [false, true],
  );
});

it('the shift offered on completion ends the stage on the last working day', () => {
  const offered = (today, days = 5) =>
    shiftToEndToday(onlyStage('2027-01-11', days), calendar, today);
  assert.deepEqual(
    ['2027-01-13', '2027-01-15', '2027-01-17', '2027-01-19'].map((day) => offered(day)),
    [-2, 0, 0, 2],
  );
  assert.equal(offered('2026-12-01'), -4);
  assert.deepEqual([offered('2027-01-11', 100), offered('2027-12-01')], [-30, 90]);
});
