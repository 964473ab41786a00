import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';
import { PART_OF, watchWrites } from './watched.js';

// Every query made while a write is running joins its transaction without being handed a session.
mongoose.set('transactionAsyncLocalStorage', true);

export const uuid = { type: String, default: () => randomUUID() };

/** Fields of a record in a paged list. `order` settles records made in the same millisecond. */
export const timeline = {
  at: Date,
  order: { type: mongoose.Schema.Types.ObjectId, default: () => new mongoose.Types.ObjectId() },
};
export const NEWEST_FIRST = { at: -1, order: -1 };

/** When each field was last edited, in milliseconds, and by whom: see `services/writes/claims.js`. */
export const editTimes = { editedAt: { type: Object, default: () => ({}) }, editedBy: Object };

/** The index that lets MongoDB sweep a record away once its `purgeAt` has passed. */
export const PURGE_INDEX = [{ purgeAt: 1 }, { expireAfterSeconds: 0 }];

// MongoDB sweeps by the machine's time, so this is the one time that is not taken from `clock`.
export const purgeIn = (ms) => new Date(Date.now() + ms);

export const embedded = (fields) => new mongoose.Schema(fields, { _id: false, id: false });

export function defineModel(name, fields, indexes = []) {
  const schema = new mongoose.Schema(
    { _id: uuid, ...fields },
    { versionKey: false, minimize: false },
  );
  for (const [keys, options] of indexes) schema.index(keys, options);
  if (name in PART_OF) schema.plugin(watchWrites);
  return mongoose.model(name, schema);
}

/** Stores a new record and returns it as a plain object, as reads do. */
export const insert = async (Model, fields) => (await Model.create(fields)).toObject();
