import { randomUUID } from 'node:crypto';
import {
  asksAgain,
  DECIDED_ON,
  NEW_CARD,
  restoredBy,
  wasAnswered,
  withConsequences,
} from '@turnkey/domain/board/cards';
import { closingOf, requireAsSeen, requireSendable } from '@turnkey/domain/board/requests';
import { Refusal, requireRoom } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { seatedAs } from '@turnkey/domain/people';
import { phaseKindOf } from '@turnkey/domain/phases';
import { may } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { Comment } from '../models/Comment.js';
import { insert } from '../models/define.js';
import { Document } from '../models/Document.js';
import { eraseDocuments } from './attachments.js';
import { requireCoversRecorded } from './budget/invoices.js';
import { tellOfChange } from './cardNews.js';
import { activeTeam } from './members.js';
import { CARD_KINDS, retract } from './notifications.js';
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

/** As another type, an invoice would lose its payment, or show its files to those with no budget. */
async function checkType({ viewer, target: card }, { type = card.type }) {
  if (card.type !== 'invoice' || type === 'invoice' || may(viewer, 'editBudget')) return;
  const isGuarded =
    wasAnswered(card) || (await Document.exists({ projectId: card.projectId, cardId: card._id }));
  if (isGuarded) throw new Refusal('invoice_keeps_type', { status: 403, field: 'type' });
}

export const placeInColumn = ({ project }, id, { column, afterId }) =>
  positionAfter(Card, { projectId: project._id, column }, { id, afterId });

/** Stores changes to the call's card, with all that follows from them. */
export async function saveCard(write, changes) {
  const { project, viewer, target: before } = write;
  const now = new Date(write.now);
  // A client who is invited later is not shown what was finished before their time.
  const closing = seatedAs(project.members, 'client').length > 0 && closingOf(before, changes, now);
  const fields = { ...withConsequences(before, changes, now), ...closing };
  const card = { ...before, ...fields };
  requireSendable(viewer, before, card);
  await Card.updateOne({ _id: before._id }, fields);
  await tellOfChange(write, before, card);
  return card;
}

export async function createCard(write, { id = randomUUID(), afterId, ...fields }) {
  const { project, userId, now } = write;
  checkFields(write, NEW_CARD, fields);
  const count = await Card.countDocuments({ projectId: project._id });
  requireRoom(count, LIMITS.cards, 'too_many_cards');

  const given = { ...NEW_CARD, ...withConsequences(NEW_CARD, fields, now) };
  requireSendable(write.viewer, NEW_CARD, given);
  const card = await insert(Card, {
    ...given,
    _id: id,
    projectId: project._id,
    phaseKind: phaseKindOf(project),
    position: await placeInColumn(write, id, { column: given.column, afterId }),
    createdBy: userId,
    createdAt: now,
  });
  await tellOfChange(write, NEW_CARD, card);
  return card;
}

export async function editCard(write, fields) {
  const before = write.target;
  checkFields(write, before, fields);
  await checkType(write, fields);
  const accepted = claimFields(write, before, fields);
  requireCoversRecorded({ ...before, ...accepted });
  const rereads = DECIDED_ON.some(
    (field) => field in accepted && accepted[field] !== before[field],
  );
  return saveCard(write, { ...accepted, version: before.version + Number(rereads) });
}

export async function moveCard(write, body) {
  const { column, fromColumn, afterId, askAgain = true } = body;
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
  // In this order, or someone without the budget could try sums until one was right.
  requireSendable(write.viewer, before, { ...before, column });
  requireAsSeen(before, body);
  const staysPut = afterId === before._id && column === before.column;
  const position = staysPut
    ? before.position
    : await placeInColumn(write, before._id, { column, afterId });
  return saveCard(write, { ...accepted, ...restoredBy(body, before), position });
}

export async function deleteCard(write) {
  const { target } = write;
  await eraseDocuments(write, { cardId: target._id });
  await Card.deleteOne({ _id: target._id });
  await Comment.deleteMany({ cardId: target._id });
  await retract(write, { kind: { $in: [...CARD_KINDS, 'edit_replaced'] }, targetId: target._id });
}
