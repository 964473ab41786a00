import { daysBetween } from '../dates.js';

const REPEAT_DAYS = 3;

const mayRepeat = (one, other) =>
  one.amount === other.amount &&
  one.authorId !== other.authorId &&
  !(one.kept && other.kept) &&
  Math.abs(daysBetween(one.date, other.date)) <= REPEAT_DAYS;

/** A line's expenses, with `possibleRepeat` on those that two people may have both recorded. */
export const markRepeats = (expenses) =>
  expenses.map((expense) => {
    const { possibleRepeat = false, ...plain } = expense;
    if (possibleRepeat === expenses.some((other) => mayRepeat(expense, other))) return expense;
    return possibleRepeat ? plain : { ...plain, possibleRepeat: true };
  });

/** Clients are sent no expenses, and so see no repeats. */
export const hasRepeat = ({ expenses = [] }) => expenses.some((each) => each.possibleRepeat);
