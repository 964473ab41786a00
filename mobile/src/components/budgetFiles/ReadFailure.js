import { fileFailure } from '@/utils/errors';
import { Notice } from '../Notice';

export function ReadFailure({ error }) {
  return error && <Notice tone="danger">{fileFailure(error, 'budgetFiles.readFailed')}</Notice>;
}
