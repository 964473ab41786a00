import { setTimeout as delay } from 'node:timers/promises';
import { mayFollow } from '@turnkey/domain/rights';
import { activeMembers } from './members.js';

const WINDOW_MS = 100;

/** Who is told of a change, and of which parts: those that it names, or else by their rights. */
function audienceOf({ project, parts, userIds }) {
  if (userIds) return userIds.map((userId) => ({ userId, parts }));
  return activeMembers(project)
    .map((member) => ({
      userId: member.userId,
      parts: parts.filter((part) => mayFollow(member, part)),
    }))
    .filter((hint) => hint.parts.length > 0);
}

/**
 * Turns committed changes into calls of `send(projectId, [{ userId, origin, parts }])`. A project's
 * first change goes at once; those that follow closely are merged, so a run of writes costs little.
 */
export function createHints(send) {
  const busy = new Map();

  async function drain(projectId, waiting) {
    // The changes of one commit arrive within one turn of the event loop.
    await new Promise(setImmediate);
    while (waiting.size > 0) {
      send(projectId, [...waiting.values()]);
      waiting.clear();
      await delay(WINDOW_MS);
    }
    busy.delete(projectId);
  }

  function add(change) {
    const { project, origin } = change;
    const waiting = busy.get(project._id)?.waiting ?? new Map();
    for (const { userId, parts } of audienceOf(change)) {
      const key = `${userId} ${origin}`;
      const merged = new Set([...(waiting.get(key)?.parts ?? []), ...parts]);
      waiting.set(key, { userId, origin, parts: [...merged] });
    }
    if (!busy.has(project._id)) {
      busy.set(project._id, { waiting, drained: drain(project._id, waiting) });
    }
  }

  return { add, allSent: () => Promise.all([...busy.values()].map(({ drained }) => drained)) };
}
