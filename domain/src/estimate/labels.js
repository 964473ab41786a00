// What the words of a row say that it is. Only whole words count: «Резервуар» is no reserve.
import { fold } from './cells.js';

const TOTAL_WORD = '(?:итого|итог|всего|подытог|total|totals|sub ?total)';
const SURE_TOTAL = /^(итого|всего|подытог|sub ?total|grand total|total$)( |$)/;
const TOTAL = new RegExp(
  `^${TOTAL_WORD}( |$)| ${TOTAL_WORD}$|^(сумма )?к оплате|^(общая|итоговая|полная) (стоимость|сумма)|^(общий|промежуточный) итог|^(сумма|стоимость)( (всех )?(работ|материалов)( и материалов)?| по .*)?$|^по (разделу|смете)|^(grand|section|project|estimate) total|^(amount|balance) due`,
);
const GRAND =
  /по (всей )?(смете|объекту|проекту|договору|квартире)|по всем|к оплате|^общий итог|^(общая|итоговая|полная) (стоимость|сумма)$|(grand|project|estimate) total| due$/;
const BARE_TOTAL =
  /^(итого|итог|всего|total|сумма)( (руб|р|rub|сумма|cost|amount|с ндс|без ндс|со скидкой|с учетом .*))?$/;

const ADJUSTMENTS = [
  ['estimate_discount', 'скидка|скидки|discount'],
  ['estimate_tax', 'ндс|налог|налоги|наценка|vat|tax|markup'],
  ['estimate_reserve', 'резерв|непредвиденные|contingency|reserve'],
  ['estimate_payment', 'аванс|предоплата|оплачено|остаток|deposit|advance|paid'],
  ['estimate_included', 'в т ч|в том числе|из них|including|of which'],
].map(([code, words]) => ({
  code,
  alone: new RegExp(`^(${words})( (расходы|затраты))?$`),
  first: new RegExp(`^((сумма|итого|total) )?(${words})( |$)`),
  anywhere: new RegExp(
    `(?<!(^| )(с|без|учетом|учета|incl|excl|with|without|after)) (${words})( |$)`,
  ),
}));

const NOTE =
  /^(примечани|внимание|важно|заказчик|подрядчик|исполнитель|составил|проверил|утверждаю|согласовано|подпись|цены |смета|приложение|объект |адрес|дата |срок|notes?( |$)|prices |estimate|client |date )/;

const wordsOf = (label) => fold(label).replace(/^(\d+ )+/, '');

/**
 * For a row that states a total, how far it reaches: 'grand', 'part', or 'unsaid' for a bare
 * «Итого». A `measured` row, with a quantity and a price, needs a surer word than "Total station".
 */
export function totalScope(label, measured) {
  const words = wordsOf(label);
  if (!(measured ? SURE_TOTAL : TOTAL).test(words)) return undefined;
  if (GRAND.test(words)) return 'grand';
  return BARE_TOTAL.test(words) ? 'unsaid' : 'part';
}

/** The problem code for a discount, tax, reserve or payment. `goods` are measured in a unit. */
export function adjustmentCode(label, { measured, goods }) {
  const words = wordsOf(label.slice(0, 200).replace(/(?!^)\(.*?\)/g, ''));
  return ADJUSTMENTS.find(({ code, alone, first, anywhere }) => {
    if (!first.test(words)) return !measured && anywhere.test(words);
    // «Резерв плитки, 3 м²» is a purchase.
    const mayBeGoods = code === 'estimate_reserve' || code === 'estimate_payment';
    return !(mayBeGoods && goods && !alone.test(words) && !label.includes('%'));
  })?.code;
}

/** Whether a row of text is a remark or a title, and so no section's name. */
export const isRemark = (label) =>
  /^[*(]/.test(label) ||
  NOTE.test(fold(label)) ||
  (/[.!]$/.test(label) && label.split(' ').length > 5);

export const saysSection = (label) => /:$|^(раздел|этап|section|part) /i.test(label);
