import { Refusal } from '@turnkey/domain/errors';
import { Card } from '../models/Card.js';
import { saveCard } from './cards.js';
import { viewerOf } from './members.js';

/** Opens the call's card to one of the project's staff, or closes it. */
export function setShare(write, userId, isShared) {
  if (viewerOf(write.project, userId)?.role !== 'staff') {
    throw new Refusal('share_needs_staff', { field: 'userId' });
  }
  // The project says whether a person has any card, which decides the sections they are shown.
  write.touch(['project']);
  const others = write.target.sharedWith.filter((each) => each !== userId);
  return saveCard(write, { sharedWith: isShared ? [...others, userId] : others });
}

/** The ids of those projects in which a card is open to the user. */
export async function projectsSharingWith(userId, projects) {
  if (projects.length === 0) return [];
  const projectId = { $in: projects.map(({ _id }) => _id) };
  return Card.distinct('projectId', { projectId, sharedWith: userId, status: 'active' });
}
