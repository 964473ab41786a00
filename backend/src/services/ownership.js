import { Refusal } from '@turnkey/domain/errors';
import { rightsAt } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { User } from '../models/User.js';
import { activeMembers } from './members.js';

/** Swaps the owner with an active staff member. The former owner keeps edit on every section. */
export async function transferProject(write, memberId) {
  const { project, viewer } = write;
  const heir = activeMembers(project).find(({ id, role }) => id === memberId && role === 'staff');
  if (!heir) throw new Refusal('transfer_needs_staff', { field: 'memberId' });

  const roles = { [heir.id]: 'owner', [viewer.id]: 'staff' };
  await write.updateMembers(
    project.members.map((member) =>
      roles[member.id] ? { ...member, role: roles[member.id], rights: rightsAt('edit') } : member,
    ),
  );
  const { userId } = heir;
  await write.updateProject({ workspaceId: (await User.findById(userId).lean()).workspace.id });
  // Only staff have shares, so nobody could close these later.
  await Card.updateMany(
    { projectId: project._id, sharedWith: userId },
    { $pull: { sharedWith: userId } },
  );
}
