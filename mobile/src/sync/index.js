import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { atom } from 'nanostores';
import { api } from '@/config/api';
import { clock } from '@/config/clock';
import { queryClient, refreshParts } from '@/config/queryClient';
import { session } from '@/config/session';
import { i18n } from '@/locales';
import { askBeforeUnload } from '@/utils/askBeforeUnload';
import { newId } from '@/utils/newId';
import { createFolder } from './cache/folder';
import { removePictures } from './cache/pictures';
import { createSync } from './createSync.js';
import { appendFile } from './uploads/formFile';
import { uploadsOf } from './uploads/held.js';

const IDLE_WAIT = { timeout: 2000 };

/** The latest of this tab's edits that the server has answered. */
export const lastAnswered = atom(null);

// A phone has no tabs, and a page on plain HTTP has no locks.
const locks = globalThis.navigator?.locks;
const page = globalThis.document?.defaultView;

export const outbox = createSync({
  storage: AsyncStorage,
  folder: createFolder('copies'),
  api,
  clock,
  session,
  queryClient,
  i18n,
  newId,
  refresh: refreshParts,
  onAnswered: lastAnswered.set,
  exclusively: (job, name = 'outbox') => (locks ? locks.request(`turnkey.${name}`, job) : job()),
  isOnline: () => onlineManager.isOnline(),
  appendFile,
  onRemoved: removePictures,
  whenIdle: page?.requestIdleCallback && ((task) => page.requestIdleCallback(task, IDLE_WAIT)),
});

onlineManager.subscribe((isOnline) => {
  if (!isOnline) return;
  outbox.flush();
  outbox.uploads()?.resume();
});
focusManager.subscribe((isFocused) => (isFocused ? outbox.flush() : outbox.saveReplies()));

page?.addEventListener('storage', ({ key, newValue }) => outbox.follow(key, newValue));
page?.addEventListener('pagehide', outbox.saveReplies);
page?.addEventListener('pageshow', ({ persisted }) => persisted && outbox.reread());
// A page's picked files go with it.
askBeforeUnload(() => uploadsOf(outbox.edits.get()).some(({ file }) => !file.problem?.isLost));

export const { submit: submitEdit, query: resourceQuery, hasUnsent: hasUnsentEdits } = outbox;
