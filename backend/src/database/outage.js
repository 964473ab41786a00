import { Refusal } from '@turnkey/domain/errors';
import mongoose from 'mongoose';

const { mongo } = mongoose;

const OUTAGE_ERRORS = [
  mongo.MongoNetworkError,
  mongo.MongoServerSelectionError,
  mongo.MongoNotConnectedError,
  mongoose.Error.MongooseServerSelectionError,
];
const OUTAGE_CODES = /Shutdown|NotPrimary|NotWritablePrimary|ReplStateChange|SteppedDown|TimeMS/;

export const databaseAway = () => new Refusal('database_away', { status: 503 });

/** Whether an error means that the database is away, and the same request may work later. */
export const isOutage = (error) =>
  OUTAGE_ERRORS.some((kind) => error instanceof kind) || OUTAGE_CODES.test(error.codeName ?? '');
