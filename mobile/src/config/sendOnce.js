import { i18n } from '@/locales';
import { newId } from '@/utils/newId';
import { ApiError } from './apiClient';
import { refreshParts } from './queryClient';

// For each key that an earlier try is known to have used, the key to go on with.
const nextKeys = new Map();

function saySavedEarlier() {
  throw new ApiError({
    status: 409,
    code: 'saved_earlier',
    message: i18n.t('common.savedEarlier'),
  });
}

/**
 * A write that waits for the server. A form sends all its tries under one `key`, which
 * `send(options)` passes to axios, so at most one takes effect. If that was an earlier try with
 * other values, whose reply was lost, `amend(nextKey)` brings its result up to date. Where that
 * cannot be done, leave it out, and the person is told.
 */
export async function sendOnce(key, send, amend = saySavedEarlier) {
  if (!nextKeys.has(key)) {
    try {
      return await send({ headers: { 'Idempotency-Key': key } });
    } catch (error) {
      if (error.code !== 'key_reused') throw error;
      nextKeys.set(key, newId());
    }
  }
  return amend(nextKeys.get(key));
}

/** Resolves to a write's result once the `parts` of the project that it changed show it. */
export async function thenRefresh(write, projectId, parts) {
  const result = await write.catch((error) => {
    // The change may have been made and its reply lost, or the screen may be out of date.
    refreshParts(projectId, parts);
    throw error;
  });
  await refreshParts(projectId, parts);
  return result;
}
