import { CLIENT_WAIT_MS } from '@turnkey/domain/board/highlight';
import { moscowDate } from '@turnkey/domain/dates';
import { LIMITS } from '@turnkey/domain/limits';
import { Card } from '../models/Card.js';

/** A project's cards as BSON, in order within each column. */
export const loadRawCards = (project) =>
  Card.collection
    .find({ projectId: project._id }, { projection: { editedAt: 0, editedBy: 0 }, raw: true })
    .sort({ column: 1, position: 1 })
    .batchSize(LIMITS.cards)
    .toArray();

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
