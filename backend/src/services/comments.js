import { Card } from '../models/Card.js';
import { Comment } from '../models/Comment.js';
import { insert } from '../models/define.js';

export const loadComments = ({ viewer, target }) =>
  Comment.find({ cardId: target._id, ...(viewer.role === 'client' && { forClient: true }) })
    .sort({ at: 1, order: 1 })
    .lean();

export async function addComment({ project, viewer, target, now }, { id, text, forClient }) {
  await Card.updateOne({ _id: target._id }, { $inc: { commentCount: 1 } });
  return insert(Comment, {
    _id: id,
    projectId: project._id,
    cardId: target._id,
    authorId: viewer.userId,
    text,
    forClient: forClient || viewer.role === 'client',
    at: now,
  });
}
