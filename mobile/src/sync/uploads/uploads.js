import { withFiles } from '@turnkey/domain/documents/attachments';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { isPending } from '../queue/outbox.js';
import { isHeld, uploadsOf } from './held.js';
import { postFile } from './postFile.js';

// Each try starts from the first byte, so few are made unasked.
const TRIES = 3;
const TRY_AGAIN_MS = 15_000;

const ignore = () => {};

/**
 * Uploads the files of queued edits, one at a time, beside the queue. All that it knows of a file
 * is kept in its edit: the `uri` until it is uploaded, and the `problem` of one that failed.
 */
export function createUploads(outbox, device) {
  const { api, i18n, edits, appendFile, uploading, isOnline, exclusively } = device;
  let isClosed = false;
  let running, current, retryTimer;

  // A new card takes files only once the server has it.
  const isReady = ({ edit, file }) =>
    !file.problem &&
    !edits.get().some((other) => isPending(other) && other.body.id === edit.targetId);
  const nextUpload = () => !isClosed && isOnline() && uploadsOf(edits.get()).find(isReady);

  /** Puts `change(file)` in the place of a held edit's file. An edit with nothing left is dropped. */
  async function replace(id, change) {
    const holdsIt = (edit) => isHeld(edit) && edit.files.some((file) => file.id === id);
    return outbox.amend(edits.get().find(holdsIt)?.key, (edit) => {
      if (!holdsIt(edit)) return edit;
      const files = edit.files.flatMap((file) => (file.id === id ? change(file) : file));
      return files.length > 0 || edit.body.text ? withFiles(edit, files) : null;
    });
  }

  const retry = (id) => replace(id, ({ problem: _problem, ...file }) => file);

  /** Tries again what the connection or a busy server stopped, unless it has failed `tries` times. */
  function resume(tries = Infinity) {
    for (const { file } of uploadsOf(edits.get())) {
      if (file.problem?.isPassing && file.tries < tries) retry(file.id);
    }
    run();
  }

  function problemOf(error, wasAborted) {
    if (wasAborted)
      return { message: i18n.t('documents.stalled'), isPassing: true, canRetry: true };
    const { message, isPassing, code, status, proxyStatus } = error;
    // A full disk and a proxy's limit on size look like passing failures, and last too long for that.
    const lasts = status === 507 || proxyStatus === 413;
    return {
      message,
      isPassing: isPassing && !lasts,
      canRetry: status !== 403 && !code?.startsWith('file_'),
    };
  }

  async function send({ edit, file }) {
    const fail = (problem) =>
      replace(file.id, (now) => ({ ...now, problem, tries: (now.tries ?? 0) + 1 }));
    const controller = new AbortController();
    current = { id: file.id, controller };
    const form = new FormData();
    form.append('id', file.id);
    try {
      await appendFile(form, file);
    } catch {
      return fail({ isLost: true });
    }
    try {
      const onProgress = (progress) => uploading.set({ id: file.id, progress });
      const stored = await postFile(api, { edit, file, form }, { controller, onProgress });
      await replace(file.id, ({ uri: _uri, problem: _problem, ...now }) => ({ ...now, ...stored }));
    } catch (error) {
      const problem = problemOf(error, controller.signal.aborted);
      if (!problem.isPassing || isOnline()) await fail(problem);
      clearTimeout(retryTimer);
      if (!isClosed) retryTimer = setTimeout(() => resume(TRIES), TRY_AGAIN_MS);
    }
    uploading.set({});
  }

  async function sendAll() {
    while (nextUpload()) await send(nextUpload());
  }

  function run() {
    if (running || !nextUpload()) return;
    running = exclusively(sendAll, 'uploads').finally(() => {
      running = undefined;
      run();
    });
  }

  const stopWatching = edits.listen((all) => {
    if (!uploadsOf(all).some(({ file }) => file.id === current?.id)) current?.controller.abort();
    run();
  });

  return {
    resume,
    retry,

    /** Puts a file that was picked again in the place of a lost one. */
    swap: (id, file) => replace(id, () => file),

    /** What has arrived of it is seen by nobody. Deleting that only frees the room sooner. */
    async cancel(id) {
      if (await replace(id, () => [])) api.delete(`/documents/${id}`).catch(ignore);
    },

    /**
     * Drops what is still held for the thing that an edit deletes, so that nobody sees it. Resolves
     * to whether that leaves the server nothing to delete.
     */
    async withdraw({ kind, targetId, params }) {
      if (!EDIT_KINDS[kind].request.startsWith('DELETE')) return false;
      const held = edits.get().filter(isHeld);
      const onTarget = held.filter((edit) => edit.targetId === targetId);
      if (params?.documentId) return onTarget.length > 0 && replace(params.documentId, () => []);

      const drop = ({ key }) => outbox.amend(key, (edit) => (isHeld(edit) ? null : edit));
      await Promise.all(onTarget.map(drop));
      const making = held.find(({ body }) => body.id === targetId);
      return Boolean(making) && drop(making);
    },

    close() {
      isClosed = true;
      stopWatching();
      clearTimeout(retryTimer);
      current?.controller.abort();
    },
  };
}
