import { Directory, File, Paths } from 'expo-file-system';
import { onUserChange } from '@/config/onUserChange';
import { localFile } from '@/utils/localFile';
import { openFile } from '@/utils/openFile';

const folder = () => new Directory(Paths.cache, 'documents');

function removeDownloads() {
  if (folder().exists) folder().delete();
}

onUserChange(removeDownloads);

/**
 * Hands the file at `url` to the user: a viewer on Android, the share sheet on iOS, a download on
 * the web. A phone keeps only the latest, so call it for one file at a time.
 */
export async function downloadFile(url, { fileName: name, contentType: mimeType }) {
  removeDownloads();
  folder().create();
  await openFile(await File.downloadFileAsync(url, localFile(folder(), name)), { name, mimeType });
}
