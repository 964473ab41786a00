import { randomUUID } from 'node:crypto';
import { User } from '../models/User.js';

export const findOrCreateUser = (phone, now) =>
  User.findOneAndUpdate(
    { phone },
    { $setOnInsert: { createdAt: now, workspace: { id: randomUUID() } } },
    { upsert: true, returnDocument: 'after' },
  ).lean();

/** The user, with their agreement to the privacy policy at `url` on record. */
export async function withConsent(user, url, at) {
  const updated = await User.findOneAndUpdate(
    { _id: user._id, 'consents.url': { $ne: url } },
    { $push: { consents: { url, at } } },
    { returnDocument: 'after' },
  ).lean();
  return updated ?? user;
}

// A write and not a read, so that it cannot interleave with a rename or the account's deletion,
// which would leave the project with a stale copy of the name.
export const holdUser = (phone) => User.findOneAndUpdate({ phone }, { $inc: { holds: 1 } }).lean();

export const acceptInvites = (write, { _id, phone, name }) =>
  write.updateMemberships(
    { phone, status: 'pending' },
    { userId: _id, name, status: 'active', unsentText: null },
  );

export async function editProfile(write, { name, studioName }) {
  const user = await User.findByIdAndUpdate(
    write.userId,
    { name, 'workspace.name': studioName },
    { returnDocument: 'after' },
  ).lean();
  if (name && name !== write.user.name) {
    await write.updateMemberships({ phone: user.phone, userId: user._id }, { name });
  }
  return user;
}
