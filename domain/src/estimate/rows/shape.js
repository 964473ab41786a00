// What one row is by its own cells. It becomes an entry, which has its `row` and a `type`:
//   priced   it holds money, as `readLine` gives it; the sums will tell what it is
//   heading  text alone, its `label`
//   other    a title, header or remark, by `kind`, or a row that is left out for a `problem`
// A priced entry also has a `label`, what that `says`, and whether a quantity makes it `measured`.
import { FIGURE_ROLES } from '../../import/roles.js';
import { LIMITS } from '../../limits.js';
import { hasFigures, holdsText, isEmptyMark, readRow, textAt } from '../cells.js';
import { readLine } from './line.js';
import { isRemark, mentionsMoney, rowSays } from './rowWords.js';

const AMOUNT_AFTER_LABEL =
  /^(\D+?(?:\d+ ?%)?|.+?:)[\s:=—–]+(\d[\d\s.,]*)(?:р\.?$|$|(?:\(.*?\) ?)?(?:руб|₽|rub)\S*(?: (\d\d) коп)?)/i;

export const other = (row, kind) => ({ type: 'other', row, kind });
export const leftOut = (row, code) => ({ type: 'other', row, problem: [code] });
export const heading = (row, label, rest) => ({ type: 'heading', row, label, ...rest });
export const remark = (row) =>
  row.cells.some((cell) => /\d/.test(cell))
    ? leftOut(row, 'estimate_remark')
    : other(row, 'remark');

/** A row that may be a line. `facts` are its `label` and `unit`, and whatever else is known. */
export function pricedEntry(row, table, { unit = '', ...facts }, { decimalMark, names }) {
  const read = readLine(row, table, { name: facts.label || names.unnamed, unit }, decimalMark);
  if (!facts.label) read.doubt = ['estimate_no_name'];
  return { type: read.line || read.amount ? 'priced' : 'other', row, ...facts, ...read };
}

/** The `words` and the figure of «Итого: 35 руб.», as a `row` of its own. */
function splitLabel(label) {
  const match = /:|[.,]\d\d|\d{3}/.test(label) && AMOUNT_AFTER_LABEL.exec(label.slice(0, 200));
  if (!match) return undefined;
  const [, words, amount, kopecks] = match;
  return { words, row: readRow([kopecks ? `${amount.trim()},${kopecks}` : amount]) };
}

/** A total or an adjustment may have its sum in any column to its right, or after its words. */
export function strayAmount(row, label, file) {
  const { words, row: source } = (!hasFigures(row) && splitLabel(label)) || { words: label, row };
  const sum = source.figures.findLastIndex(Boolean);
  const says = rowSays(words);
  if (!says || sum <= source.cells.indexOf(label)) return undefined;
  return { ...pricedEntry(source, { roles: { sum } }, { label: words, says }, file), row };
}

/** A merged cell is saved in its first column, so a label may stand outside the name's column. */
function labelColumn(row, roles, measured) {
  const named = !isEmptyMark(row.cells[roles.name]);
  const texts = [...row.cells.keys()].filter(
    (at) => (!named || at < roles.name) && holdsText(row, at),
  );
  const total = texts.find((at) => rowSays(row.cells[at], measured) === 'total');
  return total ?? (named ? roles.name : texts.find((at) => !measured || at !== roles.unit));
}

const holdsNumber = (row, at) => Boolean(Number(row.figures[at]?.value));

function factsOf(row, roles) {
  const hasPrice = holdsNumber(row, roles.price) || holdsNumber(row, roles.materialPrice);
  const unitText = textAt(row, roles.unit);
  const measured = holdsNumber(row, roles.qty) && unitText !== '%' && (hasPrice || unitText !== '');
  const column = labelColumn(row, roles, measured);
  const label = textAt(row, column);
  const unit = column === roles.unit ? '' : unitText;
  const position = column === roles.position ? '' : textAt(row, roles.position);
  const said = rowSays(label, measured);
  // «Резерв плитки, 3 м²» is a purchase.
  const isGoods = measured && unit && !label.includes('%') && label.includes(' ');
  const says = isGoods && (said === 'reserve' || said === 'payment') ? undefined : said;
  return { label, unit, column, position, says, measured, hasPrice };
}

function textEntry(row, roles, { label, column, position, says }) {
  if (row.cells.some((_, at) => holdsNumber(row, at) && at !== roles.position)) {
    return leftOut(row, 'estimate_unread');
  }
  if (says === 'total') return other(row, 'total');
  const isAside = column > Math.max(roles.name, roles.section ?? 0, roles.subsection ?? 0);
  const isName = label && label.length <= LIMITS.nameLength && !isRemark(label);
  return isName && !isAside && !mentionsMoney(label)
    ? heading(row, label, { column, position })
    : remark(row);
}

export function readEntry(row, table, file) {
  const { roles } = table;
  const facts = factsOf(row, roles);
  const cells = FIGURE_ROLES.map((role) => roles[role]).filter((at) => at !== facts.column);
  const numbers = cells.filter((at) => holdsNumber(row, at));
  const lacksMoney =
    numbers.every((at) => at === roles.qty) ||
    (!textAt(row, roles.qty) && !holdsNumber(row, roles.sum));
  const stray = lacksMoney && strayAmount(row, facts.label, file);
  if (stray?.amount) return stray;
  if (numbers.length) return pricedEntry(row, table, facts, file);

  // With a unit, or words for its figures, it is a line that lacks a price.
  const isUnpriced = facts.label && (facts.unit || cells.some((at) => holdsText(row, at)));
  return isUnpriced ? pricedEntry(row, table, facts, file) : textEntry(row, roles, facts);
}
