// What each queued write does to the budget as the server sent it, so that the device shows an
// unsent edit at once. These are the reducers of `edits/budget.js`.
//
// Untouched sections and lines keep their identity. A budget that already holds the edit, as after
// a refetch that overtook the reply, is returned as it is.
import { moscowDate } from '../dates.js';
import { notFound } from '../errors.js';
import { placeAfter } from '../order.js';
import { againstTotal } from './agreed.js';
import { describeBudget, describeItem, describeSection, exchangeFigures } from './figures.js';
import { countItems, findItem, findSection, idBefore } from './lookup.js';
import * as rules from './rules.js';

function found(record) {
  if (!record) throw notFound();
  return record;
}

const replace = (list, before, after) => list.map((each) => (each === before ? after : each));
const without = (list, entry) => list.filter((each) => each !== entry);

function withSections(budget, sections) {
  const described = describeBudget(sections);
  return { ...budget, ...described, agreed: againstTotal(budget.agreed, described.total) };
}

/** The budget in which `section` has `items`, the line `before` having become `after`. */
function withItems(budget, section, items, { before, after }) {
  const changed = { ...section, ...exchangeFigures(section, before, after), items };
  return withSections(budget, replace(budget.sections, section, changed));
}

function insertItem(budget, section, item, afterId) {
  return withItems(budget, section, placeAfter(section.items, item, afterId), { after: item });
}

function replaceItem(budget, { section, item }, line) {
  const after = describeItem(line);
  return withItems(budget, section, replace(section.items, item, after), { before: item, after });
}

/** `list` with `entry` moved, or the same list if it is there already. */
function reorder(list, entry, afterId) {
  if (afterId === entry.id) return list;
  const moved = placeAfter(list, entry, afterId);
  return idBefore(moved, entry) === idBefore(list, entry) ? list : moved;
}

const expenseOf = ({ editedAt, author }, fields) => ({
  id: fields.id,
  amount: fields.amount,
  date: fields.date ?? moscowDate(editedAt),
  note: fields.note ?? '',
  ...(fields.cardId && { cardId: fields.cardId }),
  authorId: author.id,
  authorName: author.name,
});

// A new line's first expense has the line's id, unless it is given its own.
const differenceOf = (edit) => (amount) =>
  expenseOf(edit, { id: edit.body.expenseId ?? edit.body.id, amount });

export function addSection(budget, { body }) {
  const record = describeSection(body, []);
  return restoreSection(budget, { targetId: body.id, local: { record, afterId: body.afterId } });
}

export function editSection(budget, { targetId, body }) {
  const section = found(findSection(budget, targetId));
  const { name = section.name } = body;
  if (name === section.name) return budget;
  return { ...budget, sections: replace(budget.sections, section, { ...section, name }) };
}

export function moveSection(budget, { targetId, body }) {
  const sections = reorder(budget.sections, found(findSection(budget, targetId)), body.afterId);
  return sections === budget.sections ? budget : { ...budget, sections };
}

export function deleteSection(budget, { targetId }) {
  const section = findSection(budget, targetId);
  return section ? withSections(budget, without(budget.sections, section)) : budget;
}

/** `local` is what `keepForRestore` gave before the delete. */
export function restoreSection(budget, { targetId, local }) {
  if (findSection(budget, targetId)) return budget;
  const { record, afterId } = found(local);
  rules.requireSectionRoom(budget.sections.length);
  // Someone may have moved a line out before the delete arrived, and it must not count twice.
  const elsewhere = new Set(budget.sections.flatMap(({ items }) => items.map(({ id }) => id)));
  const items = record.items.filter(({ id }) => !elsewhere.has(id));
  rules.requireItemRoom(countItems(budget), items.length);
  return withSections(budget, placeAfter(budget.sections, describeSection(record, items), afterId));
}

/** `targetId` is the section. */
export function addItem(budget, edit) {
  const { targetId, body } = edit;
  if (findItem(budget, body.id)) return budget;
  const section = found(findSection(budget, targetId));
  const item = describeItem({ ...rules.newLine(body, differenceOf(edit)), id: body.id });
  rules.requireItemRoom(countItems(budget));
  return insertItem(budget, section, item, body.afterId);
}

export function editItem(budget, edit) {
  const place = found(findItem(budget, edit.targetId));
  const { item } = place;
  const line = rules.withFields(item, edit.body, differenceOf(edit));
  const isSame = line.expenses === item.expenses && rules.lineChanges(item, line).length === 0;
  return isSame ? budget : replaceItem(budget, place, line);
}

export function moveItem(budget, edit) {
  const { section, item } = found(findItem(budget, edit.targetId));
  const { sectionId = section.id, afterId } = edit.body;
  if (sectionId !== section.id) {
    const destination = found(findSection(budget, sectionId));
    return insertItem(deleteItem(budget, edit), destination, item, afterId);
  }
  const items = reorder(section.items, item, afterId);
  return items === section.items ? budget : withItems(budget, section, items, {});
}

export function deleteItem(budget, { targetId }) {
  const { section, item } = findItem(budget, targetId) ?? {};
  return item ? withItems(budget, section, without(section.items, item), { before: item }) : budget;
}

/** `local` is what `keepForRestore` gave before the delete. */
export function restoreItem(budget, { targetId, local }) {
  if (findItem(budget, targetId)) return budget;
  const { record, sectionId, afterId } = found(local);
  const section = found(findSection(budget, sectionId));
  rules.requireItemRoom(countItems(budget));
  return insertItem(budget, section, record, afterId);
}

const holdsExpense = ({ item }, expenseId) => item.expenses.some(({ id }) => id === expenseId);

/** `targetId` is the line. */
export function addExpense(budget, edit) {
  const place = found(findItem(budget, edit.targetId));
  if (holdsExpense(place, edit.body.id)) return budget;
  rules.requireNotFuture(edit.body, edit.editedAt);
  return replaceItem(budget, place, rules.withExpense(place.item, expenseOf(edit, edit.body)));
}

export function editExpense(budget, { targetId, params, body, editedAt }) {
  const place = found(findItem(budget, targetId));
  const expense = rules.expenseIn(place.item, params.expenseId);
  if (rules.expenseChanges(expense, { ...expense, ...body }).length === 0) return budget;
  rules.requireNotFuture(body, editedAt);
  return replaceItem(budget, place, rules.withExpenseFields(place.item, [expense.id], body));
}

export function keepExpenses(budget, { targetId, body: { expenseIds } }) {
  const place = found(findItem(budget, targetId));
  if (place.item.expenses.every(({ id, kept }) => kept || !expenseIds.includes(id))) return budget;
  return replaceItem(
    budget,
    place,
    rules.withExpenseFields(place.item, expenseIds, { kept: true }),
  );
}

export function deleteExpense(budget, { targetId, params }) {
  const place = found(findItem(budget, targetId));
  if (!holdsExpense(place, params.expenseId)) return budget;
  return replaceItem(budget, place, rules.withoutExpense(place.item, params.expenseId));
}
