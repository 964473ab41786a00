import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { Refusal } from '@turnkey/domain/errors';
import { CODE_LENGTH } from '@turnkey/domain/schemas/signIn';
import { requireTextable } from '../config/smsGateway.js';
import { translate } from '../config/translate.js';
import { purgeIn } from '../models/define.js';
import { SmsCode } from '../models/SmsCode.js';
import { User } from '../models/User.js';
import {
  checkAllowance,
  refundAllowances,
  refusalOfUse,
  spendAllowances,
  tooOften,
} from './allowances.js';
import { codesFromAddress, codesToPhone, textsToNewNumbers } from './smsLimits.js';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const MAX_TRIES = 5;

export const phoneKeyOf = (signer, phone) => signer.hash('phone', phone);

/**
 * Past the ceiling on texts to new numbers it resolves to a notice, and only a number with an
 * account is texted. All else is the same for both kinds, so that a stranger cannot tell them apart.
 */
export async function sendCode({ settings, signer, sms, logger, address, language, now }, phone) {
  requireTextable(sms, phone);
  const allowances = [codesToPhone(signer, phone), codesFromAddress(signer, address)];
  await spendAllowances(allowances, now);
  const isNew = !(await User.exists({ phone }));
  const ceiling = textsToNewNumbers(settings);
  const reached = await refusalOfUse(
    isNew ? spendAllowances([ceiling], now) : checkAllowance(ceiling, now),
  );

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const send = () => sms.send(phone, translate(language, 'sms_code', { code }));
  const logFailure = (error) => logger.error({ err: error }, 'The SMS gateway failed');
  if (!reached) {
    await send().catch(async (error) => {
      logFailure(error);
      // No text went out, so the person need not wait before they ask again.
      await refundAllowances(isNew ? [...allowances, ceiling] : allowances, now);
      throw new Refusal('sms_failed', { status: 502 });
    });
  } else if (isNew) {
    logger.warn('SMS_NEW_NUMBERS_PER_DAY stopped a sign-up');
  } else {
    // Not waited for, since the wait would tell.
    send().catch(logFailure);
  }
  // Only now: a failed send costs nothing, so it must not earn fresh guesses or void the last code.
  await SmsCode.updateOne(
    { _id: phoneKeyOf(signer, phone) },
    {
      codeHash: signer.hash('code', phone, code),
      tries: 0,
      expiresAt: now + CODE_LIFE_MS,
      purgeAt: purgeIn(CODE_LIFE_MS),
    },
    { upsert: true },
  );
  return reached && translate(language, reached.code, reached.params);
}

export async function redeemCode({ signer, now }, phone, code) {
  const _id = phoneKeyOf(signer, phone);
  const refused = (refusal) => Object.assign(refusal, { field: 'code' });

  // The try is counted before it is judged, so guesses sent together cannot pass the limit.
  const sent = await SmsCode.findOneAndUpdate(
    { _id, expiresAt: { $gt: now } },
    { $inc: { tries: 1 } },
  ).lean();
  if (!sent) throw refused(new Refusal('code_expired'));
  if (sent.tries >= MAX_TRIES) {
    const sentAt = sent.expiresAt - CODE_LIFE_MS;
    throw refused(tooOften('code_tries_spent', MAX_TRIES, sentAt + MINUTE_MS - now));
  }
  const { deletedCount } = await SmsCode.deleteOne({
    _id,
    codeHash: signer.hash('code', phone, code),
  });
  if (deletedCount === 0) throw refused(new Refusal('code_wrong'));
}
