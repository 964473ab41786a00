// Choosing files, watching them upload and opening them: what Documents and Chat have in common.
import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { checkPickedFile } from '@turnkey/domain/documents/files';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { atom } from 'nanostores';
import { fetchJson } from '@/config/api';
import { fileFailure, messageOf } from '@/config/errors';
import { serverUrl } from '@/config/serverUrl';
import { showToast } from '@/kit/Toast';
import { downloadFile } from '@/sync/cache/downloadFile';
import { uploads } from '@/sync/uploads/uploadList';
import { useStore } from '@/utils/useStore';

// Any type is offered, since phones know no type for DWG.
export const fromFiles = async () => (await getDocumentAsync({ multiple: true })).assets;

export async function fromPhotos() {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    // An iPhone then gives a JPEG, which a browser can show, in place of a HEIC.
    preferredAssetRepresentationMode: 'compatible',
  });
  return assets?.map((photo) => ({
    ...photo,
    name: photo.fileName ?? photo.uri.split('/').at(-1),
    size: photo.fileSize,
  }));
}

/** Opens one of the pickers above. Resolves to the `files` fit to send and the others' `problems`. */
export async function pickFiles(picker) {
  const picked = { files: [], problems: [] };
  let assets;
  try {
    assets = await picker();
  } catch (error) {
    picked.problems.push(fileFailure(error, 'documents.unreadable'));
  }
  for (const asset of assets ?? []) {
    try {
      checkPickedFile(asset);
      picked.files.push(asset);
    } catch (error) {
      picked.problems.push(`${asset.name}: ${messageOf(error)}`);
    }
  }
  return picked;
}

/** The uploads shown in a part of a project, newest first. */
export const useUploads = (projectId, part) =>
  useStore(uploads)
    .filter((upload) => upload.projectId === projectId && upload.part === part)
    .reverse();

// Behind a proxy the server may not know its own address, and the app does.
const linkTo = async ({ id }) => serverUrl + (await fetchJson(`/documents/${id}/download`)).path;

/** A link to draw a picture from. Its key is outside the project's, or each message would reload it. */
export const usePictureLink = (document) =>
  useQuery({
    queryKey: ['pictureLink', document.id],
    queryFn: () => linkTo(document),
    staleTime: 4 * MINUTE_MS,
    refetchOnWindowFocus: false,
  });

const downloadingId = atom(null);

export const useIsDownloading = ({ id }) => useStore(downloadingId) === id;

export async function downloadDocument(document) {
  if (downloadingId.get()) return;
  downloadingId.set(document.id);
  try {
    await downloadFile(await linkTo(document), document);
  } catch (error) {
    showToast({ text: fileFailure(error, 'documents.downloadFailed'), tone: 'danger' });
  }
  downloadingId.set(null);
}
