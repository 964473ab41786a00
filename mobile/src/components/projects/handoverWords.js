import { formatDate } from '@/utils/dates';

/** "week of 2 Jun". */
export const weekWords = (monday, { t, i18n }) =>
  t('projects.weekOf', { date: formatDate(monday, i18n.language) });

/** "Design handover" until the renovation has a stage, then "Key handover", then that it is over. */
export function handoverTitle({ currentPhase, handoverPhase }, t) {
  if (currentPhase === 'handed_over') return t('projects.phase.handed_over');
  return t(handoverPhase === 'renovation' ? 'projects.keyHandover' : 'projects.designHandover');
}

/** The week, and after the handover its day. Releases before 0.3.0 did not keep that day. */
export function handoverWhen({ currentPhase, handoverWeek, handoverDate }, translation) {
  if (currentPhase !== 'handed_over') return weekWords(handoverWeek, translation);
  return handoverDate
    ? formatDate(handoverDate, translation.i18n.language, { year: true })
    : translation.t('schedule.finished');
}

export const handoverLine = (schedule, translation) =>
  `${handoverTitle(schedule, translation.t)}: ${handoverWhen(schedule, translation)}`;
