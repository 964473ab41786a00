import { formatMoney, formatQuantity } from '@turnkey/domain/money';
import { splitSuperseded } from '@/sync/queue/overlay';
import { formatDate } from '@/utils/dates';

const asText = (value) => String(value);
const asMoney = (value, { language }) => formatMoney(value, language);
const asDate = (value, { language }) => formatDate(value, language, { year: true });

// In the order in which they are listed. Ids and flags mean nothing to a person.
const WORDINGS = {
  title: asText,
  name: asText,
  type: (value, { t }) => t(`card.type.${value}`),
  column: (value, { t }) => t(`card.column.${value}`),
  category: (value, { t }) => t(`documents.category.${value}`),
  text: asText,
  description: asText,
  dueDate: asDate,
  stages: (stages) =>
    stages.map(({ name, durationDays }) => `${name} (${durationDays})`).join('\n'),
  durationDays: asText,
  days: (days) => (days > 0 ? `+${days}` : `−${-days}`),
  reason: asText,
  qty: (value, { language }) => formatQuantity(value, language),
  unit: asText,
  unitPrice: asMoney,
  spent: asMoney,
  amount: asMoney,
  date: asDate,
  note: asText,
};

// A new record's name is the heading of its entry already.
const HEADINGS = ['title', 'name'];

/** `{ label, text }` of each value that the person entered and the server did not take. */
export function typedValues(edit, { t, i18n: { language } }) {
  const body = edit.superseded ? splitSuperseded(edit).lost : edit.body;
  return Object.entries(WORDINGS)
    .filter(([name]) => (body[name] ?? '') !== '')
    .filter(([name]) => !(HEADINGS.includes(name) && body[name] === edit.label))
    .map(([name, word]) => ({
      label: t(`sync.field.${name}`),
      text: word(body[name], { t, language }),
    }));
}
