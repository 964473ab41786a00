// A card holds a description of each of its files, so that a board is read without its documents.
import { joinAttachments, withoutAttachment } from '@turnkey/domain/documents/attachments';
import { isListed, isPicture } from '@turnkey/domain/documents/files';
import { notFound } from '@turnkey/domain/errors';
import { attachmentsSeenBy } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { eraseDocuments } from './attachments.js';
import { saveCard } from './cards.js';

/** One from Documents brings along what decides who may see it. */
function attachmentOf(document) {
  const { _id: id, fileName, contentType, sizeBytes, width, height } = document;
  const { cardId, category, clientVisible } = document;
  return {
    id,
    fileName,
    contentType,
    sizeBytes,
    isPicture: isPicture(document),
    ...(width && { width, height }),
    ...(isListed(document) ? { category, clientVisible } : { cardId }),
  };
}

const holds = ({ attachments }, id) => attachments?.some((file) => file.id === id);

const shownToClients = (holder) =>
  attachmentsSeenBy({ role: 'client' }, holder)
    .map(({ id }) => id)
    .join();

/** A decision is on the files too, so a change that clients can see makes a new version. */
function saveFiles(write, card, changes) {
  const version = card.version + Number(shownToClients(changes) !== shownToClients(card));
  return saveCard({ ...write, target: card }, { ...changes, version });
}

export const attachToCard = (write, documents) =>
  saveFiles(write, write.target, {
    attachments: joinAttachments(write.target, documents.map(attachmentOf)),
  });

/** The card's own file is erased, unless a client has decided on it. */
export async function detachFromCard(write, card, id) {
  if (!holds({ attachments: attachmentsSeenBy(write.viewer, card) }, id)) throw notFound();
  if (!card.decisions.some((decision) => holds(decision, id))) {
    await eraseDocuments(write, { _id: id, cardId: card._id });
  }
  return saveFiles(write, card, { attachments: withoutAttachment(card, id) });
}

/** Brings the cards that hold a document up to date with it; `document` is null once it is deleted. */
export async function followDocument(write, id, document) {
  const cards = await Card.find({
    projectId: write.project._id,
    $or: [{ 'attachments.id': id }, { 'decisions.attachments.id': id }],
  }).lean();
  const filesOf = ({ attachments = [] }) =>
    attachments
      .map((file) => (file.id === id ? document && attachmentOf(document) : file))
      .filter(Boolean);
  for (const card of cards) {
    const decisions = card.decisions.map((each) => ({ ...each, attachments: filesOf(each) }));
    await saveFiles(write, card, { attachments: filesOf(card), decisions });
  }
}
