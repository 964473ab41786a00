// Every count is kept by a phone or an address and none by an account, which anyone can make afresh.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@turnkey/domain/dates';
import { LIMITS } from '@turnkey/domain/limits';

const allowance = (name, limits) => (signer, subject) => ({
  key: signer.hash(name, subject),
  limits,
});

export const codesToPhone = allowance('phone', [
  { count: 5, windowMs: HOUR_MS, code: 'code_hourly_limit' },
  { count: 1, windowMs: MINUTE_MS, code: 'code_too_soon' },
]);

export const codesFromAddress = allowance('address', [
  { count: 100, windowMs: HOUR_MS, code: 'code_hourly_limit' },
]);

export const invitesFromPhone = allowance('invites from', [
  { count: LIMITS.invitesPerDay, windowMs: DAY_MS, code: 'too_many_invites' },
]);

export const invitesToPhone = allowance('invites to', [
  { count: LIMITS.invitesToPhonePerDay, windowMs: DAY_MS, code: 'too_many_invite_texts' },
]);

/** Codes and invites to numbers with no account, counted together for the whole service. */
export const textsToNewNumbers = ({ newNumberTextsPerDay: count }) => ({
  key: 'texts to new numbers',
  limits: [{ count, windowMs: DAY_MS, code: 'sms_daily_limit' }],
});
