import { asksAgain } from '@turnkey/domain/board/cards';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { i18n } from '@/locales';
import { outbox, submitEdit } from '@/sync';
import { useStore } from '@/utils/useStore';
import { useResource } from './useResource';

const submitOn = (kind, card, typed) => submitEdit(kind, card.projectId, card, typed);

// These three reject with a Refusal, for a form to show.
export const createCard = (project, typed) => submitEdit('createCard', project.id, project, typed);
export const editCard = (opened, typed) => submitOn('editCard', opened, typed);
export const addComment = (card, typed) => submitOn('addComment', card, typed);

/** Asks what has to be asked before a move, and resolves to whether to make it. */
export const confirmMove = async (card, column) =>
  !asksAgain(card, column) ||
  confirm({
    title: i18n.t('card.askAgainTitle'),
    text: i18n.t('card.askAgainText'),
    confirmLabel: i18n.t('card.askAgain'),
  });

/** Asks first, and resolves to whether the card is gone. */
export async function deleteCard(card) {
  const agreed = await confirm({
    title: i18n.t('card.deleteTitle'),
    text: i18n.t('card.deleteText', { title: card.title }),
    confirmLabel: i18n.t('common.delete'),
    danger: true,
  });
  return agreed && Boolean(await submitOn('deleteCard', card).catch(showFailure));
}

/** A card's comments. Until the server's arrive, they are those written on this device. */
export function useComments({ id, projectId }) {
  const isUnsent = useStore(outbox.edits).some(
    ({ kind, body, state }) => kind === 'createCard' && body.id === id && state === 'pending',
  );
  return useResource('comments', projectId, id, {
    enabled: !isUnsent,
    placeholderData: { cardId: id, comments: [], revision: -1 },
  });
}
