import { messageOf } from '@/config/errors';
import { showToast } from './Toast';

/** For a failure with no form to show it in: `save(…).catch(showFailure)`. */
export const showFailure = (error) => showToast({ text: messageOf(error), tone: 'danger' });
