import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, fetchJson } from '@/config/api';
import { projectKey, refreshParts } from '@/config/queryClient';
import { thenRefresh } from '@/config/sendOnce';
import { newId } from '@/utils/newId';

const entriesOf = ({ pages }) => pages.flatMap(({ entries }) => entries);

/** The budget's changes, newest first, as one list that grows a page at a time. */
export const useBudgetHistory = (projectId) =>
  useInfiniteQuery({
    queryKey: projectKey(projectId, 'budget', 'history'),
    queryFn: ({ pageParam, signal }) =>
      fetchJson(`/projects/${projectId}/budget/history`, { params: { before: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ entries, hasMore }) => (hasMore ? entries.at(-1).id : null),
    select: entriesOf,
    // This device's own edits add entries without announcing them.
    refetchOnMount: 'always',
  });

export function useUndoImport(projectId, importId) {
  const [key] = useState(newId);
  const headers = { 'Idempotency-Key': key };
  return useMutation({
    mutationFn: async () =>
      (await api.post(`/budget/imports/${importId}/undo`, undefined, { headers })).data,
    // A refusal may mean that someone else has undone it, which the list should then show.
    onSettled: () => void refreshParts(projectId, ['budget']),
  });
}

// Only the server has what was deleted, so this waits for it. A second restore changes nothing.
async function restore({ restorable, sectionId, itemId }) {
  if (!itemId || restorable === 'with_section')
    await api.post(`/budget/sections/${sectionId}/restore`);
  if (itemId) await api.post(`/budget/items/${itemId}/restore`);
}

export const useRestore = (projectId, entry) =>
  useMutation({ mutationFn: () => thenRefresh(restore(entry), projectId, ['budget']) });
