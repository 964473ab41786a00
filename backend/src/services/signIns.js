import { timingSafeEqual } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@turnkey/domain/dates';
import { Refusal, signedOut } from '@turnkey/domain/errors';
import { insert, purgeIn } from '../models/define.js';
import { SignIn } from '../models/SignIn.js';

const IDLE_LIFE_MS = 90 * DAY_MS;
// For this long after a refresh, an older token may be a request that was held up on its way.
const STRAGGLER_MS = MINUTE_MS;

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

/** A refresh can be repeated until the token that it gave is used, since its reply may be lost. */
export async function refreshSignIn(call, token) {
  const { signer, now } = call;
  const { id, generation } = readRefreshToken(signer, token);
  if (await SignIn.exists({ _id: id, userId: null }))
    throw new Refusal('account_deleted', { status: 401 });
  const signIn = await SignIn.findOneAndUpdate(
    {
      _id: id,
      generation: { $in: [generation, generation + 1] },
      rotatedAt: { $gt: now - IDLE_LIFE_MS },
    },
    { generation: generation + 1, ...freshlyRotated(now) },
    { returnDocument: 'after' },
  ).lean();
  if (signIn) return tokensOf(call, signIn);

  // A spent token that turns up later may be a stolen copy, so the whole sign-in ends.
  await SignIn.deleteOne({ _id: id, rotatedAt: { $lt: now - STRAGGLER_MS } });
  throw signedOut();
}

export const endSignIn = ({ signer }, token) =>
  SignIn.deleteOne({ _id: readRefreshToken(signer, token).id });

/** Leaves the sign-ins with no owner until they run out, so that each device learns to erase its data. */
export const disownSignIns = (userId) => SignIn.updateMany({ userId }, { $unset: { userId: 1 } });
