import { createHash } from 'node:crypto';

/** Random choices that follow from `seed`. */
export function createDice(seed) {
  let throws = 0;
  const fraction = () =>
    createHash('sha256').update(`${seed}/${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low, high) => low + Math.floor(fraction() * (high - low + 1));
  const pick = (list) => list[between(0, list.length - 1)];
  return {
    between,
    pick,
    chance: (share) => fraction() < share,
    /** One of the names in `{ name: weight }`. */
    weighted: (weights) =>
      pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name))),
  };
}
