import { formatDate } from '@/utils/dates';

export const dayWords = (date, { i18n }) => formatDate(date, i18n.language, { weekday: true });

export const signOf = (days) => (days < 0 ? '−' : '+');

/** "+2 working days" or "−1 working day". */
export const signedDays = (days, t) => signOf(days) + t('schedule.days', { count: Math.abs(days) });

const DATED = ['start', 'renovation', 'handover'];

/** What an entry of the history did: "Shift: Layout, +2 working days". */
export function changeTitle({ kind, edit, days, stageName }, translation) {
  const { t } = translation;
  const what = edit?.what ?? kind;
  const date = DATED.includes(what) ? dayWords(edit.to, translation) : null;
  const key = what === 'planned' ? `planned.${edit.phase}` : what;
  const title = t(`schedule.change.${key}`, { name: stageName, date });
  return days ? `${title}, ${signedDays(days, t)}` : title;
}
