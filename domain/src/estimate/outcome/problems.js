// What the user should know of a reading. A problem's `kind` is 'left_out' for a row that is not
// imported, 'differs' where our sum is not the file's, and 'note' for a reading worth a look.
import { fromKopecks, toKopecks } from '../../import/kopecks.js';
import { addUp } from '../../import/lists.js';
import { LIMITS } from '../../limits.js';
import { formatMoney } from '../../money.js';
import { rowText } from '../cells.js';
import { roundingOf } from '../rows/line.js';
import { effectOf } from './uses.js';

// More lines than this with the very sum of the difference point at nothing.
const MAX_SUSPECTS = 3;

export const problemAt = (row, kind, code, params = {}) => ({
  row: row.number,
  kind,
  leftOut: kind === 'left_out',
  code,
  params,
  text: rowText(row),
});

const differenceAt = (row, code, stated, ours) =>
  problemAt(row, 'differs', code, {
    stated: fromKopecks(stated),
    ours: fromKopecks(ours),
    difference: fromKopecks(ours - stated),
  });

/** A problem's params ready for its message, with the amounts written in a language. */
export function problemParams({ kind, params }, language) {
  if (kind !== 'differs') return params;
  return {
    stated: formatMoney(params.stated, language),
    ours: formatMoney(params.ours, language),
    difference: formatMoney(params.difference, language, { sign: true }),
  };
}

/** Sets `ours` on each total, and each heading with a sum, that our lines do not come to. */
function compareTotals(entries) {
  const before = new Map();
  const running = { sum: 0, slack: 0 };
  const compare = (entry, start) => {
    const ours = running.sum - start.sum;
    const allowed = running.slack - start.slack + roundingOf(entry.amount);
    entry.ours = Math.abs(ours - entry.amount) > allowed ? ours : undefined;
  };
  let headings = [];
  for (const entry of entries) {
    before.set(entry, { ...running });
    running.sum += entry.reading?.as === 'advance' ? -Math.abs(entry.amount) : effectOf(entry);
    running.slack += entry.slack ?? 0;
    if (entry.use === 'heading') {
      headings = [entry, ...(entry.parents ?? [])].filter(
        ({ amount, reading }) => amount && !reading.adds,
      );
    }
    for (const heading of headings) compare(heading, before.get(heading));
    if (entry.first && entry.kind === 'total') compare(entry, before.get(entry.first));
  }
}

function problemsOf(entry) {
  const { use, row, amount, ours, problem, notes = [] } = entry;
  if (use === 'out' && problem) return [problemAt(row, 'left_out', ...problem)];
  const name =
    use === 'heading' && [...(entry.parents ?? []), entry].map(({ label }) => label).join(' / ');
  return [
    use === 'line' &&
      effectOf(entry) !== amount &&
      differenceAt(row, 'estimate_line_differs', amount, effectOf(entry)),
    ours !== undefined && differenceAt(row, 'estimate_total_differs', amount, ours),
    name.length > LIMITS.nameLength &&
      problemAt(row, 'note', 'estimate_text_shortened', { limit: LIMITS.nameLength }),
    ...notes.map((note) => problemAt(row, 'note', ...note)),
  ].filter(Boolean);
}

/** A sum that is about what all other lines come to, and that no total covers, may be a wrong one. */
function noteLikelyTotals(entries) {
  const lines = entries.filter(({ use }) => use === 'line');
  const whole = addUp(lines, ({ amount }) => amount);
  for (const { measured, coveredBy, amount, notes } of lines.length > 2 ? lines : []) {
    if (!measured && !coveredBy && Math.abs(amount / whole - 0.5) < 0.07)
      notes.push(['estimate_may_be_total']);
  }
}

/**
 * The problems of the rows, each with the `index` of its entry. Where our total is off by
 * `difference`, those that come nearest to explaining it are first.
 */
export function rowProblems(entries, difference, slack) {
  compareTotals(entries);
  noteLikelyTotals(entries);
  const problems = entries.flatMap((entry, index) =>
    problemsOf(entry).map((problem) => ({ ...problem, index })),
  );
  if (Math.abs(difference) <= slack) return problems;

  const suspects = entries.flatMap((entry, index) =>
    entry.use === 'line' && Math.abs(effectOf(entry) - difference) <= slack
      ? [{ ...problemAt(entry.row, 'note', 'estimate_equals_difference'), index }]
      : [],
  );
  const unexplained = ({ kind, code, params, index }) => {
    const { amount = 0, adjustment } = entries[index];
    if (code === 'estimate_equals_difference') return slack;
    const share =
      kind === 'differs'
        ? toKopecks(params.difference)
        : kind === 'left_out' && (adjustment === 'discount' ? Math.abs(amount) : -amount);
    if (!share) return Number.MAX_VALUE;
    // A total only shows the difference, so a row that explains as much goes before it.
    return (
      Math.abs(difference - share) +
      (code === 'estimate_total_differs' ? Math.abs(difference) - 0.5 : 0)
    );
  };
  return [...(suspects.length <= MAX_SUSPECTS ? suspects : []), ...problems]
    .map((problem) => [unexplained(problem), problem])
    .sort(([a], [b]) => a - b)
    .map(([, problem]) => problem);
}

/** The rows that are no line and raise no problem. */
export function otherRows(entries, problems) {
  const listed = new Set(problems.map(({ row }) => row));
  for (const { use, row } of entries) if (use === 'line') listed.add(row.number);
  return entries
    .filter(({ row }) => !listed.has(row.number) && listed.add(row.number))
    .map(({ row, use, kind }) => ({ row: row.number, kind: kind ?? use, text: rowText(row) }));
}
