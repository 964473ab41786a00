import { randomUUID } from 'node:crypto';
import {
  asksAgain,
  DECIDED_ON,
  isRequest,
  NEW_CARD,
  withConsequences,
} from '@turnkey/domain/board/cards';
import { Refusal, requireRoom } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { phaseKindOf } from '@turnkey/domain/phases';
import { may, seesCard } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { Comment } from '../models/Comment.js';
import { insert } from '../models/define.js';
import { Notification } from '../models/Notification.js';
import { eraseDocuments } from './attachments.js';
import { activeClients, activeTeam } from './members.js';
import { CARD_KINDS, notify } from './notifications.js';
import { positionAfter } from './ordering.js';
import { claimFields, claimMove, giveWay } from './writes/claims.js';

function checkFields({ project, viewer }, card, fields) {
  const { assigneeId, amount } = fields;
  if (amount !== undefined && !may(viewer, 'editBudget')) {
    throw new Refusal('amount_needs_budget', { status: 403, field: 'amount' });
  }
  if (amount && (fields.type ?? card.type) !== 'invoice') {
    throw new Refusal('amount_needs_invoice', { field: 'amount' });
  }
  if (assigneeId && !activeTeam(project).some(({ userId }) => userId === assigneeId)) {
    throw new Refusal('assignee_not_in_team', { field: 'assigneeId' });
  }
}

const needOf = (card) =>
  isRequest(card) && (card.type === 'invoice' ? 'payment_needed' : 'decision_needed');

async function askClients(write, before, card) {
  const kind = needOf(card);
  if (!kind || kind === needOf(before)) return;
  await notify(write, activeClients(write.project), {
    kind,
    targetId: card._id,
    details: { title: card.title },
  });
}

/** Who is told what a client says on a card: the owner, and an assignee who may see it. */
export const inChargeOf = (project, card) =>
  activeTeam(project).filter(
    (member) =>
      member.role === 'owner' || (member.userId === card.assigneeId && seesCard(member, card)),
  );

export const placeInColumn = ({ project }, id, { column, afterId }) =>
  positionAfter(Card, { projectId: project._id, column }, { id, afterId });

/** Stores changes to the call's card, with all that follows from them. */
export async function saveCard(write, changes) {
  const before = write.target;
  const fields = withConsequences(before, changes, new Date(write.now));
  await Card.updateOne({ _id: before._id }, fields);
  const card = { ...before, ...fields };
  await askClients(write, before, card);
  return card;
}

export async function createCard(write, { id = randomUUID(), afterId, ...fields }) {
  const { project, userId, now } = write;
  checkFields(write, NEW_CARD, fields);
  const count = await Card.countDocuments({ projectId: project._id });
  requireRoom(count, LIMITS.cards, 'too_many_cards');

  const given = { ...NEW_CARD, ...withConsequences(NEW_CARD, fields, now) };
  const card = await insert(Card, {
    ...given,
    _id: id,
    projectId: project._id,
    phaseKind: phaseKindOf(project),
    position: await placeInColumn(write, id, { column: given.column, afterId }),
    createdBy: userId,
    createdAt: now,
  });
  await askClients(write, NEW_CARD, card);
  return card;
}

export async function editCard(write, fields) {
  const before = write.target;
  checkFields(write, before, fields);
  const accepted = claimFields(write, before, fields);
  const rereads = DECIDED_ON.some(
    (field) => field in accepted && accepted[field] !== before[field],
  );
  return saveCard(write, { ...accepted, version: before.version + Number(rereads) });
}

export async function moveCard(write, { column, fromColumn, afterId, askAgain = true }) {
  const before = write.target;
  if (asksAgain(before, column) && !askAgain) {
    giveWay(write, before, 'column', column);
    return before;
  }
  const move = { field: 'column', from: fromColumn, to: column, afterId };
  const { takesPlace, accepted } = claimMove(write, before, move);
  if (!takesPlace) return saveCard(write, accepted);

  if (asksAgain(before, column) && !may(write.viewer, 'editBoard')) {
    throw new Refusal('ask_again_forbidden', { status: 403 });
  }
  const staysPut = afterId === before._id && column === before.column;
  const position = staysPut
    ? before.position
    : await placeInColumn(write, before._id, { column, afterId });
  return saveCard(write, { ...accepted, position });
}

export async function deleteCard(write) {
  const { target } = write;
  await eraseDocuments(write, { cardId: target._id });
  await Card.deleteOne({ _id: target._id });
  await Comment.deleteMany({ cardId: target._id });
  const { _id: targetId, projectId } = target;
  await Notification.deleteMany({
    projectId,
    kind: { $in: [...CARD_KINDS, 'edit_replaced'] },
    targetId,
  });
}
