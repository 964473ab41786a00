// A table's layout: its `columns`, and `roles`, an object of role -> column index.
import { Refusal } from '../../errors.js';
import { bestOf, count, preferring } from '../../import/lists.js';
import { COLUMN_ROLES, FIGURE_ROLES } from '../../import/roles.js';
import { shorten } from '../../import/shorten.js';
import { LIMITS } from '../../limits.js';
import { hasFigures, holdsText, isEmptyMark } from '../cells.js';
import { chooseFigureColumns } from './figureColumns.js';
import { headerKind, headerPart } from './headerWords.js';

const SAMPLE_ROWS = 100;
const LONGEST_UNIT = 10;

const indexesOf = (chosen) =>
  Object.fromEntries(
    Object.entries(chosen).flatMap(([role, column]) =>
      column?.index >= 0 ? [[role, column.index]] : [],
    ),
  );

/** The first of the rows that are most like lines. */
function sampleOf(rows, roles) {
  const wanted = [roles.qty, roles.price ?? roles.sum].filter((index) => index !== undefined);
  const lines = rows.filter((row) => wanted.every((index) => row.figures[index]));
  return (lines.length ? lines : rows.filter(hasFigures)).slice(0, SAMPLE_ROWS);
}

function columnsOf(headerCells, rows) {
  const length = rows.reduce((most, { cells }) => Math.max(most, cells.length), headerCells.length);
  return Array.from({ length }, (_, index) => {
    const header = headerCells[index] ?? '';
    return { index, header, kind: headerKind(header), part: headerPart(header) };
  });
}

/** The name, unit and sections among the columns that hold no figure of ours. */
function textRoles(allColumns, rows, figures) {
  const sample = sampleOf(rows, figures);
  const columns = allColumns.filter(({ index }) => !Object.values(figures).includes(index));
  const textsIn = ({ index }) =>
    sample.filter((row) => holdsText(row, index)).map((row) => row.cells[index]);
  const ofKind = (...kinds) => columns.filter(({ kind }) => kinds.includes(kind));
  const isShort = (column) => textsIn(column).every((text) => text.length <= LONGEST_UNIT);
  const unnamed = ofKind(undefined).filter((column) => textsIn(column).length);

  if (!allColumns.some(({ header }) => header)) {
    const leading = unnamed.filter(({ index }) => index < Math.max(...Object.values(figures)));
    const hasUnit = leading.length === 2 || (leading.length > 2 && isShort(leading.at(-1)));
    return { unit: hasUnit && leading.pop(), name: leading.pop(), section: leading.pop() };
  }
  const wordiest = bestOf(unnamed, (column) => textsIn(column).join(' ').split(' ').length);
  const names = [...ofKind('name'), ...ofKind('subject'), wordiest, ...ofKind('section')].filter(
    Boolean,
  );
  const name =
    names.find((column) => textsIn(column).length >= sample.length / 3) ??
    bestOf(names, (column) => textsIn(column).length);
  const [section, inner] = [...ofKind('section'), ...ofKind('subsection')].filter(
    (column) => column !== name,
  );
  // A column that changes more often than a budget has sections only describes each line.
  const labels = rows.map((row) => row.cells[inner?.index]).filter(Boolean);
  const changes = count(labels, (label, at) => label !== labels[at - 1]);
  const subsection = changes <= LIMITS.budgetSections && inner;
  const isByQuantity = ({ index }) => Math.abs(index - figures.qty) === 1;
  // A waybill has the unit's code first, and then its name.
  const isAfterCode = ({ index }) => index > ofKind('unit')[0]?.index && index < figures.qty;
  const mayBeUnit = (each) =>
    each !== name && (isByQuantity(each) || isAfterCode(each)) && isShort(each);
  const units = [...ofKind('unit'), ...unnamed.filter(mayBeUnit)];
  const [unit] = preferring(units, (column) => textsIn(column).length);
  return { section, subsection, name, unit };
}

/**
 * `{columns, roles}`, with no `roles` if the rows are no estimate. There may also be the roles of a
 * `rival` set of prices, and of materials `beside` the works that have quantities of their own.
 */
export function findLayout(headerCells, rows) {
  const columns = columnsOf(headerCells, rows);
  const isNumbered = count(rows, (row) => row.figures[0] && holdsText(row, 1)) > 0;
  const position =
    columns.find(({ kind }) => kind === 'position') ??
    (isNumbered && !columns[0].kind && columns[0]);
  const rest = columns.filter((column) => column !== position);
  const { rival, beside, ...chosen } = chooseFigureColumns(rest, rows);
  const withTexts = (figures, among) => ({
    ...indexesOf(textRoles(among, rows, figures)),
    ...figures,
  });

  const roles = { ...indexesOf({ position }), ...withTexts(indexesOf(chosen), rest) };
  if (roles.name === undefined || !(chosen.price || chosen.sum)) return { columns };
  const onTheRight = rest.filter(({ index }) => index > (roles.sum ?? roles.price));
  return {
    columns,
    roles,
    rival: rival && indexesOf(rival),
    beside: beside && { name: roles.name, ...withTexts(indexesOf(beside), onTheRight) },
  };
}

/** The user's own choice of columns replaces ours as a whole. */
export function layoutFromMapping(mapping, { columns, roles: detected }) {
  const chosen = Object.entries(mapping).filter(([, index]) => index != null);
  const indexes = chosen.map(([, index]) => index);
  const roles = Object.fromEntries(chosen);
  const valid =
    chosen.every(([role, index]) => COLUMN_ROLES.includes(role) && columns[index]) &&
    new Set(indexes).size === indexes.length &&
    'name' in roles &&
    FIGURE_ROLES.some((role) => role !== 'qty' && role in roles);
  if (!valid) throw new Refusal('estimate_mapping_invalid', { field: 'mapping' });
  if (!indexes.includes(detected?.position)) roles.position = detected?.position;
  return { columns, roles };
}

/** Each column that holds anything, for a screen that shows and corrects the mapping. */
export function describeColumns({ columns, rows, roles }) {
  const sample = sampleOf(
    rows.filter((row) => !row.figures[roles.name]),
    roles,
  );
  return columns
    .map(({ index, header }) => ({
      index,
      header: shorten(header, 60),
      samples: sample
        .map((row) => row.cells[index])
        .filter((cell) => !isEmptyMark(cell))
        .slice(0, 3)
        .map((cell) => shorten(cell, 60)),
      role: COLUMN_ROLES.find((role) => roles[role] === index) ?? null,
    }))
    .filter((column) => column.header || column.samples.length || column.role);
}
