import { phaseKindOf } from '@turnkey/domain/phases';
import { may } from '@turnkey/domain/rights';
import { insert, NEWEST_FIRST } from '../models/define.js';
import { Message } from '../models/Message.js';
import { Notification } from '../models/Notification.js';
import { eraseDocuments, loadReadable, takeDocuments } from './attachments.js';
import { activeMembers } from './members.js';
import { notify } from './notifications.js';
import { pageOf } from './paging.js';

export const documentIdsOf = ({ documentId, documentIds }) =>
  documentIds ?? (documentId ? [documentId] : []);

/** A page of the thread: each message with those of its documents that the viewer may read. */
export async function loadMessages(call) {
  const { records, hasMore } = await pageOf(
    Message,
    { projectId: call.project._id },
    call.query.before,
  );
  const readable = await loadReadable(call, records.map(documentIdsOf));
  return {
    rows: records.map((message, index) => ({ message, documents: readable[index] })),
    hasMore,
  };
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

export async function addMessage(write, { id, text, documentId, documentIds = [] }) {
  const { project, userId, now } = write;
  const named = documentId ? [documentId, ...documentIds] : documentIds;
  const documents = await takeDocuments(write, named, { inChat: true });
  const message = await insert(Message, {
    _id: id,
    projectId: project._id,
    phaseKind: phaseKindOf(project),
    authorId: userId,
    text,
    documentId: named[0],
    documentIds: documents.map(({ _id }) => _id),
    at: now,
  });
  await announce(write, message);
  return { message, documents };
}

/** A deleted message's row stood for earlier ones too, so it passes to the latest that has none. */
async function passNewsBack(write, { _id, projectId }) {
  const rowsAbout = (targetId) => ({ projectId, kind: 'message', targetId });
  for (const { _id: rowId, userId } of await Notification.find(rowsAbout(_id)).lean()) {
    const last = await Message.findOne({ projectId, authorId: { $ne: userId } })
      .sort(NEWEST_FIRST)
      .lean();
    if (last && !(await Notification.exists({ ...rowsAbout(last._id), userId }))) {
      const { _id: targetId, authorId, at } = last;
      await Notification.updateOne({ _id: rowId }, { targetId, authorId, at });
    } else {
      await Notification.deleteOne({ _id: rowId });
    }
    write.hint([userId], ['notifications']);
  }
}

/** Its files go with it, but not a document of the project, nor a file that another message has. */
export async function deleteMessage(write) {
  const { _id, projectId } = write.target;
  await Message.deleteOne({ _id });
  await passNewsBack(write, write.target);

  const own = { $in: documentIdsOf(write.target) };
  if (own.$in.length === 0) return;
  const others = await Message.find({
    projectId,
    $or: [{ documentId: own }, { documentIds: own }],
  }).lean();
  await eraseDocuments(write, {
    _id: { ...own, $nin: others.flatMap(documentIdsOf) },
    inChat: true,
  });
}
