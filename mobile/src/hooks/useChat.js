import { focusManager, useInfiniteQuery } from '@tanstack/react-query';
import { phaseKindOf } from '@turnkey/domain/phases';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { fetchJson } from '@/config/api';
import { onUserChange } from '@/config/onUserChange';
import { projectKey } from '@/config/queryClient';
import { submitEdit } from '@/sync';
import { addUpload } from '@/sync/uploads/uploads';
import { askBeforeUnload } from '@/utils/askBeforeUnload';
import { markRead, useNotifications } from './useNotifications';

/** By project, what was typed and not sent, so that a look at another section does not lose it. */
export const drafts = new Map();
onUserChange(() => drafts.clear());
askBeforeUnload(() => [...drafts.values()].some((text) => text.trim()));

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
  const all = pages.flatMap(({ messages }) => messages);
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

/** The text goes first and alone, so that no slow or failed upload holds it up or loses it. */
export async function sendToChat(project, text, files) {
  const projectId = project.id;
  const phaseKind = phaseKindOf(project);
  if (text) await submitEdit('sendMessage', projectId, project, { text, phaseKind });
  const path = `/projects/${projectId}/messages/attachments`;
  for (const file of files) addUpload({ projectId, part: 'chat', path, file, phaseKind });
}
