// Who signs in to the embedded database. Its password is also the replica set's key, by which
// MongoDB lets in its built-in user `__system`, so a lost password can be made anew.
import mongoose from 'mongoose';
import { LOOPBACK } from './mongodProcess.js';

export const DATABASE_NAME = 'turnkey';
const SERVER_USER = 'turnkey';

/** `uri` is for daily work. `systemUri` may do anything, but each command takes twice as long. */
export function signInUris(port, password) {
  const address = `${LOOPBACK}:${port}/${DATABASE_NAME}?directConnection=true`;
  // A server of an earlier release has no password, and may be backed up while it runs.
  if (!password) return { uri: `mongodb://${address}` };
  const uriOf = (user, source) =>
    `mongodb://${user}:${encodeURIComponent(password)}@${address}&authSource=${source}`;
  return { uri: uriOf(SERVER_USER, 'admin'), systemUri: uriOf('__system', 'local') };
}

/** Gives the server's account the present password, and makes the account if there is none. */
export async function admitServer(systemUri) {
  const client = new mongoose.mongo.MongoClient(systemUri);
  try {
    const admin = client.db('admin');
    const { users } = await admin.command({ usersInfo: SERVER_USER });
    await admin.command({
      [users.length > 0 ? 'updateUser' : 'createUser']: SERVER_USER,
      pwd: client.options.credentials.password,
      roles: ['root'],
    });
  } finally {
    await client.close();
  }
}
