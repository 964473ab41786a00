import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@turnkey/domain/dates';
import { Refusal } from '@turnkey/domain/errors';
import { CODE_LENGTH } from '@turnkey/domain/schemas/signIn';
import { translate } from '../config/translate.js';
import { purgeIn } from '../models/define.js';
import { SmsCode } from '../models/SmsCode.js';
import { refundAllowance, spendAllowance, tooOften } from './allowances.js';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const MAX_TRIES = 5;
const PHONE_LIMITS = [
  { count: 5, windowMs: HOUR_MS, code: 'code_hourly_limit' },
  { count: 1, windowMs: MINUTE_MS, code: 'code_too_soon' },
];
const ADDRESS_LIMITS = [{ count: 100, windowMs: HOUR_MS, code: 'code_hourly_limit' }];

export const phoneKeyOf = (signer, phone) => signer.hash('phone', phone);

export async function sendCode({ signer, sms, logger, address, language, now }, phone) {
  const phoneKey = phoneKeyOf(signer, phone);
  const addressKey = signer.hash('address', address);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  await spendAllowance(phoneKey, PHONE_LIMITS, now);
  try {
    await spendAllowance(addressKey, ADDRESS_LIMITS, now);
    await sms.send(phone, translate(language, 'sms_code', { code })).catch(async (error) => {
      logger.error({ err: error }, 'The SMS gateway failed');
      await refundAllowance(addressKey, now);
      throw new Refusal('sms_failed', { status: 502 });
    });
  } catch (error) {
    // No text went out, so the person need not wait before they ask again.
    await refundAllowance(phoneKey, now);
    throw error;
  }
  // Only now: a failed send costs nothing, so it must not earn fresh guesses or void the last code.
  await SmsCode.updateOne(
    { _id: phoneKey },
    {
      codeHash: signer.hash('code', phone, code),
      tries: 0,
      expiresAt: now + CODE_LIFE_MS,
      purgeAt: purgeIn(CODE_LIFE_MS),
    },
    { upsert: true },
  );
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
