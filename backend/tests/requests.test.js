import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changedSince } from '@turnkey/domain/board/cards';
import { comment, feedOf, move, newStudio } from './support/cards.js';
import { upload } from './support/files.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const INVOICE = { type: 'invoice', amount: '10000' };

test('a question is closed with words alone, and any decision may carry them', async () => {
  const { owner, client, foreman, ask } = await newStudio(world);
  const [question, approval] = [await ask({}, foreman), await ask({ type: 'approval' })];
  const decide = ({ id }, decision, answer) =>
    client.try.post(`/cards/${id}/decision`, { decision, answer });
  await assertRefused(decide(question, 'answered', '  '), 422, 'answer_needed', 'answer');
  await assertRefused(decide(question, 'answered', 'я'.repeat(4001)), 422, 'too_long', 'answer');
  await assertRefused(decide(approval, 'answered', 'Да'), 422, 'wrong_decision');
  await decide(question, 'answered', ' Светлый ');
  await decide(approval, 'rejected', 'Нужен матовый');

  const card = await owner.get(`/cards/${question.id}`);
  assert.deepEqual(
    [card.column, card.clientDecision, card.clientAnswer],
    ['done', 'answered', 'Светлый'],
  );
  const answersTo = async (person) => (await feedOf(person)).map(({ details }) => details.answer);
  assert.deepEqual(await answersTo(owner), ['Нужен матовый', 'Светлый']);
  assert.deepEqual(await answersTo(foreman), ['Светлый']);

  const afresh = await move(owner, question, 'waiting_client');
  assert.deepEqual([afresh.clientAnswer, afresh.decisions[0].answer], [null, 'Светлый']);
});

test('by no road does an invoice reach a client without a sum, or from a foreman', async () => {
  const { owner, foreman, client, cards, add, ask } = await newStudio(world);
  const waiting = { title: 'Аванс', type: 'invoice', column: 'waiting_client' };
  for (const [who, ...refusal] of [
    [owner, 422, 'invoice_needs_amount'],
    [foreman, 403, 'invoice_needs_budget'],
  ]) {
    const edit = ({ id }, fields) => who.try.patch(`/cards/${id}`, fields);
    await assertRefused(who.try.post(cards, waiting), ...refusal);
    await assertRefused(
      move(who.try, await add({ type: 'invoice' }), 'waiting_client'),
      ...refusal,
    );
    await assertRefused(edit(await ask({ type: 'task' }), { type: 'invoice' }), ...refusal);
    const draft = await add({ ...waiting, status: 'draft' }, who);
    await assertRefused(edit(draft, { status: 'active' }), ...refusal);
  }
  const invoice = await add(INVOICE);
  await assertRefused(move(foreman.try, invoice, 'waiting_client'), 403, 'invoice_needs_budget');
  assert.deepEqual([(await client.get(cards)).cards, await feedOf(client)], [[], []]);

  await move(owner, invoice, 'waiting_client');
  for (const amount of [null, '0']) {
    await assertRefused(
      owner.try.patch(`/cards/${invoice.id}`, { amount }),
      422,
      'invoice_needs_amount',
    );
  }
  await move(foreman, invoice, 'waiting_client');
});

test('a move does not send the client another sum or type than its author saw', async () => {
  const { owner, foreman, client, cards, add } = await newStudio(world);
  const { id } = await add(INVOICE);
  const send = (who, type, amount) =>
    who.try.post(`/cards/${id}/move`, { column: 'waiting_client', seenAs: { type, amount } });
  await assertRefused(send(owner, 'invoice', '1000.00'), 409, 'card_changed');
  await assertRefused(send(owner, 'task', null), 409, 'card_changed');
  await assertRefused(send(foreman, 'invoice', '1000.00'), 403, 'invoice_needs_budget');
  assert.deepEqual((await client.get(cards)).cards, []);
  await send(owner, 'invoice', '10000.00');
  assert.equal((await client.get(cards)).cards[0].amount, '10000.00');
});

test("a paid invoice shows a later edit, and is the owner's alone to delete", async () => {
  const { owner, foreman, client, ask } = await newStudio(world);
  const path = `/cards/${(await ask(INVOICE)).id}`;
  await upload(owner, `${path}/attachments`);
  await client.post(`${path}/decision`, { decision: 'paid' });
  const isChangedBy = async (fields) => {
    const card = await owner.patch(path, fields);
    return changedSince(card, card.decisions[0]);
  };
  assert.equal(await isChangedBy({ dueDate: '2027-02-01' }), false);
  assert.equal(await isChangedBy({ amount: '95000' }), true);
  assert.equal(await isChangedBy({ amount: '10 000' }), false);
  await upload(owner, `${path}/attachments`);
  assert.equal(await isChangedBy({}), true);

  await assertRefused(foreman.try.patch(path, { type: 'task' }), 403, 'invoice_keeps_type');
  await assertRefused(foreman.try.delete(path), 403, 'forbidden');
  await owner.delete(path);
});

test("a foreman cannot get at an invoice's files by changing its type", async () => {
  const { owner, foreman, add } = await newStudio(world);
  const path = `/cards/${(await add(INVOICE)).id}`;
  for (const type of ['task', 'invoice']) await foreman.patch(path, { type });
  await upload(owner, `${path}/attachments`);
  await assertRefused(foreman.try.patch(path, { type: 'task' }), 403, 'invoice_keeps_type');
  assert.equal((await owner.get(path)).amount, '10000.00');
});

test('a request that the team closes stays with the client as it read, until it is reopened', async () => {
  const { owner, client, cards, ask } = await newStudio(world);
  const card = await ask();
  const path = `/cards/${card.id}`;
  const shown = await upload(owner, `${path}/attachments`);
  await comment(owner, card, { forClient: true });
  await move(owner, card, 'done');
  await owner.patch(path, { title: 'Плитка, наценка 10%' });
  const later = await upload(owner, `${path}/attachments`);

  const [kept] = (await client.get(cards)).cards;
  assert.deepEqual([kept.title, kept.column, kept.clientDecision], ['Плитка', 'done', 'none']);
  assert.deepEqual(
    kept.attachments.map(({ id }) => id),
    [shown.id],
  );
  assert.ok(kept.closedAt);
  assert.equal((await client.get(`${path}/comments`)).comments.length, 1);
  await client.get(`/documents/${shown.id}/download`);
  await assertRefused(client.try.get(`/documents/${later.id}/download`), 403, 'forbidden');
  await assertRefused(
    client.try.post(`${path}/decision`, { decision: 'approved' }),
    409,
    'request_closed',
  );

  for (const column of ['in_progress', 'done']) {
    await move(owner, card, column);
    await assertRefused(client.try.get(path), 403, 'forbidden');
  }
});

test('a client is not shown what was finished before they were invited', async () => {
  const team = await world.ownerWithProject();
  const cards = `/projects/${team.project.id}/cards`;
  const request = { title: 'Плитка', type: 'question', column: 'waiting_client' };
  await move(team.owner, await team.owner.post(cards, request), 'done');
  assert.deepEqual((await (await world.member(team, 'client')).get(cards)).cards, []);
});

test('a row stops asking every client once the request is answered, closed or withdrawn', async () => {
  const studio = await newStudio(world);
  const { owner, client, ask } = studio;
  const spouse = await world.member(studio, 'client');
  const [answered, closed, resent] = [await ask(), await ask(INVOICE), await ask()];
  await client.post(`/cards/${answered.id}/decision`, { decision: 'approved' });
  await move(owner, closed, 'done');
  for (const column of ['todo', 'waiting_client']) await move(owner, resent, column);

  for (const reader of [client, spouse]) {
    const { notifications, unreadCount } = await reader.get('/notifications');
    const outcomes = notifications.map(({ details }) => details.outcome);
    assert.deepEqual([outcomes, unreadCount], [[undefined, 'withdrawn', 'closed', 'answered'], 1]);
  }
});

test("a change to a waiting request's sum, text or files asks again, in one unread row", async () => {
  const { owner, client, ask } = await newStudio(world);
  const path = `/cards/${(await ask(INVOICE)).id}`;
  const unreadAfter = async (...changes) => {
    await client.post('/notifications/read');
    for (const change of changes) await change();
    return (await client.get('/notifications')).unreadCount;
  };
  const edit = (fields) => () => owner.patch(path, fields);
  assert.equal(await unreadAfter(edit({ dueDate: '2027-02-01' })), 0);
  assert.equal(await unreadAfter(edit({ amount: '12000' })), 1);
  assert.equal(await unreadAfter(edit({ title: 'Клей' }), edit({ description: '3 мешка' })), 1);
  assert.equal(await unreadAfter(() => upload(owner, `${path}/attachments`)), 1);
  assert.equal((await feedOf(client))[0].details.isChanged, true);
});

test('a sending that is undone leaves the decision as it stood, and closes nothing', async () => {
  const { owner, client, cards, add, ask } = await newStudio(world);
  async function sendAndUndo(card, formerDecision) {
    await move(owner, card, 'waiting_client');
    return owner.post(`/cards/${card.id}/move`, { column: 'done', formerDecision });
  }
  const invoice = await ask(INVOICE);
  await client.post(`/cards/${invoice.id}/decision`, { decision: 'paid', answer: 'Перевела' });
  const back = await sendAndUndo(invoice, 'paid');
  assert.deepEqual(
    [back.clientDecision, back.clientAnswer, back.closedAt],
    ['paid', 'Перевела', null],
  );
  assert.equal((await feedOf(client))[0].details.outcome, 'withdrawn');

  const internal = await add({ type: 'approval', column: 'done' });
  for (const claimed of ['none', 'approved']) {
    assert.equal((await sendAndUndo(internal, claimed)).clientDecision, 'none');
  }
  const kept = (await client.get(cards)).cards.map(({ id, clientDecision }) => [
    id,
    clientDecision,
  ]);
  assert.deepEqual(kept, [[invoice.id, 'paid']]);
});
