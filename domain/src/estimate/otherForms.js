// Estimates that we do not read. Each gets one message, in place of a problem on every row.
import { Refusal } from '../errors.js';
import { count } from '../import/lists.js';
import { saysOtherCurrency } from './columns/headerWords.js';

const NORM_CODE = /^(ФЕР|ТЕР|ГЭСН|ФССЦ|ТСН)[а-я]{0,2}[ -]?\d/;
const WAGES = /^(\d )?(О?ЗП|Ф?ОТ|[Зз]арплата|[Зз]аработная плата|[Оо]плата труда)([ (,]|$)/;
const OVERHEADS = /^(НР|[Нн]акладные расходы)([ (,]|$)/;
const LONGEST_PRICE = 24;

const saysRoubles = (text) => /руб|₽|rub/i.test(text) && !/бел/i.test(text);
const rowsWith = (rows, test) => count(rows, ({ cells }) => cells.some(test));

/** A state-norm form has rows of wages and overheads under each job. */
export function refuseStateNorms(rows, reconciles) {
  const matching = (pattern) => rowsWith(rows, (cell) => pattern.test(cell));
  const jobs = Math.min(matching(WAGES), matching(OVERHEADS));
  if ((jobs > 0 && matching(NORM_CODE) > 0) || (jobs > 1 && !reconciles)) {
    throw new Refusal('estimate_state_norms');
  }
}

export function refuseOtherCurrency({ header, rows, roles }) {
  const money = [roles?.sum, roles?.price];
  const isForeign = (cell = '') =>
    cell.length <= LONGEST_PRICE && /\d/.test(cell) && saysOtherCurrency(cell);
  const foreign = roles
    ? count(rows, ({ cells }) => money.some((at) => isForeign(cells[at])))
    : rowsWith(rows, isForeign);
  const inRoubles = count(rows, ({ figures }) => money.some((at) => figures[at]));
  const titles = money.map((at) => header?.cells[at] ?? '');
  const isHeadedForeign = titles.some(saysOtherCurrency) && !saysRoubles(titles[0]);
  const totals = rows.filter(({ cells }) =>
    cells.some((cell) => /^(итого|всего|total)/i.test(cell)),
  );
  const isTotalledForeign =
    totals.length > 0 && rowsWith(totals, saysOtherCurrency) === totals.length;
  if (
    foreign > inRoubles ||
    isHeadedForeign ||
    (isTotalledForeign && !rowsWith(totals, saysRoubles))
  ) {
    throw new Refusal('estimate_other_currency');
  }
}
