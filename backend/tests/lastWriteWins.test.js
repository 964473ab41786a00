import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LINE, newBudget } from './support/budget.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

/** An edit made offline on the Sunday before the server's Monday. */
const at = (hour) => ({ 'Edited-At': `2027-01-10T${hour}:00:00Z` });

const everyOrderOf = (list) =>
  list.length < 2
    ? [list]
    : list.flatMap((first, index) =>
        everyOrderOf(list.toSpliced(index, 1)).map((rest) => [first, ...rest]),
      );

/** Card `a` lies under `b` in To do, and `c` is in Done. */
async function newBoard() {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  const add = (title, column) => owner.post(path, { type: 'task', title, column });
  const [b, a, c] = [await add('b', 'todo'), await add('a', 'todo'), await add('c', 'done')];
  return {
    owner,
    b,
    c,
    move: (hour, body) => owner.post(`/cards/${a.id}/move`, body, at(hour)),
    titles: async (name) =>
      (await owner.get(path)).cards
        .filter(({ column }) => column === name)
        .map(({ title }) => title),
  };
}

const drag = (hour, fromColumn, column, afterId) => [hour, { fromColumn, column, afterId }];

test('a later reorder does not undo a move, whichever arrives first', async () => {
  for (const drags of everyOrderOf([drag(10, 'todo', 'done'), drag(11, 'todo', 'todo', null)])) {
    const { move, titles } = await newBoard();
    const [first, second] = [await move(...drags[0]), await move(...drags[1])];
    assert.deepEqual(await titles('done'), ['c', 'a']);
    assert.deepEqual(second.superseded, first.column === 'done' ? ['column'] : undefined);
  }
});

test('without `fromColumn`, a drop into the column that a card is in is a reorder', async () => {
  const { move, titles } = await newBoard();
  await move(12, { column: 'todo', afterId: null });
  assert.equal((await move(10, { column: 'done' })).superseded, undefined);
  await move(11, { column: 'done', afterId: null });
  assert.deepEqual(await titles('done'), ['a', 'c']);
});

test('the latest of three moves decides the column and the place, in any order', async () => {
  const three = [
    drag(10, 'todo', 'done'),
    drag(11, 'todo', 'in_progress'),
    drag(12, 'todo', 'done', null),
  ];
  for (const drags of everyOrderOf(three)) {
    const { move, titles } = await newBoard();
    for (const each of drags) await move(...each);
    assert.deepEqual(await titles('done'), ['a', 'c']);
  }
});

test('an older reorder loses to a newer one, and its author is told', async () => {
  const { move, titles } = await newBoard();
  await move(...drag(11, 'todo', 'todo', null));
  assert.deepEqual((await move(...drag(10, 'todo', 'todo'))).superseded, ['position']);
  assert.deepEqual(await titles('todo'), ['a', 'b']);
});

test('a queued move lands in its column after its neighbour is deleted or moved', async () => {
  for (const removeNeighbour of [
    ({ owner, c }) => owner.delete(`/cards/${c.id}`),
    ({ owner, c }) => owner.post(`/cards/${c.id}/move`, { column: 'in_progress' }),
  ]) {
    const board = await newBoard();
    await board.owner.post(`/cards/${board.b.id}/move`, { column: 'done' });
    await removeNeighbour(board);
    await board.move(...drag(10, 'todo', 'done', board.c.id));
    assert.deepEqual(await board.titles('done'), ['b', 'a']);
  }
});

test('a later reorder of a budget line does not beat its move to another section', async () => {
  const { owner, addSection, read } = await newBudget(world);
  const [kitchen, hall] = [await addSection('Кухня'), await addSection('Холл')];
  const add = (name) => owner.post(`/budget/sections/${kitchen.id}/items`, { ...LINE, name });
  const [paint, tile] = [await add('Краска'), await add('Плитка')];
  const move = (hour, body) => owner.post(`/budget/items/${tile.id}/move`, body, at(hour));
  const names = async () =>
    (await read()).sections.map(({ items }) => items.map(({ name }) => name));

  await move(12, { afterId: null });
  assert.deepEqual((await move(11, { afterId: paint.id })).superseded, ['position']);
  assert.deepEqual(await names(), [['Плитка', 'Краска'], []]);
  assert.equal((await move(10, { sectionId: hall.id, afterId: paint.id })).superseded, undefined);
  assert.deepEqual(await names(), [['Краска'], ['Плитка']]);
});

test('a section and a stage keep their latest place, apart from their name', async () => {
  const { owner, project, addSection, read } = await newBudget(world, {
    designStartDate: '2027-02-01',
  });
  const path = `/projects/${project.id}`;
  const lists = [
    ['/budget/sections', addSection, async () => (await read()).sections],
    [
      '/stages',
      (name) => owner.post(`${path}/stages`, { name, durationDays: 1 }),
      async () => (await owner.get(`${path}/schedule`)).phases[0].stages,
    ],
  ];
  for (const [kind, add, list] of lists) {
    const [a, b] = [await add('a'), await add('b')];
    await owner.patch(`${kind}/${b.id}`, { name: 'new' }, at(13));
    await owner.post(`${kind}/${b.id}/move`, { afterId: null }, at(12));
    const moved = await owner.post(`${kind}/${b.id}/move`, { afterId: a.id }, at(11));
    const renamed = await owner.patch(`${kind}/${b.id}`, { name: 'old' }, at(10));
    assert.deepEqual([moved.superseded, renamed.superseded], [['position'], ['name']]);
    assert.deepEqual(
      (await list()).map(({ name }) => name),
      ['new', 'a'],
    );
  }
});

test("each of a project's details keeps its latest edit", async () => {
  const { owner, project } = await world.ownerWithProject();
  const edit = (hour, fields) => owner.patch(`/projects/${project.id}`, fields, at(hour));
  await edit(12, { name: 'Дом', designStartDate: '2027-02-01' });
  const late = await edit(11, { name: 'Дача', address: 'Тверь', designStartDate: '2027-03-01' });
  assert.deepEqual(
    [late.name, late.address, late.designStartDate, late.superseded],
    ['Дом', 'Тверь', '2027-02-01', ['name', 'designStartDate']],
  );
  assert.equal((await edit(10, { designStartDate: '2027-02-01' })).superseded, undefined);
  assert.equal((await edit(13, { name: 'Дача' })).name, 'Дача');
});

test('the latest move of a budget line wins, even to the section that it was in by then', async () => {
  const { owner, addSection } = await newBudget(world);
  const [kitchen, hall, bath] = await Promise.all(
    ['Кухня', 'Холл', 'Санузел'].map((name) => addSection(name)),
  );
  const moves = [
    [10, { sectionId: hall.id }],
    [11, { sectionId: bath.id }],
    [12, { sectionId: hall.id }],
    [13, { afterId: null }],
  ];
  for (const order of everyOrderOf(moves)) {
    const tile = await owner.post(`/budget/sections/${kitchen.id}/items`, LINE);
    let moved;
    for (const [hour, body] of order) {
      moved = await owner.post(`/budget/items/${tile.id}/move`, body, at(hour));
    }
    assert.equal(moved.sectionId, hall.id, order.map(([hour]) => hour).join());
  }
});

test('a repeat still names the fields that lost after its author’s rights have changed', async () => {
  const { owner, project } = await world.ownerWithProject();
  const foreman = await world.member({ project }, 'staff', { board: 'edit', budget: 'view' });
  const invoice = { type: 'invoice', title: 'Плитка', amount: '5000' };
  const card = await owner.post(`/projects/${project.id}/cards`, invoice);
  await owner.patch(`/cards/${card.id}`, { title: 'Керамогранит' }, at(12));
  const rename = () =>
    foreman.patch(`/cards/${card.id}`, { title: 'Кафель' }, { ...at(11), 'Idempotency-Key': 'k' });

  await rename();
  await owner.patch(`/members/${foreman.membershipId}`, { rights: { budget: 'none' } });

  assert.deepEqual(await rename(), { id: card.id, superseded: ['title'] });
});
