import { forbidden, notFound } from '@turnkey/domain/errors';
import { phaseKindOf } from '@turnkey/domain/phases';
import { may } from '@turnkey/domain/rights';
import { insert } from '../models/define.js';
import { Document } from '../models/Document.js';
import { Message } from '../models/Message.js';
import { Notification } from '../models/Notification.js';
import { activeMembers } from './members.js';
import { notify } from './notifications.js';
import { pageOf } from './paging.js';

/** A page of the thread, and by id those of its documents that the viewer may read. */
export async function loadMessages({ project, viewer, query }) {
  const { records, hasMore } = await pageOf(Message, { projectId: project._id }, query.before);
  const ids = records.map(({ documentId }) => documentId).filter(Boolean);
  const filter = { _id: { $in: ids }, projectId: project._id };
  const found = ids.length > 0 ? await Document.find(filter).lean() : [];
  const readable = found.filter((document) => may(viewer, 'viewDocument', document));
  return { messages: records, hasMore, documents: new Map(readable.map((one) => [one._id, one])) };
}

async function attachedDocument({ project, viewer }, documentId) {
  const document = await Document.findOne({ _id: documentId, projectId: project._id }).lean();
  if (!document) throw notFound();
  if (!may(viewer, 'viewDocument', document)) throw forbidden();
  return document;
}

/** A reader's feed holds one unread row for the chat: that of its latest message. */
async function announce(write, message) {
  const readers = activeMembers(write.project).filter(
    (member) => member.userId !== write.userId && may(member, 'viewChat'),
  );
  if (readers.length === 0) return;
  await Notification.deleteMany({
    projectId: message.projectId,
    kind: 'message',
    readAt: null,
    userId: { $in: readers.map(({ userId }) => userId) },
  });
  await notify(write, readers, { kind: 'message', targetId: message._id, details: {} });
}

export const countMessages = ({ project }) => Message.countDocuments({ projectId: project._id });

export async function addMessage(write, { id, text, documentId }) {
  const { project, userId, now } = write;
  const document = documentId && (await attachedDocument(write, documentId));
  const message = await insert(Message, {
    _id: id,
    projectId: project._id,
    phaseKind: phaseKindOf(project),
    authorId: userId,
    text,
    documentId,
    at: now,
  });
  await announce(write, message);
  return { message, document };
}
