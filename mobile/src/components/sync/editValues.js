import { formatMoney, formatQuantity } from '@turnkey/domain/money';
import { formatDate } from '@/utils/dates';

const asMoney = (value, { language }) => formatMoney(value, language);
const asDate = (value, { language }) => formatDate(value, language, { year: true });

// Any other value is shown as it was typed.
const WORDINGS = {
  type: (value, { t }) => t(`card.type.${value}`),
  column: (value, { t }) => t(`card.column.${value}`),
  category: (value, { t }) => t(`documents.category.${value}`),
  clientVisible: (value, { t }) => t(value ? 'sync.yes' : 'sync.no'),
  assigneeId: (_id, { t }, name) => name ?? t('account.deletedUser'),
  sectionId: (_id, _i18n, name) => name,
  position: (place, { t }) => t([`sync.place.${place}`, 'sync.place.between']),
  stages: (stages) =>
    stages.map(({ name, durationDays }) => `${name} (${durationDays})`).join('\n'),
  days: (days) => (days > 0 ? `+${days}` : `−${-days}`),
  qty: (value, { language }) => formatQuantity(value, language),
  unitPrice: asMoney,
  spent: asMoney,
  amount: asMoney,
  dueDate: asDate,
  date: asDate,
};

// A new record's name is the heading of its entry already.
const HEADINGS = ['title', 'name'];

// A field with no label, such as an id or a flag, means nothing to a person.
const labelKeys = (field) => [`sync.field.${field}`, `card.field.${field}`];

const isBlank = (value) => (value ?? '') === '';

/**
 * `{ label, mine }` of each value in `body`, which a person entered and the server does not hold.
 * One that is among `conflicts` also has the value that was `kept`, and its `authorName`.
 */
export function editValues({ body, conflicts = [], label, local }, i18n) {
  const word = (field, value, name) =>
    isBlank(value) ? i18n.t('sync.blank') : (WORDINGS[field] ?? String)(value, i18n, name);

  const contested = conflicts.map(({ field, lost, lostName, kept, keptName, authorName }) => ({
    field,
    mine: word(field, lost, lostName),
    kept: word(field, kept, keptName),
    authorName,
  }));
  const others = Object.entries(body)
    .filter(([field, value]) => !isBlank(value) && !(HEADINGS.includes(field) && value === label))
    .filter(([field]) => !contested.some((value) => value.field === field))
    .map(([field, value]) => ({ field, mine: word(field, value, local?.assigneeName) }));

  return [...contested, ...others]
    .filter(({ field, mine }) => mine && i18n.exists(labelKeys(field)))
    .map(({ field, ...value }) => ({ ...value, label: i18n.t(labelKeys(field)) }));
}
