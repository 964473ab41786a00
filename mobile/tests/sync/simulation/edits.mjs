// The edits that a person might make on what their screen shows. Every typed text is unique.
import { randomUUID } from 'node:crypto';
import { COLUMNS } from '@turnkey/domain/board/cards';
import { findSection } from '@turnkey/domain/budget/lookup';
import { stagesOf } from '@turnkey/domain/schedule/describe';
import { openPlanOf, planChanges } from '@turnkey/domain/schedule/planChanges';

// Most edits go to a list's first few records, so that people do collide.
const BUSY_RECORDS = 4;

const WEIGHTS = {
  cards: {
    createCard: 4,
    editCard: 8,
    moveCard: 8,
    addComment: 5,
    deleteComment: 2,
    deleteCard: 1,
  },
  schedule: {
    editPlan: 6,
    addStages: 2,
    editStage: 5,
    moveStage: 2,
    deleteStage: 1,
    shift: 6,
    pause: 2,
    resume: 3,
    completeStage: 1,
    reopenStage: 1,
  },
  budget: {
    addSection: 2,
    editSection: 3,
    moveSection: 2,
    deleteSection: 1,
    restoreSection: 3,
    addItem: 6,
    editItem: 10,
    moveItem: 6,
    deleteItem: 2,
    restoreItem: 2,
    addExpense: 10,
    editExpense: 4,
    keepExpenses: 1,
    deleteExpense: 2,
  },
};

export const SIMULATED_RESOURCES = Object.keys(WEIGHTS);
export const itemsOf = ({ sections }) =>
  sections.flatMap(({ id, items }) => items.map((item) => ({ ...item, sectionId: id })));

/** Each of these gives what was `seen` and `typed`, or nothing if the screen has no record for it. */
function makersFor({ dice, number, deleted, written, project }) {
  const text = `Текст ${number}`;
  const money = `${number}.${dice.between(10, 99)}`;
  const oneOf = (list) => dice.pick(dice.chance(0.7) ? list.slice(0, BUSY_RECORDS) : list);
  const afterOneOf = (list) => dice.pick([null, undefined, dice.pick(list)?.id]);
  const someOf = (fields) => {
    const always = dice.pick(Object.keys(fields));
    return Object.fromEntries(
      Object.entries(fields).filter(([name]) => name === always || dice.chance(0.3)),
    );
  };
  const on = (seen, type = () => ({})) => seen && { seen, typed: type(seen) };
  const unfinished = (schedule) => stagesOf(schedule).filter(({ state }) => state !== 'done');
  const change = (stage, body) =>
    stage && { kind: 'changeStage', ...on(stage, () => ({ ...body, reason: text })) };

  const spentOn = (budget) => oneOf(itemsOf(budget).filter(({ expenses }) => expenses.length > 0));

  function remove(record, budget, undoable) {
    if (record) undoable.push(on(record, () => ({ budget })));
    return on(record);
  }

  return {
    createCard: ({ cards }) =>
      on(project, () => ({ title: text, column: dice.pick(COLUMNS), afterId: afterOneOf(cards) })),
    editCard: ({ cards }) =>
      on(oneOf(cards), () =>
        someOf({ title: text, description: text, dueDate: `2027-03-${dice.between(10, 31)}` }),
      ),
    moveCard: ({ cards }) =>
      on(oneOf(cards), () => ({ column: dice.pick(COLUMNS), afterId: afterOneOf(cards) })),
    addComment: ({ cards }) =>
      on(oneOf(cards), ({ id: cardId }) => {
        written.push({ id: randomUUID(), cardId });
        return { id: written.at(-1).id, text };
      }),
    deleteComment: () => on(written.pop()),
    deleteCard: ({ cards }) => on(dice.pick(cards)),

    addStages: () =>
      on(project, () => ({ stages: [{ name: text, durationDays: '5' }], reason: text })),
    editPlan: (schedule) =>
      on(openPlanOf(schedule, project.id), ({ stages }) => {
        const fields = { name: text, durationDays: dice.between(1, 30) };
        const rows = stages.filter(() => dice.chance(0.95)).map((stage) => ({ ...stage }));
        for (const row of [oneOf(rows), oneOf(rows)]) if (row) Object.assign(row, someOf(fields));
        if (rows.length > 1 && dice.chance(0.3)) rows.unshift({ ...rows.pop(), wasMoved: true });
        if (dice.chance(0.4)) rows.splice(1, 0, { id: randomUUID(), ...fields });
        return { ...planChanges(stages, rows), reason: text };
      }),
    editStage: (schedule) =>
      on(oneOf(unfinished(schedule)), () => ({
        ...someOf({ name: text, durationDays: dice.between(1, 30) }),
        reason: text,
      })),
    moveStage: (schedule) =>
      on(dice.pick(unfinished(schedule)), () => ({ afterId: afterOneOf(unfinished(schedule)) })),
    deleteStage: (schedule) => on(dice.pick(unfinished(schedule))),
    shift: (schedule) =>
      change(oneOf(unfinished(schedule)), { kind: 'shift', days: dice.pick([-3, -1, 1, 2, 5]) }),
    pause: (schedule) => change(oneOf(unfinished(schedule)), { kind: 'pause' }),
    resume: (schedule) =>
      change(
        stagesOf(schedule).find(({ state }) => state === 'paused'),
        { kind: 'resume' },
      ),
    completeStage: (schedule) => on(unfinished(schedule)[0]),
    reopenStage: (schedule) => on(stagesOf(schedule).findLast(({ state }) => state === 'done')),

    addSection: ({ sections }) =>
      on(project, () => ({ name: text, afterId: afterOneOf(sections) })),
    editSection: ({ sections }) => on(oneOf(sections), () => ({ name: text })),
    moveSection: ({ sections }) => on(oneOf(sections), () => ({ afterId: afterOneOf(sections) })),
    deleteSection: (budget) => remove(dice.pick(budget.sections), budget, deleted.sections),
    restoreSection: () => deleted.sections.pop(),
    addItem: ({ sections }) =>
      on(oneOf(sections), ({ items }) => ({
        name: text,
        qty: '1,5',
        unitPrice: money,
        ...(dice.chance(0.3) && { spent: money }),
        afterId: afterOneOf(items),
      })),
    editItem: (budget) =>
      on(oneOf(itemsOf(budget)), () => someOf({ name: text, qty: `${number}`, unitPrice: money })),
    moveItem: (budget) =>
      on(oneOf(itemsOf(budget)), ({ sectionId }) => {
        const { id } = oneOf(budget.sections);
        const afterId = afterOneOf(findSection(budget, id).items);
        return id === sectionId ? { afterId } : { sectionId: id, afterId };
      }),
    deleteItem: (budget) => remove(dice.pick(itemsOf(budget)), budget, deleted.items),
    restoreItem: () => deleted.items.pop(),
    addExpense: (budget) =>
      on(oneOf(itemsOf(budget)), () => ({
        amount: dice.chance(0.15) ? `-${money}` : money,
        note: text,
      })),
    editExpense: (budget) =>
      on(spentOn(budget), ({ expenses }) => ({
        expenseId: expenses[0].id,
        ...someOf({ amount: money, note: text }),
      })),
    keepExpenses: (budget) =>
      on(spentOn(budget), ({ expenses }) => ({ expenseIds: expenses.map(({ id }) => id) })),
    deleteExpense: (budget) => on(spentOn(budget), ({ expenses }) => dice.pick(expenses)),
  };
}

/** `number` makes its texts unique. `deleted` and `written` are what this person can take back. */
export function randomEdit(resource, shown, context) {
  const kind = context.dice.weighted(WEIGHTS[resource]);
  const gesture = makersFor(context)[kind](shown);
  return gesture && { kind, ...gesture };
}
