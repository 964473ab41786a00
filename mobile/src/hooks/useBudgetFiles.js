import { useMutation } from '@tanstack/react-query';
import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { parse as parseDisposition } from 'content-disposition';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { api } from '@/config/api';
import { fileFailure } from '@/config/errors';
import { refreshParts } from '@/config/queryClient';
import { showToast } from '@/kit/Toast';
import { fileBytes } from '@/utils/fileBytes';
import { newId } from '@/utils/newId';
import { saveFile } from '@/utils/saveFile';

// Megabytes take longer over a phone's connection than an ordinary call may.
const timeout = 4 * LIMITS.requestMs;

/** UTF-8 with exactly one BOM, so that neither Excel nor the server has to guess the encoding. */
const markedUtf8 = (text) => new TextEncoder().encode(text.replace(/^\uFEFF?/, '\uFEFF'));

function requireEstimateSize(size) {
  if (size > LIMITS.estimateBytes) {
    const limit = LIMITS.estimateBytes / 2 ** 20;
    throw new Refusal('estimate_file_too_large', { params: { limit } });
  }
}

export function pastedEstimate(text) {
  const bytes = markedUtf8(text).buffer;
  requireEstimateSize(bytes.byteLength);
  return { bytes };
}

/** Null if the user picks nothing. Any type is offered: phones label CSV files inconsistently. */
export async function pickEstimate() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  requireEstimateSize(assets[0].size);
  return { fileName: assets[0].name, bytes: await fileBytes(assets[0]) };
}

/**
 * An import in two steps. `read.mutate({ load, mapping? })` makes a `draft` of the source that
 * `load` gives, and `add.mutate()` saves it. A failed read keeps the draft that there was.
 */
export function useEstimateImport(projectId) {
  const path = `/projects/${projectId}/budget/import`;
  const [draft, setDraft] = useState(null);

  const add = useMutation({
    async mutationFn() {
      const { source, preview, key } = draft;
      const body = { fileName: source.fileName, sections: preview.sections };
      const { data } = await api.post(path, body, { timeout, headers: { 'Idempotency-Key': key } });
      refreshParts(projectId, ['budget']);
      return data;
    },
  });

  const read = useMutation({
    async mutationFn({ load, mapping }) {
      const source = await load();
      if (!source) return;
      const { data: preview } = await api.post(`${path}/preview`, source.bytes, {
        timeout,
        params: mapping,
        headers: { 'Content-Type': 'application/octet-stream' },
      });
      add.reset();
      // One key per preview: a retry after a lost reply cannot add the lines twice.
      setDraft({ source, preview, key: newId() });
    },
  });

  function discard() {
    read.reset();
    setDraft(null);
  }

  return { draft, read, add, discard };
}

/** Saves or shares the budget as CSV. Shows its own failure, and never rejects. */
export async function exportBudget(project) {
  try {
    // Read as text, so that a refusal keeps its message. Decoding drops the BOM that Excel needs.
    const { data, headers } = await api.get(`/projects/${project.id}/budget/export`, { timeout });
    const name = parseDisposition(headers['content-disposition']).parameters.filename;
    await saveFile({ name, bytes: markedUtf8(data), mimeType: 'text/csv' });
  } catch (error) {
    showToast({ text: fileFailure(error, 'budgetFiles.saveFailed'), tone: 'danger' });
  }
}
