import mongoose from 'mongoose';
import { StartupError } from '../config/startupError.js';
import { defineModel } from '../models/define.js';
import * as holidays from './migrations/001-holidays.js';
import * as freeReplannedStages from './migrations/002-free-replanned-stages.js';
import * as clientNews from './migrations/003-client-news.js';

// A migration's place in this list is its version, so the list only ever grows at the end.
const MIGRATIONS = [holidays, freeReplannedStages, clientNews];

const Migration = defineModel('Migration', { _id: Number });

/** A collection that exists from the start of a restore until it has succeeded. */
export const RESTORE_MARK = 'unfinished_restore';

/** Brings the database to this release's format. Several instances may do so at once. */
export async function migrate(migrations = MIGRATIONS) {
  if (await mongoose.connection.db.listCollections({ name: RESTORE_MARK }).next()) {
    throw new StartupError(
      'A restore into this database has not finished. Run `turnkey restore FILE --replace` again.',
    );
  }
  if (await Migration.exists({ _id: { $gt: migrations.length } })) {
    throw new StartupError('This database was written by a newer release of Turnkey. Upgrade.');
  }
  for (const Model of Object.values(mongoose.models)) {
    await Model.createCollection();
    await Model.createIndexes();
  }
  for (const [index, { up }] of migrations.entries()) {
    await mongoose.connection.transaction(async () => {
      if (await Migration.exists({ _id: index + 1 })) return;
      await Migration.create({ _id: index + 1 });
      await up();
    });
  }
}
