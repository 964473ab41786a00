import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@turnkey/domain/dates';
import { conflict, Refusal, requireRoom } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { SEATS, seatedAs } from '@turnkey/domain/people';
import { rightsAt } from '@turnkey/domain/rights';
import { translate } from '../config/translate.js';
import { Project } from '../models/Project.js';
import { spendAllowance } from './allowances.js';
import { acceptInvites, holdUser } from './users.js';

const DAILY_LIMIT = [{ count: LIMITS.invitesPerDay, windowMs: DAY_MS, code: 'too_many_invites' }];
// An SMS is paid for by length.
const SMS_NAME_LENGTH = 40;

export const inviteAllowanceOf = (signer, ownerId) => signer.hash('invites', ownerId);

/** A first sign-in that ran beside the invite saw no invite, and the invite saw no user. */
const acceptIfSignedUp = (writer, phone) =>
  writer.transact(phone, async (write) => {
    const user = await holdUser(phone);
    if (user) await acceptInvites(write, user);
  });

function textInvitee({ sms, language, project }, phone) {
  const letters = [...project.name];
  const name =
    letters.length > SMS_NAME_LENGTH
      ? `${letters.slice(0, SMS_NAME_LENGTH).join('')}…`
      : project.name;
  return sms.send(phone, translate(language, 'sms_invite', { project: name }));
}

async function checkInvite({ project, viewer }, { id, phone, role }) {
  if (phone === viewer.phone) throw new Refusal('own_number', { field: 'phone' });
  if (project.members.some((member) => member.phone === phone && member.status !== 'revoked')) {
    throw new Refusal('already_invited', { field: 'phone' });
  }
  requireRoom(seatedAs(project.members, role).length, SEATS[role].limit, SEATS[role].code);
  if (await Project.exists({ 'members.id': id })) throw conflict('id_taken');
}

export async function invite(write, { id = randomUUID(), phone, role, rights }) {
  await checkInvite(write, { id, phone, role });
  await spendAllowance(inviteAllowanceOf(write.signer, write.userId), DAILY_LIMIT, write.now);

  const user = await holdUser(phone);
  const member = {
    id,
    userId: user?._id ?? null,
    phone,
    name: user?.name ?? null,
    role,
    // What a client may do follows from the role alone.
    rights: { ...rightsAt('none'), ...(role === 'staff' && rights) },
    status: user ? 'active' : 'pending',
  };
  // A person has one entry in a project, so this one replaces any that was revoked.
  const others = write.project.members.filter((other) => other.phone !== phone);
  await write.updateMembers([...others, member]);

  write.afterCommit(() => textInvitee(write, phone));
  if (!user) write.afterCommit(() => acceptIfSignedUp(write.writer, phone));
  return member;
}
