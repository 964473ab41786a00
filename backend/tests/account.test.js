import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { rightsAt } from '@turnkey/domain/rights';
import mongoose from 'mongoose';
import { Erasure } from '../src/models/Erasure.js';
import { Project } from '../src/models/Project.js';
import { User } from '../src/models/User.js';
import { routes } from '../src/routes/index.js';
import { phoneKeyOf } from '../src/services/smsCodes.js';
import { LINE } from './support/budget.js';
import { pdfOf, storedCounts } from './support/files.js';
import { eventually } from './support/serverProcess.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

const keyed = () => ({ 'Idempotency-Key': randomUUID() });

/** The collections in which any record holds one of the texts. */
async function collectionsWith(...texts) {
  const found = [];
  for (const collection of await mongoose.connection.db.collections()) {
    const stored = JSON.stringify(await collection.find().toArray());
    if (texts.some((text) => stored.includes(text))) found.push(collection.collectionName);
  }
  return found.sort();
}

/** A project in which the owner, `staff` and `client` have done some of everything. */
async function busyProject(staff, client) {
  const owner = await world.person();
  const as = (person) => (path, body) => person.post(path, body, keyed());
  const project = await as(owner)('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
  const path = `/projects/${project.id}`;
  const invite = ({ phone }, role, rights) => as(owner)(`${path}/members`, { phone, role, rights });
  const membership = await invite(staff, 'staff', rightsAt('edit'));
  await invite(client, 'client');

  const stage = await as(staff)(`${path}/stages`, { name: 'Замер', durationDays: 5 });
  await as(staff)(`/stages/${stage.id}/changes`, { kind: 'shift', days: 2, reason: 'Плитка' });
  const section = await as(staff)(`${path}/budget/sections`, { name: 'Кухня' });
  const item = await as(staff)(`/budget/sections/${section.id}/items`, LINE);
  await as(staff)(`/budget/items/${item.id}/expenses`, { amount: '50' });
  await owner.patch(`/budget/items/${item.id}`, { qty: '2' }, keyed());

  const request = { title: 'Цвет', type: 'approval', column: 'waiting_client' };
  const card = await as(owner)(`${path}/cards`, { ...request, assigneeId: staff.id });
  await as(staff)(`${path}/cards`, { title: 'Мысль', status: 'draft' });
  await as(client)(`/cards/${card.id}/decision`, { decision: 'approved' });
  await owner.put(`/cards/${card.id}/shares/${staff.id}`, undefined, keyed());
  for (const person of [staff, client]) {
    await as(person)(`/cards/${card.id}/comments`, { text: 'Серый' });
    await as(person)(`${path}/messages`, { text: 'Добрый день' });
  }
  const { body: file } = await staff.try
    .post(`${path}/documents`, undefined, keyed())
    .field({ category: 'drawing' })
    .attach('file', pdfOf(), 'План.pdf');
  await owner.patch(`/documents/${file.id}`, { clientVisible: true }, keyed());
  return { owner, project, path, card, membership };
}

test('a transfer swaps the owner with a staff member, and the workspace follows', async () => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const path = `/projects/${project.id}`;
  const heir = await world.member(studio, 'staff');
  const request = [`${path}/transfer`, { memberId: heir.membershipId }, keyed()];

  const reply = await owner.post(...request);
  assert.deepEqual([reply.role, reply.rights], ['staff', rightsAt('edit')]);
  assert.deepEqual(await owner.post(...request), reply);
  assert.equal((await heir.get(path)).role, 'owner');
  const { members } = await heir.get(`${path}/members`);
  assert.deepEqual(
    members.map(({ userId }) => userId),
    [owner.id],
  );
  const { workspace } = await User.findById(heir.id).lean();
  assert.equal((await Project.findById(project.id).lean()).workspaceId, workspace.id);

  await assertRefused(owner.try.delete(path), 403, 'forbidden');
  await assertRefused(heir.try.delete('/me'), 422, 'owns_projects');
  await owner.delete('/me');
  assert.equal((await heir.get(path)).team.length, 1);
});

test('a project goes to nobody but its own active staff', async () => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const path = `/projects/${project.id}`;
  const revoked = await world.member(studio, 'staff');
  await owner.delete(`/members/${revoked.membershipId}`);
  const ids = [
    revoked.membershipId,
    (await world.member(studio, 'client')).membershipId,
    (await world.member(await world.ownerWithProject(), 'staff')).membershipId,
    (await owner.post(`${path}/members`, { phone: world.newPhone(), role: 'staff' })).id,
    (await Project.findById(project.id).lean()).members[0].id,
  ];
  for (const memberId of ids) {
    const transfer = owner.try.post(`${path}/transfer`, { memberId });
    await assertRefused(transfer, 422, 'transfer_needs_staff', 'memberId');
  }
});

test('a deleted project leaves no record and no file, and spares the next one', async () => {
  const [staff, client] = [await world.person(), await world.person()];
  const spared = await busyProject(staff, client);
  const sparedIn = await collectionsWith(spared.project.id);
  const files = await storedCounts();
  const { owner, project, path } = await busyProject(staff, client);

  // Writes on either side of the deletion share its transaction.
  const add = () => staff.try.post(`${path}/cards`, { title: 'Ещё' }, keyed());
  const replies = await Promise.all([add(), add(), add(), owner.try.delete(path), add(), add()]);
  assert.equal(replies[3].status, 200);
  assert.ok(replies.every(({ status }) => [200, 201, 404].includes(status)));

  await eventually(async () => !(await Erasure.exists({})));
  assert.deepEqual(await storedCounts(), files);
  assert.deepEqual(await collectionsWith(project.id), []);
  assert.deepEqual(await collectionsWith(spared.project.id), sparedIn);
  await assertRefused(client.try.get(path), 404, 'not_found');
});

test('a project whose id is also a person’s takes nothing of theirs with it', async () => {
  const person = await world.person();
  const { owner } = await world.ownerWithProject({ id: person.id });
  const key = keyed();
  await owner.delete(`/projects/${person.id}`, undefined, key);
  assert.deepEqual(await owner.delete(`/projects/${person.id}`, undefined, key), { id: person.id });
  assert.equal((await person.get('/me')).id, person.id);
});

test('no collection holds the phone or name of a deleted account', async () => {
  // Invited and dropped before they ever signed in: only receipts remember the number.
  const earlier = await world.ownerWithProject();
  const phone = '+79035550177';
  const members = `/projects/${earlier.project.id}/members`;
  const dropped = await earlier.owner.post(members, { phone, role: 'client' }, keyed());
  await earlier.owner.delete(`/members/${dropped.id}`, undefined, keyed());

  const signIn = async () => {
    world.advance(61_000);
    await world.anonymous.post('/auth/sms/request', { phone });
    return world.anonymous.post('/auth/sms/verify', { phone, code: world.lastCode(phone) });
  };
  const { accessToken, refreshToken, user } = await signIn();
  const leaver = { ...user, ...world.withToken(accessToken) };
  await leaver.patch('/me', { name: 'Зиновия Девичья', studioName: 'Бюро Зиновии' }, keyed());
  const other = await world.person();
  const asStaff = await busyProject(leaver, other);
  const asClient = await busyProject(other, leaver);
  const revoked = await busyProject(leaver, other);
  await revoked.owner.delete(`/members/${revoked.membership.id}`, undefined, keyed());
  await leaver.patch('/me', { name: 'Зиновия Замужняя' }, keyed());
  world.advance(61_000);
  await world.anonymous.post('/auth/sms/request', { phone });

  const traces = [phone.slice(2), 'Зинови', phoneKeyOf(world.services.signer, phone)];
  assert.ok((await collectionsWith(...traces)).includes('receipts'));
  const key = keyed();
  await leaver.delete('/me', undefined, key);
  // The count of codes sent to the number stays for its hour, under a keyed hash.
  assert.deepEqual(await collectionsWith(...traces), ['allowances']);
  assert.deepEqual(await collectionsWith(phone.slice(2), 'Зинови'), []);

  assert.deepEqual(await leaver.delete('/me', undefined, key), { id: user.id });
  for (const path of ['/me', '/projects', '/notifications', `${asStaff.path}/cards`]) {
    await assertRefused(leaver.try.get(path), 401, 'signed_out');
  }
  await assertRefused(
    world.anonymous.try.post('/auth/refresh', { refreshToken }),
    401,
    'account_deleted',
  );

  const { owner, card } = asStaff;
  const { comments } = await owner.get(`/cards/${card.id}/comments`);
  assert.deepEqual(
    comments.map(({ text, authorName }) => [text, authorName]),
    [
      ['Серый', null],
      ['Серый', other.name],
    ],
  );
  const { assigneeId, sharedWith } = await owner.get(`/cards/${card.id}`);
  assert.deepEqual([assigneeId, sharedWith], [null, []]);
  const [decision] = (await asClient.owner.get(`/cards/${asClient.card.id}`)).decisions;
  assert.deepEqual([decision.decision, decision.authorName], ['approved', null]);
  assert.equal(await mongoose.model('Card').countDocuments({ createdBy: user.id }), 0);

  const returned = await signIn();
  assert.notEqual(returned.user.id, user.id);
  assert.deepEqual((await world.withToken(returned.accessToken).get('/projects')).projects, []);
});

test('a read that the deletion of its project overtakes ends well or with 404', async (t) => {
  const isRead = ({ method, path }) => method === 'GET' && path.startsWith('/projects/:id');
  for (const route of routes.filter(isRead)) {
    const { owner, project } = await world.ownerWithProject();
    const { handle } = route;
    const overtaken = (call) => owner.delete(`/projects/${project.id}`).then(() => handle(call));
    t.mock.method(route, 'handle', overtaken, { times: 1 });
    const { status } = await owner.try.get(route.path.replace(':id', project.id));
    assert.ok([200, 404].includes(status), `${route.path}: ${status}`);
  }
});
