import { nothing } from '../schemas/fields.js';
import { validate } from '../schemas/validate.js';
import { boardEdits } from './board.js';
import { budgetEdits } from './budget.js';
import { labelOf } from './builders.js';
import { documentEdits } from './documents.js';
import { scheduleEdits } from './schedule.js';

/**
 * Every kind of edit that a device shows at once and sends in its turn. The server's route and the
 * app's queue are both made from its definition:
 *
 * - `part`: the part of the project that it changes.
 * - `request`: its route. `:id` is the edit's target, and other names come from its `params`.
 * - `schema()`: of its body, if it has one. A function, so that zod first runs at an edit.
 * - `build(seen, typed, { newId, read })`: from the target as the person saw it and what they
 *   typed, `{ body, params, local, label }`, or null if that changes nothing. `read` gives typed
 *   values in their canonical form. Left out, the body is what was typed.
 * - `apply`: by resource name, `(data, edit) => data`: what the server will make of it. It must be
 *   pure, must change nothing when the data already holds the edit, and may throw a Refusal.
 * - `find(data, id)`: its target, for an edit that sets values which someone else may set too. Such
 *   an edit tells the server what its author had seen, and is built anew when a value is put back.
 * - `withValues(target, values, typed)`: for such an edit whose values lie deeper in its target.
 * - `showsOldCopy(edit, id)`: `apply` brings that record back without what others have set since.
 * - `mayComeBack`: its target can be restored, so it is worth sending again after a 404.
 *
 * An edit is `{ key, kind, projectId, targetId, params, body, local, label, author, editedAt }`.
 * `local` is anything that `apply` needs and the server does not; `label` names it to the user.
 * One that `awaitsFiles` is sent only after the files that are on their way to its target.
 * Devices keep edits across releases, so a kind's name stays and its old bodies remain valid.
 */
export const EDIT_KINDS = { ...boardEdits, ...scheduleEdits, ...budgetEdits, ...documentEdits };

/** Whether a value that this kind of edit sets is only for those who have the budget. */
export const isMoney = (kind, field) => EDIT_KINDS[kind].part === 'budget' || field === 'amount';

const asTyped = (_seen, typed) => ({ body: typed });

/** The edit that a gesture stands for, or null if it changes nothing. Throws a Refusal. */
export function buildEdit(kind, seen, typed, { newId, language }) {
  const { build = asTyped, schema = () => nothing } = EDIT_KINDS[kind];
  const read = (values = {}) => validate(schema(), values, language);
  const built = build(seen, typed, { newId, read });
  if (!built) return null;
  const { body, label = labelOf(seen), ...rest } = built;
  return { kind, targetId: seen.id, body: read(body), label, ...rest };
}
