import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/config/api';
import { ApiError } from '@/config/apiClient';
import { sendOnce, thenRefresh } from '@/config/sendOnce';
import { i18n } from '@/locales';
import { newId } from '@/utils/newId';
import { FILE_CALL, sendQueued } from './useBudgetFiles';

function sendImport(path, body, id) {
  // An earlier try with other choices did arrive, so this one takes its place.
  async function amend(nextId) {
    if (body.updates !== id) {
      await api.post(`/budget/imports/${id}/undo`).catch((error) => {
        if (error.code !== 'import_already_undone') throw error;
      });
    }
    return sendImport(path, body, nextId);
  }
  return sendOnce(
    id,
    (options) => api.post(path, { ...body, id }, { ...options, ...FILE_CALL }),
    amend,
  );
}

/**
 * An import in two steps. `read.mutate({ load, params? })` makes a `reading` of the source that
 * `load` gives, and `save.mutate({ sections, updates?, effect? })` confirms it. A failed read keeps
 * the reading that there was.
 */
export function useEstimateImport(projectId) {
  const path = `/projects/${projectId}/budget/import`;
  const [importId, setImportId] = useState(newId);
  const [reading, setReading] = useState(null);

  async function previewOf(source, params) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    const reply = await api.post(`${path}/preview`, source.bytes, {
      ...FILE_CALL,
      params,
      headers,
    });
    return reply.data;
  }

  const save = useMutation({
    async mutationFn(estimate) {
      // A version would delete a line whose payment is still in the queue.
      if (estimate.updates && !(await sendQueued(projectId))) {
        throw new ApiError({ code: 'unsent_edits', message: i18n.t('budgetFiles.unsentFirst') });
      }
      const sent = sendImport(path, { ...estimate, fileName: reading.source.fileName }, importId);
      return (await thenRefresh(sent, projectId, ['budget'])).data;
    },
    // The reading keeps its id, and so the user's choices.
    async onError({ code }, { updates }) {
      if (code !== 'import_edited_since') return;
      const fresh = await previewOf(reading.source, { ...reading.params, updates }).catch(() => {});
      const preview = { ...reading.preview, update: fresh?.update ?? reading.preview.update };
      setReading((now) => (now === reading ? { ...reading, preview } : now));
    },
  });

  const read = useMutation({
    async mutationFn({ load, params }) {
      const source = await load();
      if (!source) return;
      const preview = await previewOf(source, params);
      save.reset();
      setReading({ id: newId(), source, params, preview });
    },
  });

  function discard() {
    read.reset();
    setReading(null);
    // The next file is another import, and must not take the place of one whose reply was lost.
    setImportId(newId());
  }

  return { reading, read, save, discard };
}
