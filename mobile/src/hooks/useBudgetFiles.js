import { onlineManager } from '@tanstack/react-query';
import { LIMITS } from '@turnkey/domain/limits';
import { parse as parseDisposition } from 'content-disposition';
import { api } from '@/config/api';
import { fileFailure } from '@/config/errors';
import { confirm } from '@/kit/Confirm';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';
import { hasUnsentEdits, outbox } from '@/sync';
import { markedUtf8 } from '@/utils/markedUtf8';
import { saveFile } from '@/utils/saveFile';

// Megabytes take longer over a phone's connection than an ordinary call may.
export const FILE_CALL = { timeout: 4 * LIMITS.requestMs };

/** Sends the project's queued edits if it can, and resolves to whether none is left. */
export async function sendQueued(projectId) {
  if (hasUnsentEdits(projectId) && onlineManager.isOnline()) await outbox.flush();
  return !hasUnsentEdits(projectId);
}

/** The server makes the file, so it holds only the edits that have been sent. */
async function mayExport(projectId) {
  if (await sendQueued(projectId)) return true;
  return confirm({
    title: i18n.t('budgetFiles.unsentTitle'),
    text: i18n.t('budgetFiles.unsentText'),
    confirmLabel: i18n.t('budgetFiles.exportAnyway'),
  });
}

/** Saves or shares the budget as CSV. Shows its own failure, and never rejects. */
export async function exportBudget(project) {
  try {
    if (!(await mayExport(project.id))) return;
    // Read as text, so that a refusal keeps its message. Decoding drops the BOM that Excel needs.
    const { data, headers } = await api.get(`/projects/${project.id}/budget/export`, FILE_CALL);
    const name = parseDisposition(headers['content-disposition']).parameters.filename;
    await saveFile({ name, bytes: markedUtf8(data), mimeType: 'text/csv' });
  } catch (error) {
    showToast({ text: fileFailure(error, 'budgetFiles.saveFailed'), tone: 'danger' });
  }
}
