// Edits of a phase's stages, judged against what others have set meanwhile.
import { randomUUID } from 'node:crypto';
import { conflict, Refusal } from '@turnkey/domain/errors';
import { findStage, stagesOf } from '@turnkey/domain/schedule/describe';
import { Schedule } from '../models/Schedule.js';
import { applyEdit, loadSchedule } from './schedule.js';
import { claimFields, claimPlace } from './writes/claims.js';
import { claimOneOfSeveral } from './writes/conflicts.js';

const isElsewhere = (ids, write) =>
  Schedule.exists({
    'phases.stages.id': { $in: ids.filter(Boolean) },
    _id: { $ne: write.project._id },
  });

async function withIds(write, given) {
  const stages = given.map((stage) => ({ id: randomUUID(), ...stage }));
  const ids = stages.map(({ id }) => id);
  if (await isElsewhere(ids, write)) throw conflict('id_taken');
  return stages;
}

export async function addStages(write, { stages: given, reason }) {
  const stages = await withIds(write, given);
  const { schedule } = await applyEdit(write, 'addStages', { stages, reason });
  return stagesOf(schedule).slice(-stages.length);
}

export async function editStage(write, { reason, ...fields }) {
  const stageId = write.target.id;
  const { editedAt, editedBy, ...accepted } = claimFields(write, write.target, fields, { reason });
  const claims = { [stageId]: { editedAt, editedBy } };
  return applyEdit(write, 'editStage', { ...accepted, reason, stageId }, { claims });
}

export async function moveStage(write, { afterId }) {
  if (await isElsewhere([afterId], write)) throw new Refusal('other_project', { field: 'afterId' });
  const { project, target, now } = write;
  const { takesPlace, accepted } = claimPlace(write, target, afterId);
  if (!takesPlace) return { schedule: await loadSchedule(project, now) };
  const input = { stageId: target.id, afterId };
  return applyEdit(write, 'moveStage', input, { claims: { [target.id]: accepted } });
}

/** Each value and place competes as it would in an edit of its stage alone. */
export async function editPlan(write, { id: changeId, changed, moved, ...plan }) {
  const { removed, reason } = plan;
  const added = await withIds(write, plan.added);
  const named = [...changed, ...moved].flatMap(({ id, afterId }) => [id, afterId]);
  if (await isElsewhere([...removed, ...named], write)) throw new Refusal('other_project');

  const schedule = await loadSchedule(write.project, write.now);
  const claims = {};
  const stageAt = (id) => findStage(schedule, id) && { ...findStage(schedule, id), ...claims[id] };
  const input = { ...plan, added, changed: [], moved: [] };

  for (const { id, ...fields } of changed) {
    const stage = stageAt(id);
    if (!stage) throw conflict('plan_outdated');
    const edit = { kind: 'editStage', part: 'schedule', alongWith: reason && { reason } };
    const claim = (one) => claimFields(one, stage, fields, { reason });
    const { editedAt, editedBy, ...accepted } = await claimOneOfSeveral(write, edit, stage, claim);
    claims[id] = { editedAt, editedBy };
    input.changed.push({ id, ...accepted });
  }
  for (const { id, afterId } of moved) {
    const stage = stageAt(id);
    if (stage) {
      const edit = { kind: 'moveStage', part: 'schedule', alongWith: { afterId } };
      const claim = (one) => claimPlace(one, stage, afterId);
      const { takesPlace, accepted } = await claimOneOfSeveral(write, edit, stage, claim);
      if (!takesPlace) continue;
      claims[id] = accepted;
    }
    input.moved.push({ id, afterId });
  }
  return applyEdit(write, 'editPlan', input, { claims, changeId });
}
