import { EDIT_KINDS, isMoney } from '@turnkey/domain/edits/index';
import { isDenial } from '../cache/queryKinds.js';
import { splitSuperseded } from './overlay.js';

export const hasProblem = ({ problem }) => Boolean(problem);

/** The part of an edit's body that the server did not take. */
export const unsavedOf = (edit) => (edit.superseded ? splitSuperseded(edit).lost : edit.body);

export const isPartlySaved = (edit) =>
  Object.entries(edit.body).some(([name, value]) => value !== unsavedOf(edit)[name]);

function whySuperseded(edit, t) {
  const names = [...new Set(edit.conflicts?.flatMap(({ authorName }) => authorName ?? []))].join(
    ', ',
  );
  const cause = names ? t('sync.supersededBy', { names }) : t('sync.superseded');
  return isPartlySaved(edit) ? t('sync.restSaved', { cause }) : cause;
}

/** Why an edit is on the "Not sent" list. */
export function causeOf(edit, t) {
  const { problem, superseded, isStuck } = edit;
  if (isStuck) return t('sync.stuck');
  if (superseded) return whySuperseded(edit, t);
  if (problem.isSetAside) return t('sync.wasSetAside');
  return problem.followsUnsent ? t('sync.followsUnsent') : problem.message;
}

/** Trying again brings back neither a lost right nor a record that is gone for good. */
export const canRetry = ({ kind, problem }) =>
  !isDenial(problem) ||
  Boolean(problem.followsUnsent || (problem.status === 404 && EDIT_KINDS[kind].mayComeBack));

/** The edit that a notification of kind `edit_replaced` is about. */
export const replacedEditOf = ({ projectId, targetId, details }) => ({
  ...details,
  kind: details.edit,
  projectId,
  targetId,
});

/** Other people's values in an edit that its author may still see. `hasLost(part)` says what not. */
export const conflictsLeft = ({ kind, conflicts }, hasLost) =>
  conflicts.filter(({ field }) => !hasLost(isMoney(kind, field) ? 'budget' : 'project'));
