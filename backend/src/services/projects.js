import { rightsAt } from '@turnkey/domain/rights';
import { eachRecord, mapRecords } from '../database/largeReads.js';
import { insert } from '../models/define.js';
import { Project } from '../models/Project.js';
import { refuseIfBeingErased } from './erasure.js';
import { holdNewOwner } from './ownership.js';
import { copyInto } from './projectCopies.js';
import { applyEdit, createSchedule, loadSchedule } from './schedule.js';
import { lastWriteWins } from './writes/lastWriteWins.js';

export const projectsOf = (userId) =>
  mapRecords(
    eachRecord(
      Project,
      { members: { $elemMatch: { userId, status: 'active' } } },
      { sort: { createdAt: -1 } },
    ),
  );

export async function createProject(write, { id, name, address, designStartDate, likeProjectId }) {
  const { _id: userId, phone, workspace } = write.user;
  await holdNewOwner({ userId, phone });
  if (id) await refuseIfBeingErased(id);
  const owner = { userId, phone, name: write.user.name, role: 'owner', status: 'active' };
  const project = await insert(Project, {
    _id: id,
    workspaceId: workspace.id,
    name,
    address,
    currentPhase: 'design',
    members: [{ ...owner, rights: rightsAt('edit') }],
    createdAt: write.now,
  });
  await createSchedule(project, designStartDate);
  write.touch(['project'], project);
  if (likeProjectId) await copyInto(write, project, likeProjectId);
  return project;
}

/** Resolves to the names of the fields that lost to a later edit. */
export async function editProject(write, { reason, ...changes }) {
  const { phases } = await loadSchedule(write.project, write.now);
  const current = { ...write.project };
  for (const { kind, startDate } of phases) current[`${kind}StartDate`] = startDate;
  const { accepted, superseded } = lastWriteWins(current, changes, write.editedAt);

  const { designStartDate, renovationStartDate, ...details } = accepted;
  const starts = { design: designStartDate, renovation: renovationStartDate };
  for (const [kind, startDate] of Object.entries(starts)) {
    if (!startDate) continue;
    await applyEdit(write, 'setPhaseStart', { kind, startDate, reason });
    write.touch(['schedule']);
  }
  await write.updateProject(details);
  return superseded;
}
