import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { atom } from 'nanostores';
import pLimit from 'p-limit';
import { api, fetchJson } from '@/config/api';
import { fileFailure } from '@/config/errors';
import { serverUrl } from '@/config/serverUrl';
import { showToast } from '@/kit/Toast';
import { downloadFile } from '@/sync/cache/downloadFile';
import { keptPicture } from '@/sync/cache/pictures';
import { useStore } from '@/utils/useStore';

const TRY_AGAIN_MS = 10_000;

// A browser opens six connections to a server, and edits must not wait behind a screenful of pictures.
const inTurn = pLimit(3);

// The server's own address may be one that this device cannot reach.
const linkTo = async ({ id }, size) =>
  serverUrl + (await fetchJson(`/documents/${id}/download`, { params: { size } })).path;

/** A document's bytes, or with a `size` those of its thumbnail. */
export async function fetchFile(file, size) {
  const options = { responseType: 'arraybuffer', timeout: MINUTE_MS };
  return (await api.get(await linkTo(file, size), options)).data;
}

/** The address to draw a picture from. Its key is outside the project's, or each edit would reload it. */
export function usePicture(file, size) {
  const { data, error } = useQuery({
    queryKey: ['picture', file.id, size],
    queryFn: () => keptPicture(file, size, () => inTurn(fetchFile, file, size)),
    enabled: !file.uri,
    // It may be on the device.
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => Boolean(state.error?.isPassing) && TRY_AGAIN_MS,
  });
  return { uri: file.uri ?? data, error };
}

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
