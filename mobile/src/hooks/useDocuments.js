import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { i18n } from '@/locales';
import { submitEdit } from '@/sync';

/** Each file is an edit of its own, so that it is listed as soon as it is up. */
export async function uploadDocuments(project, files, settings) {
  for (const file of files)
    await submitEdit('publishDocuments', project.id, project, { ...settings, files: [file] });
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
