import { focusManager } from '@tanstack/react-query';
import { commentTextSchema } from '@turnkey/domain/schemas/board';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { api } from '@/config/api';
import { refreshParts } from '@/config/queryClient';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { i18n } from '@/locales';
import { outbox, submitEdit } from '@/sync';
import { useStore } from '@/utils/useStore';
import { useIsOnline } from './useIsOnline';
import { useResource } from './useResource';
import { useSchemaForm } from './useSchemaForm';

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

/** Tells the server that the card's comments up to `lastId` are in front of the person. */
export function useMarkRead({ id, projectId, hasUnreadComments }, lastId) {
  const isOnTop = useIsFocused();
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const isReading = hasUnreadComments && isOnTop && isAppInFront && isOnline;

  useEffect(() => {
    if (!isReading || !lastId) return;
    api.post(`/cards/${id}/comments/read`, { lastId }).then(
      () => refreshParts(projectId, ['board', 'notifications']),
      // They stay unread until the card is next opened.
      () => {},
    );
  }, [isReading, id, projectId, lastId]);
}

/** The comment being written. Its page holds it, and asks before leaving it behind. */
export function useNewComment() {
  const form = useSchemaForm(commentTextSchema, { text: '' });
  const [files, setFiles] = useState([]);
  return { form, files, setFiles, isBegun: form.isDirty || files.length > 0 };
}

export async function deleteComment(card, comment) {
  const agreed = await confirm({
    title: i18n.t('card.deleteCommentTitle'),
    text: i18n.t('card.deleteCommentText'),
    confirmLabel: i18n.t('common.delete'),
    danger: true,
  });
  if (agreed) await submitEdit('deleteComment', card.projectId, comment, card).catch(showFailure);
}
