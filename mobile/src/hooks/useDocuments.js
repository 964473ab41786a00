import { useEffect } from 'react';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { i18n } from '@/locales';
import { submitEdit } from '@/sync';
import { hasFailed } from '@/sync/uploads/uploadList';
import { addUpload, removeUpload } from '@/sync/uploads/uploads';
import { useUploads } from './useFiles';
import { useResource } from './useResource';

/** A project's `documents`, and the uploads that are not among them yet. */
export function useDocuments(projectId) {
  const query = useResource('documents', projectId);
  const uploads = useUploads(projectId, 'documents');
  const documents = query.data?.documents ?? [];
  const unsent = uploads.filter(({ id }) => !documents.some((document) => document.id === id));

  // Only the reply to this one was lost.
  const arrivedId = uploads.find((one) => hasFailed(one) && !unsent.includes(one))?.id;
  useEffect(() => {
    if (arrivedId) removeUpload(arrivedId);
  }, [arrivedId]);

  return { query, documents, unsent };
}

export function uploadDocuments(projectId, files, fields) {
  const path = `/projects/${projectId}/documents`;
  for (const file of files) addUpload({ projectId, part: 'documents', path, file, fields });
}

const submitOn = (kind, document, typed) => submitEdit(kind, document.projectId, document, typed);

export const editDocument = (document, settings) => submitOn('editDocument', document, settings);

export async function deleteDocument(document) {
  const isSure = await confirm({
    title: i18n.t('documents.deleteTitle'),
    text: i18n.t('documents.deleteText', { name: document.fileName }),
    confirmLabel: i18n.t('common.delete'),
    danger: true,
  });
  if (isSure) await submitOn('deleteDocument', document).catch(showFailure);
}
