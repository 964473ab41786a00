// Spreads discounts over prices, so that each line's plan is what will be paid.
import { lineTotal } from '../money.js';
import { fromKopecks, toKopecks } from './kopecks.js';
import { addUp, groupBy } from './lists.js';

// Floats only propose a price; each total is then made exactly.
const NOISE = 1e-6;

function firstFrom(lines, row) {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lines[middle].row < row) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The highest price within a kopeck of the `exact` one at which the line fits into `room`. */
function priceWithin(qty, exact, room) {
  const fits = (price) => toKopecks(lineTotal(qty, fromKopecks(price))) <= room;
  return [Math.ceil(exact - NOISE), Math.floor(exact + NOISE)].find(fits) ?? Math.floor(room / qty);
}

/**
 * Lowers the prices of `lines`, which are in the file's order, by each `{amount, covers}`. Returns
 * the kopecks that whole-kopeck prices leave `over`, and the `last` line that was lowered.
 */
export function spreadDiscounts(lines, discounts) {
  if (!discounts.length) return { over: 0 };
  const shares = lines.map((line) => ({ line, full: toKopecks(line.total), part: 1 }));
  let taken = 0;
  for (const alike of groupBy(discounts, ({ covers }) => covers.join()).values()) {
    const [first, last] = alike[0].covers;
    const covered = shares.slice(firstFrom(lines, first), firstFrom(lines, last + 1));
    const worth = addUp(covered, ({ full, part }) => full * part);
    const amount = Math.min(
      Math.floor(worth + NOISE),
      addUp(alike, (each) => toKopecks(each.amount)),
    );
    if (amount > 0) for (const share of covered) share.part *= Math.max(0, 1 - amount / worth);
    taken += amount;
  }

  const lowered = shares.filter(({ part }) => part < 1);
  const last = lowered.at(-1)?.line;
  const target = addUp(lowered, ({ full }) => full) - taken;
  let [due, placed] = [0, 0];
  // A kopeck moves a large quantity far, so those go first and the small ones take up the rest.
  for (const { line, full, part } of lowered.sort((a, b) => b.line.qty - a.line.qty)) {
    due += full * part;
    const room = Math.min(Math.round(due), target) - placed;
    const price = priceWithin(line.qty, toKopecks(line.unitPrice) * part, room);
    line.unitPrice = fromKopecks(Math.max(0, price));
    line.total = lineTotal(line.qty, line.unitPrice);
    placed += toKopecks(line.total);
  }
  return { over: target - placed, last };
}
