import { MINUTE_MS } from '@turnkey/domain/dates';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { LIMITS } from '@turnkey/domain/limits';

// Megabytes that count as sent may still be in the system's buffers, and no progress is told of them.
const REPLY_MS = 5 * MINUTE_MS;

/** Resolves to the stored document. Aborts through `controller` if the upload stops moving. */
export async function postFile(api, { edit, file, form }, { controller, onProgress }) {
  let stallTimer;
  function noteProgress({ progress = 0 }) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => controller.abort(),
      progress < 1 ? LIMITS.uploadStallMs : REPLY_MS,
    );
    onProgress(progress);
  }
  noteProgress({});
  const [, path] = EDIT_KINDS[edit.kind].upload.split(' ');
  try {
    const { data } = await api.post(path.replace(':id', edit.targetId), form, {
      headers: { 'Idempotency-Key': file.id },
      userId: edit.author.id,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: noteProgress,
    });
    return data;
  } catch (error) {
    // An earlier release sent this very file by another route, and only the reply was lost.
    if (error.code === 'key_reused') return {};
    throw error;
  } finally {
    clearTimeout(stallTimer);
  }
}
