import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Card } from '../src/models/Card.js';
import { Erasure } from '../src/models/Erasure.js';
import { storedCounts, upload } from './support/files.js';
import { eventually } from './support/serverProcess.js';
import { assertRefused } from './support/suite.js';
import { temporaryFolder } from './support/temporaryFolder.js';
import { startWorld } from './support/world.js';

test('a deleted project vanishes at once, and its erasure goes on after a restart', async (t) => {
  const env = { DATA_DIR: temporaryFolder() };
  let world = await startWorld({ env });
  t.after(() => world.stop());
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  await upload(owner, `${path}/documents`);
  const card = await owner.post(`${path}/cards`, { title: 'Замер' });
  const stored = await Card.findById(card.id).lean();
  await Card.collection.insertMany(
    Array.from({ length: 2500 }, () => ({ ...stored, _id: randomUUID() })),
  );

  const { mock: steps } = t.mock.method(Card, 'deleteMany');
  steps.mockImplementationOnce(() => new Promise(() => {}), 1);
  await owner.delete(path);
  await eventually(() => steps.callCount() === 2);
  const left = await Card.distinct('_id');
  assert.equal(left.length, 1501);
  assert.deepEqual((await owner.get('/projects')).projects, []);
  for (const address of [path, `${path}/cards`, `/cards/${left[0]}`]) {
    await assertRefused(owner.try.get(address), 404, 'not_found');
  }
  const namesake = { id: project.id, name: 'Дом', designStartDate: '2027-01-11' };
  await assertRefused((await world.person()).try.post('/projects', namesake), 409, 'id_taken');

  await world.stop();
  world = await startWorld({ env });
  await eventually(async () => !(await Erasure.exists({})));
  assert.equal(await Card.countDocuments(), 0);
  assert.deepEqual(await storedCounts(), { files: 0, chunks: 0 });
  await (await world.personAt(owner.phone)).post('/projects', namesake);
});
