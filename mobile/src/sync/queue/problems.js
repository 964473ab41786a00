import { isDenial } from '../cache/queryKinds.js';

export const hasProblem = ({ problem }) => Boolean(problem);

/** Why an edit is on the "Not sent" list. */
export function causeOf({ problem, superseded, isStuck }, t) {
  if (isStuck) return t('sync.stuck');
  if (superseded) return t('sync.superseded');
  if (problem.isSetAside) return t('sync.wasSetAside');
  return problem.followsUnsent ? t('sync.followsUnsent') : problem.message;
}

/** Trying again brings back neither a deleted record nor a lost right. */
export const canRetry = ({ problem }) => !isDenial(problem) || Boolean(problem.followsUnsent);
