import {
  amountOf,
  cardAsSeenBy,
  plainFieldsOf,
  standingDecision,
} from '@turnkey/domain/board/cards';
import { highlightOf } from '@turnkey/domain/board/highlight';
import { ZERO } from '@turnkey/domain/budget/figures';
import { attachmentsSeenBy, may } from '@turnkey/domain/rights';
import { nameOf } from '../services/members.js';

/** The only way in which a card leaves the server. */
export function presentCard({ project, viewer, now }, stored) {
  const card = cardAsSeenBy(viewer, stored);
  const isClient = viewer.role === 'client';
  const seesMoney = may(viewer, 'viewBudget');
  // Left undefined, the field is not sent at all.
  const shownAmount = (holder) => (seesMoney ? amountOf(holder) : undefined);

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
    amount: shownAmount(card),
    recordedAmount: isClient
      ? undefined
      : shownAmount({ type: card.type, amount: card.recordedAmount ?? ZERO }),
    attachments: attachmentsSeenBy(viewer, card),
    clientDecision: card.clientDecision,
    clientAnswer: standingDecision(card)?.answer ?? null,
    decisions: card.decisions.map((decision) => ({
      ...decision,
      amount: shownAmount(decision),
      attachments: attachmentsSeenBy(viewer, decision),
      authorName: nameOf(project, decision.authorId),
    })),
    waitingSince: card.waitingSince,
    closedAt: card.closedAt ?? null,
    highlight: highlightOf(card, now),
    sharedWith: may(viewer, 'viewBoard')
      ? card.sharedWith
      : card.sharedWith.filter((userId) => userId === viewer.userId),
    commentCount: isClient ? (card.clientCommentCount ?? 0) : card.commentCount,
    hasUnreadComments: Boolean(card.firstUnread?.[viewer.userId]),
    version: card.version,
    createdBy: card.createdBy,
    createdAt: card.createdAt,
  };
}
