// Tells whoever lost a value: the caller in the reply, and anyone else in their feed.
import { labelOf } from '@turnkey/domain/edits/builders';
import { isMoney } from '@turnkey/domain/edits/index';
import { activeTeam, nameOf } from '../members.js';
import { BudgetSection } from '../../models/BudgetSection.js';
import { notify } from '../notifications.js';

/** People are named when a conflict is read, since they may delete their account meanwhile. */
export function withPeopleNamed(project, conflict) {
  const { field, lost, kept } = conflict;
  if (field !== 'assigneeId') return conflict;
  return { ...conflict, lostName: nameOf(project, lost), keptName: nameOf(project, kept) };
}

const sectionName = async (id) => (await BudgetSection.findById(id, 'name').lean())?.name;

async function describe({ field, lost, kept }) {
  if (field !== 'sectionId') return { field, lost, kept };
  return {
    field,
    lost,
    kept,
    lostName: await sectionName(lost),
    keptName: await sectionName(kept),
  };
}

const bodyToPutBack = ({ field, lost, alongWith }) =>
  field === 'position' ? alongWith : { ...alongWith, [field]: lost };

async function tellReplaced(write, { kind, part }, label) {
  for (const member of activeTeam(write.project)) {
    // Money has a row of its own, so that the rest can still be read without the budget.
    for (const holdsMoney of [true, false]) {
      const losses = write.conflicts.replaced.filter(
        ({ loserId, field }) => loserId === member.userId && isMoney(kind, field) === holdsMoney,
      );
      if (losses.length === 0) continue;
      const details = {
        edit: kind,
        part,
        label,
        holdsMoney,
        revision: write.revision,
        conflicts: await Promise.all(losses.map(describe)),
        body: Object.assign({}, ...losses.map(bodyToPutBack)),
      };
      await notify(write, [member], { kind: 'edit_replaced', targetId: write.params.id, details });
    }
  }
}

/**
 * Runs `claim(write)` for one of the records that a write sets together. Its reply cannot be taken
 * apart by record, so its caller too learns in the feed what they lost, as of an `edit` of that
 * record alone, which is sent with `edit.alongWith` to put the value back.
 */
export async function claimOneOfSeveral(call, edit, record, claim) {
  const write = { ...call, params: { id: record.id }, conflicts: { superseded: [], replaced: [] } };
  const claimed = claim(write);
  await tellReplaced(write, edit, labelOf(record));
  for (const loss of write.conflicts.superseded) {
    const winner = record.editedBy?.[loss.field]?.authors.findLast(
      ({ userId }) => userId !== call.userId,
    );
    if (!winner) continue;
    const replaced = [{ ...loss, loserId: call.userId, alongWith: edit.alongWith }];
    await tellReplaced(
      { ...write, userId: winner.userId, conflicts: { replaced } },
      edit,
      labelOf(record),
    );
  }
  if (write.conflicts.superseded.length > 0) {
    // A write's own hints pass over the device that made it.
    const hint = { project: call.project, parts: ['notifications'], userIds: [call.userId] };
    call.afterCommit(() => call.changes.emit('changed', hint));
  }
  return claimed;
}

/** Wraps the handler of a queued edit, whose services decide by `claims.js`. */
export const reportingConflicts = (edit, handle) => async (call) => {
  const { project } = call;
  const superseded = [];
  const revision = project.revisions[edit.part];
  const write = { ...call, revision, conflicts: { superseded, replaced: [] } };
  const reply = await handle(write);
  await tellReplaced(write, edit, labelOf(reply));
  if (superseded.length === 0) return reply;

  const present = async ({ authorId, ...loss }) => ({
    ...withPeopleNamed(project, await describe(loss)),
    authorId,
    authorName: nameOf(project, authorId),
  });
  return {
    ...reply,
    superseded: superseded.map(({ field }) => field),
    conflicts: await Promise.all(superseded.map(present)),
  };
};
