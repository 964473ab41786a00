import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../src/config/settings.js';
import { createHttpSmsGateway } from '../src/config/smsGateway.js';
import { runTurnkey } from './support/serverProcess.js';
import { smsProviderForFile } from './support/smsProvider.js';

const provider = await smsProviderForFile();
const answerWith = (status, body) =>
  (provider.answer = (response) => response.writeHead(status).end(body));

const PHONE = '+79161234567';
const TEXT = 'Ёж "в" \\ кавычках &to=1+1 100% #{token} $& https://turnkey.example';

const SHAPES = {
  query: {
    env: {
      SMS_GATEWAY_FIELDS: '{"psw":"{token}","phones":"{phone}","mes":"{text}","fmt":3}',
      SMS_GATEWAY_SUCCESS: '^OK',
    },
    request: {
      method: 'GET',
      query: { key: 'k3y', psw: 't0ken', phones: PHONE, mes: TEXT, fmt: '3' },
    },
    taken: 'OK - 1 SMS',
    refused: 'ERROR = 3 (no money)',
  },
  form: {
    env: {
      SMS_GATEWAY_FIELDS: '{"api_id":"{token}","to":"{digits}","msg":"{text}"}',
      SMS_GATEWAY_SUCCESS: '"sms_id"',
    },
    request: { body: { api_id: 't0ken', to: '79161234567', msg: TEXT } },
    taken: '{"status":"OK","sms":{"status":"OK","sms_id":"7"}}',
    refused: '{"status":"OK","sms":{"status":"ERROR"}}',
  },
  json: {
    env: {
      SMS_GATEWAY_FIELDS: '{"messages":[{"to":["{digits}"],"text":"{text}"}],"test":false}',
      SMS_GATEWAY_USER: 'anna@example.ru',
      SMS_GATEWAY_SUCCESS: '"success":\\s*true',
    },
    request: {
      authorization: `Basic ${btoa('anna@example.ru:t0ken')}`,
      body: { messages: [{ to: ['79161234567'], text: TEXT }], test: false },
    },
    taken: '{"success": true}',
    refused: '{"success": false}',
  },
};

for (const [format, { env, request, taken, refused }] of Object.entries(SHAPES)) {
  const { smsGateway } = readSettings({ ...provider.env, SMS_GATEWAY_FORMAT: format, ...env });
  const send = (timeoutMs) => createHttpSmsGateway(smsGateway, timeoutMs).send(PHONE, TEXT);

  test(`a ${format} provider gets its own fields, with the text as it is`, async () => {
    answerWith(200, taken);
    assert.equal(await send(), taken);
    const { method, query, headers, body } = provider.received.at(-1);
    assert.deepEqual(
      { method, query, authorization: headers.authorization, body },
      {
        method: 'POST',
        query: { key: 'k3y' },
        authorization: undefined,
        body: undefined,
        ...request,
      },
    );
  });

  test(`a ${format} provider's refusal is a failure, also inside a 200`, async () => {
    answerWith(200, refused);
    await assert.rejects(send(), {
      message: 'SMS_GATEWAY_URL answered 200, but its reply does not match SMS_GATEWAY_SUCCESS',
      reply: refused,
    });
    answerWith(401, taken);
    await assert.rejects(send(), { message: 'SMS_GATEWAY_URL answered 401' });
  });

  test(`a ${format} provider that hangs, before or within its reply, is given up on`, async () => {
    for (const hang of [() => {}, (response) => response.write(taken)]) {
      provider.answer = hang;
      await assert.rejects(send(100), { message: 'SMS_GATEWAY_URL did not answer in 100 ms' });
    }
  });
}

const smsTest = (phone, env = { ...provider.env, SMS_GATEWAY_SUCCESS: '^OK' }) =>
  runTurnkey(['sms-test', ...phone.split(' ')], env).ended;

test("sms-test sends one text, and prints the provider's reply either way", async () => {
  answerWith(200, 'OK 7');
  assert.deepEqual(await smsTest('8 916 123-45-67'), {
    code: 0,
    output: `The gateway took a text for ${PHONE}.\nIts reply: OK 7\n`,
  });
  assert.match(provider.received.at(-1).body.text, /^Проверка связи/);

  answerWith(200, 'No money');
  const { code, output } = await smsTest(PHONE);
  assert.equal(code, 1);
  assert.match(output, /^SMS_GATEWAY_URL answered 200, but .*\nIts reply: No money\n$/);
});

test('sms-test says why it sends nothing', async () => {
  const sent = provider.received.length;
  for (const [run, cause] of [
    [smsTest('12345'), /^Enter a mobile number.*\n$/],
    [smsTest('+881612345678'), /^Texts go only to numbers that start with \+7\.\n$/],
    [smsTest(PHONE, {}), /^Set SMS_GATEWAY_URL.*\n$/],
  ]) {
    const { code, output } = await run;
    assert.equal(code, 1);
    assert.match(output, cause);
  }
  assert.equal(provider.received.length, sent);
});
