import { yearOf } from '@turnkey/domain/dates';
import { formatDate } from '@/utils/dates';

/** "week of 2 Jun", with the year when it is not this one. */
export const weekWords = (monday, today, { t, i18n }) =>
  t('projects.weekOf', {
    date: formatDate(monday, i18n.language, { year: yearOf(monday) !== yearOf(today) }),
  });

/** "Design handover" until the renovation has a stage, and then "Key handover". */
export const handoverTitle = ({ handoverPhase }, t) =>
  t(handoverPhase === 'renovation' ? 'projects.keyHandover' : 'projects.designHandover');
