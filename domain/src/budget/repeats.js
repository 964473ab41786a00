import { toDayNumber } from '../dates.js';
import { groupBy } from '../import/lists.js';

const REPEAT_DAYS = 3;

const mayRepeat = (one, other) =>
  Math.abs(one.day - other.day) <= REPEAT_DAYS &&
  one.authorId !== other.authorId &&
  !(one.kept && other.kept);

/** A line's expenses, with `possibleRepeat` on those that two people may have both recorded. */
export function markRepeats(expenses) {
  const payments = expenses.map(({ amount, authorId, kept, date }) => ({
    amount,
    authorId,
    kept,
    day: toDayNumber(date),
  }));
  const byAmount = groupBy(payments, ({ amount }) => amount);
  return expenses.map((expense, at) => {
    const isRepeat = byAmount.get(expense.amount).some((other) => mayRepeat(payments[at], other));
    if (isRepeat === Boolean(expense.possibleRepeat)) return expense;
    const { possibleRepeat: _was, ...plain } = expense;
    return isRepeat ? { ...plain, possibleRepeat: true } : plain;
  });
}

/** Clients are sent no expenses, and so see no repeats. */
export const hasRepeat = ({ expenses = [] }) => expenses.some((each) => each.possibleRepeat);
