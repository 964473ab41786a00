import { extensionOf } from '@turnkey/domain/documents/files';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onUserChange } from '@/config/onUserChange';

// Short enough in Cyrillic for file systems that allow a name 255 bytes.
const NAME_CHARACTERS = 110;

const folder = () => new Directory(Paths.cache, 'documents');

function removeDownloads() {
  if (folder().exists) folder().delete();
}

onUserChange(removeDownloads);

function localName(name) {
  const characters = [...name];
  if (characters.length <= NAME_CHARACTERS) return name;
  return `${characters.slice(0, NAME_CHARACTERS).join('')}.${extensionOf(name)}`;
}

/**
 * Hands the file at `url` to the user: the share sheet on a phone, a download on the web.
 * A phone keeps only the latest, so call it for one file at a time.
 */
export async function downloadFile(url, { fileName, contentType }) {
  removeDownloads();
  folder().create();
  const file = await File.downloadFileAsync(url, new File(folder(), localName(fileName)));
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
}
