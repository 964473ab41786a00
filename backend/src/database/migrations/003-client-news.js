import { Card } from '../../models/Card.js';
import { Comment } from '../../models/Comment.js';
import { Notification } from '../../models/Notification.js';

const ASKING = { kind: { $in: ['decision_needed', 'payment_needed'] } };

async function countClientComments() {
  const counts = await Comment.aggregate([
    { $match: { forClient: true } },
    { $group: { _id: '$cardId', clientCommentCount: { $sum: 1 } } },
  ]);
  await Card.bulkWrite(
    counts.map(({ _id, ...update }) => ({ updateOne: { filter: { _id }, update } })),
  );
}

function outcomeSince(at, { type, column, decisions }) {
  if (decisions.some((decision) => decision.at >= at)) return 'answered';
  return column === 'waiting_client' && type !== 'task' ? null : 'withdrawn';
}

async function stopAsking() {
  const changes = [];
  for (const projectId of await Notification.distinct('projectId', ASKING)) {
    const rows = await Notification.find({ projectId, ...ASKING }).lean();
    const asked = { _id: { $in: rows.map(({ targetId }) => targetId) } };
    const cards = await Card.find(asked, 'type column decisions.at').lean();
    const cardsById = new Map(cards.map((card) => [card._id, card]));
    for (const { _id, targetId, at, readAt } of rows) {
      const outcome = cardsById.has(targetId) && outcomeSince(at, cardsById.get(targetId));
      const update = { 'details.outcome': outcome, readAt: readAt ?? at };
      if (outcome) changes.push({ updateOne: { filter: { _id }, update } });
    }
  }
  await Notification.bulkWrite(changes);
}

/** A card counts the comments that clients read, and a row asks only while its request waits. */
export async function up() {
  await countClientComments();
  await stopAsking();
}
