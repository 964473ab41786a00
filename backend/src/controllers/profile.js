import { deleteAccount } from '../services/deletion.js';
import { editProfile } from '../services/users.js';

export const presentUser = ({ _id, phone, name, workspace, consents = [], createdAt }) => ({
  id: _id,
  phone,
  name,
  studioName: workspace.name,
  consents,
  createdAt,
});

export const show = ({ user }) => presentUser(user);
export const edit = async (write) => presentUser(await editProfile(write, write.body));

export async function remove(write) {
  await deleteAccount(write);
  return { id: write.userId };
}
