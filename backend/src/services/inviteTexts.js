import { translate } from '../config/translate.js';
import { Project } from '../models/Project.js';
import { refusalOfUse, spendAllowances } from './allowances.js';
import { invitesToPhone, textsToNewNumbers } from './smsLimits.js';

const SENDER_LENGTH = 30;

/** Letters and spaces alone, so that a name cannot carry a link or a number to call. */
function senderName(name) {
  const words =
    name
      .normalize()
      .replace(/\p{M}/gu, '')
      .match(/\p{L}+/gu) ?? [];
  return [...words.join(' ')].slice(0, SENDER_LENGTH).join('').trim();
}

function inviteText({ viewer, language, publicUrl: url }) {
  const name = senderName(viewer.name ?? '');
  return translate(language, name ? 'sms_invite' : 'sms_invite_unsigned', { name, url });
}

/** The invite has been answered by now, so the owner learns of this from their list of people. */
const markFailed = ({ writer, project: { _id }, now }, memberId) =>
  writer.transact(_id, async (write) => {
    const project = await Project.findOne({ _id, 'members.id': memberId }).lean();
    if (!project) return;
    const unsentText = { cause: 'sms_failed', at: now };
    const members = project.members.map((member) =>
      member.id === memberId ? { ...member, unsentText } : member,
    );
    await write.updateProject({ members }, project);
  });

/**
 * Texts a new member once the write is committed. Past a limit it resolves to their `unsentText`
 * instead, and does not refuse: other studios spend these allowances too, and must not be able to
 * keep someone out of a project.
 */
export async function textInvitee(write, { id, phone, userId }) {
  const { settings, signer, sms, logger, now } = write;
  const allowances = [invitesToPhone(signer, phone)];
  if (!userId) allowances.push(textsToNewNumbers(settings));
  const refusal = await refusalOfUse(spendAllowances(allowances, now));
  if (refusal) return { cause: refusal.code, at: now };
  const text = inviteText(write);
  write.afterCommit(() =>
    sms.send(phone, text).catch((error) => {
      logger.error({ err: error }, 'The SMS gateway failed');
      return markFailed(write, id);
    }),
  );
}
