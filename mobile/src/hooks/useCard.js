import { asksAgain } from '@turnkey/domain/board/cards';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { i18n } from '@/locales';
import { outbox, submitEdit } from '@/sync';
import { useStore } from '@/utils/useStore';
import { useResource } from './useResource';

export const submitCardEdit = (kind, card, edit) =>
  submitEdit(kind, { projectId: card.projectId, targetId: card.id, label: card.title, ...edit });

const confirmAskingAgain = () =>
  confirm({
    title: i18n.t('card.askAgainTitle'),
    text: i18n.t('card.askAgainText'),
    confirmLabel: i18n.t('card.askAgain'),
  });

/** `afterId` is the card to follow: `null` for the top, left out for the bottom. */
export async function moveCard(card, column, afterId) {
  const askAgain = asksAgain(card, column);
  if (askAgain && !(await confirmAskingAgain())) return;
  const body = { column, fromColumn: card.column, afterId, askAgain };
  await submitCardEdit('moveCard', card, { body }).catch(showFailure);
}

/** Asks first, and resolves to whether the card is gone. */
export async function deleteCard(card) {
  const agreed = await confirm({
    title: i18n.t('card.deleteTitle'),
    text: i18n.t('card.deleteText', { title: card.title }),
    confirmLabel: i18n.t('common.delete'),
    danger: true,
  });
  return agreed && Boolean(await submitCardEdit('deleteCard', card).catch(showFailure));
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
