import { addDays, moscowDate } from '@turnkey/domain/dates';
import { LIMITS } from '@turnkey/domain/limits';
import { WATCH_DAYS } from '@turnkey/domain/today';
import { Card } from '../models/Card.js';

/** The cards of these projects that are highlighted, or that time alone will soon highlight. */
export function loadWatchedCards(projects, now) {
  const projectId = { $in: projects.map(({ _id }) => _id) };
  const column = { $in: ['todo', 'in_progress', 'waiting_client'] };
  const dueSoon = { projectId, column, dueDate: { $lte: addDays(moscowDate(now), WATCH_DAYS) } };
  return Card.find({ $or: [dueSoon, { projectId, waitingSince: { $type: 'date' } }] })
    .select('projectId title type status column dueDate waitingSince')
    .select('assigneeId createdBy sharedWith')
    .batchSize(LIMITS.cards)
    .lean();
}
