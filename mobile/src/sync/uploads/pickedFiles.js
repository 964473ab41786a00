// A picker copies the file into the app's cache folder, which the system empties only at need.
import { File } from 'expo-file-system';

/** What is stored of an upload's file. */
export const noteOfFile = ({ file: { uri, name, size, mimeType } }) => ({
  uri,
  name,
  size,
  mimeType,
});

/** The state in which an upload of an earlier run is listed. */
export const whatBecameOf = async ({ file }) => (new File(file.uri).exists ? 'waiting' : 'lost');
