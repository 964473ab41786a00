import { DAY_MS } from '@turnkey/domain/dates';
import { invite } from '../services/invites.js';
import { changeRights, revoke } from '../services/memberships.js';
import { setShare } from '../services/shares.js';
import { presentCard } from './presentCard.js';

// Someone who has an account finds the project without the text, so for them it is soon old news.
const smsProblemOf = ({ status, unsentText }, now) =>
  unsentText && (status === 'pending' || now - unsentText.at < DAY_MS)
    ? unsentText.cause
    : undefined;

/** The only reply that holds another person's phone. Its routes are the owner's alone. */
function presentMember({ project, now }, member) {
  const { id, userId, phone, name, role, rights, status } = member;
  const smsProblem = smsProblemOf(member, now);
  return { id, projectId: project._id, userId, phone, name, role, rights, status, smsProblem };
}

export const list = (call) => ({
  members: call.project.members
    .filter(({ role, status }) => role !== 'owner' && status !== 'revoked')
    .map((member) => presentMember(call, member)),
  appUrl: call.publicUrl,
  revision: call.project.revisions.project,
});

export const create = async (write) => presentMember(write, await invite(write, write.body));
export const edit = async (write) =>
  presentMember(write, await changeRights(write, write.body.rights));
export const remove = async (write) => presentMember(write, await revoke(write));

const sharing = (isShared) => async (write) =>
  presentCard(write, await setShare(write, write.params.userId, isShared));

export const share = sharing(true);
export const unshare = sharing(false);
