import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { NEWEST_FIRST } from '../models/define.js';
import { Notification } from '../models/Notification.js';

/** The kinds of row that ask a client for an answer. */
export const ASKING_KINDS = ['decision_needed', 'payment_needed'];

/** The kinds of row whose target is a card. */
export const CARD_KINDS = [
  ...ASKING_KINDS,
  'decision_made',
  'comment',
  'card_assigned',
  'card_shared',
  'card_done',
];

/** The rows that a feed shows: those that no later row of their run stands for. */
export const UNFOLDED = { isFolded: { $ne: true } };

const RUN_GAP_MS = 30 * MINUTE_MS;

const idsOf = (rows) => ({ _id: { $in: rows.map(({ _id }) => _id) } });

function hintReaders(write, rows) {
  write.hint([...new Set(rows.map(({ userId }) => userId))], ['notifications']);
}

/** `rows` as the latest of their readers' runs. A run ends when it is read, or after a pause. */
async function joinRuns(rows, key) {
  const [{ projectId, kind, authorId, at }] = rows;
  const earlier = await Notification.find({
    userId: { $in: rows.map(({ userId }) => userId) },
    readAt: null,
    ...UNFOLDED,
    at: { $gte: at - RUN_GAP_MS },
    projectId,
    kind,
    authorId,
    'run.key': key,
  }).lean();
  if (earlier.length > 0) await Notification.updateMany(idsOf(earlier), { isFolded: true });
  return rows.map((row) => {
    const last = earlier.find(({ userId }) => userId === row.userId);
    return { ...row, run: last?.run ?? { id: randomUUID(), key }, count: (last?.count ?? 0) + 1 };
  });
}

/**
 * Adds a row to each member's feed, in the transaction of its cause. Its author gets none. One
 * person's rows of a kind that follow each other under the same `run` key show as one.
 */
export async function notify(write, members, { run, ...event }) {
  const { project, userId: authorId, now } = write;
  const rows = members
    .filter(({ userId }) => userId !== authorId)
    .map(({ userId }) => ({ ...event, userId, projectId: project._id, authorId, at: now }));
  if (rows.length === 0) return;
  await Notification.insertMany(run ? await joinRuns(rows, run) : rows);
  hintReaders(write, rows);
}

/** Has the latest row that is left of a run stand for it. */
async function recount(runId) {
  const run = { 'run.id': runId };
  const count = await Notification.countDocuments(run);
  await Notification.findOneAndUpdate(run, { count, isFolded: false }).sort(NEWEST_FIRST);
}

const findInProject = ({ project }, filter) =>
  Notification.find({ ...filter, projectId: project._id }, 'userId run').lean();

/** Removes the project's rows that match `filter`, as what they tell is no longer so. */
export async function retract(write, filter) {
  const rows = await findInProject(write, filter);
  if (rows.length === 0) return;
  await Notification.deleteMany(idsOf(rows));
  for (const runId of new Set(rows.flatMap(({ run }) => run?.id ?? []))) await recount(runId);
  hintReaders(write, rows);
}

/** Marks the project's rows that match `filter` as read, as they have been dealt with elsewhere. */
export async function settle(write, filter, changes) {
  const rows = await findInProject(write, filter);
  if (rows.length === 0) return;
  await Notification.updateMany({ ...idsOf(rows), readAt: null }, { readAt: write.now });
  if (changes) await Notification.updateMany(idsOf(rows), changes);
  hintReaders(write, rows);
}
