import { changedFields } from '../edits/builders.js';
import { isUnfinished, latestPhase } from './describe.js';
import { whyNotRearrange } from './stageRules.js';

/**
 * The lists of an `editPlan`, from the stages that were `seen` to the `rows` that were left:
 * `{ id, name, durationDays, wasMoved }`, in their new order.
 */
export function planChanges(seen, rows) {
  const seenById = new Map(seen.map((stage) => [stage.id, stage]));
  const isNew = ({ id }) => !seenById.has(id);
  const left = new Set(rows.map(({ id }) => id));
  const kept = rows.filter((row) => !isNew(row));
  const isReordered = seen
    .filter(({ id }) => left.has(id))
    .some(({ id }, index) => id !== kept[index].id);

  return {
    removed: seen.map(({ id }) => id).filter((id) => !left.has(id)),
    changed: kept
      .map(({ id, name, durationDays }) => ({
        id,
        ...changedFields(seenById.get(id), { name, durationDays }),
      }))
      .filter((fields) => Object.keys(fields).length > 1),
    added: rows.filter(isNew).map(({ id, name, durationDays }) => ({ id, name, durationDays })),
    moved: rows.flatMap((row, index) =>
      isNew(row) || (row.wasMoved && isReordered)
        ? { id: row.id, afterId: rows[index - 1]?.id ?? null }
        : [],
    ),
    order: [...left],
  };
}

/** The changes that can still be made, now that others have left these `stages` unfinished. */
export function stillPossible({ removed, changed, added, moved, ...rest }, stages) {
  const idsOf = (list) => new Set(list.map(({ id }) => id));
  const unfinished = idsOf(stages);
  const movable = idsOf([...stages.filter((stage) => !whyNotRearrange(stage)), ...added]);
  return {
    ...rest,
    removed: removed.filter((id) => movable.has(id)),
    changed: changed.filter(({ id }) => unfinished.has(id)),
    added,
    moved: moved.filter(({ id }) => movable.has(id)),
  };
}

export const countChanges = ({ removed, changed, added, moved }) =>
  removed.length + changed.length + added.length + moved.length;

/** What the plan's editor holds: the unfinished stages of the current phase. */
export function openPlanOf(schedule, projectId) {
  const { kind, stages } = latestPhase(schedule);
  return { id: projectId, phase: kind, stages: stages.filter(isUnfinished) };
}
