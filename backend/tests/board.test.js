import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '@turnkey/domain/dates';
import { placeAfter } from '@turnkey/domain/order';
import fc from 'fast-check';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

async function newBoard() {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  const cards = async (viewer = owner) => (await viewer.get(path)).cards;
  return {
    owner,
    project,
    path,
    cards,
    add: (title, fields) => owner.post(path, { type: 'task', title, ...fields }),
    move: (card, column, afterId, headers) =>
      owner.post(`/cards/${card.id}/move`, { column, afterId }, headers),
    titles: async (column = 'todo') =>
      (await cards()).filter((card) => card.column === column).map(({ title }) => title),
    highlights: async () => (await cards()).map(({ highlight }) => highlight),
    badge: async () => (await owner.get('/projects')).projects[0].highlightCount,
  };
}

test('a card is added last, and a move names the card to follow', async () => {
  const { add, move, titles } = await newBoard();
  const [a, b, c] = [await add('a'), await add('b'), await add('c')];
  await move(c, 'todo', null);
  await move(a, 'todo', b.id);
  await add('d');
  assert.deepEqual(await titles(), ['c', 'b', 'a', 'd']);
});

test('a move whose neighbour has gone still lands in its column', async () => {
  const { add, move, titles } = await newBoard();
  const [a, b, elsewhere] = [await add('a'), await add('b'), await add('c')];
  await move(a, 'done', randomUUID());
  await move(b, 'done', elsewhere.id);
  assert.deepEqual(await titles('done'), ['a', 'b']);
});

test('200 drops into one gap keep an exact order', async () => {
  const { add, move, titles } = await newBoard();
  const first = await add('first');
  await add('last');
  const dropped = Array.from({ length: 200 }, (_, index) => String(index));
  for (const title of dropped) await move(await add(title), 'todo', first.id);
  assert.deepEqual(await titles(), ['first', ...dropped.reverse(), 'last']);
});

test('any run of moves gives the order that a device computes', async () => {
  const { add, move, cards } = await newBoard();
  let expected = [];
  for (let index = 0; index < 6; index += 1) expected.push(await add(`card ${index}`));
  const moves = fc.sample(fc.tuple(fc.nat(5), fc.nat(6)), { seed: 11, numRuns: 120 });
  for (const [from, after] of moves.filter(([from, after]) => from !== after)) {
    const afterId = expected[after]?.id ?? null;
    await move(expected[from], 'todo', afterId);
    expected = placeAfter(expected, expected[from], afterId);
  }
  assert.deepEqual(
    (await cards()).map(({ id }) => id),
    expected.map(({ id }) => id),
  );
});

test('a card turns red after its day ends in Moscow, until it is done', async () => {
  const { add, move, highlights, badge } = await newBoard();
  const card = await add('a', { dueDate: '2027-01-12', column: 'in_progress' });
  world.setTime('2027-01-12T23:59:00+03:00');
  assert.deepEqual([await highlights(), await badge()], [[null], 0]);
  world.setTime('2027-01-13T00:01:00+03:00');
  assert.deepEqual([await highlights(), await badge()], [['overdue'], 1]);
  await move(card, 'done', null);
  assert.deepEqual([await highlights(), await badge()], [[null], 0]);
});

test('a card turns amber after 48 hours with the client; red outranks it and counts once', async () => {
  const { owner, add, move, highlights, badge } = await newBoard();
  const card = await add('a', { type: 'question' });
  const { waitingSince } = await move(card, 'waiting_client', null);
  world.advance(47 * HOUR_MS);
  assert.equal((await move(card, 'waiting_client', null)).waitingSince, waitingSince);
  assert.deepEqual(await highlights(), [null]);
  world.advance(2 * HOUR_MS);
  assert.deepEqual([await highlights(), await badge()], [['client_wait'], 1]);
  await owner.patch(`/cards/${card.id}`, { dueDate: '2027-01-01' });
  assert.deepEqual([await highlights(), await badge()], [['overdue'], 1]);
  assert.equal((await move(card, 'todo', null)).waitingSince, null);
});

test('the board shows each card as it is read alone, after whatever changes how it reads', async () => {
  const board = await newBoard();
  const { owner, add, move, cards } = board;
  const staff = await world.member(board, 'staff', { board: 'view', budget: 'view' });
  const fields = { type: 'invoice', amount: '100', assigneeId: staff.id, dueDate: '2027-01-11' };
  const invoice = await add('Счёт "№1" 🔑', fields);
  const other = await add('b');
  const changes = [
    () => {},
    () => move(other, 'todo', null),
    () => owner.post(`/cards/${invoice.id}/comments`, { text: 'a' }),
    () => staff.patch('/me', { name: 'Борис Ли' }),
    () => world.advance(24 * HOUR_MS),
    () => owner.patch(`/members/${staff.membershipId}`, { rights: { budget: 'none' } }),
  ];
  for (const change of changes) {
    await change();
    for (const viewer of [owner, staff]) {
      const alone = await Promise.all([invoice, other].map(({ id }) => viewer.get(`/cards/${id}`)));
      alone.sort((a, b) => a.position - b.position);
      assert.deepEqual(await cards(viewer), alone);
    }
  }
});

test("a draft is its author's alone, and starts to wait only when it is saved", async () => {
  const board = await newBoard();
  const staff = await world.member(board, 'staff', { board: 'edit' });
  const fields = { title: 'a', status: 'draft', column: 'waiting_client', dueDate: '2027-01-01' };
  const draft = await staff.post(board.path, fields);
  assert.equal(draft.waitingSince, null);
  assert.deepEqual([await board.cards(), await board.badge()], [[], 0]);
  await assertRefused(board.owner.try.get(`/cards/${draft.id}`), 404, 'not_found');

  assert.ok((await staff.patch(`/cards/${draft.id}`, { status: 'active' })).waitingSince);
  assert.deepEqual(await board.titles('waiting_client'), ['a']);
});

test('each field keeps its latest edit, and an edit from the future counts as made on arrival', async () => {
  const { owner, add, move } = await newBoard();
  const card = await add('a');
  const edit = (fields, time) => owner.patch(`/cards/${card.id}`, fields, { 'Edited-At': time });
  await edit({ title: 'Sunday' }, '2027-01-10T09:00:00Z');
  const late = await edit({ title: 'Saturday', description: 'kept' }, '2027-01-09T09:00:00Z');
  assert.deepEqual([late.title, late.description, late.superseded], ['Sunday', 'kept', ['title']]);

  await edit({ title: 'skewed' }, '2030-01-01T00:00:00Z');
  assert.equal((await owner.patch(`/cards/${card.id}`, { title: 'now' })).title, 'now');

  await move(card, 'done', null);
  const oldDrag = await move(card, 'in_progress', null, { 'Edited-At': '2027-01-10T09:00:00Z' });
  assert.deepEqual([oldDrag.column, oldDrag.superseded], ['done', ['column']]);
});

test('an amount is read as typed, and belongs to invoices', async () => {
  const { owner, path, add } = await newBoard();
  assert.equal((await add('a', { type: 'invoice', amount: '3 500₽' })).amount, '3500.00');
  const task = { type: 'task', title: 'a', amount: '1' };
  await assertRefused(owner.try.post(path, task), 422, 'amount_needs_invoice', 'amount');
});

test('bad input names its field', async () => {
  const { owner, path } = await newBoard();
  const create = (fields) => owner.try.post(path, { title: 'a', ...fields });
  await assertRefused(create({ title: '  ' }), 422, 'required', 'title');
  await assertRefused(create({ title: 'я'.repeat(141) }), 422, 'too_long', 'title');
  await assertRefused(create({ dueDate: '2027-02-30' }), 422, 'invalid_date', 'dueDate');
  await assertRefused(create({ type: 'epic' }), 422, 'invalid_value', 'type');
  await assertRefused(create({ assigneeId: randomUUID() }), 422, 'assignee_not_in_team');
  await assertRefused(owner.try.post(path, '{"title":'), 422, 'unreadable_request');
});

test('comments come in order with their authors, and go with the card', async () => {
  const { owner, add, cards } = await newBoard();
  const path = `/cards/${(await add('a')).id}`;
  await owner.post(`${path}/comments`, { text: 'Первый' });
  await owner.post(`${path}/comments`, { text: '<b>Второй</b>', forClient: true });
  await owner.patch('/me', { name: 'Анна Ли' });
  assert.deepEqual(
    (await owner.get(`${path}/comments`)).comments.map((each) => [
      each.text,
      each.authorName,
      each.forClient,
    ]),
    [
      ['Первый', 'Анна Ли', false],
      ['<b>Второй</b>', 'Анна Ли', true],
    ],
  );
  assert.equal((await cards())[0].commentCount, 2);
  await owner.delete(path);
  await assertRefused(owner.try.get(`${path}/comments`), 404, 'not_found');
  assert.deepEqual(await cards(), []);
});
