// A card holds its comments' counts and who has some to read, so that a board is read without them.
import { randomUUID } from 'node:crypto';
import { eachRecord } from '../database/largeReads.js';
import { Card } from '../models/Card.js';
import { Comment } from '../models/Comment.js';
import { insert } from '../models/define.js';
import { findRecord } from '../models/watched.js';
import { eraseDocuments, takeDocuments } from './attachments.js';
import { tellOfComment } from './cardNews.js';
import { activeMembers } from './members.js';
import { retract, settle } from './notifications.js';

const reads = ({ role }, { forClient }) => role !== 'client' || forClient;
const isNewsTo = (member, comment) => comment.authorId !== member.userId && reads(member, comment);

const OLDEST_FIRST = { at: 1, order: 1 };
const BATCH = 100;

const loadThread = (card, fields) =>
  Comment.find({ cardId: card._id }, fields).sort(OLDEST_FIRST).lean();

/** The comments that the viewer reads on the call's card, a few at a time. */
export async function* commentBatches({ viewer, target }) {
  const batch = [];
  for await (const comment of eachRecord(Comment, { cardId: target._id }, { sort: OLDEST_FIRST })) {
    if (reads(viewer, comment)) batch.push(comment);
    if (batch.length === BATCH) yield batch.splice(0);
  }
  yield batch;
}

/** A route's target for a comment, with its `card`. On a draft it is as hidden as the draft. */
export async function commentTarget(id) {
  const comment = await Comment.findById(id).lean();
  const card = comment && (await findRecord(Card, comment.cardId));
  return card && { ...comment, card, status: card.status, createdBy: card.createdBy };
}

const counting = ({ forClient }, by) => ({
  $inc: { commentCount: by, clientCommentCount: forClient ? by : 0 },
});

/** The card's `firstUnread` once those `members` who had not got past a comment have done so. */
async function unreadPast(card, members, commentId) {
  const firstUnread = { ...card.firstUnread };
  const thread = await loadThread(card, 'authorId forClient');
  const placeOf = (id) => thread.findIndex(({ _id }) => _id === id);
  const passed = commentId ? placeOf(commentId) : thread.length;
  const isBehind = ({ userId }) => userId in firstUnread && placeOf(firstUnread[userId]) <= passed;
  for (const member of members.filter(isBehind)) {
    const next = thread.slice(passed + 1).find((comment) => isNewsTo(member, comment));
    if (next) firstUnread[member.userId] = next._id;
    else delete firstUnread[member.userId];
  }
  return firstUnread;
}

export async function addComment(
  write,
  { id = randomUUID(), text, documentIds = [], forClient: isAddressedToClient },
) {
  const { project, viewer, target: card, now } = write;
  const forClient = isAddressedToClient || viewer.role === 'client';
  const place = { cardId: card._id, commentId: id, clientVisible: forClient };
  const documents = await takeDocuments(write, documentIds, place);
  const comment = await insert(Comment, {
    _id: id,
    projectId: project._id,
    cardId: card._id,
    authorId: viewer.userId,
    text,
    documentIds: documents.map(({ _id }) => _id),
    forClient,
    at: now,
  });

  const marks = activeMembers(project)
    .filter((member) => isNewsTo(member, comment))
    .map(({ userId }) => [userId, id]);
  const firstUnread = { ...Object.fromEntries(marks), ...card.firstUnread };
  await Card.updateOne({ _id: card._id }, { firstUnread, ...counting(comment, 1) });
  await tellOfComment(write, comment);
  return comment;
}

export async function deleteComment(write) {
  const { _id: id, card } = write.target;
  const waiting = activeMembers(write.project).filter(
    ({ userId }) => card.firstUnread?.[userId] === id,
  );
  const firstUnread = await unreadPast(card, waiting, id);
  await Card.updateOne({ _id: card._id }, { firstUnread, ...counting(write.target, -1) });
  await Comment.deleteOne({ _id: id });
  await eraseDocuments(write, { cardId: card._id, commentId: id });
  await retract(write, { targetId: card._id, sourceId: id });
}

/** The caller has read up to the comment `lastId`, or without it all. Resolves to whether more is left. */
export async function markCommentsRead(write, lastId) {
  const { viewer, userId, target: card } = write;
  const firstUnread = await unreadPast(card, [viewer], lastId);
  await Card.updateOne({ _id: card._id }, { firstUnread });
  if (firstUnread[userId]) return true;
  await settle(write, { kind: 'comment', targetId: card._id, userId, readAt: null });
  return false;
}
