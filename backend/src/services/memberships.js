import { Refusal } from '@turnkey/domain/errors';
import { rightsAt } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { Comment } from '../models/Comment.js';
import { Notification } from '../models/Notification.js';
import { Project } from '../models/Project.js';

/** A route's target for a membership that is pending or active. */
export async function memberTarget(id) {
  const project = await Project.findOne({ 'members.id': id }, { 'members.$': 1 }).lean();
  const member = project?.members[0];
  return member && member.status !== 'revoked' ? { ...member, projectId: project._id } : null;
}

function memberToChange({ project, target }) {
  if (target.role === 'owner') throw new Refusal('owner_access_fixed');
  return project.members.find(({ id }) => id === target.id);
}

const withMember = ({ members }, changed) =>
  members.map((member) => (member.id === changed.id ? changed : member));

/** Sections that are left out keep their level. */
export async function changeRights(write, rights) {
  const member = memberToChange(write);
  if (member.role === 'client') throw new Refusal('client_rights_fixed', { field: 'rights' });
  const changed = { ...member, rights: { ...member.rights, ...rights } };
  await write.updateMembers(withMember(write.project, changed));
  return changed;
}

/** Removes what tied a person to a project. What they wrote for others stays. */
export async function releaseFromProject(projectId, userId) {
  const drafts = { projectId, createdBy: userId, status: 'draft' };
  await Comment.deleteMany({ cardId: { $in: await Card.distinct('_id', drafts) } });
  await Card.deleteMany(drafts);
  await Card.updateMany({ projectId, sharedWith: userId }, { $pull: { sharedWith: userId } });
  await Card.updateMany({ projectId, assigneeId: userId }, { assigneeId: null });
  const unread = `firstUnread.${userId}`;
  await Card.updateMany({ projectId, [unread]: { $exists: true } }, { $unset: { [unread]: 1 } });
  await Notification.deleteMany({ projectId, userId });
}

export async function revoke(write) {
  const { project } = write;
  const member = memberToChange(write);
  const revoked = { ...member, rights: rightsAt('none'), status: 'revoked' };
  if (member.userId) {
    // The entry stays, as it is what puts a name to their comments and decisions.
    await write.updateMembers(withMember(project, revoked));
    await releaseFromProject(project._id, member.userId);
  } else {
    // They never signed in, so nothing needs the entry and their number is not kept.
    await write.updateMembers(project.members.filter(({ id }) => id !== member.id));
  }
  return revoked;
}
