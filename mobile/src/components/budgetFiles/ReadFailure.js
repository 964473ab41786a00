import { fileFailure } from '@/config/errors';
import { Notice } from '@/kit/Notice';

export function ReadFailure({ error }) {
  return error && <Notice tone="danger">{fileFailure(error, 'budgetFiles.readFailed')}</Notice>;
}
