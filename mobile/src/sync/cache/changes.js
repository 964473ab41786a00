// The board and the budget are read whole once. After that the device asks only for what changed.
import { mergeBoard } from '@turnkey/domain/board/merge';
import { mergeBudget } from '@turnkey/domain/budget/merge';
import { keepUnchanged } from '../../utils/keepUnchanged.js';

const TRAIL_LENGTH = 100;

/** By resource, how a copy takes in its changes. */
export const MERGES = { cards: mergeBoard, budget: mergeBudget };

/** By query, the reading of its stored copy. */
export const restorations = new WeakMap();

// By copy, the latest changes that led to it. Each has the mark that it came `after`.
const trails = new WeakMap();

/**
 * The changes that lead from the copy with this `mark` to `data`, if they are still known and took
 * nothing away. What was taken away may no longer be this person's, and must leave the disk too.
 */
export function changesAfter(mark, data) {
  if (mark && mark === data.mark) return [];
  const trail = trails.get(data) ?? [];
  const from = trail.findIndex(({ after }) => after === mark);
  return from < 0 ? undefined : trail.slice(from);
}

/** A query function. `get(params)` asks the server. */
export async function fetchChanges({ client, queryKey }, merge, get) {
  await restorations.get(client.getQueryCache().find({ queryKey }));
  const held = client.getQueryData(queryKey);
  const reply = await get(held?.mark && { since: held.revision, mark: held.mark });
  if (reply.since === undefined) return keepUnchanged(held, reply);
  if (reply.mark === held.mark) return held;

  const data = merge(held, reply);
  if (reply.removed.length > 0 || reply.removedSections?.length > 0) return data;
  const trail = [...(trails.get(held) ?? []), { ...reply, after: held.mark }];
  trails.set(data, trail.slice(-TRAIL_LENGTH));
  return data;
}
