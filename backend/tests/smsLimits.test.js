import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@turnkey/domain/dates';
import { Allowance } from '../src/models/Allowance.js';
import { assertRefused, worldForFile } from './support/suite.js';

const CEILING = 8;
const world = worldForFile({
  env: { SMS_NEW_NUMBERS_PER_DAY: String(CEILING), LOG_LEVEL: 'silent' },
});
afterEach(() => Allowance.deleteMany().exec());

const ask = (phone) => world.anonymous.try.post('/auth/sms/request', { phone });
const textsTo = (phone) => world.texts.filter((sms) => sms.phone === phone).map(({ text }) => text);

async function studioAt(phone = world.newPhone(), name = 'Анна') {
  const owner = await world.personAt(phone, { name, studioName: 'evil.example' });
  const project = await owner.post('/projects', {
    name: 'evil.example',
    designStartDate: '2027-01-11',
  });
  const path = `/projects/${project.id}`;
  return {
    owner,
    invite: (invitee) => owner.try.post(`${path}/members`, { phone: invitee, role: 'staff' }),
    deleteAccount: () => owner.delete(path).then(() => owner.delete('/me')),
  };
}

test("an invite holds the app's address, and of all typed text only 30 letters of a name", async () => {
  for (const [name, opening] of [
    ['Алёна Ветрова-Йорк'.normalize('NFD'), 'Алёна Ветрова Йорк приглашает вас'],
    ['https://evil.example/8800 {{url}}', 'https evil example url приглашает вас'],
    ['Я'.repeat(140), `${'Я'.repeat(30)} приглашает вас`],
    ['8 800 555-35-35', 'Вас приглашают'],
  ]) {
    const phone = world.newPhone();
    await (await studioAt(undefined, name)).invite(phone);
    assert.deepEqual(textsTo(phone), [
      `${opening} в «Под ключ». Войдите по своему номеру: ${world.url}`,
    ]);
  }
});

test('a phone gets five invite texts a day; a later invite stands, and says why it has none', async () => {
  const [sender, phone] = [world.newPhone(), world.newPhone()];
  const replies = [];
  for (let round = 0; round < 6; round += 1) {
    const studio = await studioAt(sender);
    const { status, body } = await studio.invite(phone);
    replies.push([status, body.smsProblem]);
    await studio.deleteAccount();
    await (await world.personAt(phone)).delete('/me');
  }
  assert.deepEqual(replies, [...Array(5).fill([201, undefined]), [201, 'too_many_invite_texts']]);
  assert.equal(textsTo(phone).length, 5);

  world.advance(DAY_MS);
  await (await studioAt()).invite(phone);
  assert.equal(textsTo(phone).length, 6);
});

test("deleting an account resets neither its phone's invites nor its codes", async () => {
  const phone = world.newPhone();
  const studio = await studioAt(phone);
  await Promise.all(Array.from({ length: 50 }, () => studio.invite(world.newPhone())));
  for (let sent = 0; sent < 5; sent += 1) {
    assert.equal((await ask(phone)).status, 200);
    world.advance(MINUTE_MS);
  }
  await studio.deleteAccount();

  await assertRefused(ask(phone), 429, 'code_hourly_limit');
  await assertRefused((await studioAt(phone)).invite(world.newPhone()), 429, 'too_many_invites');
});

test('codes and invites to new numbers share a daily ceiling, which spares those with an account', async () => {
  const { owner, invite } = await studioAt();
  await invite(world.newPhone());
  const phones = Array.from({ length: 2 * CEILING }, world.newPhone);
  await Promise.all(phones.map(ask));
  assert.equal(phones.flatMap(textsTo).length, CEILING - 1);

  const late = phones.find((phone) => textsTo(phone).length === 0);
  assert.equal((await invite(late)).body.smsProblem, 'sms_daily_limit');
  assert.deepEqual(textsTo(late), []);

  await ask(owner.phone);
  assert.equal(textsTo(owner.phone).length, 1);
  const colleague = await world.person();
  await invite(colleague.phone);
  assert.equal(textsTo(colleague.phone).length, 1);
  world.advance(DAY_MS);
  assert.deepEqual([(await ask(late)).body, textsTo(late).length], [{ phone: late }, 1]);
});

test('past the ceiling, no reply tells whether a number has an account', async () => {
  const known = (await world.person()).phone;
  await Promise.all(Array.from({ length: CEILING }, () => ask(world.newPhone())));
  for (const phone of [known, world.newPhone()]) {
    const { status, body } = await ask(phone);
    assert.equal(status, 200);
    assert.match(body.notice, /впервые.*8 СМС/);
    await assertRefused(ask(phone), 429, 'code_too_soon');
    const code = world.lastCode(known) === '111111' ? '222222' : '111111';
    const guess = world.anonymous.try.post('/auth/sms/verify', { phone, code });
    await assertRefused(guess, 422, 'code_wrong', 'code');
  }
  const entry = { phone: known, code: world.lastCode(known) };
  assert.equal((await world.anonymous.post('/auth/sms/verify', entry)).user.phone, known);
});

test('without a real gateway, a number of any country gets its code', async () => {
  assert.equal((await ask('+375 29 123-45-67')).status, 200);
});
