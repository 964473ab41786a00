import { useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { hasUnsentEdits, outbox, resourceQuery } from '@/sync';
import { isPending } from '@/sync/queue/outbox';
import { idsTouchedBy, withEdits } from '@/sync/queue/overlay';
import { useStore } from '@/utils/useStore';

/**
 * One of RESOURCES with this device's unsent edits applied, as a query result that QueryState
 * takes. `id` is needed when the resource is not addressed by the project's.
 */
export function useResource(resource, projectId, id, options) {
  const query = useQuery({ ...resourceQuery(resource, projectId, id), ...options });
  const edits = useStore(outbox.edits);
  const { error, fetchStatus, isFetching, refetch } = query;
  // React Query drops a placeholder when the call fails, and with it would go the edits shown on it.
  const standIn = !query.data && error?.isPassing ? options?.placeholderData : undefined;
  const reply = query.data ?? standIn;
  const isPlaceholderData = query.isPlaceholderData || Boolean(standIn);
  const data = reply && withEdits(reply, edits, { resource, projectId });
  return { data, error, fetchStatus, isFetching, isPlaceholderData, refetch };
}

/**
 * A record of a resource as it was when the form opened. An edit built from it leaves alone what
 * others change meanwhile, and if it replaces a value of theirs they are told.
 */
export const useOpened = (resource, projectId, record) =>
  useState(() => record && outbox.see(resource, projectId, record))[0];

const pendingIdsByQueue = new WeakMap();

function pendingIds() {
  const edits = outbox.edits.get();
  if (!pendingIdsByQueue.has(edits)) {
    const pending = edits.filter(isPending);
    pendingIdsByQueue.set(edits, new Set(pending.flatMap(idsTouchedBy)));
  }
  return pendingIdsByQueue.get(edits);
}

/** Whether a record has an edit that the server has not yet answered. */
export const useIsPending = (id) =>
  useSyncExternalStore(outbox.edits.listen, () => pendingIds().has(id));

export const useHasUnsentEdits = (projectId) =>
  useSyncExternalStore(outbox.edits.listen, () => hasUnsentEdits(projectId));
