import { Refusal, requireRoom } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { rightsAt } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { Project } from '../models/Project.js';
import { activeMembers } from './members.js';
import { holdUser } from './users.js';

/** The user who is to own one more project. Holding them keeps two writes from racing the limit. */
export async function holdNewOwner({ userId, phone }) {
  const user = await holdUser(phone);
  const owned = await Project.countDocuments({
    members: { $elemMatch: { userId, role: 'owner' } },
  });
  requireRoom(owned, LIMITS.projectsPerOwner, 'too_many_projects');
  return user;
}

/** Swaps the owner with an active staff member. The former owner keeps edit on every section. */
export async function transferProject(write, memberId) {
  const { project, viewer } = write;
  const heir = activeMembers(project).find(({ id, role }) => id === memberId && role === 'staff');
  if (!heir) throw new Refusal('transfer_needs_staff', { field: 'memberId' });
  const { _id: userId, workspace } = await holdNewOwner(heir);

  const roles = { [heir.id]: 'owner', [viewer.id]: 'staff' };
  await write.updateMembers(
    project.members.map((member) =>
      roles[member.id] ? { ...member, role: roles[member.id], rights: rightsAt('edit') } : member,
    ),
  );
  await write.updateProject({ workspaceId: workspace.id });
  // Only staff have shares, so nobody could close these later.
  await Card.updateMany(
    { projectId: project._id, sharedWith: userId },
    { $pull: { sharedWith: userId } },
  );
}
