// A picker copies the file into the app's cache folder, which the system empties only at need.
import { File } from 'expo-file-system';

/** Adds a picked file to a form. Rejects if the file is no longer at hand. */
export async function appendFile(form, { uri, fileName, contentType }) {
  if (!new File(uri).exists) throw new Error('The picked copy has gone');
  // Android refuses a part that has no type.
  form.append('file', { uri, name: fileName, type: contentType || 'application/octet-stream' });
}
