import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { showToast } from '@/components/Toast';
import { api } from '@/config/api';
import { clock } from '@/config/clock';
import { queryClient, refreshParts } from '@/config/queryClient';
import { session } from '@/config/session';
import { i18n } from '@/locales';
import { newId } from '@/utils/newId';
import { createSync } from './createSync.js';
import { causeOf } from './problems.js';

const IDLE_WAIT = { timeout: 2000 };

function reportProblem(edit) {
  if (!edit.problem) return;
  const words = { label: edit.label, cause: causeOf(edit, i18n.t) };
  const text = i18n.t(edit.label ? 'sync.notSavedNamed' : 'sync.notSaved', words);
  showToast({ text, tone: 'danger' });
}

// A phone has no tabs, and a page on plain HTTP has no locks.
const locks = globalThis.navigator?.locks;
const page = globalThis.document?.defaultView;

export const outbox = createSync({
  storage: AsyncStorage,
  api,
  clock,
  session,
  queryClient,
  i18n,
  newId,
  refresh: refreshParts,
  onAnswered: reportProblem,
  exclusively: (job) => (locks ? locks.request('turnkey.outbox', job) : job()),
  whenIdle: page?.requestIdleCallback && ((task) => page.requestIdleCallback(task, IDLE_WAIT)),
});

onlineManager.subscribe((isOnline) => isOnline && outbox.flush());
focusManager.subscribe((isFocused) => (isFocused ? outbox.flush() : outbox.saveReplies()));

page?.addEventListener('storage', ({ key, newValue }) => outbox.follow(key, newValue));
page?.addEventListener('pagehide', outbox.saveReplies);
page?.addEventListener('pageshow', ({ persisted }) => persisted && outbox.reread());

export const { submit: submitEdit, query: resourceQuery, hasUnsent: hasUnsentEdits } = outbox;
