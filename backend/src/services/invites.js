import { randomUUID } from 'node:crypto';
import { conflict, Refusal, requireRoom } from '@turnkey/domain/errors';
import { SEATS, seatedAs } from '@turnkey/domain/people';
import { rightsAt } from '@turnkey/domain/rights';
import { requireTextable } from '../config/smsGateway.js';
import { Project } from '../models/Project.js';
import { spendAllowances } from './allowances.js';
import { textInvitee } from './inviteTexts.js';
import { invitesFromPhone } from './smsLimits.js';
import { acceptInvites, holdUser } from './users.js';

/** A first sign-in that ran beside the invite saw no invite, and the invite saw no user. */
const acceptIfSignedUp = (writer, phone) =>
  writer.transact(phone, async (write) => {
    const user = await holdUser(phone);
    if (user) await acceptInvites(write, user);
  });

async function checkInvite({ viewer, sms }, members, { id, phone, role }) {
  if (phone === viewer.phone) throw new Refusal('own_number', { field: 'phone' });
  if (members.some((member) => member.phone === phone && member.status !== 'revoked')) {
    throw new Refusal('already_invited', { field: 'phone' });
  }
  // No code could reach such a number, so its holder could never sign in.
  requireTextable(sms, phone);
  requireRoom(seatedAs(members, role).length, SEATS[role].limit, SEATS[role].code);
  if (await Project.exists({ 'members.id': id })) throw conflict('id_taken');
}

async function newMember(write, members, { id = randomUUID(), phone, role, rights }) {
  await checkInvite(write, members, { id, phone, role });
  await spendAllowances([invitesFromPhone(write.signer, write.viewer.phone)], write.now);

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
  member.unsentText = await textInvitee(write, member);
  if (!user) write.afterCommit(() => acceptIfSignedUp(write.writer, phone));
  return member;
}

/** Resolves to the project's members, with the new ones last. */
export async function inviteAll(write, people) {
  let { members } = write.project;
  for (const person of people) {
    // A person has one entry in a project, so this one replaces any that was revoked.
    const others = members.filter(({ phone }) => phone !== person.phone);
    members = [...others, await newMember(write, members, person)];
  }
  await write.updateMembers(members);
  return members;
}

export const invite = async (write, person) => (await inviteAll(write, [person])).at(-1);
