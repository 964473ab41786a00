import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@turnkey/domain/dates';
import { SmsCode } from '../src/models/SmsCode.js';
import { assertRefused, worldForFile } from './support/suite.js';

const PRIVACY_URL = 'https://example.ru/privacy';
const world = worldForFile({ env: { PRIVACY_URL } });

const ask = (phone, headers) => world.anonymous.try.post('/auth/sms/request', { phone }, headers);
const verify = (phone, code) => world.anonymous.try.post('/auth/sms/verify', { phone, code });
const refresh = (refreshToken) => world.anonymous.try.post('/auth/refresh', { refreshToken });
const wrongCode = (phone) => (world.lastCode(phone) === '000000' ? '000001' : '000000');

async function askNew() {
  const phone = world.newPhone();
  await ask(phone);
  return phone;
}

async function signIn() {
  const phone = await askNew();
  return (await verify(phone, world.lastCode(phone))).body;
}

test('a code signs in once, whichever way the number is spelled', async () => {
  await ask('8 (903) 123-45-67');
  const code = world.lastCode('+79031234567');
  assert.doesNotMatch(
    JSON.stringify(await SmsCode.find().lean()),
    new RegExp(`"${code}"|9031234567`),
  );

  const { body } = await verify('\u202a+7\u00a0903 123‑45‑67\u202c', code);
  assert.equal(body.user.phone, '+79031234567');
  assert.equal((await world.withToken(body.accessToken).get('/me')).id, body.user.id);
  await assertRefused(verify('+79031234567', code), 422, 'code_expired', 'code');
});

test('what is not a mobile number is refused, in the language asked for', async () => {
  for (const phone of ['', '12345', '+7 495 123-45-67', { $ne: null }, undefined]) {
    assert.equal((await ask(phone)).status, 422);
  }
  assert.match((await ask('1')).body.message, /Введите номер/);
  assert.match((await ask('1', { 'Accept-Language': 'en-GB' })).body.message, /Enter a mobile/);
});

test('a code lasts five minutes', async () => {
  const phone = await askNew();
  world.advance(5 * MINUTE_MS);
  await assertRefused(verify(phone, world.lastCode(phone)), 422, 'code_expired');
});

test('the fifth try may be right, and guesses sent together get no more', async () => {
  const patient = await askNew();
  for (let tries = 0; tries < 4; tries += 1) {
    await assertRefused(verify(patient, wrongCode(patient)), 422, 'code_wrong', 'code');
  }
  assert.equal((await verify(patient, world.lastCode(patient))).status, 200);

  const guessed = await askNew();
  const guesses = await Promise.all(
    Array.from({ length: 9 }, () => verify(guessed, wrongCode(guessed))),
  );
  assert.equal(guesses.filter(({ body }) => body.code === 'code_wrong').length, 5);
  await assertRefused(verify(guessed, world.lastCode(guessed)), 429, 'code_tries_spent');
});

test('a phone gets one code a minute and five an hour', async () => {
  const phone = world.newPhone();
  const together = await Promise.all([ask(phone), ask(phone), ask(phone)]);
  assert.deepEqual(together.map(({ status }) => status).sort(), [200, 429, 429]);
  assert.ok(Number((await ask(phone)).headers['retry-after']) <= 60);

  for (let sent = 1; sent < 5; sent += 1) {
    world.advance(MINUTE_MS);
    assert.equal((await ask(phone)).status, 200);
  }
  world.advance(MINUTE_MS);
  await assertRefused(ask(phone), 429, 'code_hourly_limit');
  world.advance(HOUR_MS);
  assert.equal((await ask(phone)).status, 200);
});

test('a text that could not be sent can be asked for again at once', async (t) => {
  const phone = world.newPhone();
  t.mock.method(world.sms, 'send', () => Promise.reject(new Error('gateway down')), { times: 1 });
  await assertRefused(ask(phone), 502, 'sms_failed');
  assert.equal((await ask(phone)).status, 200);
});

test('an access token expires, and a refresh token is no access token', async () => {
  const { accessToken, refreshToken } = await signIn();
  await assertRefused(world.withToken(refreshToken).try.get('/me'), 401, 'signed_out');
  world.advance(15 * MINUTE_MS);
  await assertRefused(world.withToken(accessToken).try.get('/me'), 401, 'signed_out');
  const renewed = (await refresh(refreshToken)).body;
  assert.equal((await world.withToken(renewed.accessToken).try.get('/me')).status, 200);
});

test('a refresh can be repeated until its token is used; after that it ends the sign-in', async () => {
  const { refreshToken } = await signIn();
  const lost = (await refresh(refreshToken)).body.refreshToken;
  assert.notEqual(lost, refreshToken);
  world.advance(30 * DAY_MS);
  const repeated = (await refresh(refreshToken)).body;
  assert.equal(repeated.refreshToken, lost);
  assert.equal((await world.withToken(repeated.accessToken).try.get('/me')).status, 200);

  const next = (await refresh(lost)).body.refreshToken;
  // A copy that was held up on its way does no harm.
  await assertRefused(refresh(refreshToken), 401, 'signed_out');
  assert.equal((await refresh(lost)).status, 200);
  world.advance(2 * MINUTE_MS);
  await assertRefused(refresh(refreshToken), 401, 'signed_out');
  await assertRefused(refresh(next), 401, 'signed_out');
});

test('a sign-in that is unused for 90 days cannot be refreshed, nor its last refresh repeated', async () => {
  const [unused, refreshed] = [await signIn(), await signIn()];
  await refresh(refreshed.refreshToken);
  world.advance(90 * DAY_MS);
  await assertRefused(refresh(unused.refreshToken), 401, 'signed_out');
  await assertRefused(refresh(refreshed.refreshToken), 401, 'signed_out');
});

test('consent is recorded when it is first given, once for each policy', async () => {
  assert.deepEqual(await world.anonymous.get('/auth/privacy'), { url: PRIVACY_URL });
  const phone = world.newPhone();
  async function signInNextDay(consent) {
    world.advance(DAY_MS);
    await ask(phone);
    const entry = { phone, code: world.lastCode(phone), consent };
    const { user } = await world.anonymous.post('/auth/sms/verify', entry);
    return user.consents.map(({ url, at }) => [url, at.slice(0, 10)]);
  }
  const first = [PRIVACY_URL, '2027-01-13'];
  assert.deepEqual(await signInNextDay(), []);
  assert.deepEqual(await signInNextDay(true), [first]);
  assert.deepEqual(await signInNextDay(true), [first]);
  world.services.settings.privacyUrl = `${PRIVACY_URL}/2`;
  assert.deepEqual(await signInNextDay(true), [first, [`${PRIVACY_URL}/2`, '2027-01-15']]);
});

test('signing out, or altering the token, stops a refresh', async () => {
  const { refreshToken } = await signIn();
  await assertRefused(refresh(refreshToken.replace('.0.', '.1.')), 401, 'signed_out');
  await world.anonymous.post('/auth/sign-out', { refreshToken });
  await assertRefused(refresh(refreshToken), 401, 'signed_out');
});

// Last, as it uses up the allowance of the address that all these tests call from.
test('an address gets a hundred codes an hour', async () => {
  world.advance(5 * DAY_MS);
  for (let sent = 0; sent < 100; sent += 1) assert.equal((await ask(world.newPhone())).status, 200);
  await assertRefused(ask(world.newPhone()), 429, 'code_hourly_limit');
});
