import { cardAsSeenBy, plainFieldsOf } from '@turnkey/domain/board/cards';
import { highlightOf } from '@turnkey/domain/board/highlight';
import { attachmentsSeenBy, may } from '@turnkey/domain/rights';
import { nameOf } from '../services/members.js';

/** The only way in which a card leaves the server. */
export function presentCard({ project, viewer, now }, stored) {
  const card = cardAsSeenBy(viewer, stored);
  const isClient = viewer.role === 'client';
  const seesMoney = may(viewer, 'viewBudget');
  // Left undefined, the field is not sent at all.
  const amountOf = ({ type, amount }) => {
    if (seesMoney) return type === 'invoice' ? amount : null;
  };

  return {
    id: card._id,
    projectId: card.projectId,
    phaseKind: card.phaseKind,
    ...plainFieldsOf(card),
    column: card.column,
    status: card.status,
    position: card.position,
    assigneeId: isClient ? null : card.assigneeId,
    assigneeName: isClient ? null : nameOf(project, card.assigneeId),
    amount: amountOf(card),
    attachments: attachmentsSeenBy(viewer, card),
    clientDecision: card.clientDecision,
    decisions: card.decisions.map((decision) => ({
      ...decision,
      amount: amountOf(decision),
      attachments: attachmentsSeenBy(viewer, decision),
      authorName: nameOf(project, decision.authorId),
    })),
    waitingSince: card.waitingSince,
    highlight: highlightOf(card, now),
    sharedWith: may(viewer, 'viewBoard')
      ? card.sharedWith
      : card.sharedWith.filter((userId) => userId === viewer.userId),
    // The count includes what the team wrote among themselves.
    commentCount: isClient ? undefined : card.commentCount,
    version: card.version,
    createdBy: card.createdBy,
    createdAt: card.createdAt,
  };
}
