import { focusManager, useInfiniteQuery } from '@tanstack/react-query';
import { phaseKindOf } from '@turnkey/domain/phases';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { fetchJson } from '@/config/api';
import { projectKey } from '@/config/queryClient';
import { showFailure } from '@/kit/showFailure';
import { outbox, submitEdit } from '@/sync';
import { useStore } from '@/utils/useStore';
import { markRead, useNotifications } from './useNotifications';

/**
 * The whole thread that has been scrolled to, newest first. `latest` is the `messages` resource:
 * the newest page, which is kept on the device and shows unsent messages.
 */
export function useThread(projectId, latest) {
  const [hasScrolledBack, setScrolledBack] = useState(false);
  // It starts from the newest page too, so that no message falls between the two as new ones come.
  const history = useInfiniteQuery({
    queryKey: projectKey(projectId, 'chat', 'history'),
    queryFn: ({ pageParam, signal }) =>
      fetchJson(`/projects/${projectId}/messages`, { params: { before: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ messages, hasMore }) => (hasMore ? messages.at(-1).id : null),
    enabled: hasScrolledBack,
    gcTime: 0,
  });

  const pages = history.data?.pages ?? [];
  const deletions = useStore(outbox.edits).filter(
    ({ kind, state }) => kind === 'deleteMessage' && state !== 'refused',
  );
  const all = pages
    .flatMap(({ messages }) => messages)
    .filter(({ id }) => !deletions.some(({ targetId }) => targetId === id));
  const oldestShown = latest.messages.at(-1);
  const earlier = all.slice(all.findIndex(({ id }) => id === oldestShown?.id) + 1);
  const hasEarlier = (pages.at(-1) ?? latest).hasMore;

  async function loadEarlier() {
    if (!hasEarlier || history.isFetching) return;
    if (!history.data && !(await history.refetch()).data) return;
    setScrolledBack(true);
    await history.fetchNextPage();
  }

  return {
    messages: [...new Map([...latest.messages, ...earlier].map((one) => [one.id, one])).values()],
    hasEarlier,
    loadEarlier,
    isLoadingEarlier: history.isFetching,
    earlierError: history.error,
  };
}

/** Marks the chat's notification read while its message is in front of the person. */
export function useMarkChatRead({ messages }) {
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const id = useNotifications().data?.find(
    ({ readAt, targetId }) => !readAt && messages.some((message) => message.id === targetId),
  )?.id;
  useFocusEffect(
    useCallback(() => {
      // It stays unread if this fails, which does no harm.
      if (id && isInFront) markRead({ id }).catch(() => {});
    }, [id, isInFront]),
  );
}

export const sendMessage = (project, text, files) =>
  submitEdit('sendMessage', project.id, project, { text, files, phaseKind: phaseKindOf(project) });

export const deleteMessage = (project, message) =>
  submitEdit('deleteMessage', project.id, message).catch(showFailure);
