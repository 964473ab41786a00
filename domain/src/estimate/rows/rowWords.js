// What the words of a row suggest that it is. They only break ties between readings that add up
// equally well. Whole words count: «Резервуар» is no reserve.
import { fold } from '../cells.js';

const TOTAL_WORD = '(?:итого|итог|всего|подытог|total|totals|sub ?total)';
const SURE_TOTAL = /^(итого|всего|подытог|sub ?total|grand total|total$)( |$)/;
const TOTAL = new RegExp(
  `^${TOTAL_WORD}( |$)| ${TOTAL_WORD}$|^(сумма )?к оплате|^(общая|итоговая|полная|сметная) (стоимость|сумма)|^(сумма|стоимость)( по .*)?$|^по (разделу|смете)|^(amount|balance) due`,
);
const COST = /^(сумма|стоимость|цена) (всех )?(работ|договора|заказа|ремонта|со скидкой|с учетом)/;
const GRAND =
  /по (всей )?(смете|объекту|проекту|договору|квартире)|по всем|к оплате|^остаток|^общий итог|^(общая|итоговая|полная) (стоимость|сумма)$|(grand|project|estimate) total| due$/;
const BARE =
  /^(итого|итог|всего|total|сумма)( (руб|р|rub|сумма|cost|amount|с ндс|без ндс|со скидкой|с учетом .*))?$/;

const ADJUSTMENTS = Object.entries({
  payment:
    'аванс|аванса|предоплата|предоплаты|оплачено|получено|внесено|остаток|долг|deposit|advance|paid',
  discount: 'скидка|скидки|зачет(?! аванса| предоплаты)|discount',
  tax: 'ндс|налог|налоги|наценка|vat|tax|markup',
  reserve: 'резерв|непредвиденные|contingency|reserve',
  overhead: 'накладные|overheads?',
}).map(([kind, words]) => ({
  kind,
  first: new RegExp(`^((сумма|итого|total) )?(${words})( |$)`),
  later: new RegExp(
    `(?<!(^| )(с|без|до|после|учетом|учета|incl|excl|with|without|after|before)) (${words})( |$)`,
  ),
}));
const INCLUDED = /(?:^| )(?:в т ч|в том числе|из них|including|of which)(?: |$)/;

const wordsOf = (label) =>
  fold(label.slice(0, 200).replace(/(?!^)\(.*?\)/g, '')).replace(/^(\d+ )+/, '');

/**
 * 'total'; 'cost', which may be one; 'included' for «в том числе»; a key of ADJUSTMENTS; or nothing.
 * A `measured` row, with a quantity, needs surer words than "Total station".
 */
export function rowSays(label, measured) {
  const [words, included] = wordsOf(label).split(INCLUDED);
  if (!words) return included === undefined ? undefined : 'included';
  const opening = ADJUSTMENTS.find(({ first }) => first.test(words));
  if (opening) return opening.kind;
  if ((measured ? SURE_TOTAL : TOTAL).test(words)) return 'total';
  if (measured) return undefined;
  return COST.test(words) ? 'cost' : ADJUSTMENTS.find(({ later }) => later.test(words))?.kind;
}

/** How far a total says that it reaches: 'grand', 'bare' for «Итого» alone, or else 'part'. */
export function totalScope(label) {
  const words = wordsOf(label);
  if (GRAND.test(words)) return 'grand';
  return BARE.test(words) ? 'bare' : 'part';
}

const PAID =
  /(^| )(аванс|предоплат[аы]|задат|оплат[аы]|(о|у|вы)плачен|платеж|перечислен|переведен|перевод на|получ(ено|ил)|отда[лн]|внесено|транш|выдан|удержан|остаток|осталось|к доплате|payment|retention)/;

/** Words of payment, too loose to go by until the sums show a deduction: «Оплата грузчиков» is a line. */
export const mentionsPayment = (label = '') => PAID.test(fold(label));

/** «Итого со скидкой» names a change that may have no row: 'discount', 'tax' or 'other'. */
export function changeNamedBy(label) {
  // Some of that change, or all, is money paid, which lowers no price.
  if (mentionsPayment(label)) return undefined;
  const words = fold(label);
  if (/(со|учетом|после|with|after) (скидк|discount)/.test(words)) return 'discount';
  if (/(^| )(с|учетом|включая|with|incl\S*) (ндс|vat|tax)/.test(words)) return 'tax';
  return /(^| )с (учетом|наклад|наценк|коэф|налог)|округл/.test(words) ? 'other' : undefined;
}

/** "2.1" from the row's number column, or from the start of its label. */
export const numberingOf = ({ position, label = '' }) =>
  /^\d+(?:\.\d+)*(?=[.)]?(?: |$))/.exec(position || label)?.[0];

export function isNumberedUnder(parent, entry) {
  const number = numberingOf(parent);
  return Boolean(number && entry && numberingOf(entry)?.startsWith(`${number}.`));
}

export const isBulleted = ({ label = '' }) => /^[-–—•·]/.test(label);

export const mentionsMoney = (text) => /\d ?(₽|руб|р\.|rub)/i.test(text);

export const isRemark = (label) =>
  /^[*(]/.test(label) ||
  /^(примечани|внимание|важно|цены |notes?( |$)|prices )/.test(fold(label)) ||
  (/[.!]$/.test(label) && label.split(' ').length > 5);

export const isTitle = (label) =>
  /^(заказчик|подрядчик|исполнитель|составил|проверил|утверждаю|согласовано|подпись|смета|приложение|объект |адрес|дата |срок|estimate|client |date )/.test(
    fold(label),
  );

export const saysReturned = (label) => /возврат|исключ|отказ/i.test(label);
export const saysSection = (label) => /:$|^(раздел|этап|section|part) /i.test(label);
export const saysOptional = (label) => /опци|по желанию|не вход|не включ|option/i.test(label);
export const saysVariant = (label) =>
  /вариант|альтернатив|alternative|^((пакет|ремонт|тариф) )?«?(эконом|стандарт|комфорт|премиум)»?:?$/i.test(
    label,
  );
export const saysExtra = (label) => /дополнительн|доп\.|extra/i.test(label);
