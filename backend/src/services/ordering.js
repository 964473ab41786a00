import { Refusal } from '@turnkey/domain/errors';
import { findRecord } from '../models/watched.js';

const STEP = 1024;
// Far above a float's precision at any position that a list reaches.
const MIN_GAP = 1 / 1024;

const positionsOf = (Model, filter, direction, limit) =>
  Model.find(filter, { position: 1 }).sort({ position: direction }).limit(limit).lean();

/** The positions of the record to follow and of the next among `others`, if it is still in the list. */
async function gapAfter(Model, list, others, afterId) {
  const anchor = await findRecord(Model, afterId);
  if (anchor && anchor.projectId !== list.projectId) {
    throw new Refusal('other_project', { field: 'afterId' });
  }
  const isInList = anchor && Object.entries(list).every(([key, value]) => anchor[key] === value);
  if (!isInList) return undefined;
  const [next] = await positionsOf(Model, { ...others, position: { $gt: anchor.position } }, 1, 1);
  return { low: anchor.position, high: next?.position };
}

/** Spreads out as few of the records after `low` as it takes, and returns the position freed. */
async function makeRoom(Model, following, low, reach = 8) {
  const crowd = await positionsOf(Model, following, 1, reach + 1);
  const gap = crowd.length > reach ? (crowd.pop().position - low) / (reach + 2) : STEP;
  if (gap < 1) return makeRoom(Model, following, low, reach * 4);
  await Model.bulkWrite(
    crowd.map(({ _id }, index) => ({
      updateOne: { filter: { _id }, update: { position: low + gap * (index + 2) } },
    })),
  );
  return low + gap;
}

/**
 * The `position` that puts record `id` after `afterId` in a list: first for `null`, last when it is
 * left out or has gone. `list` is the fields that its records share, `projectId` among them.
 */
export async function positionAfter(Model, list, { id, afterId }) {
  const others = { ...list, _id: { $ne: id } };
  const gap = afterId && (await gapAfter(Model, list, others, afterId));

  if (!gap) {
    const outward = afterId === null ? -1 : 1;
    const [edge] = await positionsOf(Model, others, -outward, 1);
    return (edge?.position ?? 0) + outward * STEP;
  }

  const { low, high } = gap;
  if (high === undefined) return low + STEP;
  if (high - low > MIN_GAP) return (low + high) / 2;
  return makeRoom(Model, { ...others, position: { $gt: low } }, low);
}

/** Positions for `count` records added, in order, from the position `first` at a list's end. */
export const positionsFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => first + index * STEP);
