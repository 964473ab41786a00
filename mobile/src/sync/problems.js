import { isDenial } from './queryKinds.js';

export const hasProblem = ({ problem }) => Boolean(problem);

/** Why an edit is on the "Not sent" list. */
export const causeOf = ({ problem, superseded }, t) =>
  superseded ? t('sync.superseded') : problem.message;

/** Trying again brings back neither a deleted record nor a lost right. */
export const canRetry = ({ problem }) => !isDenial(problem);
