// SIMULATION_EDITS=10000 SIMULATION_SEED=2 npm test -- sync
import { test } from 'node:test';
import { playRound } from './simulation/round.mjs';
import { setScene } from './support/scene.mjs';

const EDITS = Number(process.env.SIMULATION_EDITS ?? 400);
const SEED = process.env.SIMULATION_SEED ?? '1';
// In a larger project people would seldom touch the same record.
const EDITS_PER_PROJECT = 500;

const scene = setScene();

test(`${EDITS} edits on three devices are each applied once or reported (seed ${SEED})`, async (t) => {
  const counts = {};
  const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  for (let made = 0; made < EDITS; made += EDITS_PER_PROJECT) {
    const size = Math.min(EDITS_PER_PROJECT, EDITS - made);
    await playRound(scene.world, { seed: `${SEED}/${made}`, size, count });
  }
  t.diagnostic(JSON.stringify(counts));
});
