import { addDays, moscowDate } from '@turnkey/domain/dates';
import { WATCH_DAYS } from '@turnkey/domain/today';
import { eachRecord } from '../database/largeReads.js';
import { Card } from '../models/Card.js';

const FIELDS =
  'projectId title type status column dueDate waitingSince assigneeId createdBy sharedWith';

/** The cards of these projects that are highlighted, or that time alone will soon highlight. */
export function eachWatchedCard(projects, now) {
  const projectId = { $in: projects.map(({ _id }) => _id) };
  const column = { $in: ['todo', 'in_progress', 'waiting_client'] };
  const dueSoon = { projectId, column, dueDate: { $lte: addDays(moscowDate(now), WATCH_DAYS) } };
  const waiting = { projectId, waitingSince: { $type: 'date' } };
  return eachRecord(Card, { $or: [dueSoon, waiting] }, { projection: FIELDS.split(' ') });
}
