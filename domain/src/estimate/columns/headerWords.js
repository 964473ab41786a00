// What a column's header says that the column holds.
import { fold } from '../cells.js';

// The first match wins, so «Стоимость работ» is money and «Цена за ед.» is no unit.
const KINDS = [
  [
    'aside',
    /^(сумма |ставка )?(ндс|налога|скидк[аи]|наценк[аи]|vat|tax|discount)( |$)|^(примеч|коммент|артикул|код |ссылк|фото|дата|срок|поставщик|notes?$|comment|sku|link|date)|^(общ\S+ )?(вес|масса|трудо\S+|weight)( |$)|оплачено|потрачено|остаток|аванс|прибыль|маржа|разница|экономия|(^| )(paid|spent)|договорная|по запросу/,
  ],
  ['position', /^(№|#|n$|no$|nr$|п п$|пп$|n п п|номер|поз$|pos$|item (no|#))/],
  [
    'qty',
    /^(?!цена|стоим|сумма|price|cost)(.* )?(кол во|кол|колво|к во|колич\S*|объ?ем\S*|qty|quantity|q ty)( |$)/,
  ],
  [
    'price',
    /(цена|стоимость|стоим|ст ть|сумма|руб)( \S+){0,3} (за (1|ед|шт|м|кв)|(ед|шт|м|м2)( |$)|единиц|1 ?(ед|шт|м))|^за (1 )?ед|расценк|тариф|^ставка|unit (price|cost|rate)|(price|cost) (per|each|unit)|(^| )rate( |$)|^per unit|^each$/,
  ],
  ['sum', /(^| )(сумма|итого|итог|всего|общая|к оплате|total|subtotal|sum|extended)( |$)/],
  ['price', /(^| )(цена|цены|price)( |$)/],
  ['amount', /^amount( |$)/],
  ['cost', /(^| )(стоимость|стоим|ст ть|затраты|бюджет|cost)( |$)/],
  ['unit', /^(ед|единиц\S*|едизм|изм|измерение|units?|uom|u m|measure)( |$)/],
  ['qty', /^(площадь|метраж|число|count|hours|volume)( |$)/],
  ['subsection', /^(подраздел|подкатегория|подгруппа|sub ?section|sub ?category)$/],
  [
    'section',
    /^((наименование|название) (раздела|помещения)|(раздел|помещение|комната|зона|категория|группа|этап)( работ| сметы)?|section|room|category|area|group|phase|stage|zone)$/,
  ],
  ['name', /^(наимен|название|name$|(item|product|work) (name|description))/],
  [
    'subject',
    /^(работ[аы]|материалы?|товары?|услуг[аи]|позици[яи]|стать[яи]|виды? |перечень|описание|номенклатура|предмет|изделие|что |items?$|description|works?$|labou?r$|materials?$|products?$|services?$|tasks?$|scope)/,
  ],
  ['currency', /^(руб|р|rub)$/],
];

export const isMoneyKind = (kind) => ['price', 'sum', 'cost', 'amount'].includes(kind);

export function headerKind(header) {
  if (!header) return undefined;
  const words = fold(header.replace(/(?<=\p{L})- (?=\p{Ll})/gu, ''));
  return KINDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Whether a money column covers only 'work' or only 'material'. */
export function headerPart(header) {
  const work = /работ|монтаж|labou?r|work|install/i.test(header);
  const material = /матер|мат-л|material/i.test(header);
  if (work === material) return undefined;
  return work ? 'work' : 'material';
}

export const saysFinalSum = (header) =>
  /с ндс|со скидк|с учетом|итог|всего|общая|к оплате|total|incl/.test(fold(header));

/** «Сумма» or «Материалы», with no word that could make it the crew's sum or a weight. */
export const saysPlainSum = (header) =>
  /^(?=.)(сумма|стоимость)? ?(со скидкой|(материал|монтаж|работ)\S*)?( руб| р)?$/.test(
    fold(header),
  );

export const saysAddedTax = (header) => /^((сумма|ставка) )?(ндс|vat|tax)/.test(fold(header));
export const saysDiscount = (header) => /скидк|discount/i.test(header);
export const saysDiscounted = (header) => /(со|учетом) скидк|discounted/.test(fold(header));
export const saysChanged = (header) => /с ндс|со скидк|с учетом/.test(fold(header));
export const saysThousands = (header) => /тыс|млн/i.test(header);

export const saysOtherCurrency = (text) =>
  /[$€£¥₸₴₹]|(^|[^a-zа-я])(usd|euro?|gbp|byn|kzt|uah|евро|долл[а-я]*|грн|тенге|тг|у\. ?е|бел\. ?руб)($|[^a-zа-я])/i.test(
    text,
  );
