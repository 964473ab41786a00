import { Refusal } from '@turnkey/domain/errors';
import { editSchedule } from '@turnkey/domain/schedule/edits';
import { handoverLine } from '../projects/handoverWords';
import { dayWords } from './scheduleWords';

/** What `editSchedule` would make of a step, given a reason for it; null if it would refuse. */
export function outcomeOf(schedule, name, input) {
  try {
    return editSchedule(schedule, name, { ...input, reason: '…' }, schedule);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

export const needsReason = (outcome) => outcome?.change?.days > 0;

/** A line each: the stage's new end, the handover week, and how far behind the work would be. */
export function outcomeWords({ schedule, change }, translation) {
  const { t } = translation;
  return [
    change?.newEndDate && t('schedule.newEnd', { date: dayWords(change.newEndDate, translation) }),
    handoverLine(schedule, translation),
    schedule.behindDays && t('schedule.behindBy', { count: schedule.behindDays }),
  ]
    .filter(Boolean)
    .join('\n');
}
