import { loadReadable } from '../services/attachments.js';
import { addComment, deleteComment, loadComments, markCommentsRead } from '../services/comments.js';
import { nameOf, viewerOf } from '../services/members.js';
import { presentFiles } from './documents.js';

async function presentComments(call, comments) {
  const { project, target: card } = call;
  const ids = comments.map(({ documentIds = [] }) => documentIds);
  const readable = await loadReadable(call, ids, card);
  return comments.map(({ _id, cardId, authorId, text, forClient, at }, index) => ({
    id: _id,
    cardId,
    authorId,
    authorName: nameOf(project, authorId),
    text,
    ...presentFiles(project, readable[index], ids[index]),
    forClient,
    isFromClient: viewerOf(project, authorId)?.role === 'client',
    at,
  }));
}

export const list = async (call) => ({
  comments: await presentComments(call, await loadComments(call)),
  cardId: call.target._id,
  revision: call.project.revisions.board,
});

export const create = async (write) =>
  (await presentComments(write, [await addComment(write, write.body)]))[0];

export async function remove(write) {
  await deleteComment(write);
  return { id: write.target._id };
}

export const read = async (write) => ({
  id: write.target._id,
  hasUnreadComments: await markCommentsRead(write, write.body.lastId),
});
