// Gives each heading its `parents`: the budget has one level, so «Кухня» over «Стены» is one name.
import { bestOf } from '../../import/lists.js';
import { fold } from '../cells.js';
import { numberingOf } from '../rows/rowWords.js';
import { remark } from '../rows/shape.js';

const MAX_PARENTS = 3;

const depthOf = (entry) => numberingOf(entry)?.split('.').length ?? 0;

/** Headings of one level look alike. */
const lookOf = (entry) =>
  [
    entry.column,
    entry.depth,
    depthOf(entry),
    depthOf(entry) === 0 && entry.label.length > 2 && !/\p{Ll}/u.test(entry.label),
  ].join();

/** The headings that stand together above each group of lines. */
function runsOf(entries) {
  const runs = [[]];
  for (const entry of entries) {
    if (entry.use === 'heading' && !entry.gathers && !entry.literal) runs.at(-1).push(entry);
    else if ((entry.use === 'line' || entry.hasPrice) && runs.at(-1).length) runs.push([]);
  }
  return runs.slice(0, -1);
}

/** A subtotal inside another, as a trade's is inside its room's. */
const isInnerTotal = ({ kind, first, coveredBy }) =>
  kind === 'total' && first && coveredBy && !coveredBy.reading.isWhole && first !== coveredBy.first;

function nestHeadings(entries) {
  const runs = runsOf(entries);
  // Two alike headings in a row are an empty section and the next one, unless the totals have two
  // levels, or the names of sections repeat and only the outer heading tells them apart.
  const namesRepeat = new Set(runs.map((run) => fold(run.at(-1).label))).size < runs.length;
  const areNested = namesRepeat || entries.some(isInnerTotal);
  let open = [];
  for (const run of runs) {
    for (const [at, entry] of run.entries()) {
      const [look, height, above] = [lookOf(entry), run.length - at, open.at(-1)];
      // A room may look like the trades two levels under it, but has more headings below it.
      const sibling = bestOf(
        open.filter((each) => each.look === look && each.height <= height + (at === 0 ? 1 : 0)),
        (each) => -Math.abs(each.height - height),
      );
      const isDeeper =
        above &&
        (depthOf(entry) > Math.max(1, depthOf(above.entry)) || entry.depth > above.entry.depth);
      if (sibling) open = open.slice(0, open.indexOf(sibling));
      else if (at === 0 && !isDeeper) open = open.slice(0, -height);
      else if (above.look === look && !areNested) open.pop();
      open = open.slice(-MAX_PARENTS);
      entry.parents = open.map((each) => each.entry);
      open.push({ entry, look, height });
    }
  }
}

/** Text that heads nothing priced was a remark after all. */
function dropIdleHeadings(entries) {
  const used = new Set();
  let heading;
  for (const entry of entries) {
    if (entry.use === 'heading') heading = entry;
    else if (heading && entry.line && entry.kind !== 'total') {
      for (const each of [heading, ...(heading.parents ?? [])]) used.add(each);
    }
  }
  for (const entry of entries) {
    if (entry.type !== 'heading' || entry.literal || entry.gathers || used.has(entry)) continue;
    Object.assign(entry, remark(entry.row), { use: 'out' });
  }
}

export function settleHeadings(entries) {
  nestHeadings(entries);
  dropIdleHeadings(entries);
}
