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

function requireUnspent(uses, limits, now) {
  for (const { count, windowMs, code } of limits) {
    const freeAt = uses[count - 1] + windowMs;
    if (freeAt > now) throw tooOften(code, count, freeAt - now);
  }
}

/** Refuses as a use of the allowance would, and counts none. */
export async function checkAllowance({ key, limits }, now) {
  requireUnspent((await Allowance.findById(key).lean())?.uses ?? [], limits, now);
}

/**
 * Counts one use of an allowance, or refuses with 429. Its `limits` are sliding windows, longest
 * first: `[{ count, windowMs, code }]`. Uses live in the database, so all instances share them.
 */
async function spend({ key, limits }, now) {
  const [longest] = limits;
  const { uses } = await Allowance.findOneAndUpdate(
    { _id: key },
    { purgeAt: purgeIn(longest.windowMs) },
    { upsert: true, returnDocument: 'after' },
  ).lean();
  requireUnspent(uses, limits, now);

  const hasRoom = { _id: key };
  for (const { count, windowMs } of limits) {
    hasRoom[`uses.${count - 1}`] = { $not: { $gt: now - windowMs } };
  }
  const { matchedCount } = await Allowance.updateOne(hasRoom, {
    $push: { uses: { $each: [now], $position: 0, $slice: longest.count } },
  });
  // Another request took the last use in between: judge this one again.
  if (matchedCount === 0) await spend({ key, limits }, now);
}

/** Resolves to the Refusal that an attempt on an allowance meets, if it meets one. */
export const refusalOfUse = (attempt) =>
  attempt.catch((error) => {
    if (error instanceof Refusal) return error;
    throw error;
  });

/** Takes back the uses counted at `now`, for something that did not happen after all. */
export async function refundAllowances(allowances, now) {
  for (const { key } of allowances) {
    // Pulling `now` itself would also take back other requests of the same millisecond.
    await Allowance.updateOne({ _id: key, uses: now }, { 'uses.$': 0 });
    await Allowance.updateOne({ _id: key }, { $pull: { uses: 0 } });
  }
}

/** Counts a use of each allowance, or refuses and counts none. */
export async function spendAllowances(allowances, now) {
  for (const [index, allowance] of allowances.entries()) {
    await spend(allowance, now).catch(async (error) => {
      if (error instanceof Refusal) await refundAllowances(allowances.slice(0, index), now);
      throw error;
    });
  }
}
