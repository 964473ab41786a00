import { Platform } from 'react-native';

// iOS refuses to present a window while the last one is still being dismissed.
const IOS_DISMISS_MS = 150;

/** Runs what may open a sheet, once the one that was just closed is out of the way. */
export function afterClosing(run) {
  if (Platform.OS === 'ios') setTimeout(run, IOS_DISMISS_MS);
  else run();
}
