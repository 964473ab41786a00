import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedOf } from './support/cards.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

async function withRequest(fields) {
  const team = await world.ownerWithProject();
  const cards = `/projects/${team.project.id}/cards`;
  const client = await world.member(team, 'client', {}, 'Ольга');
  const request = { type: 'approval', title: 'Плитка', column: 'waiting_client', ...fields };
  const card = await team.owner.post(cards, request);
  const path = `/cards/${card.id}`;
  const decide = (decision, more, who = client) =>
    who.try.post(`${path}/decision`, { decision, ...more });
  return { ...team, cards, client, card, path, decide };
}

test('a decision moves the card to the top of Done, on record', async () => {
  const { owner, cards, card, client, decide } = await withRequest({ description: 'Серая' });
  await owner.post(cards, { title: 'Замер', column: 'done' });
  assert.equal((await decide('approved', { version: card.version })).status, 200);

  const [first] = (await owner.get(cards)).cards;
  const { id, column, clientDecision, waitingSince, decisions } = first;
  assert.deepEqual([id, column, clientDecision, waitingSince], [card.id, 'done', 'approved', null]);
  const [{ at, ...decision }] = decisions;
  assert.ok(at.startsWith('2027-01-11'));
  assert.deepEqual(decision, {
    decision: 'approved',
    authorId: client.id,
    authorName: 'Ольга',
    type: 'approval',
    title: 'Плитка',
    description: 'Серая',
    amount: null,
    attachments: [],
  });
});

test('of two answers at once one wins, and the other is told who gave it', async () => {
  const team = await withRequest();
  const partner = await world.member(team, 'client', {}, 'Игорь');
  const replies = await Promise.all([
    team.decide('approved'),
    team.decide('rejected', {}, partner),
  ]);
  const won = replies.find(({ status }) => status === 200).body;
  const lost = replies.find(({ status }) => status !== 200);
  const { message } = await assertRefused(lost, 409, 'already_decided');
  assert.ok(message.includes(won.decisions[0].authorName));
  assert.equal((await team.owner.get(team.path)).decisions.length, 1);
  assert.equal((await feedOf(team.owner)).length, 1);
});

test('a change to the title, text or amount asks again, and other changes do not', async () => {
  const { owner, path, decide, card } = await withRequest({ type: 'invoice', amount: '100' });
  let { version } = card;
  for (const change of [{ title: 'Клей' }, { description: '3 мешка' }, { amount: '120' }]) {
    const edited = await owner.patch(path, change);
    await assertRefused(decide('paid', { version }), 409, 'request_changed');
    version = edited.version;
  }
  await owner.patch(path, { dueDate: '2027-02-01', assigneeId: owner.id });
  assert.equal((await decide('paid', { version })).body.amount, '120.00');
});

test('each type takes only its own decisions, and only from a client who was asked', async () => {
  const invoice = await withRequest({ type: 'invoice', amount: '1' });
  await assertRefused(invoice.decide('approved'), 422, 'wrong_decision', 'decision');
  const question = await withRequest({ type: 'question' });
  await assertRefused(question.decide('paid'), 422, 'wrong_decision');
  assert.equal((await question.decide('none')).status, 422);
  await assertRefused(question.decide('approved', {}, question.owner), 403, 'forbidden');
  await assertRefused(question.decide('approved', {}, invoice.client), 404, 'not_found');
  for (const fields of [{ type: 'task' }, { column: 'in_progress' }]) {
    await assertRefused((await withRequest(fields)).decide('approved'), 403, 'forbidden');
  }
});

test('marking an invoice paid changes no sum, and is safe to repeat', async () => {
  const { owner, project, client, path } = await withRequest({ type: 'invoice', amount: '500' });
  const pay = () =>
    client.post(`${path}/decision`, { decision: 'paid' }, { 'Idempotency-Key': 'k' });
  assert.deepEqual(await pay(), await pay());
  assert.equal((await feedOf(owner)).length, 1);
  assert.equal((await owner.get(`/projects/${project.id}/budget`)).spent, '0.00');
});

test('a drag queued before the decision does not undo it', async () => {
  const { owner, path, decide } = await withRequest();
  world.advance(60_000);
  const dragged = { 'Edited-At': new Date(world.now()).toISOString() };
  world.advance(60_000);
  await decide('rejected');
  for (const column of ['in_progress', 'waiting_client']) {
    const card = await owner.post(`${path}/move`, { column }, dragged);
    assert.deepEqual([card.column, card.clientDecision], ['done', 'rejected']);
    assert.deepEqual(card.superseded, ['column']);
  }
});

test('the client keeps what they decided on, until they are asked afresh', async () => {
  const { owner, client, path, decide } = await withRequest({ type: 'invoice', amount: '100' });
  await decide('paid');
  await owner.patch(path, { title: 'Доплата', amount: '900' });
  const kept = await client.get(path);
  assert.deepEqual([kept.title, kept.amount], ['Плитка', '100.00']);

  await owner.post(`${path}/move`, { column: 'waiting_client' });
  assert.equal((await feedOf(client)).length, 2);
  const { decisions } = (await decide('paid')).body;
  assert.deepEqual(
    decisions.map(({ amount }) => amount),
    ['100.00', '900.00'],
  );
});

test('the owner is told, and the assignee only if they may see the card', async () => {
  const team = await withRequest({ type: 'invoice', amount: '48500' });
  const { owner, path, decide } = team;
  const bystander = await world.member(team, 'staff', { board: 'edit' });
  const blind = await world.member(team, 'staff', { schedule: 'view' });
  const foreman = await world.member(team, 'staff', { board: 'view' });
  for (const { id } of [blind, foreman, owner]) {
    await owner.patch(path, { assigneeId: id });
    await owner.post(`${path}/move`, { column: 'waiting_client' });
    await decide('paid');
  }
  await owner.patch(`/members/${blind.membershipId}`, { rights: { board: 'view' } });

  const feeds = await Promise.all([owner, foreman, blind, bystander].map(feedOf));
  assert.deepEqual(
    feeds.map(({ length }) => length),
    [3, 1, 0, 0],
  );
  const [{ kind, authorName, details }] = feeds[1];
  assert.deepEqual([kind, authorName], ['decision_made', 'Ольга']);
  assert.deepEqual(details, { title: 'Плитка', decision: 'paid' });
  assert.doesNotMatch(JSON.stringify([feeds, await foreman.get(path)]), /48500\.00/);
});
