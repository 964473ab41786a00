// A file reaches people in two steps: it is uploaded, and then a message, comment or other edit
// names it. So an upload that its sender gives up is never seen, however far it had got.
import { DAY_MS } from '@turnkey/domain/dates';
import { isListed } from '@turnkey/domain/documents/files';
import { forbidden, notFound } from '@turnkey/domain/errors';
import { phaseKindOf } from '@turnkey/domain/phases';
import { may } from '@turnkey/domain/rights';
import { insert } from '../models/define.js';
import { Document } from '../models/Document.js';
import { requireQuota } from './fileRoom.js';
import { discardFile, keepFile, releaseFiles } from './files.js';

// The signal may go between two files of one message, and stay away for a holiday.
const UNNAMED_LIFE_MS = 30 * DAY_MS;

/** Makes a document of the file that the call brought. */
export async function storeDocument(write, { id, file, ...settings }) {
  const { project, userId, now, storageKey } = write;
  const stored = { ...file, ...(await keepFile(storageKey)) };
  await requireQuota(write, stored.sizeBytes);
  return insert(Document, {
    _id: id,
    projectId: project._id,
    phaseKind: phaseKindOf(project),
    inChat: false,
    category: 'other',
    clientVisible: false,
    ...settings,
    ...stored,
    storageKey,
    uploadedBy: userId,
    at: now,
  });
}

/** The first step. `place` is `{ inChat: true }`, `{ cardId }`, or nothing for Documents. */
export const storeUpload = (write, place) =>
  storeDocument(write, { ...write.body, ...place, keepUntil: write.now + UNNAMED_LIFE_MS });

async function findDocuments({ project }, ids) {
  const filter = { _id: { $in: ids }, projectId: project._id };
  const found = ids.length > 0 ? await Document.find(filter).lean() : [];
  return new Map(found.map((document) => [document._id, document]));
}

/**
 * The second step. Resolves to the documents that `ids` name, in order: the caller's uploads for
 * `place`, which take `fields` and are marked `isNew`, and listed documents that the caller may read.
 */
export async function takeDocuments(write, ids, { inChat = false, cardId, ...fields } = {}) {
  const found = await findDocuments(write, ids);
  const taken = [];
  for (const id of new Set(ids)) {
    const document = found.get(id);
    if (!document || document.keepUntil < write.now) throw notFound();
    const isForPlace = document.inChat === inChat && document.cardId === cardId;
    const isFree = isListed(document) || (isForPlace && (inChat || document.keepUntil));
    if (!isFree || !may(write.viewer, 'viewDocument', document)) throw forbidden();

    const { keepUntil, ...kept } = document;
    if (keepUntil) await Document.updateOne({ _id: id }, { ...fields, $unset: { keepUntil: 1 } });
    taken.push(keepUntil ? { ...kept, ...fields, isNew: true } : kept);
  }
  return taken;
}

/** For each list of ids, the documents that the viewer may read. `card` is the one that they are on. */
export async function loadReadable(call, lists, card) {
  const found = await findDocuments(call, lists.flat());
  const isReadable = (one) => one && may(call.viewer, 'viewDocument', { ...one, card });
  return lists.map((ids) => ids.map((id) => found.get(id)).filter(isReadable));
}

/** Deletes the project's documents that match `filter`, and after the commit their bytes. */
export async function eraseDocuments({ project, afterCommit }, filter) {
  const inProject = { ...filter, projectId: project._id };
  const storageKeys = await Document.distinct('storageKey', inProject);
  if (storageKeys.length === 0) return;
  await Document.deleteMany(inProject);
  await releaseFiles(storageKeys);
  afterCommit(async () => {
    for (const storageKey of storageKeys) await discardFile(storageKey);
  });
}
