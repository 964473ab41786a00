import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OWNER, PEOPLE } from '../src/seed/demoStudio.js';
import { seedDemo } from '../src/seed/seedDemo.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

async function signIn({ phone }) {
  await world.anonymous.post('/auth/sms/request', { phone });
  const entry = { phone, code: world.lastCode(phone) };
  return world.withToken((await world.anonymous.post('/auth/sms/verify', entry)).accessToken);
}

test('the demo is made once, with three projects at different points', async () => {
  await seedDemo(world);
  await seedDemo(world);
  const owner = await signIn(OWNER);

  const { projects } = await owner.get('/projects');
  assert.deepEqual(
    projects.map((project) => [
      project.currentPhase,
      Boolean(project.pauseReason),
      project.highlightCount,
    ]),
    [
      ['renovation', false, 2],
      ['design', false, 0],
      ['design', true, 1],
    ],
  );
  const { sections } = await owner.get(`/projects/${projects[0].id}/budget`);
  assert.equal(sections.flatMap(({ items }) => items).length, 150);
  const path = `/projects/${projects[0].id}`;
  assert.equal((await owner.get(`${path}/documents`)).documents.length, 7);
  assert.equal((await owner.get(`${path}/messages`)).total, 7);
});

test("the demo's fitter has one card, and its clients have requests to answer", async () => {
  await seedDemo(world);
  async function columnsSeenBy(person) {
    const caller = await signIn(person);
    const [project] = (await caller.get('/projects')).projects;
    return (await caller.get(`/projects/${project.id}/cards`)).cards.map(({ column }) => column);
  }
  assert.deepEqual(await columnsSeenBy(PEOPLE.fitter), ['in_progress']);
  assert.deepEqual(await columnsSeenBy(PEOPLE.husband), [
    ...Array(3).fill('done'),
    ...Array(3).fill('waiting_client'),
  ]);
});
