import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { createLogger } from '../src/config/logger.js';
import { createHttpSmsGateway } from '../src/config/smsGateway.js';
import { Allowance } from '../src/models/Allowance.js';
import { runTurnkey } from './support/serverProcess.js';
import { assertRefused, worldForFile } from './support/suite.js';

const received = [];
let answer;
beforeEach(() => (answer = (response) => response.end()));

const standIn = createServer(async (request, response) => {
  const { method, url, headers } = request;
  received.push({ method, url, headers, body: await json(request) });
  answer(response, received.at(-1).body);
}).listen(0, '127.0.0.1');
await once(standIn, 'listening');
after(() => standIn.close().closeAllConnections());
const url = `http://127.0.0.1:${standIn.address().port}/send?key=k3y`;

let log = '';
const world = worldForFile({
  env: { NODE_ENV: 'production', SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: 't0ken' },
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
    const working = answer;
    answer = fail;
    await assertRefused(ask(phone), 502, 'sms_failed');

    assert.ok(log.includes(`SMS_GATEWAY_URL ${logged}`));
    assert.doesNotMatch(log, new RegExp(`${phone.slice(1)}|\\b${lastCode()} |k3y|t0ken`));
    assert.equal(await usesCounted(), uses);
    answer = working;
    assert.equal((await ask(phone)).status, 200);
  });
}

test('a failed send leaves the last code as it was, and its own is no use', async () => {
  const phone = world.newPhone();
  await ask(phone);
  const delivered = lastCode();
  world.advance(MINUTE_MS);
  answer = refuse;
  await assertRefused(ask(phone), 502, 'sms_failed');
  assert.equal((await verify(phone, delivered)).status, 200);

  await assertRefused(ask(phone), 502, 'sms_failed');
  await assertRefused(verify(phone, lastCode()), 422, 'code_expired');
});

test('a gateway that never answers is given up on', async () => {
  answer = () => {};
  await assert.rejects(createHttpSmsGateway({ url, timeoutMs: 50 }).send('+79161234567', 'a'), {
    message: 'SMS_GATEWAY_URL did not answer in 50 ms',
  });
});

test('in production the command says what to set, and does not start', async () => {
  const env = { NODE_ENV: 'production', TOKEN_SECRET: 'hunter2', DATA_DIR: ':memory:', PORT: '0' };
  const { code, output } = await runTurnkey([], env).ended;
  assert.equal(code, 1);
  assert.match(output, /^TOKEN_SECRET is too weak.*\nSMS_GATEWAY_URL is required/);
  assert.doesNotMatch(output, /hunter2/);
});
