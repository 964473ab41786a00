// Files on their way to the server. They are too large for the stored queue, so they have their
// own, of which uploadList.js keeps a note on disk.
import { onlineManager } from '@tanstack/react-query';
import { LIMITS } from '@turnkey/domain/limits';
import { api } from '@/config/api';
import { ApiError } from '@/config/apiClient';
import { fileFailure } from '@/config/errors';
import { onUserChange } from '@/config/onUserChange';
import { refreshParts } from '@/config/queryClient';
import { i18n } from '@/locales';
import { askBeforeUnload } from '@/utils/askBeforeUnload';
import { formFile } from '@/utils/formFile';
import { newId } from '@/utils/newId';
import { submitEdit } from '../index';
import { listUpload, unlistUpload, uploads } from './uploadList';

let sending;

const update = (id, fields) =>
  uploads.set(
    uploads.get().map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)),
  );

async function post({ id, path, file, fields }, controller) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id, ...fields })) form.append(name, String(value));
  form.append('file', formFile(file));

  let stallTimer;
  function noteProgress({ progress = 0 }) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), LIMITS.uploadStallMs);
    update(id, { progress });
  }
  noteProgress({});
  try {
    const { data } = await api.post(path, form, {
      headers: { 'Idempotency-Key': id },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: noteProgress,
    });
    return data;
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError({ code: 'timeout', message: i18n.t('documents.stalled') });
  } finally {
    clearTimeout(stallTimer);
  }
}

/** What follows the arrival of a file, by the part of the project that it is for. */
const ON_STORED = {
  documents: ({ projectId }) => refreshParts(projectId, ['documents']),
  chat: ({ projectId, phaseKind }, document) =>
    submitEdit('sendMessage', projectId, { id: projectId }, { document, phaseKind }),
};

export async function sendNext() {
  const upload = uploads.get().find(({ state }) => state === 'waiting');
  if (!upload || sending || !onlineManager.isOnline()) return;
  const { id } = upload;
  sending = { id, controller: new AbortController() };
  update(id, { state: 'sending' });
  try {
    const document = await post(upload, sending.controller);
    if (uploads.get().some((other) => other.id === id)) {
      await ON_STORED[upload.part](upload, document);
      unlistUpload(id);
    }
  } catch (error) {
    const problem = fileFailure(error, 'documents.unreadable');
    const state = error.isPassing && !onlineManager.isOnline() ? 'waiting' : 'failed';
    update(id, { state, problem, isPassing: error.isPassing });
  }
  sending = undefined;
  sendNext();
}

/**
 * Queues a picked `file` for `path`, with the form's other `fields`. `part` says where in the
 * project it is shown meanwhile. All but the file must be plain data.
 */
export function addUpload(upload) {
  listUpload({ ...upload, id: newId(), state: 'waiting' });
  sendNext();
}

/** The id stays, so an upload that did arrive is not stored twice. */
export function retryUpload(id) {
  update(id, { state: 'waiting' });
  sendNext();
}

export function removeUpload(id) {
  unlistUpload(id);
  if (sending?.id === id) sending.controller.abort();
}

onlineManager.subscribe((isOnline) => {
  if (!isOnline) return;
  for (const { id, state, isPassing } of uploads.get()) {
    if (state === 'failed' && isPassing) update(id, { state: 'waiting' });
  }
  sendNext();
});

onUserChange(() => sending?.controller.abort());

askBeforeUnload(() => uploads.get().some(({ state }) => state !== 'lost'));
