import { startActivityAsync } from 'expo-intent-launcher';
import { shareFile } from './saveFile';

const GRANT_READ_URI_PERMISSION = 1;

/** Android's share sheet lists no viewers, so it is only for a file that no app can show. */
export const openFile = (file, { name, mimeType }) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file, { name, mimeType }));
