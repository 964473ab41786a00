import { Refusal } from '@turnkey/domain/errors';
import { saveCard } from './cards.js';
import { viewerOf } from './members.js';

/** Opens the call's card to one of the project's staff, or closes it. */
export function setShare(write, userId, isShared) {
  if (viewerOf(write.project, userId)?.role !== 'staff') {
    throw new Refusal('share_needs_staff', { field: 'userId' });
  }
  const others = write.target.sharedWith.filter((each) => each !== userId);
  return saveCard(write, { sharedWith: isShared ? [...others, userId] : others });
}
