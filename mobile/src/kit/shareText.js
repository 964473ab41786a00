import { Share } from 'react-native';
import { showFailure } from './showFailure';

/** Hands a text to the share sheet. Call it straight from a press, as browsers demand. */
export const shareText = (message) => Share.share({ message }).catch(showFailure);
