// Doubts about the columns that we chose.
import { groupBy } from '../../import/lists.js';
import { shorten } from '../../import/shorten.js';
import { isMoneyKind, saysThousands } from '../columns/headerWords.js';
import { problemAt } from './problems.js';

function columnDoubts({ columns, roles, rival, beside }) {
  const titleOf = (index) => shorten(columns[index].header, 60) || String(index + 1);
  const used = [roles, rival, beside].flatMap((set) => Object.values(set ?? {}));
  const hasWholeSum = 'sum' in roles && !('materialSum' in roles) && !columns[roles.sum].part;
  const doubts = columns.flatMap(({ index, header, kind, part }) => {
    if (!isMoneyKind(kind) && kind !== 'qty') return [];
    const params = { header: titleOf(index) };
    if (!used.includes(index))
      return part && hasWholeSum ? [] : [['estimate_column_unused', params]];
    if (kind !== 'qty' && saysThousands(header)) return [['estimate_not_roubles', params]];
    const mayBePrice = kind === 'cost' && index === roles.sum && !('price' in roles);
    return mayBePrice && 'qty' in roles ? [['estimate_cost_as_sum', params]] : [];
  });
  if (!rival) return doubts;
  const { section, subsection, name, unit } = roles;
  const mapping = { section, subsection, name, unit, ...rival };
  const [taken, header] = [roles, rival].map(({ price, sum }) => titleOf(sum ?? price));
  return [['estimate_rival_prices', { taken, header, mapping }], ...doubts];
}

/** Notes on the header, once for each kind of table. */
export function columnProblems(tables) {
  return [...groupBy(tables, ({ columns }) => columns).values()].flatMap(([table]) => {
    const { header, roles, rows } = table;
    const isUsual = header || (roles.qty === roles.name + 2 && roles.section === undefined);
    const doubts = [...(isUsual ? [] : [['estimate_no_header']]), ...columnDoubts(table)];
    return doubts.map((doubt) => problemAt(header?.rows[0] ?? rows[0], 'note', ...doubt));
  });
}
