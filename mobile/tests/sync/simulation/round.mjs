// Three people work on one new project over bad connections, and then all of them reconnect.
import assert from 'node:assert/strict';
import { DAY_MS } from '@turnkey/domain/dates';
import { Refusal } from '@turnkey/domain/errors';
import { Notification } from '../../../../backend/src/models/Notification.js';
import { until } from '../support/device.mjs';
import { createDice } from './dice.mjs';
import { randomEdit, SIMULATED_RESOURCES } from './edits.mjs';
import { checkScreen, checkServer } from './oracle.mjs';
import { startWorker } from './worker.mjs';

// Far more than a device's error in telling the server's time, which is a round trip at most.
const BETWEEN_EDITS_MS = 20_000;
const RIGHTS = { board: 'edit', schedule: 'edit', budget: 'edit' };
const EVENTS = {
  edit: 130,
  openForm: 30,
  refetch: 36,
  changeSignal: 10,
  readNotSent: 6,
  restart: 4,
  restartInMidRequest: 3,
  resetClock: 1,
  night: 1,
};

/** Time alone sends no change, so screens work a card's highlight out from the clock. */
const timeless = (reply) => ({
  ...reply,
  cards: reply.cards?.map(({ highlight, ...card }) => card),
});

async function readServer(owner, client, projectId) {
  const server = { comments: {} };
  for (const name of SIMULATED_RESOURCES) {
    server[name] = await owner.get(`/projects/${projectId}/${name}`);
  }
  for (const { id } of server.cards.cards) {
    server.comments[id] = await owner.get(`/cards/${id}/comments`);
  }
  const rows = await Notification.find({ userId: client.id, kind: /^stage_/ }).lean();
  const replaced = await Notification.find({ projectId, kind: 'edit_replaced' }).lean();
  return { ...server, replaced, notices: rows.map(({ details }) => details) };
}

/** Makes `size` edits and checks the outcome. `count(name)` hears of each thing that happened. */
export async function playRound(world, { seed, size, count }) {
  const dice = createDice(seed);
  const { owner, project } = await world.ownerWithProject();
  const projectId = project.id;
  const client = await world.member({ project }, 'client');
  const people = [owner];
  for (const name of ['Борис', 'Вера']) {
    people.push(await world.member({ project }, 'staff', RIGHTS, name));
  }
  const first = await readServer(owner, client, projectId);

  const journal = [];
  const revisionsByKey = new Map();
  const revisionsOf = (key) =>
    revisionsByKey.get(key) ?? revisionsByKey.set(key, new Set()).get(key);
  const onApplied = (key, revision) => revisionsOf(key).add(revision);

  const entryOf = (edit) => journal.find(({ key }) => key === edit.key);
  let typings = 0;

  /** `save()` makes the edit, whose author has `seen` these values of its target. */
  async function record(worker, resource, seen, save) {
    const { sync } = worker.device;
    world.advance(BETWEEN_EDITS_MS);
    try {
      await save();
    } catch (error) {
      // The person is told at once, and their form stays open.
      if (error instanceof Refusal || error.isPassing) return;
      throw error;
    }
    await worker.staySignedIn();
    const edit = sync.edits.get().find((each) => !entryOf(each));
    if (!edit) return;
    const { key, kind, targetId, params, body } = edit;
    const origin = {
      number: journal.length + 1,
      author: worker.name,
      userId: edit.author.id,
      resource,
      seen,
    };
    journal.push({ ...origin, key, kind, targetId, params, body, revisions: revisionsOf(key) });
  }

  function noteReports({ device }) {
    for (const { key, superseded } of device.problems()) {
      entryOf({ key }).report = { isRefused: !superseded, superseded: superseded ?? [] };
    }
    return device.problems();
  }

  const events = {
    async openForm(worker) {
      const resource = dice.pick(SIMULATED_RESOURCES);
      const shown = await worker.device.shown(resource, projectId);
      if (!shown) return events.refetch(worker, resource);
      checkScreen(journal, worker.name, resource, shown);
      const { deleted, written } = worker;
      const context = { dice, project, number: (typings += 1), deleted, written };
      const gesture = randomEdit(resource, shown, context);
      const seen = gesture && worker.device.sync.see(resource, projectId, gesture.seen);
      worker.form = gesture && { ...gesture, resource, seen };
    },

    /** Saves the form that was left open, or else a new one at once. */
    async edit(worker) {
      if (!worker.form) await events.openForm(worker);
      if (!worker.form) return;
      const { kind, resource, seen, typed } = worker.form;
      worker.form = undefined;
      const { sync } = worker.device;
      await record(worker, resource, seen, () => sync.submit(kind, projectId, seen, typed));
      if (dice.chance(0.6)) await sync.flush();
    },

    refetch: ({ device }, resource = dice.pick(SIMULATED_RESOURCES)) =>
      device.fetch(resource, projectId).catch(() => {}),

    changeSignal(worker) {
      worker.signal = dice.weighted({ none: 2, poor: 3, good: 1 });
      if (worker.signal === 'none') count('offline spells');
      worker.device.sync.flush();
    },

    async readNotSent(worker) {
      const { sync } = worker.device;
      const edit = dice.pick(noteReports(worker));
      if (!edit) return;
      if (edit.problem.status === 404 || dice.chance(0.3)) return sync.dismiss(edit);
      const { resource, seen } = entryOf(edit);
      const winners = Object.fromEntries(
        edit.conflicts?.map(({ field, kept }) => [field, kept]) ?? [],
      );
      await record(worker, resource, { ...seen, ...winners }, () => sync.retry(edit));
    },

    restart: (worker) => worker.restart(),
    restartInMidRequest: (worker) => worker.restartInMidRequest(),
    resetClock: (worker) => worker.resetClock(),
    night: () => world.advance(DAY_MS),
  };

  const sendAll = (worker) =>
    worker.connected(async () => {
      await worker.device.sync.flush();
      return !worker.device.sync.hasUnsent();
    });

  async function checkDevice(worker, server) {
    const views = [
      ...SIMULATED_RESOURCES.map((name) => [server[name], name, projectId]),
      ...Object.entries(server.comments).map(([id, thread]) => [thread, 'comments', projectId, id]),
    ];
    for (const [, ...resource] of views) {
      await worker.connected(() => worker.device.fetch(...resource));
    }
    await until(() => worker.device.sync.edits.get().every(({ problem }) => problem));
    await worker.device.sync.saveReplies();
    worker.signal = 'none';
    await worker.restart();
    for (const [reply, ...resource] of views) {
      assert.deepEqual(timeless(await worker.device.shown(...resource)), timeless(reply));
    }
  }

  const workers = [];
  try {
    for (const person of people) {
      // Faults have dice of their own, as the number of calls depends on timing.
      const faults = createDice(`${seed}/${person.name}`);
      workers.push(await startWorker({ world, person, dice: faults, count, onApplied }));
    }
    while (journal.length < size) {
      const worker = dice.pick(workers);
      await worker.staySignedIn();
      await events[dice.weighted(EVENTS)](worker);
    }

    for (const worker of workers) worker.signal = 'good';
    await Promise.all(workers.map(sendAll));
    // A start lets go of sent edits at once, where a refetch that failed would wait 15 s.
    for (const worker of workers) await worker.restart();
    await Promise.all(workers.map(sendAll));
    workers.forEach(noteReports);

    const server = await readServer(owner, client, projectId);
    const revisions = SIMULATED_RESOURCES.map((name) => [name, first[name].revision]);
    checkServer(journal, server, Object.fromEntries(revisions));
    server.replaced.forEach(() => count('replaced unseen'));
    // A board differs by who reads it, in its unread marks.
    const views = await Promise.all(people.map((person) => readServer(person, client, projectId)));
    await Promise.all(workers.map((worker, index) => checkDevice(worker, views[index])));
  } finally {
    workers.forEach(({ device }) => device.kill());
  }
  for (const { report } of journal) {
    count(report ? (report.isRefused ? 'refused' : 'superseded') : 'applied');
  }
}
