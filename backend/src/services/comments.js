import { randomUUID } from 'node:crypto';
import { cardAsSeenBy } from '@turnkey/domain/board/cards';
import { seesCard } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { Comment } from '../models/Comment.js';
import { insert } from '../models/define.js';
import { takeDocuments } from './attachments.js';
import { inChargeOf } from './cards.js';
import { activeClients } from './members.js';
import { notify } from './notifications.js';

export const loadComments = ({ viewer, target }) =>
  Comment.find({ cardId: target._id, ...(viewer.role === 'client' && { forClient: true }) })
    .sort({ at: 1, order: 1 })
    .lean();

/** Tells the other side, under the title that they know: a client's may be an earlier one. */
async function announce(write) {
  const { project, viewer, target: card } = write;
  const readers =
    viewer.role === 'client'
      ? inChargeOf(project, card)
      : activeClients(project).filter((client) => seesCard(client, card));
  if (readers.length === 0) return;
  const { title } = cardAsSeenBy(readers[0], card);
  await notify(write, readers, { kind: 'comment', targetId: card._id, details: { title } });
}

export async function addComment(
  write,
  { id = randomUUID(), text, documentIds = [], forClient: isAddressedToClient },
) {
  const { project, viewer, target, now } = write;
  const forClient = isAddressedToClient || viewer.role === 'client';
  const place = { cardId: target._id, commentId: id, clientVisible: forClient };
  const documents = await takeDocuments(write, documentIds, place);
  if (forClient) await announce(write);
  await Card.updateOne({ _id: target._id }, { $inc: { commentCount: 1 } });
  return insert(Comment, {
    _id: id,
    projectId: project._id,
    cardId: target._id,
    authorId: viewer.userId,
    text,
    documentIds: documents.map(({ _id }) => _id),
    forClient,
    at: now,
  });
}
