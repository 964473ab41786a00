import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { localFile } from './localFile';

export const shareFile = ({ uri }, { name, mimeType }) =>
  shareAsync(uri, { mimeType, dialogTitle: name });

/** Hands bytes to the user as a file: the share sheet on a phone, a download on the web. */
export async function saveFile({ name, bytes, mimeType }) {
  const file = localFile(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareFile(file, { name, mimeType });
}
