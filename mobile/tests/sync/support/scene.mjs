import { after, afterEach, before, beforeEach } from 'node:test';
import { MONDAY, startWorld } from '../../../../backend/tests/support/world.js';
import { startDevice } from './device.mjs';

/** The real server for a file of tests, and devices that are switched off after each test. */
export function setScene() {
  const devices = [];
  const track = async (started) => devices[devices.push(await started) - 1];
  const scene = {
    deviceOf: async (person, options) =>
      track(startDevice(scene.world, await person.newSession(), options)),
    restart: (device, changes) => track(device.restart(changes)),

    /** An owner, their device, and their project with cards of these titles. */
    async project(...titles) {
      const { owner, project } = await scene.world.ownerWithProject();
      const path = `/projects/${project.id}`;
      const cards = [];
      for (const title of titles) cards.push(await owner.post(`${path}/cards`, { title }));
      const onServer = async () => summary(await owner.get(`${path}/cards`));
      const device = await scene.deviceOf(owner);
      return { owner, project, id: project.id, path, cards, onServer, device };
    },
  };
  before(async () => void (scene.world = await startWorld()));
  beforeEach(() => scene.world.setTime(MONDAY));
  afterEach(() => devices.splice(0).forEach((device) => device.kill()));
  after(() => scene.world.stop());
  return scene;
}

export const summary = ({ cards }) =>
  cards.map(({ title, column }) => `${title}: ${column}`).sort();

export const textOn = ({ disk }) => [...disk.items, ...disk.files].flat().join('\n');
