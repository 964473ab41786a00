import { addComment, loadComments } from '../services/comments.js';
import { nameOf } from '../services/members.js';

const presentComment = (project, { _id, cardId, authorId, text, forClient, at }) => ({
  id: _id,
  cardId,
  authorId,
  authorName: nameOf(project, authorId),
  text,
  forClient,
  at,
});

export const list = async (call) => ({
  comments: (await loadComments(call)).map((comment) => presentComment(call.project, comment)),
  cardId: call.target._id,
  revision: call.project.revisions.board,
});

export const create = async (write) =>
  presentComment(write.project, await addComment(write, write.body));
