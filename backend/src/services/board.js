import { CLIENT_WAIT_MS } from '@turnkey/domain/board/highlight';
import { moscowDate } from '@turnkey/domain/dates';
import { eachRecord } from '../database/largeReads.js';
import { Card } from '../models/Card.js';

const FIELDS =
  'projectId type status column dueDate waitingSince createdBy sharedWith decisions.decision';

/** The cards of these projects that may be highlighted, without their texts. */
export function eachLateCard(projects, now) {
  const projectId = { $in: projects.map(({ _id }) => _id) };
  return eachRecord(
    Card,
    {
      $or: [
        {
          projectId,
          column: { $in: ['todo', 'in_progress', 'waiting_client'] },
          dueDate: { $lt: moscowDate(now) },
        },
        { projectId, waitingSince: { $lt: new Date(now - CLIENT_WAIT_MS) } },
      ],
    },
    { projection: FIELDS.split(' ') },
  );
}
