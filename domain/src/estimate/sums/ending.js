// Where an estimate ends, and what it says that the work costs.
import { addUp } from '../../import/lists.js';
import { headerPart } from '../columns/headerWords.js';
import { saysExtra, saysOptional, saysVariant, totalScope } from '../rows/rowWords.js';
import { isReadAs } from './cover.js';

const isLine = isReadAs('line');
const isMeasured = ({ measured }) => measured;
const isHeading = ({ type }) => type === 'heading';
const isChoice = ({ label }) => saysOptional(label) || saysVariant(label);

/** The totals that no other includes, as `{from, to, scope, levels}`, in order. */
function outermostTotals(entries) {
  const blocks = [];
  for (const [to, { reading, label }] of entries.entries()) {
    if (reading?.as !== 'total') continue;
    let levels = 1;
    while (blocks.at(-1)?.to >= reading.from) levels = Math.max(levels, blocks.pop().levels + 1);
    blocks.push({ from: reading.from, to, scope: totalScope(label), levels });
  }
  return blocks;
}

/** Whether the priced rows below a total are options, and not the next part of the estimate. */
function endsEstimate(entries, { to, scope, levels }, next, lastOrdered) {
  const below = entries.slice(to + 1, next?.to);
  const firstLine = below.findIndex(isLine);
  if (firstLine < 0) return !next;
  const title = below
    .slice(0, firstLine)
    .filter(isHeading)
    .map(({ label }) => label)
    .join(' ');
  if (saysOptional(title)) return scope === 'grand' || levels > 1 || !(lastOrdered > next?.to);
  if (headerPart(title) === 'material') return false;
  if (scope === 'grand') return next?.scope !== 'grand';
  if (next || below[firstLine].depth > 0) return false;
  const isLoose = !title || saysExtra(title);
  if (scope === 'bare') return isLoose;
  // Words that we do not know may name the whole, if the lines end there; «Итого по работам» do not.
  const { says, reading } = entries[to];
  const linesEnd = title || entries.findLastIndex(isMeasured) < to;
  return isLoose && linesEnd && says !== 'total' && reading.isWhole && entries.some(isMeasured);
}

/** Whether the last total is meant for everything, though its formula skips the first rows. */
function claimsWhole(blocks, hasLooseLines) {
  const [before, last] = [blocks.at(-2), blocks.at(-1)];
  if (last?.scope === 'grand') return before?.scope !== 'grand';
  return last?.scope === 'bare' && (hasLooseLines || last.levels > before?.levels);
}

/**
 * `end` is the index of the estimate's last entry, and `stated` its cost in kopecks before any
 * advance, or null. Parts that each have a total, and none in common, are added, unless some are
 * options or variants.
 */
export function findTotal(entries, { openEnded }) {
  const all = outermostTotals(entries);
  // An option among the sections does not make options of those below it.
  const lastOrdered = entries.findLastIndex(
    (entry, at) => at < all.at(-1)?.to && isHeading(entry) && !isChoice(entry),
  );
  const closing = openEnded
    ? -1
    : all.findIndex((block, at) => endsEstimate(entries, block, all[at + 1], lastOrdered));
  const blocks = closing < 0 ? all : all.slice(0, closing + 1);
  const end = closing < 0 ? entries.length - 1 : all[closing].to;

  const within = entries.slice(0, end + 1);
  const isCovered = ({ coveredBy, depth }) => coveredBy || depth > 0;
  const hasLooseLines = within.some((entry) => isLine(entry) && entry.amount && !isCovered(entry));
  const advances = addUp(within.filter(isReadAs('advance')).filter(isCovered), ({ amount }) =>
    Math.abs(amount),
  );
  const last = entries[blocks.at(-1)?.to];
  if ((closing >= 0 || openEnded) && claimsWhole(blocks, hasLooseLines)) {
    last.first = entries[0];
    return { end, stated: last.amount + advances };
  }
  const counted = within.findLast((entry) => entry === last || (entry.reading && isCovered(entry)));
  const offersChoice =
    blocks.length > 1 && within.some((entry) => !isLine(entry) && isChoice(entry));
  if (counted && !hasLooseLines && !offersChoice)
    return { end, stated: counted.reading.sum + advances };
  return { end, stated: entries.findLast(({ announced }) => announced)?.announced ?? null };
}
