// A project with one person of every kind in it, and makers of the records that routes act on.
import { gather } from './callers.js';
import { AREAS } from './routes/index.js';

/** Each function of `make` adds a new record as the owner, and resolves to it. */
export async function newScene(world) {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const people = await gather(world, studio);
  const path = `/projects/${project.id}`;

  const after = (maker, step) => async () => {
    const record = await make[maker]();
    await step(record);
    return record;
  };
  const make = {};
  const scene = { world, project, path, people, make };
  for (const { makers } of AREAS) Object.assign(make, makers({ ...scene, studio, owner, after }));
  return scene;
}
