import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@turnkey/domain/dates';
import { createLogger } from '../src/config/logger.js';
import { requireTextable } from '../src/config/smsGateway.js';
import { Allowance } from '../src/models/Allowance.js';
import { eventually, runTurnkey } from './support/serverProcess.js';
import { smsProviderForFile } from './support/smsProvider.js';
import { assertRefused, worldForFile } from './support/suite.js';

const provider = await smsProviderForFile();
const { received } = provider;

let log = '';
const world = worldForFile({
  env: { NODE_ENV: 'production', ...provider.env },
  logger: createLogger('trace', { write: (line) => (log += line) }),
});

const ask = (phone, headers) => world.anonymous.try.post('/auth/sms/request', { phone }, headers);
const verify = (phone, code) => world.anonymous.try.post('/auth/sms/verify', { phone, code });
const lastCode = () => received.at(-1).body.text.match(/\d{6}/)[0];
const refuse = (response, body) => response.writeHead(500).end(JSON.stringify(body));
const usesCounted = async () => (await Allowance.find().lean()).flatMap(({ uses }) => uses).length;

test('the code is posted to the gateway, and signs in', async () => {
  assert.equal((await ask('8 (916) 123-45-67')).status, 200);
  const { method, url: path, headers, body } = received.at(-1);
  assert.deepEqual(
    [method, path, headers.authorization, headers['content-type'], Object.keys(body), body.phone],
    [
      'POST',
      '/send?key=k3y',
      'Bearer t0ken',
      'application/json',
      ['phone', 'text'],
      '+79161234567',
    ],
  );
  assert.equal((await verify(body.phone, lastCode())).status, 200);
});

for (const [failure, fail, logged] of [
  ['refuses', refuse, 'answered 500'],
  ['redirects', (response) => response.writeHead(307, { Location: '/b' }).end(), 'answered 307'],
  ['hangs up', (response) => response.destroy(), 'cannot be reached'],
]) {
  test(`a gateway that ${failure} is reported, and costs the person nothing`, async () => {
    const phone = world.newPhone();
    const uses = await usesCounted();
    const working = provider.answer;
    provider.answer = fail;
    await assertRefused(ask(phone), 502, 'sms_failed');

    assert.ok(log.includes(`SMS_GATEWAY_URL ${logged}`));
    assert.doesNotMatch(log, new RegExp(`${phone.slice(1)}|\\b${lastCode()} |k3y|t0ken`));
    assert.equal(await usesCounted(), uses);
    provider.answer = working;
    assert.equal((await ask(phone)).status, 200);
  });
}

test('a failed send leaves the last code as it was, and its own is no use', async () => {
  const phone = world.newPhone();
  await ask(phone);
  const delivered = lastCode();
  world.advance(MINUTE_MS);
  provider.answer = refuse;
  await assertRefused(ask(phone), 502, 'sms_failed');
  assert.equal((await verify(phone, delivered)).status, 200);

  await assertRefused(ask(phone), 502, 'sms_failed');
  await assertRefused(verify(phone, lastCode()), 422, 'code_expired');
});

test('a number outside SMS_PREFIXES, or on a satellite, gets neither a code nor an invite', async () => {
  const { owner, project } = await world.ownerWithProject();
  const sent = received.length;
  for (const [phone, code] of [
    ['+881612345678', 'phone_not_served'],
    ['+375291234567', 'phone_not_served'],
    ['+79541012345', 'phone_is_satellite'],
  ]) {
    await assertRefused(ask(phone), 422, code, 'phone');
    const invite = owner.try.post(`/projects/${project.id}/members`, { phone, role: 'client' });
    await assertRefused(invite, 422, code, 'phone');
  }
  assert.equal(received.length, sent);
  assert.doesNotThrow(() => requireTextable({ prefixes: ['+7', '+7954'] }, '+79541012345'));
});

test('an invite leads to PUBLIC_URL, and its failure shows until the person signs in', async () => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/members`;
  const problems = async () => (await owner.get(path)).members.map((each) => each.smsProblem);
  const phone = world.newPhone();
  const working = provider.answer;
  provider.answer = refuse;
  for (const invitee of [phone, (await world.person()).phone]) {
    await owner.post(
      path,
      { phone: invitee, role: 'client' },
      { 'X-Forwarded-Host': 'evil.example' },
    );
  }
  await eventually(async () => (await problems()).every((problem) => problem === 'sms_failed'));
  assert.match(received.at(-1).body.text, / https:\/\/turnkey\.example$/);
  assert.equal((await owner.get(path)).appUrl, 'https://turnkey.example');
  world.advance(DAY_MS);
  assert.deepEqual(await problems(), ['sms_failed', undefined]);

  provider.answer = working;
  await ask(phone);
  await verify(phone, lastCode());
  assert.deepEqual(await problems(), [undefined, undefined]);
});

test('in production the command says what to set, and does not start', async () => {
  const env = { NODE_ENV: 'production', TOKEN_SECRET: 'hunter2', DATA_DIR: ':memory:', PORT: '0' };
  const { code, output } = await runTurnkey([], env).ended;
  assert.equal(code, 1);
  assert.match(
    output,
    /^TOKEN_SECRET is too weak.*\nSMS_GATEWAY_URL is required.*\nTRUST_PROXY is required/,
  );
  assert.doesNotMatch(output, /hunter2/);
});
