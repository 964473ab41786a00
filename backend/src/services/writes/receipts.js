import { DAY_MS } from '@turnkey/domain/dates';
import { notFound, Refusal } from '@turnkey/domain/errors';
import { purgeIn } from '../../models/define.js';
import { Receipt } from '../../models/Receipt.js';
import { loadProject } from '../access.js';
import { accessKeyOf, viewerOf } from '../members.js';
import { digestOf, restoreReply, shortenReply } from './keptReply.js';

// Longer than a device can stay signed in without reaching the server.
const RECEIPT_LIFE_MS = 120 * DAY_MS;

const receiptIdOf = ({ userId, idempotencyKey }) => `${userId}:${idempotencyKey}`;

const fingerprintOf = (route, { params, rawBody }) =>
  digestOf(JSON.stringify([route.method, route.path, params, rawBody]));

export function receiptOf(route, write, { record, json, revision }) {
  // As the write left them: it may have passed the project on, or deleted it.
  const viewer = write.project && viewerOf(write.project, write.userId);
  return {
    _id: receiptIdOf(write),
    userId: write.userId,
    projectId: viewer && write.project._id,
    access: viewer && accessKeyOf(viewer),
    fingerprint: fingerprintOf(route, write),
    recordId: record.id,
    superseded: record.superseded,
    phone: record.phone,
    json: shortenReply(json),
    revision,
    purgeAt: purgeIn(RECEIPT_LIFE_MS),
  };
}

export const hasReceipt = async (call) =>
  Boolean(call.idempotencyKey && (await Receipt.exists({ _id: receiptIdOf(call) })));

/** The first result of the write that this call repeats, or null if it repeats none. */
export async function firstResultOf(route, call) {
  const receipt = await Receipt.findById(receiptIdOf(call)).lean();
  if (!receipt) return null;
  if (receipt.fingerprint !== fingerprintOf(route, call)) throw new Refusal('key_reused');

  let { json } = receipt;
  if (receipt.projectId) {
    const project = await loadProject(receipt.projectId);
    const viewer = project && viewerOf(project, call.userId);
    if (!viewer) throw notFound();
    // The reply was made for other rights, and may hold what is no longer theirs to see.
    if (accessKeyOf(viewer) !== receipt.access) json = null;
  }
  const { recordId: id, superseded, revision } = receipt;
  json ??= JSON.stringify({ id, superseded: superseded ?? undefined });
  const target = await route.target?.(call.params.id);
  return { json: restoreReply(json, [call.rawBody, target]), revision };
}

/**
 * Drops the stored replies that may name a user: those that hold their id in one of their
 * `projects`, and those to an invite of their phone. A repeat then gets only the record's id and
 * the names of the fields that lost.
 */
export async function forgetRepliesAbout({ _id, phone }, projects) {
  const forget = { $unset: { json: 1, phone: 1 } };
  const projectId = { $in: projects.map((project) => project._id) };
  await Receipt.updateMany({ projectId, json: { $regex: _id } }, forget);
  await Receipt.updateMany({ phone }, forget);
}
