import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands bytes to the user as a file: the share sheet on a phone, a download on the web. */
export async function saveFile({ name, bytes, mimeType }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
