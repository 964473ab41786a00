// A row as a term of the file's sums: added, taken off, or passed over.
import { headerPart } from '../columns/headerWords.js';
import { isConvincing, isShareOf, STRETCHED } from './doubt.js';
import { asDeduction, asLine, asPassed } from './tally.js';

// Each way is one stretch further from what the row's words say.
const WAYS = {
  discount: [asDeduction, asPassed, asLine],
  payment: [asPassed, asDeduction, asLine],
  included: [asPassed, asLine],
  tax: [asPassed, asLine],
  reserve: [asLine, asPassed],
  overhead: [asLine, asPassed],
};

export const saysTerm = ({ says }) => says in WAYS;

/** «Итого материалы» right after another total has no lines to be the total of. */
export const isLumpOfMaterials = ({ followsTotal, lastTotal }, { entry }) =>
  followsTotal && lastTotal.adds && headerPart(entry.label) === 'material';

function waysOf(tally, step) {
  const { entry, isPlain, isTotalLike, mayAdjust } = step;
  if (isPlain) return [asLine];
  if (entry.amount < 0) return [asDeduction, asPassed];
  if (saysTerm(entry)) return WAYS[entry.says];
  if (isTotalLike) return isLumpOfMaterials(tally, step) ? [asLine, asPassed] : [asPassed, asLine];
  if (!mayAdjust || entry.amount >= tally.sum) return [asLine];
  // With no word for it, only a row that follows a total can be outside the next one.
  if (tally.followsTotal) return [asLine, asDeduction, asPassed];
  // In a list of round sums, taking some of them off would mend almost any wrong total.
  const mayBeDiscount = isConvincing(step, tally.lines) || isShareOf(entry.amount, tally.sum);
  return mayBeDiscount ? [asLine, asDeduction] : [asLine];
}

/** The expected reading comes first. */
export const termReadings = (tally, step) =>
  waysOf(tally, step).map((way, at) => way(tally, step, at * STRETCHED));
