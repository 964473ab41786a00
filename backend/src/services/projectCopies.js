import { forbidden, Refusal } from '@turnkey/domain/errors';
import { seatedAs } from '@turnkey/domain/people';
import { may } from '@turnkey/domain/rights';
import { BudgetSection } from '../models/BudgetSection.js';
import { loadProject } from './access.js';
import { loadSections } from './budget/store.js';
import { inviteAll } from './invites.js';
import { viewerOf } from './members.js';
import { addStages } from './plan.js';
import { loadSchedule } from './schedule.js';

/** Only its owner knows a project's staff by their phones and rights. */
async function loadModel({ userId }, id) {
  const model = await loadProject(id);
  const viewer = model && viewerOf(model, userId);
  if (!viewer) throw new Refusal('not_found', { status: 404, field: 'likeProjectId' });
  if (!may(viewer, 'managePeople')) throw forbidden();
  return model;
}

/** Gives a new project the design stages, staff and budget sections of another. */
export async function copyInto(creation, project, modelId) {
  const model = await loadModel(creation, modelId);
  const write = {
    ...creation,
    project,
    viewer: viewerOf(project, creation.userId),
    updateMembers: (members) => creation.updateMembers(members, project),
  };
  write.touch(['schedule', 'budget'], project);

  const [design] = (await loadSchedule(model, write.now)).phases;
  const stages = design.stages.map(({ name, durationDays }) => ({ name, durationDays }));
  if (stages.length > 0) await addStages(write, { stages });
  const sections = await loadSections(model);
  await BudgetSection.insertMany(
    sections.map(({ name, position }) => ({ projectId: project._id, name, position })),
  );
  const staff = seatedAs(model.members, 'staff');
  await inviteAll(
    write,
    staff.map(({ phone, role, rights }) => ({ phone, role, rights })),
  );
}
