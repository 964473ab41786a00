// Decides which column plays which role. Roles are an object of role -> column index.
import { Refusal } from '../errors.js';
import { compareMoney, lineTotal } from '../money.js';
import { hasFigures, hasLetters, isEmptyMark, shorten } from './cells.js';
import { isMoneyKind } from './headers.js';
import { headerKind, headerPart, saysFinalSum, saysOtherMoney } from './headerWords.js';

export const FIGURE_ROLES = ['qty', 'price', 'materialPrice', 'sum', 'materialSum'];
export const COLUMN_ROLES = ['section', 'subsection', 'name', 'unit', ...FIGURE_ROLES];

const SAMPLE_ROWS = 100;
const sampleOf = (rows) => rows.filter(hasFigures).slice(0, SAMPLE_ROWS);
const holdsText = (row, index) => !row.figures[index] && hasLetters(row.cells[index] ?? '');
const count = (rows, test) => rows.filter(test).length;
const widthOf = (rows) => rows.reduce((width, row) => Math.max(width, row.cells.length), 0);
const indexesOf = (rows) => Array.from({ length: widthOf(rows) }, (_, index) => index);

/** The first of the items that score highest. */
export function bestOf(items, score) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The column for the whole figure, or the columns for work and for materials that add up to it. */
function wholeOrParts(columns, chooseWhole, canAdd) {
  const work = columns.find((column) => column.part === 'work');
  const material = columns.find((column) => column.part === 'material');
  const wholes = columns.filter((column) => !column.part);
  if (!canAdd) return [columns[0]];
  if (work && material) return wholes.length ? [chooseWhole(wholes)] : [work, material];
  if (material && wholes.length === 1 && !saysFinalSum(wholes[0].header)) {
    return [wholes[0], material];
  }
  return [chooseWhole(columns)];
}

function moneyColumns(ofKind, qty, sample) {
  let prices = ofKind('price');
  let sums = ofKind('sum', 'cost', 'amount').filter((column) => column !== qty);
  // «Стоимость» is the price where it stands before the sum.
  if (qty && !prices.length && sums.length === 2 && sums[0].kind === 'cost' && !sums[1].part) {
    [prices, sums] = [[sums[0]], [sums[1]]];
  }
  // With a second quantity, the materials are a table of their own.
  const canAdd = ofKind('qty').length <= 1;
  const [sum, materialSum] = wholeOrParts(
    sums,
    (wholes) => wholes.findLast(({ header }) => saysFinalSum(header)) ?? wholes[0],
    canAdd,
  );
  const givesSum = (price) => (row) => {
    const [a, b, c] = [qty, price, sum].map((column) => row.figures[column?.index]?.value);
    return a && b && c && compareMoney(lineTotal(a, b), c) === 0;
  };
  const [price, materialPrice] = wholeOrParts(
    prices,
    (wholes) => bestOf(wholes, (column) => count(sample, givesSum(column))),
    canAdd,
  );
  return { price, materialPrice, sum, materialSum };
}

export function rolesFromHeader(headerCells, rows) {
  const sample = sampleOf(rows);
  const columns = headerCells.map((header, index) => ({
    index,
    header,
    kind: headerKind(header),
    part: headerPart(header),
  }));
  const ofKind = (...kinds) => columns.filter((column) => kinds.includes(column.kind));
  const withText = (kind) =>
    ofKind(kind).find(({ index }) => sample.some((row) => holdsText(row, index)));

  const name =
    ['name', 'subject', undefined, 'section'].map(withText).find(Boolean) ??
    ofKind('name', 'subject')[0];
  const groups = [...ofKind('section'), ...ofKind('subsection')].filter((c) => c !== name);
  const qty =
    ofKind('qty').find(({ header }) => /кол|qty|quantity/i.test(header)) ??
    ofKind('qty')[0] ??
    (ofKind('price').length ? ofKind('amount')[0] : undefined);
  const chosen = {
    position: ofKind('position')[0],
    section: groups[0],
    subsection: groups[1],
    name,
    unit: ofKind('unit')[0],
    qty,
    ...moneyColumns(ofKind, qty, sample),
  };
  return Object.fromEntries(
    Object.entries(chosen).flatMap(([role, column]) => (column ? [[role, column.index]] : [])),
  );
}

/** With no header: the name, the unit, then quantity, price and sum. Null if that does not fit. */
export function rolesFromContent(rows) {
  const sample = sampleOf(rows);
  const texts = [];
  const numbers = [];
  for (const index of indexesOf(sample)) {
    const withText = count(sample, (row) => holdsText(row, index));
    const withFigure = count(sample, (row) => row.figures[index]);
    if (withFigure && withFigure >= withText) numbers.push(index);
    else if (withText) texts.push(index);
  }
  const figures = numbers.filter((index) => index > texts[0]);
  if (!figures.length) return null;

  const leading = texts.filter((index) => index < figures[0]);
  const isShort = (index) => sample.every((row) => (row.cells[index] ?? '').length <= 10);
  const unit = leading.length > 1 && (leading.length === 2 || isShort(leading.at(-1)));
  const roles = unit ? { unit: leading.pop() } : {};
  roles.name = leading.pop();
  if (leading.length) roles.section = leading.pop();
  if (numbers[0] < roles.name) roles.position = numbers[0];
  if (figures.length === 1) {
    // Any list has a text and a number; one such row, or a header with no money, is no estimate.
    const hasOtherHeader = rows.some((row) => !hasFigures(row) && holdsText(row, figures[0]));
    return hasOtherHeader || sample.length < 2 ? null : { ...roles, sum: figures[0] };
  }
  const [qty, price, sum] = figures;
  return { unit: texts.find((index) => index > qty && index < price), ...roles, qty, price, sum };
}

/** The user's own choice of columns replaces ours as a whole. */
export function rolesFromMapping(mapping, rows, detected) {
  const chosen = Object.entries(mapping).filter(([, index]) => index != null);
  const indexes = chosen.map(([, index]) => index);
  const inFile = indexesOf(rows);
  const roles = Object.fromEntries(chosen);
  const valid =
    chosen.every(([role, index]) => COLUMN_ROLES.includes(role) && inFile.includes(index)) &&
    new Set(indexes).size === indexes.length &&
    'name' in roles &&
    FIGURE_ROLES.some((role) => role !== 'qty' && role in roles);
  if (!valid) throw new Refusal('estimate_mapping_invalid', { field: 'mapping' });
  return indexes.includes(detected?.position) ? roles : { ...roles, position: detected?.position };
}

/** Doubts about a header's columns of figures that the user should settle, as `[code, params]`. */
export function headerDoubts(headerCells, roles) {
  const used = Object.values(roles);
  const isPartOfSum = (header) =>
    headerPart(header) &&
    roles.sum !== undefined &&
    roles.materialSum === undefined &&
    !headerPart(headerCells[roles.sum]);
  return headerCells.flatMap((cell, index) => {
    const kind = headerKind(cell);
    if (!isMoneyKind(kind) && kind !== 'qty') return [];
    const params = { header: shorten(cell, 60) };
    if (!used.includes(index)) return isPartOfSum(cell) ? [] : [['estimate_column_unused', params]];
    if (kind !== 'qty' && saysOtherMoney(cell)) return [['estimate_not_roubles', params]];
    const mayBePrice = kind === 'cost' && index === roles.sum && !('price' in roles);
    return mayBePrice && 'qty' in roles ? [['estimate_cost_as_sum', params]] : [];
  });
}

/** Each column that holds anything, for a screen that shows and corrects the mapping. */
export function describeColumns({ header, rows, roles }, itemRows) {
  const sample = itemRows.length ? itemRows.slice(0, SAMPLE_ROWS) : sampleOf(rows);
  return indexesOf(header ? [header, ...sample] : sample)
    .map((index) => ({
      index,
      header: shorten(header?.cells[index] ?? '', 60),
      samples: sample
        .map((row) => row.cells[index])
        .filter((cell) => !isEmptyMark(cell))
        .slice(0, 3)
        .map((cell) => shorten(cell, 60)),
      role: COLUMN_ROLES.find((role) => roles[role] === index) ?? null,
    }))
    .filter((column) => column.header || column.samples.length || column.role);
}
