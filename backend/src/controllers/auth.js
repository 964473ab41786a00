import { endSignIn, refreshSignIn, startSignIn } from '../services/signIns.js';
import { redeemCode, sendCode } from '../services/smsCodes.js';
import { acceptInvites, findOrCreateUser } from '../services/users.js';
import { presentUser } from './profile.js';

export async function requestCode(call) {
  await sendCode(call, call.body.phone);
  return { phone: call.body.phone };
}

export async function verifyCode(call) {
  const { phone, code } = call.body;
  await redeemCode(call, phone, code);
  const user = await findOrCreateUser(phone, call.now);
  await call.writer.transact(user._id, (write) => acceptInvites(write, user));
  return { ...(await startSignIn(call, user._id)), user: presentUser(user) };
}

export const refresh = (call) => refreshSignIn(call, call.body.refreshToken);

export async function signOut(call) {
  await endSignIn(call, call.body.refreshToken);
  return {};
}
