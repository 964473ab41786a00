import { Notification } from '../models/Notification.js';

/** The kinds of row whose target is a card. */
export const CARD_KINDS = ['decision_needed', 'payment_needed', 'decision_made', 'comment'];

/** Adds a row to each member's feed, in the transaction of its cause. Its author gets none. */
export async function notify(write, members, { kind, targetId, details }) {
  const { project, userId, now } = write;
  const rows = members
    .filter((member) => member.userId !== userId)
    .map((member) => ({
      userId: member.userId,
      projectId: project._id,
      authorId: userId,
      kind,
      targetId,
      details,
      at: now,
    }));
  if (rows.length === 0) return;
  await Notification.insertMany(rows);
  write.hint(
    rows.map((row) => row.userId),
    ['notifications'],
  );
}
