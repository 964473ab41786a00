import mongoose from 'mongoose';
import { StartupError } from '../config/startupError.js';
import { DATABASE_NAME } from './accounts.js';
import { startEmbeddedDatabase } from './embedded.js';

const CONNECTION_OPTIONS = {
  // A reply means that the write would survive a power cut.
  writeConcern: { w: 'majority', journal: true },
  // Migrations own the collections and their indexes.
  autoIndex: false,
  autoCreate: false,
  // While the database is away, requests fail soon instead of piling up.
  bufferCommands: false,
  serverSelectionTimeoutMS: 5000,
  // One that falls silent is given up on after the sum of these, which ends the calls under way.
  heartbeatFrequencyMS: 2000,
  connectTimeoutMS: 4000,
};

/** The hosts and the database that a URI names, without its credentials or options. */
function describeUri(uri) {
  const address = uri.replace(/^[^/]*\/\/(.*@)?/s, '').split('?')[0];
  const [hosts, database] = address.split('/');
  return { hosts, database };
}

async function connect(uri) {
  const { hosts, database } = describeUri(uri);
  let hello;
  try {
    await mongoose.connect(uri, {
      ...CONNECTION_OPTIONS,
      dbName: database ? undefined : DATABASE_NAME,
    });
    hello = await mongoose.connection.db.admin().command({ hello: 1 });
  } catch (error) {
    // What the driver says of a malformed URI may quote a part of the password.
    const answered = error instanceof mongoose.mongo.MongoServerError;
    const away = error instanceof mongoose.Error.MongooseServerSelectionError;
    const reason =
      answered || away
        ? error.message
        : `check MONGODB_URI, and percent-encode its password (${error.code ?? error.name})`;
    throw new StartupError(`Cannot reach the database at ${hosts}: ${reason}`);
  }
  const isShardedCluster = hello.msg === 'isdbgrid';
  if (!hello.setName && !isShardedCluster) {
    throw new StartupError(
      `The database at ${hosts} is not a replica set, and Turnkey needs one for transactions. ` +
        'One member is enough: start mongod with --replSet and run rs.initiate().',
    );
  }
}

/**
 * Connects Mongoose's default connection, to MONGODB_URI or else to the embedded database, which
 * `openEmbedded` starts or joins.
 */
export async function openDatabase({ mongodbUri, dataDir }, openEmbedded = startEmbeddedDatabase) {
  const embedded = mongodbUri ? undefined : await openEmbedded(dataDir);
  const uri = mongodbUri ?? embedded.uri;
  const close = () => mongoose.disconnect().finally(() => embedded?.stop());
  try {
    await connect(uri);
  } catch (error) {
    await close();
    throw error;
  }
  return { uri, close };
}
