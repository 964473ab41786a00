import { boardEdits } from './board.js';
import { budgetEdits } from './budget.js';
import { documentEdits } from './documents.js';
import { scheduleEdits } from './schedule.js';

/**
 * Every kind of edit that shows at once and is sent in its turn. A kind has:
 *
 * - `part`: the part of the project that it changes.
 * - `request`: its route. `:id` is the edit's target, and other names come from its `params`.
 * - `schema()`: of its body, if it has one. A function, so that zod first runs at an edit.
 * - `creates`: true when the body gets an id made on the device.
 * - `apply`: by resource name, `(data, edit) => data`: what the server will make of it. It must be
 *   pure, must change nothing when the data already holds the edit, and may throw a Refusal.
 *
 * An edit is `{ key, kind, projectId, targetId, params, body, local, label, author, editedAt }`.
 * `local` is anything that `apply` needs and the server does not; `label` names it to the user.
 */
export const EDIT_KINDS = { ...boardEdits, ...scheduleEdits, ...budgetEdits, ...documentEdits };
