import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OWNER } from '../src/seed/demoStudio.js';
import { seedDemo } from '../src/seed/seedDemo.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

test('the demo is made once, with three projects at different points', async () => {
  await seedDemo(world);
  await seedDemo(world);
  const { phone } = OWNER;
  await world.anonymous.post('/auth/sms/request', { phone });
  const { accessToken } = await world.anonymous.post('/auth/sms/verify', {
    phone,
    code: world.lastCode(phone),
  });
  const owner = world.withToken(accessToken);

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
});
