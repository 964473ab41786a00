import { timingSafeEqual } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@turnkey/domain/dates';
import { Refusal, signedOut } from '@turnkey/domain/errors';
import { insert, purgeIn } from '../models/define.js';
import { SignIn } from '../models/SignIn.js';

const IDLE_LIFE_MS = 90 * DAY_MS;
// A device whose reply was lost, or a second tab, may repeat a refresh for this long.
const REPEAT_MS = MINUTE_MS;

const refreshTokenOf = (signer, id, generation) =>
  `${id}.${generation}.${signer.hash('refresh', id, generation)}`;

const tokensOf = ({ signer, now }, { _id, userId, generation }) => ({
  accessToken: signer.signAccess(userId, now),
  refreshToken: refreshTokenOf(signer, _id, generation),
});

const freshlyRotated = (now) => ({ rotatedAt: now, purgeAt: purgeIn(IDLE_LIFE_MS) });

function readRefreshToken(signer, token) {
  const [id, digits] = token.split('.');
  const generation = Number(digits);
  const given = Buffer.from(token);
  const expected = Buffer.from(refreshTokenOf(signer, id, generation));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw signedOut();
  return { id, generation };
}

export async function startSignIn(call, userId) {
  return tokensOf(
    call,
    await insert(SignIn, { userId, generation: 0, ...freshlyRotated(call.now) }),
  );
}

export async function refreshSignIn(call, token) {
  const { signer, now } = call;
  const { id, generation } = readRefreshToken(signer, token);
  if (await SignIn.exists({ _id: id, userId: null }))
    throw new Refusal('account_deleted', { status: 401 });
  await SignIn.updateOne(
    { _id: id, generation, rotatedAt: { $gt: now - IDLE_LIFE_MS } },
    { generation: generation + 1, ...freshlyRotated(now) },
  );

  const signIn = await SignIn.findById(id).lean();
  if (!signIn) throw signedOut();
  if (now - signIn.rotatedAt > REPEAT_MS) {
    // A spent token that turns up later may be a stolen copy, so the whole sign-in ends.
    await SignIn.deleteOne({ _id: id });
    throw signedOut();
  }
  if (signIn.generation !== generation + 1) throw signedOut();
  return tokensOf(call, signIn);
}

export const endSignIn = ({ signer }, token) =>
  SignIn.deleteOne({ _id: readRefreshToken(signer, token).id });

/** Leaves the sign-ins with no owner until they run out, so that each device learns to erase its data. */
export const disownSignIns = (userId) => SignIn.updateMany({ userId }, { $unset: { userId: 1 } });
