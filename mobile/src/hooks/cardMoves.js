import { queryClient } from '@/config/queryClient';
import { showFailure } from '@/kit/showFailure';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';
import { outbox, resourceQuery, submitEdit } from '@/sync';
import { withEdits } from '@/sync/queue/overlay';
import { confirmMove } from './useCard';

/** A card as it is on this device now, and the id of the one that it follows. Empty if it is gone. */
function locate({ id, projectId }) {
  const reply = queryClient.getQueryData(resourceQuery('cards', projectId).queryKey);
  const board = reply && withEdits(reply, outbox.edits.get(), { resource: 'cards', projectId });
  const card = board?.cards.find((each) => each.id === id);
  if (!card) return {};
  const neighbours = board.cards.filter(({ column }) => column === card.column);
  return { card, afterId: neighbours[neighbours.indexOf(card) - 1]?.id ?? null };
}

const submitMove = async (card, place) =>
  (await confirmMove(card, place.column)) &&
  submitEdit('moveCard', card.projectId, card, place).catch(showFailure);

/** Puts back a card that is still in `column`: where somebody else has taken it, it stays. */
function undoMove(moved, column, formerPlace) {
  const { card } = locate(moved);
  if (card?.column === column) submitMove(card, formerPlace);
  else showToast({ text: i18n.t('board.movedSince') });
}

/**
 * Moves a card, says where it went and offers to put it back. `afterId` is the card to follow:
 * `null` for the top, left out for the bottom.
 */
export async function moveCard(card, column, afterId) {
  const former = locate(card);
  const before = former.card ?? card;
  // A closed request is simply closed again.
  const formerDecision = before.closedAt ? undefined : before.clientDecision;
  const formerPlace = { column: before.column, afterId: former.afterId, formerDecision };
  // A menu or a drag holds the card as it was when that began, and the question must name today's sum.
  if (!(await submitMove({ ...before, column: card.column }, { column, afterId }))) return;
  showToast({
    text: i18n.t(column === card.column ? 'board.reordered' : 'board.moved', {
      column: i18n.t(`card.column.${column}`),
    }),
    action: { label: i18n.t('common.undo'), onPress: () => undoMove(card, column, formerPlace) },
  });
}
