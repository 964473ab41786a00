import { Refusal } from '@turnkey/domain/errors';
import { phaseKindOf } from '@turnkey/domain/phases';
import { may } from '@turnkey/domain/rights';
import { insert, NEWEST_FIRST } from '../models/define.js';
import { Document } from '../models/Document.js';
import { Notification } from '../models/Notification.js';
import { discardFile, keepFile, releaseFile } from './files.js';
import { activeMembers } from './members.js';
import { notify } from './notifications.js';
import { claimFields } from './writes/claims.js';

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

export async function loadDocuments({ project, viewer }) {
  const documents = await Document.find({ projectId: project._id, inChat: false })
    .sort(NEWEST_FIRST)
    .batchSize(10_000)
    .lean();
  return documents.filter((document) => may(viewer, 'viewDocument', document));
}

async function storeDocument({ project, userId, now, storageKey }, { id, file, ...settings }) {
  await keepFile(storageKey);
  return insert(Document, {
    _id: id,
    projectId: project._id,
    phaseKind: phaseKindOf(project),
    ...settings,
    ...file,
    storageKey,
    uploadedBy: userId,
    at: now,
  });
}

export async function addDocument(write, fields) {
  requireVisibleToAuthor(write, fields);
  const document = await storeDocument(write, { ...fields, inChat: false });
  await announce(write, readersOf(write.project, document), document);
  return document;
}

export const addAttachment = (write, fields) =>
  storeDocument(write, { ...fields, inChat: true, category: 'other', clientVisible: true });

export async function editDocument(write, changes) {
  const { project, target } = write;
  const accepted = claimFields(write, target, changes);
  const document = { ...target, ...accepted };
  requireVisibleToAuthor(write, document);
  await Document.updateOne({ _id: target._id }, accepted);

  const readers = readersOf(project, document);
  const newReaders = readers.filter((member) => !may(member, 'viewDocument', target));
  await withdrawNews(document, readers);
  await announce(write, newReaders, document);
  // A message may point to it.
  write.touch(['chat']);
  return document;
}

export async function deleteDocument({ target, touch, afterCommit }) {
  await Document.deleteOne({ _id: target._id });
  await withdrawNews(target, []);
  await releaseFile(target.storageKey);
  afterCommit(() => discardFile(target.storageKey));
  touch(['chat']);
}
