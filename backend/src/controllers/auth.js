import { endSignIn, refreshSignIn, startSignIn } from '../services/signIns.js';
import { redeemCode, sendCode } from '../services/smsCodes.js';
import { acceptInvites, findOrCreateUser, withConsent } from '../services/users.js';
import { presentUser } from './profile.js';

export const privacy = ({ settings }) => ({ url: settings.privacyUrl ?? null });

export async function requestCode(call) {
  const { phone } = call.body;
  return { phone, notice: await sendCode(call, phone) };
}

export async function verifyCode(call) {
  const { phone, code, consent } = call.body;
  const { privacyUrl } = call.settings;
  await redeemCode(call, phone, code);
  let user = await findOrCreateUser(phone, call.now);
  if (consent && privacyUrl) user = await withConsent(user, privacyUrl, call.now);
  await call.writer.transact(user._id, (write) => acceptInvites(write, user));
  return { ...(await startSignIn(call, user._id)), user: presentUser(user) };
}

export const refresh = (call) => refreshSignIn(call, call.body.refreshToken);

export async function signOut(call) {
  await endSignIn(call, call.body.refreshToken);
  return {};
}
