// What the rows around a priced row say about it, whichever way the others are read.
import { toKopecks } from '../../import/kopecks.js';
import { addUp } from '../../import/lists.js';
import { numberingOf } from '../outcome/outline.js';
import { saysSection, totalScope } from '../rows/rowWords.js';

const isPriced = (entry) => entry?.type === 'priced';

/** Its own quantity × price gives its sum, and no word says otherwise. */
const isPlainLine = ({ measured, hasPrice, says, amount, line, slack }) =>
  amount === 0 ||
  Boolean(
    measured && hasPrice && !says && line && Math.abs(toKopecks(line.total) - amount) <= slack,
  );

function isNumberedParent(entry, next) {
  const number = numberingOf(entry);
  return Boolean(number && next && numberingOf(next)?.startsWith(`${number}.`));
}

/** A run is neighbouring rows that are no plain lines. `ends` has the step at each running sum. */
function markRuns(steps) {
  let run;
  for (const [at, step] of steps.entries()) {
    if (!isPriced(step.entry) || step.isPlain) {
      run = undefined;
      continue;
    }
    run ??= { sum: 0, namedTotals: 0, ends: new Map() };
    Object.assign(step, { run, runBefore: run.sum });
    run.sum += step.entry.amount;
    run.last = at;
    if (step.scope) run.namedTotals += 1;
    // A discount and «К оплате» also come to the sum above them, and are no list of its parts.
    if (step.mayBePart) run.ends.set(run.sum, at);
  }
}

/** A file may open with a list of its sections, which comes to what all the rest does. */
function markOpeningSummary(steps) {
  const first = steps.find(({ entry }) => isPriced(entry));
  if (!first?.run || first.run.last === first.at) return;
  const rest = steps.slice(first.run.last + 1);
  if (!rest.length || isPriced(rest[0].entry)) return;
  const wholes = [
    addUp(rest, ({ entry, isPlain }) => (isPlain ? entry.amount : 0)),
    rest.reduce(
      (most, { entry, isLineLike }) => Math.max(most, (!isLineLike && entry.amount) || 0),
      0,
    ),
  ];
  const own = [first.run.sum, steps[first.run.last].entry.amount];
  first.opensSummary = own.some((sum) => wholes.some((whole) => Math.abs(whole - sum) < 100));
}

/** The entries that bear on the sums, each as a step `{at, index, entry}` with its clues. */
export function stepsOf(entries) {
  const steps = entries
    .map((entry, index) => ({ entry, index }))
    .filter(({ entry }) => entry.type !== 'other' || entry.kind === 'header');
  const hasMeasures = entries.some(({ measured }) => measured);
  steps.forEach((step, at) => {
    const { entry } = step;
    const next = steps[at + 1]?.entry;
    step.at = at;
    if (!isPriced(entry)) return;
    const isNumberedAsLine =
      entry.position && next?.measured && Number(next.position) === Number(entry.position) + 1;
    step.scope = entry.says === 'total' ? totalScope(entry.label) : undefined;
    step.mayBePart = (step.scope ?? 'part') === 'part';
    step.isPlain = entry.literal || isPlainLine(entry);
    step.isLineLike = Boolean(
      entry.measured || isNumberedAsLine || (!hasMeasures && entry.label && !entry.says),
    );
    step.isBeforeLine = isPriced(next) && Boolean(next.measured);
    step.isParent = !entry.literal && isNumberedParent(entry, next);
    step.saysSection =
      step.isParent || (step.isBeforeLine && !entry.says && saysSection(entry.label));
    step.mayHead = next !== undefined && !(next.amount > entry.amount + 100);
  });
  markRuns(steps);
  markOpeningSummary(steps);
  return steps;
}
