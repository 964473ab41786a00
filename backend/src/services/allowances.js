import { Refusal } from '@turnkey/domain/errors';
import { Allowance } from '../models/Allowance.js';
import { purgeIn } from '../models/define.js';

export const tooOften = (code, limit, waitMs) => {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal(code, {
    status: 429,
    params: { limit, seconds, minutes: Math.ceil(seconds / 60) },
  });
};

/**
 * Counts one use of `key`, or refuses with 429. `limits` are sliding windows, longest first:
 * `[{ count, windowMs, code }]`. They live in the database, so all instances share them.
 */
export async function spendAllowance(key, limits, now) {
  const [longest] = limits;
  const { uses } = await Allowance.findOneAndUpdate(
    { _id: key },
    { purgeAt: purgeIn(longest.windowMs) },
    { upsert: true, returnDocument: 'after' },
  ).lean();

  for (const { count, windowMs, code } of limits) {
    const freeAt = uses[count - 1] + windowMs;
    if (freeAt > now) throw tooOften(code, count, freeAt - now);
  }
  const { matchedCount } = await Allowance.updateOne(
    { _id: key, uses },
    { uses: [now, ...uses].slice(0, longest.count) },
  );
  // Another request was counted in between: judge this one again.
  if (matchedCount === 0) await spendAllowance(key, limits, now);
}

/** Takes back the use counted at `now`, for something that did not happen after all. */
export const refundAllowance = (key, now) =>
  Allowance.updateOne({ _id: key }, { $pull: { uses: now } });
