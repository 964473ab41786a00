import { CLIENT_WAIT_MS } from '@turnkey/domain/board/highlight';
import { moscowDate } from '@turnkey/domain/dates';
import { LIMITS } from '@turnkey/domain/limits';
import { Card } from '../models/Card.js';

/** The cards of these projects that may be highlighted, without their texts. */
export function loadLateCards(projects, now) {
  const projectId = { $in: projects.map(({ _id }) => _id) };
  return Card.find(
    {
      $or: [
        {
          projectId,
          column: { $in: ['todo', 'in_progress', 'waiting_client'] },
          dueDate: { $lt: moscowDate(now) },
        },
        { projectId, waitingSince: { $lt: now - CLIENT_WAIT_MS } },
      ],
    },
    'projectId type status column dueDate waitingSince createdBy sharedWith decisions.decision',
  )
    .batchSize(LIMITS.cards)
    .lean();
}
