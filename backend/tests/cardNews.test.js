import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@turnkey/domain/dates';
import { comment, feedOf, move, newStudio } from './support/cards.js';
import { settledCounts, upload } from './support/files.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

const rowsOf = async (person) =>
  (await feedOf(person)).map(({ kind, count, details }) => `${kind} ×${count} ${details.title}`);

test('eight cards given in a row are one row, which shrinks as they are taken back', async () => {
  const { owner, foreman, add } = await newStudio(world);
  const given = [];
  for (const title of '12345678') given.push(await add({ title, assigneeId: foreman.id }));
  assert.deepEqual(await rowsOf(foreman), ['card_assigned ×8 8']);
  assert.equal((await foreman.get('/notifications')).unreadCount, 1);

  await owner.delete(`/cards/${given[7].id}`);
  await owner.patch(`/cards/${given[0].id}`, { assigneeId: owner.id });
  assert.deepEqual([await rowsOf(foreman), await rowsOf(owner)], [['card_assigned ×6 7'], []]);

  await foreman.post(`/notifications/${(await feedOf(foreman))[0].id}/read`);
  await owner.delete(`/cards/${given[6].id}`);
  assert.deepEqual(await rowsOf(foreman), ['card_assigned ×5 6']);
  assert.equal((await foreman.get('/notifications')).unreadCount, 0);
});

test("a run is one person's, and ends when it is read or after a pause", async () => {
  const studio = await newStudio(world);
  const { foreman, add } = studio;
  const give = (title, author) => add({ title, assigneeId: foreman.id }, author);
  await give('a');
  await give('b', await world.member(studio, 'staff', { board: 'edit' }));
  world.advance(HOUR_MS);
  await give('c');
  await foreman.post('/notifications/read');
  await give('d');
  assert.deepEqual(
    await rowsOf(foreman),
    [...'dcba'].map((title) => `card_assigned ×1 ${title}`),
  );
});

test('nobody is told of a card that they may not see, until it is saved or shared', async () => {
  const studio = await newStudio(world);
  const { owner, foreman, add } = studio;
  const fitter = await world.member(studio, 'staff');
  const draft = await add({ status: 'draft', assigneeId: foreman.id });
  const unseen = await add({ assigneeId: fitter.id });
  await comment(owner, unseen);
  assert.deepEqual([await rowsOf(foreman), await rowsOf(fitter)], [[], []]);
  const { team } = await foreman.get(`/projects/${studio.project.id}`);
  assert.deepEqual(
    team.map(({ seesBoard }) => seesBoard),
    [true, true, false],
  );

  await owner.patch(`/cards/${draft.id}`, { status: 'active' });
  await owner.put(`/cards/${unseen.id}/shares/${fitter.id}`);
  assert.deepEqual(await rowsOf(foreman), ['card_assigned ×1 Плитка']);
  assert.deepEqual(await rowsOf(fitter), ['card_shared ×1 Плитка']);
});

test("a card's author is told when someone else finishes it, unless that is undone", async () => {
  const { owner, foreman, add } = await newStudio(world);
  const [card, own] = [await add(), await add({}, foreman)];
  for (const each of [card, own]) await move(foreman, each, 'done');
  assert.deepEqual([await rowsOf(owner), await rowsOf(foreman)], [['card_done ×1 Плитка'], []]);
  await move(foreman, card, 'todo');
  assert.deepEqual(await rowsOf(owner), []);
});

test('a comment is told to the author, the assignee and earlier commenters', async () => {
  const studio = await newStudio(world);
  const { owner, foreman, client, ask } = studio;
  const staff = () => world.member(studio, 'staff', { board: 'edit' });
  const [assignee, earlier, writer] = [await staff(), await staff(), await staff()];
  const card = await ask({ assigneeId: assignee.id }, foreman);
  for (const author of [earlier, writer, writer]) await comment(author, card);

  const countsOf = async (person) =>
    (await feedOf(person)).filter(({ kind }) => kind === 'comment').map(({ count }) => count);
  assert.deepEqual(
    await Promise.all([foreman, assignee, earlier, writer, owner, client].map(countsOf)),
    [[2, 1], [2, 1], [2], [], [], []],
  );
});

async function withThread() {
  const studio = await newStudio(world);
  const { owner, foreman, client, cards, ask } = studio;
  const card = await ask();
  const markOf = async (person) => {
    const [{ commentCount, hasUnreadComments }] = (await person.get(cards)).cards;
    return `${commentCount}${hasUnreadComments ? ' unread' : ''}`;
  };
  return {
    ...studio,
    card,
    marks: () => Promise.all([owner, foreman, client].map(markOf)),
    read: (person, last) => person.post(`/cards/${card.id}/comments/read`, { lastId: last?.id }),
  };
}

test('a card counts the comments that its viewer reads, and marks those of others until read', async () => {
  const { owner, foreman, client, card, marks, read } = await withThread();
  const first = await comment(foreman, card);
  assert.deepEqual(await marks(), ['1 unread', '1', '0']);
  const second = await comment(foreman, card, { forClient: true });
  await read(owner, first);
  assert.deepEqual(await marks(), ['2 unread', '2', '1 unread']);

  for (const last of [second, first]) await read(owner, last);
  await read(client);
  assert.deepEqual(await marks(), ['2', '2', '1']);
  assert.equal((await owner.get('/notifications')).unreadCount, 0);
});

test('a deleted comment takes its count, its mark, its row and its files along', async () => {
  const { owner, foreman, client, card, marks } = await withThread();
  const stored = await settledCounts();
  const file = await upload(foreman, `/cards/${card.id}/uploads`);
  const first = await comment(foreman, card, { forClient: true, documentIds: [file.id] });
  const second = await comment(foreman, card);

  await foreman.delete(`/comments/${first.id}`);
  assert.deepEqual(await marks(), ['1 unread', '1', '0']);
  assert.deepEqual(await rowsOf(owner), ['comment ×1 Плитка']);
  assert.deepEqual(await rowsOf(client), ['decision_needed ×1 Плитка']);
  assert.deepEqual(await settledCounts(), stored);

  await foreman.delete(`/comments/${second.id}`);
  assert.deepEqual([await marks(), await rowsOf(owner)], [['0', '0', '0'], []]);
});
