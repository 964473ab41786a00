import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@turnkey/domain/dates';
import { rightsAt } from '@turnkey/domain/rights';
import { Card } from '../src/models/Card.js';
import { Notification } from '../src/models/Notification.js';
import { Project } from '../src/models/Project.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

async function newStudio() {
  const studio = await world.ownerWithProject();
  const { owner } = studio;
  const path = `/projects/${studio.project.id}`;
  const body = (role, fields) => ({ phone: world.newPhone(), role, ...fields });
  return {
    ...studio,
    path,
    invite: (role, fields) => owner.post(`${path}/members`, body(role, fields)),
    tryInvite: (role, fields, headers) =>
      owner.try.post(`${path}/members`, body(role, fields), headers),
    members: async () => (await owner.get(`${path}/members`)).members,
    addCard: (fields) => owner.post(`${path}/cards`, { title: 'Плинтус', ...fields }),
  };
}

async function codeEntryFor(phone) {
  await world.anonymous.post('/auth/sms/request', { phone });
  return { phone, code: world.lastCode(phone) };
}

const textsTo = (phone) => world.texts.filter((text) => text.phone === phone);

test('an invite is pending until its phone signs in, and sends one SMS', async () => {
  const { owner, project, path, members } = await newStudio();
  const invite = { phone: '8 (903) 123-45-67', role: 'staff', rights: { board: 'edit' } };
  const send = () => owner.post(`${path}/members`, invite, { 'Idempotency-Key': 'invite' });
  const member = await send();
  assert.deepEqual(await send(), member);
  assert.deepEqual(member, {
    id: member.id,
    projectId: project.id,
    userId: null,
    phone: '+79031234567',
    name: null,
    role: 'staff',
    rights: { ...rightsAt('none'), board: 'edit' },
    status: 'pending',
  });
  assert.deepEqual(
    textsTo(member.phone).map(({ text }) => text),
    [`Анна приглашает вас в «Под ключ». Войдите по своему номеру: ${world.url}`],
  );

  const session = await world.anonymous.post('/auth/sms/verify', await codeEntryFor(member.phone));
  const invitee = world.withToken(session.accessToken);
  await invitee.patch('/me', { name: 'Глеб' });
  assert.equal((await invitee.get('/projects')).projects[0].role, 'staff');
  assert.deepEqual(await members(), [
    { ...member, userId: session.user.id, name: 'Глеб', status: 'active' },
  ]);
});

test('an existing user is active at once, and an owner there can be a client here', async () => {
  const { invite } = await newStudio();
  const { owner: other } = await world.ownerWithProject();
  const member = await invite('client', { phone: other.phone, rights: { budget: 'edit' } });
  assert.deepEqual([member.status, member.rights], ['active', rightsAt('none')]);
  const { projects } = await other.get('/projects');
  assert.deepEqual(projects.map(({ role }) => role).sort(), ['client', 'owner']);
});

test('an invite that races a first sign-in ends active', async () => {
  const { invite, members } = await newStudio();
  for (let round = 0; round < 12; round += 1) {
    const entry = await codeEntryFor(world.newPhone());
    await Promise.all([
      invite('staff', { phone: entry.phone }),
      sleep(round).then(() => world.anonymous.post('/auth/sms/verify', entry)),
    ]);
  }
  const pending = async () => (await members()).filter(({ status }) => status !== 'active');
  for (let tries = 0; tries < 100 && (await pending()).length > 0; tries += 1) await sleep(50);
  assert.deepEqual(await pending(), []);
});

test('a fourth client is refused, also when invites arrive together', async () => {
  const { owner, invite, tryInvite, members } = await newStudio();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => tryInvite('client', {}, { 'Accept-Language': 'en' })),
  );
  assert.deepEqual(
    replies.filter(({ ok }) => !ok).map(({ status, body }) => [status, body.message]),
    Array(5).fill([422, 'A project can have at most 3 client contacts']),
  );
  const clients = await members();
  assert.equal(clients.length, 3);
  for (const { phone } of clients) assert.equal(textsTo(phone).length, 1);

  await owner.delete(`/members/${clients[0].id}`);
  await invite('client');
});

test('a duplicate in any spelling, the own number and a wrong one are refused', async () => {
  const { owner, invite, tryInvite } = await newStudio();
  const { id } = await invite('staff', { phone: '+79035550101' });
  for (const phone of [
    '8 (903) 555-01-01',
    '9035550101',
    '+7\ufe0f 903 555-01-01\ufe0e',
    '\u202a+7\u00a0903 555‑01‑01\u202c',
  ]) {
    await assertRefused(tryInvite('client', { phone }), 422, 'already_invited', 'phone');
  }
  assert.equal(textsTo('+79035550101').length, 1);
  await assertRefused(tryInvite('staff', { phone: owner.phone }), 422, 'own_number', 'phone');
  await assertRefused(tryInvite('staff', { phone: '12345' }), 422, 'invalid_phone', 'phone');
  await assertRefused(tryInvite('owner'), 422, 'invalid_value', 'role');
  await assertRefused((await newStudio()).tryInvite('staff', { id }), 409, 'id_taken');
});

test('a project takes 50 staff, and an owner sends 50 invites a day', async () => {
  const { owner, invite, tryInvite } = await newStudio();
  await assertRefused(tryInvite('staff', { phone: owner.phone }), 422, 'own_number');
  await Promise.all(Array.from({ length: 50 }, () => invite('staff')));
  await assertRefused(tryInvite('staff'), 422, 'too_many_staff');

  const second = await owner.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
  const client = { phone: world.newPhone(), role: 'client' };
  const send = () => owner.try.post(`/projects/${second.id}/members`, client);
  await assertRefused(send(), 429, 'too_many_invites');
  world.advance(DAY_MS);
  assert.equal((await send()).status, 201);
});

test('new rights hold from the next request, and leave other sections as they were', async () => {
  const studio = await newStudio();
  const { owner, path } = studio;
  await studio.addCard({ type: 'invoice', amount: '500' });
  const staff = await world.member(studio, 'staff', { board: 'view', budget: 'view' });
  const amount = async () => (await staff.get(`${path}/cards`)).cards[0].amount;
  assert.equal(await amount(), '500.00');

  await owner.patch(`/members/${staff.membershipId}`, { rights: { budget: 'none' } });
  assert.equal(await amount(), undefined);
  await assertRefused(staff.try.get(`${path}/budget`), 403, 'forbidden');
});

test("the owner's access and a client's rights are fixed", async () => {
  const studio = await newStudio();
  const { owner, project } = studio;
  const client = await world.member(studio, 'client');
  const own = `/members/${(await Project.findById(project.id).lean()).members[0].id}`;
  const edit = { rights: { budget: 'edit' } };
  await assertRefused(owner.try.patch(own, edit), 422, 'owner_access_fixed');
  await assertRefused(owner.try.delete(own), 422, 'owner_access_fixed');
  const ofClient = `/members/${client.membershipId}`;
  await assertRefused(owner.try.patch(ofClient, edit), 422, 'client_rights_fixed');
});

test('a shared card is all that its reader sees, until it is closed again', async () => {
  const studio = await newStudio();
  const { owner, path, addCard } = studio;
  const fitter = await world.member(studio, 'staff');
  await addCard({ assigneeId: fitter.id });
  const card = await addCard({ type: 'invoice', amount: '900' });
  const share = `/cards/${card.id}/shares/${fitter.id}`;
  const seen = async () =>
    (await fitter.get(`${path}/cards`)).cards.map((each) => [each.id, each.amount]);
  assert.deepEqual(await seen(), []);

  await owner.put(share);
  assert.deepEqual((await owner.put(share)).sharedWith, [fitter.id]);
  assert.deepEqual(await seen(), [[card.id, undefined]]);
  assert.equal((await fitter.get(path)).hasSharedCards, true);
  await owner.delete(share);
  assert.equal((await fitter.get(path)).hasSharedCards, false);
  assert.deepEqual(await seen(), []);

  for (const { id } of [owner, await world.member(studio, 'client')]) {
    await assertRefused(owner.try.put(`/cards/${card.id}/shares/${id}`), 422, 'share_needs_staff');
  }
});

test('a revoke leaves only what the person wrote, and a new invite starts clean', async () => {
  const studio = await newStudio();
  const { owner, project, path, invite, members } = studio;
  const staff = await world.member(studio, 'staff', rightsAt('edit'));
  const card = await studio.addCard({ assigneeId: staff.id });
  await owner.put(`/cards/${card.id}/shares/${staff.id}`);
  await staff.post(`/cards/${card.id}/comments`, { text: 'Заказал' });
  const draft = await staff.post(`${path}/cards`, { title: 'Черновик', status: 'draft' });
  await Notification.insertMany(
    [project.id, 'another project'].map((projectId) => ({ projectId, userId: staff.id })),
  );

  assert.equal((await owner.delete(`/members/${staff.membershipId}`)).status, 'revoked');
  await assertRefused(staff.try.get(path), 404, 'not_found');
  assert.deepEqual((await staff.get('/projects')).projects, []);
  assert.deepEqual(await members(), []);
  const { sharedWith, assigneeId } = await owner.get(`/cards/${card.id}`);
  assert.deepEqual({ sharedWith, assigneeId }, { sharedWith: [], assigneeId: null });
  assert.equal((await owner.get(`/cards/${card.id}/comments`)).comments[0].authorName, 'Борис');
  assert.equal(await Card.exists({ _id: draft.id }), null);
  assert.deepEqual(await Notification.distinct('projectId', { userId: staff.id }), [
    'another project',
  ]);

  assert.deepEqual((await invite('staff', { phone: staff.phone })).rights, rightsAt('none'));
  assert.deepEqual((await staff.get(`${path}/cards`)).cards, []);
  await assertRefused(owner.try.delete(`/members/${staff.membershipId}`), 404, 'not_found');
});

test('a withdrawn invite keeps no number and does not attach at sign-in', async () => {
  const { owner, invite } = await newStudio();
  const { id, phone } = await invite('client');
  await owner.delete(`/members/${id}`);
  assert.equal(await Project.exists({ 'members.phone': phone }), null);
  const { accessToken } = await world.anonymous.post('/auth/sms/verify', await codeEntryFor(phone));
  assert.deepEqual((await world.withToken(accessToken).get('/projects')).projects, []);
});
