// Compares the totals that a file states with ours, and finds where the estimate ends.
import Big from 'big.js';
import { subtractMoney, sumMoney } from '../money.js';
import { bestOf } from './columns.js';
import { leftOut } from './entries.js';

/** Sets `ours` and `stated` on each total, and `whole` if it covers every line above it. */
function compareTotals(entries) {
  let sum = '0.00';
  let sections = 0;
  let heading = null;
  let counted;
  let sinceTotal = sum;
  // Our running sum at each heading and total: a subtotal of any level starts at one of them.
  const starts = new Set([sum]);
  for (const entry of entries) {
    if (entry.type === 'item') {
      sum = sumMoney([sum, entry.item.total]);
      if (counted !== heading) sections += 1;
      counted = heading;
    } else if (entry.type === 'heading') {
      heading = Object.assign(entry, { start: sum });
      starts.add(sum);
    } else if (entry.type === 'total') {
      const open = heading ? [heading, ...(heading.parents ?? [])] : [];
      const matching = entry.amounts.map((x) => subtractMoney(sum, x)).filter((x) => starts.has(x));
      const from = entry.scope === 'grand' ? [] : open.map(({ start }) => start);
      // A bare «Итого» that skips the first sections is a wrong formula, not a subtotal.
      if (entry.scope === 'part') from.push(...matching);
      if (entry.scope !== 'grand' && sinceTotal !== sum) from.push(sinceTotal);
      const pairs = ['0.00', ...from].flatMap((start) =>
        entry.amounts.map((stated) => ({ stated, ours: subtractMoney(sum, start) })),
      );
      const nearest = bestOf(pairs, ({ stated, ours }) => -Big(stated).minus(ours).abs());
      Object.assign(entry, nearest, { whole: nearest.ours === sum, sections });
      sinceTotal = sum;
      starts.add(sum);
    }
  }
}

/** The index of the total that ends the estimate, or -1. */
function findFinalTotal(entries) {
  let final = -1;
  let sure = false;
  let linesSince = false;
  for (const [index, entry] of entries.entries()) {
    if (entry.type === 'item') linesSince = true;
    if (entry.type === 'total') {
      const closes = entry.whole && entry.scope !== 'part' && entry.sections > 0;
      if (closes && (final < 0 || linesSince)) [final, sure, linesSince] = [index, false, false];
      if (closes) sure ||= entry.scope === 'grand' || entry.sections > 1;
      else if (linesSince && !sure) final = -1;
    }
  }
  if (final < 0 || sure) return final;
  // A bare «Итого» under the first section is that section's, if another section follows.
  const rest = entries.slice(final);
  const nextLine = rest.findIndex((entry) => entry.type === 'item');
  const opensSection = nextLine > 0 && rest.slice(0, nextLine).some((e) => e.type === 'heading');
  return opensSection || (nextLine > 0 && entries[final].scope === 'unlabelled') ? -1 : final;
}

/** Sets `ours` and `stated` on the headings that carry their section's total. */
function compareHeadingTotals(entries) {
  let open = [];
  for (const entry of entries) {
    if (entry.type === 'heading') {
      open = [entry, ...(entry.parents ?? [])].filter((heading) => heading.amounts);
      if (entry.amounts) Object.assign(entry, { stated: entry.amounts[0], ours: '0.00' });
    } else if (entry.type === 'item') {
      for (const heading of open) heading.ours = sumMoney([heading.ours, entry.item.total]);
    }
  }
}

/** `{entries, statedTotal}`. Lines after the final total are left out, unless it is `openEnded`. */
export function checkTotals(entries, { openEnded = false } = {}) {
  compareTotals(entries);
  compareHeadingTotals(entries);
  const final = findFinalTotal(entries);
  if (final < 0) return { entries, statedTotal: null };
  let pastEnd = false;
  const checked = entries.map((entry, index) => {
    if (index <= final || openEnded) return entry;
    pastEnd ||= entry.type === 'item';
    const isPriced = entry.type === 'item' || (pastEnd && entry.type === 'total');
    return isPriced ? leftOut(entry.row, 'estimate_after_total') : entry;
  });
  return { entries: checked, statedTotal: entries[final].stated };
}
