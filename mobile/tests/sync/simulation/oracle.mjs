// What the server must hold, worked out with none of the queue's or the server's own logic.
//
// The journal has every edit in the true order of its making. `report` is what "Not sent" showed
// for it, and `revisions` are those of the server's successful replies, as seen on the wire.
import assert from 'node:assert/strict';
import { itemsOf } from './edits.mjs';

const CREATES = ['createCard', 'addStages', 'addSection', 'addItem'];
const nameOf = ({ number, kind }) => `edit ${number} (${kind})`;
const kopecks = (money) => Math.round(Number(money) * 100);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const ofKind = (edits, ...kinds) => edits.filter(({ kind }) => kinds.includes(kind));
const stagesIn = ({ phases }) => phases.flatMap(({ stages }) => stages);
const sameMembers = (actual, expected, what) =>
  assert.deepEqual(actual.toSorted(), expected.toSorted(), what);

const recordOf = ({ kind, body, targetId }) =>
  CREATES.includes(kind) ? (body.stages?.[0] ?? body).id : targetId;

/** The fields that an edit sets. A reorder sets none. */
function claimsOf({ kind, body, targetId }) {
  const { id, afterId, reason, spent, expenseId, ...fields } = body.stages?.[0] ?? body;
  if (kind === 'moveCard') return body.column === body.fromColumn ? {} : { column: body.column };
  if (kind === 'addItem') return { ...fields, sectionId: targetId };
  return CREATES.includes(kind) || /^(edit|moveItem)/.test(kind) ? fields : {};
}

function checkEachOnce(journal, server, firstRevisions) {
  for (const edit of journal) {
    const times = edit.report?.isRefused ? 0 : 1;
    assert.equal(edit.revisions.size, times, `${nameOf(edit)} was applied this many times`);
  }
  for (const [resource, first] of Object.entries(firstRevisions)) {
    const applied = journal.filter((edit) => edit.resource === resource && edit.revisions.size);
    assert.equal(server[resource].revision - first, applied.length, `writes to ${resource}`);
    for (const author of new Set(applied.map((edit) => edit.author))) {
      const order = applied.filter((edit) => edit.author === author).map(revisionOf);
      assert.deepEqual(
        order,
        order.toSorted((a, b) => a - b),
        `the order of ${author}'s edits`,
      );
    }
  }
}

const revisionOf = ({ revisions }) => [...revisions][0];

/**
 * Each record as its latest edits leave it, and the values that were `replaced` on the way. Whoever
 * came too late for a field must be told.
 */
function expectedRecords(arrived) {
  const records = new Map();
  const expenses = {};
  const replaced = [];
  for (const edit of arrived) {
    if (CREATES.includes(edit.kind)) records.set(recordOf(edit), { kind: edit.kind, setBy: {} });
    const record =
      edit.kind === 'editExpense'
        ? (expenses[edit.params.expenseId] ??= { setBy: {} })
        : records.get(recordOf(edit));
    // A plan may name a stage whose adding was refused, and reported as such.
    if (!record && edit.isPartOfPlan) continue;
    if (/^(delete|restore)(Card|Stage|Section|Item)/.test(edit.kind)) {
      record.isDeleted = edit.kind.startsWith('delete');
    }
    for (const [field, value] of Object.entries(claimsOf(edit))) {
      const holder = record.setBy[field];
      const isLate = holder?.number > edit.number;
      const isTold = Boolean(edit.report?.superseded.includes(field));
      assert.equal(isTold, isLate && holder.value !== value, `${nameOf(edit)} lost its ${field}`);
      const own = CREATES.includes(edit.kind) ? [] : [edit.userId];
      if (holder?.value === value) {
        holder.number = Math.max(holder.number, edit.number);
        holder.userIds.push(...own);
      } else if (!isLate) {
        if (holder) replaced.push({ ...holder, field, by: edit });
        record.setBy[field] = { number: edit.number, value, userIds: own };
      }
    }
  }
  return { records, replaced };
}

/** Each replaced value was seen by the winner or told to its authors, and nothing else was told. */
function checkReplaced(replaced, journal, rows) {
  const told = rows.flatMap(({ userId, targetId, details: { revision, conflicts } }) =>
    conflicts
      .filter(({ field }) => field !== 'position')
      .map(({ field, lost, kept }) => [userId, targetId, revision, field, lost, kept].join()),
  );
  const losses = replaced.flatMap(({ field, value, userIds, by }) => {
    const looks = journal
      .filter(({ number }) => number <= by.number)
      .filter(({ userId, targetId }) => userId === by.userId && targetId === by.targetId);
    const wasSeen =
      userIds.includes(by.userId) ||
      looks.some(({ seen }) =>
        [seen, ...(seen.expenses ?? [])].some((shown) => shown[field] === value),
      );
    return [...new Set(userIds)]
      .filter((userId) => userId !== by.userId)
      .map((userId) => {
        const loss = [userId, by.targetId, revisionOf(by), field, value, by.body[field]].join();
        assert.ok(wasSeen || told.includes(loss), `${nameOf(by)} replaced a ${field} in silence`);
        return loss;
      });
  });
  sameMembers(
    told,
    losses.filter((loss) => told.includes(loss)),
    'the losses that were told',
  );
}

function checkRecords(records, { cards, schedule, budget }) {
  const isVisible = ({ isDeleted, setBy }) =>
    !isDeleted && !records.get(setBy.sectionId?.value)?.isDeleted;
  const held = [...cards.cards, ...stagesIn(schedule), ...budget.sections, ...itemsOf(budget)];
  sameMembers(
    held.map(({ id }) => id),
    [...records].filter(([, record]) => isVisible(record)).map(([id]) => id),
    'the records on the server',
  );
  for (const record of held) {
    for (const [field, { number, value }] of Object.entries(records.get(record.id).setBy)) {
      assert.equal(record[field], value, `the latest ${field} is that of edit ${number}`);
    }
  }
}

function checkComments(arrived, { cards, comments }) {
  const removed = new Set(ofKind(arrived, 'deleteComment').map(recordOf));
  for (const { id: cardId, commentCount } of cards.cards) {
    const written = ofKind(arrived, 'addComment').filter(
      ({ targetId, body }) => targetId === cardId && !removed.has(body.id),
    );
    assert.equal(commentCount, written.length);
    sameMembers(
      comments[cardId].comments.map(({ text }) => text),
      written.map(({ body }) => body.text),
      'the comments of a card',
    );
  }
}

/** An expense with the latest correction of each field, in whatever order they arrived. */
function asCorrected(expense, arrived) {
  const corrections = ofKind(arrived, 'editExpense')
    .filter(({ params }) => params.expenseId === expense.id)
    .sort((a, b) => a.number - b.number);
  const kept = ofKind(arrived, 'keepExpenses').some(({ body }) =>
    body.expenseIds.includes(expense.id),
  );
  return Object.assign({ ...expense, kept }, ...corrections.map(({ body }) => body));
}

function checkExpenses(arrived, { budget }) {
  const removed = new Set(ofKind(arrived, 'deleteExpense').map(({ params }) => params.expenseId));
  for (const item of itemsOf(budget)) {
    const kept = [
      ...ofKind(arrived, 'addExpense').map(({ targetId, body }) => ({ ...body, itemId: targetId })),
      ...ofKind(arrived, 'addItem').map(({ body }) => ({
        id: body.expenseId,
        amount: body.spent,
        itemId: body.id,
      })),
    ]
      .filter(({ id, amount, itemId }) => amount && itemId === item.id && !removed.has(id))
      .map((expense) => asCorrected(expense, arrived));
    const listOf = (expenses) =>
      expenses.map(({ id, note = '', kept: isKept = false }) => `${id} ${note} ${isKept}`);
    sameMembers(listOf(item.expenses), listOf(kept), 'the expenses of a line');
    assert.equal(kopecks(item.spent), sum(kept.map(({ amount }) => kopecks(amount))));
  }
}

function checkStageChanges(arrived, { schedule, notices }) {
  const changes = ofKind(arrived, 'changeStage');
  const reasons = changes.map(({ body }) => body.reason);
  const reasonsIn = (rows) => rows.filter(({ edit }) => !edit).map(({ reason }) => reason);
  sameMembers(reasonsIn(schedule.changes), reasons, 'the history of the schedule');
  sameMembers(reasonsIn(notices), reasons, 'what the client was told');
  for (const stage of stagesIn(schedule)) {
    const own = arrived.filter(({ targetId }) => targetId === stage.id);
    assert.equal(stage.shiftDaysTotal, sum(own.map(({ body }) => body.days ?? 0)));
    const last = ofKind(own, 'completeStage', 'reopenStage').at(-1);
    assert.equal(stage.state === 'done', last?.kind === 'completeStage');
  }
}

const isOwnLoss = (row, edit) =>
  row.userId === edit.userId &&
  edit.kind === 'editPlan' &&
  row.details.part === 'schedule' &&
  row.details.revision === revisionOf(edit);

/** A plan counts as an edit of each of its stages. What it came too late for is told in the feed. */
function partsOf(edit, rows) {
  if (edit.kind !== 'editPlan') return edit;
  const { added, changed, removed } = edit.body;
  const lostOf = (id) =>
    rows
      .filter((row) => isOwnLoss(row, edit) && row.targetId === id)
      .flatMap(({ details }) => details.conflicts.map(({ field }) => field));
  return [
    ...added.map((stage) => ({ kind: 'addStages', body: { stages: [stage] } })),
    ...removed.map((targetId) => ({ kind: 'deleteStage', targetId, body: {} })),
    ...changed.map(({ id, ...body }) => ({
      kind: 'editStage',
      targetId: id,
      body,
      seen: edit.seen.stages.find((stage) => stage.id === id),
      report: { superseded: lostOf(id) },
    })),
  ].map((part) => ({ ...edit, ...part, isPartOfPlan: true }));
}

/** `server` is `{ cards, schedule, budget, comments, notices, replaced }` once all is sent. */
export function checkServer(journal, server, firstRevisions) {
  checkEachOnce(journal, server, firstRevisions);
  const apart = (edit) => partsOf(edit, server.replaced);
  const arrived = journal
    .filter(({ revisions }) => revisions.size > 0)
    .sort((a, b) => revisionOf(a) - revisionOf(b))
    .flatMap(apart);
  const { records, replaced } = expectedRecords(arrived);
  checkRecords(records, server);
  // A card's notifications are deleted with it.
  const isKept = ({ by }) => !(by.resource === 'cards' && records.get(by.targetId).isDeleted);
  const toOthers = server.replaced.filter((row) => !journal.some((edit) => isOwnLoss(row, edit)));
  checkReplaced(replaced.filter(isKept), journal.flatMap(apart), toOthers);
  checkComments(arrived, server);
  checkExpenses(arrived, server);
  checkStageChanges(arrived, server);
}

/** At any moment a person sees each card that they made, and nothing twice. */
export function checkScreen(journal, author, resource, shown) {
  const ids = {
    cards: () => shown.cards,
    schedule: () => [...stagesIn(shown), ...shown.changes],
    budget: () => [...itemsOf(shown), ...itemsOf(shown).flatMap(({ expenses }) => expenses)],
  }
    [resource]()
    .map(({ id }) => id);
  assert.equal(new Set(ids).size, ids.length, `${author} sees a record twice in ${resource}`);
  if (resource !== 'cards') return;
  const deleted = new Set(ofKind(journal, 'deleteCard').map(recordOf));
  for (const edit of ofKind(journal, 'createCard')) {
    if (edit.author !== author || deleted.has(recordOf(edit))) continue;
    assert.ok(ids.includes(recordOf(edit)), `${nameOf(edit)} has left ${author}'s screen`);
  }
}
