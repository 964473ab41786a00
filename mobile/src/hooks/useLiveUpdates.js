import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { afterFirstScreen } from '@/config/afterFirstScreen';
import { keysShowing, queryClient, SERVER_KEYS } from '@/config/queryClient';
import { createSocket } from '@/config/socket';
import { createRefetcher } from '@/utils/createRefetcher';
import { projectsQuery } from './useProjects';

const POLL_MS = 15_000;
// A hint can be lost on an open line too, so the timer then only slows down.
const POLLS_SKIPPED_WHILE_LIVE = 8;

const refetch = createRefetcher(queryClient);

function refetchWithList(keys) {
  keys.forEach(refetch);
  // Even when no screen shows it: the list is how the device learns to drop a project it has lost.
  queryClient.prefetchQuery(projectsQuery);
}

const refetchAll = () => refetchWithList(SERVER_KEYS);

function onHint({ projectId, parts }) {
  const keys = keysShowing(projectId, parts);
  if (parts.includes('project')) refetchWithList(keys);
  else keys.forEach(refetch);
}

function followServer() {
  const socket = createSocket({ onHint, onConnect: refetchAll });
  const isWatched = () => focusManager.isFocused() && onlineManager.isOnline();
  const reopen = () => isWatched() && socket.open();

  let polls = 0;
  const timer = setInterval(() => {
    polls += 1;
    const isDue = !socket.isConnected() || polls % POLLS_SKIPPED_WHILE_LIVE === 0;
    if (isDue && isWatched()) refetchAll();
    reopen();
  }, POLL_MS);

  const stops = [
    afterFirstScreen(socket.open),
    focusManager.subscribe(reopen),
    onlineManager.subscribe(reopen),
    () => clearInterval(timer),
    socket.close,
  ];
  return () => stops.forEach((stop) => stop());
}

/** Keeps what is on screen in step with the server while `userId` is signed in. Mounted once. */
export function useLiveUpdates(userId) {
  useEffect(() => (userId ? followServer() : undefined), [userId]);
}
