import { yearOf } from '@turnkey/domain/dates';
import { formatDate } from '@/utils/dates';
import { handoverTitle, weekWords } from '../projects/handoverWords';

export const dayWords = (date, today, { i18n }) =>
  formatDate(date, i18n.language, { weekday: true, year: yearOf(date) !== yearOf(today) });

/** "+2 working days" or "−1 working day". */
export const signedDays = (days, t) =>
  (days < 0 ? '−' : '+') + t('schedule.days', { count: Math.abs(days) });

/** Two lines on what a change will lead to: the stage's new end, and the handover week. */
export function outcomeWords({ newEndDate, handoverWeek }, schedule, translation) {
  const { t } = translation;
  return [
    t('schedule.newEnd', { date: dayWords(newEndDate, schedule.today, translation) }),
    `${handoverTitle(schedule, t)}: ${weekWords(handoverWeek, schedule.today, translation)}`,
  ];
}

/** What an entry of the history did: "Shift: Layout, +2 working days". */
export function changeTitle({ kind, edit, days, stageName }, today, translation) {
  const { t } = translation;
  const date = edit?.what === 'start' ? dayWords(edit.to, today, translation) : null;
  const title = t(`schedule.change.${edit?.what ?? kind}`, { name: stageName, date });
  return days ? `${title}, ${signedDays(days, t)}` : title;
}
