// Every write to a card, a budget line or a section passes through here, whichever service makes
// it, so none can be left out of what devices are told has changed.
import { randomBytes } from 'node:crypto';
import mongoose from 'mongoose';

/** The part of a project that each watched model belongs to. */
export const PART_OF = { Card: 'board', BudgetItem: 'budget', BudgetSection: 'budget' };

// Mongoose makes this anew for each try of a transaction.
const runningTransaction = () => mongoose.transactionAsyncLocalStorage.getStore();
const journals = new WeakMap();
const currentJournal = () => journals.get(runningTransaction());

/** Has the running transaction's writes noted in `journal`: see services/writes/journal.js. */
export const noteWritesIn = (journal) => void journals.set(runningTransaction(), journal);

export const isWriting = () => Boolean(currentJournal());

/** A record as it is now. Within a write, a watched one is often at hand already. */
export const findRecord = (Model, id) =>
  (Model.modelName in PART_OF && currentJournal()?.find(Model, id)) || Model.findById(id).lean();

export const newMark = () => randomBytes(9).toString('base64url');

const UPDATES = ['updateOne', 'updateMany', 'findOneAndUpdate'];
const REMOVALS = ['deleteOne', 'deleteMany', 'findOneAndDelete', 'replaceOne', 'findOneAndReplace'];

const fieldsSetBy = (update) =>
  Object.entries(update)
    .flatMap(([key, value]) => (key.startsWith('$') ? Object.keys(value) : key))
    .map((path) => path.split('.')[0]);

/** A write with no journal, such as a migration's, has every device read the part whole. */
const markAnew = ({ modelName }, projectIds) =>
  mongoose
    .model('Project')
    .updateMany({ _id: { $in: projectIds } }, { [`marks.${PART_OF[modelName]}`]: newMark() });

async function beforeChange(Model, filter, updates = [undefined]) {
  const journal = currentJournal();
  if (!journal) return markAnew(Model, await Model.distinct('projectId', filter));
  const areKnown = updates.every((update) => update && !Array.isArray(update));
  return journal.willChange(
    Model,
    filter,
    areKnown ? [...new Set(updates.flatMap(fieldsSetBy))] : undefined,
  );
}

async function afterInsert(Model, records) {
  const journal = currentJournal();
  if (journal) journal.added(Model, records);
  else await markAnew(Model, [...new Set(records.map(({ projectId }) => projectId))]);
}

export function watchWrites(schema) {
  schema.pre(UPDATES, async function () {
    await beforeChange(this.model, this.getFilter(), [this.getUpdate()]);
  });
  schema.pre(REMOVALS, async function () {
    await beforeChange(this.model, this.getFilter());
  });
  schema.pre('bulkWrite', async function (operations) {
    const steps = operations.flatMap(Object.values);
    const added = steps.flatMap(({ document }) => document ?? []);
    const changes = steps.filter(({ filter }) => filter);
    if (added.length > 0) await afterInsert(this, added);
    if (changes.length === 0) return;
    const updates = changes.map(({ update }) => update);
    await beforeChange(this, { $or: changes.map(({ filter }) => filter) }, updates);
  });
  schema.pre('save', async function () {
    if (this.isNew) await afterInsert(this.constructor, [this]);
    else await beforeChange(this.constructor, { _id: this._id });
  });
  schema.post('insertMany', async function (records) {
    await afterInsert(this, records);
  });
}
