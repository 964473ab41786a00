import { loadReadable } from '../services/attachments.js';
import {
  addComment,
  commentBatches,
  deleteComment,
  markCommentsRead,
} from '../services/comments.js';
import { nameOf, viewerOf } from '../services/members.js';
import { presentFiles } from './documents.js';
import { streamedReply } from './jsonPieces.js';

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

async function* thread(call) {
  for await (const batch of commentBatches(call)) yield* await presentComments(call, batch);
}

export const list = (call) =>
  streamedReply(
    { comments: thread(call) },
    { cardId: call.target._id, revision: call.project.revisions.board },
  );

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
