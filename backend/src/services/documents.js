import { renamed } from '@turnkey/domain/documents/files';
import { Refusal } from '@turnkey/domain/errors';
import { may } from '@turnkey/domain/rights';
import { eachRecord } from '../database/largeReads.js';
import { Card } from '../models/Card.js';
import { NEWEST_FIRST } from '../models/define.js';
import { Document } from '../models/Document.js';
import { Notification } from '../models/Notification.js';
import { findRecord } from '../models/watched.js';
import { eraseDocuments, storeDocument, takeDocuments } from './attachments.js';
import { detachFromCard, followDocument } from './cardFiles.js';
import { activeMembers } from './members.js';
import { notify } from './notifications.js';
import { claimFields } from './writes/claims.js';

// A message, a card or a comment may point to a document.
const PARTS_WITH_FILES = ['chat', 'board'];

/** A route's target: a document, with the card that decides who reads it, if it is on one. */
export async function documentTarget(id) {
  const document = await Document.findById(id).lean();
  return document?.cardId
    ? { ...document, card: await findRecord(Card, document.cardId) }
    : document;
}

const readersOf = (project, document) =>
  activeMembers(project).filter((member) => may(member, 'viewDocument', document));

/** Nobody files a document where they could not see it themselves. */
function requireVisibleToAuthor({ viewer }, document) {
  if (may(viewer, 'viewDocument', document)) return;
  throw new Refusal('estimate_needs_budget', { status: 403, field: 'category' });
}

const announce = (write, members, { _id, fileName }) =>
  notify(write, members, { kind: 'new_document', targetId: _id, details: { fileName } });

const withdrawNews = ({ _id, projectId }, stillReading) =>
  Notification.deleteMany({
    projectId,
    kind: 'new_document',
    targetId: _id,
    userId: { $nin: stillReading.map(({ userId }) => userId) },
  });

export async function* eachDocument({ project, viewer }) {
  const listed = { projectId: project._id, inChat: false, cardId: null, keepUntil: null };
  for await (const document of eachRecord(Document, listed, { sort: NEWEST_FIRST })) {
    if (may(viewer, 'viewDocument', document)) yield document;
  }
}

export async function addDocument(write, fields) {
  requireVisibleToAuthor(write, fields);
  const document = await storeDocument(write, fields);
  await announce(write, readersOf(write.project, document), document);
  return document;
}

/** Lists files that were uploaded earlier. One that is listed already stays as it is. */
export async function publishDocuments(write, { documentIds, ...settings }) {
  requireVisibleToAuthor(write, settings);
  const documents = await takeDocuments(write, documentIds, {
    ...settings,
    at: new Date(write.now),
  });
  for (const document of documents.filter(({ isNew }) => isNew)) {
    await announce(write, readersOf(write.project, document), document);
  }
  return documents;
}

export async function editDocument(write, { fileName, ...changes }) {
  const { project, target } = write;
  if (fileName) changes.fileName = renamed(target, fileName);
  const accepted = claimFields(write, target, changes);
  const document = { ...target, ...accepted };
  requireVisibleToAuthor(write, document);
  await Document.updateOne({ _id: target._id }, accepted);

  const readers = readersOf(project, document);
  const newReaders = readers.filter((member) => !may(member, 'viewDocument', target));
  await withdrawNews(document, readers);
  await announce(write, newReaders, document);
  await followDocument(write, document._id, document);
  write.touch(PARTS_WITH_FILES);
  return document;
}

export async function deleteDocument(write) {
  const { _id, card, commentId, keepUntil } = write.target;
  if (keepUntil) return eraseDocuments(write, { _id });
  write.touch(PARTS_WITH_FILES);
  if (card && !commentId) return detachFromCard(write, card, _id);
  await eraseDocuments(write, { _id });
  await withdrawNews(write.target, []);
  return followDocument(write, _id, null);
}
