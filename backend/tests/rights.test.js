import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../src/routes/index.js';
import { CALLERS, SECRET } from './support/callers.js';
import { requestFor, ROUTE_TABLE, send } from './support/routeTable.js';
import { newScene } from './support/scene.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

const SEES_MONEY = ['owner', 'edit', 'view', 'client'];
// The scene's sums in either notation, the names of its budget rows, and any other sum.
const MONEY = new RegExp(
  [...Object.values(SECRET).map((text) => text.replace('.', '[.,]')), /"-?\d+\.\d\d"/.source].join(
    '|',
  ),
);

let common;
const sceneFor = ({ fresh }) => (fresh ? newScene(world) : (common ??= newScene(world)));

async function prepare(row) {
  const scene = await sceneFor(row);
  return { scene, request: await requestFor(row, scene) };
}

function assertDiscreet(name, { people }, text = '') {
  if (!SEES_MONEY.includes(name)) assert.doesNotMatch(text, MONEY, `${name} was sent money`);
  if (name === 'owner') return;
  for (const [other, { phone }] of Object.entries(people)) {
    if (phone && other !== name) assert.ok(!text.includes(phone), `${name} got ${other}'s phone`);
  }
}

test('every route has a row in support/routes/, and every row a route', () => {
  assert.deepEqual(
    new Set(ROUTE_TABLE.map(({ signature }) => signature)),
    new Set(routes.map(({ method, path }) => `${method} ${path}`)),
  );
});

for (const row of ROUTE_TABLE) {
  const about = [row.on !== 'project' && row.on, row.note].filter(Boolean).join(', ');
  test(`${row.signature} ${about}`.trim(), async () => {
    const statuses = {};
    let prepared;
    // The refused go first, so the one who follows them finds the record as it was made.
    for (const name of CALLERS.toSorted((a, b) => row.expected[b] - row.expected[a])) {
      prepared ??= await prepare(row);
      const { status, ok, text } = await send(prepared.scene.people[name], prepared.request);
      statuses[name] = status;
      assertDiscreet(name, prepared.scene, text);
      if (ok && row.method !== 'GET') prepared = null;
    }
    assert.deepEqual(statuses, row.expected);
  });
}

test('the check for money would notice it', async () => {
  const { people, path, make } = await sceneFor({});
  await Promise.all([make.request(), make.item()]);
  for (const name of SEES_MONEY) {
    for (const part of ['cards', 'budget', 'budget/export']) {
      assert.match((await people[name].try.get(`${path}/${part}`)).text, MONEY);
    }
  }
});
