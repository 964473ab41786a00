// One person with one phone, and all that can befall it.
import { DAY_MS } from '@turnkey/domain/dates';
import { NETWORKS, startDevice, until } from '../support/device.mjs';
import { createDisk } from '../support/storage.mjs';

const { up, down, losesReplies } = NETWORKS;
const ignore = () => {};
const outage = { status: 503, headers: {}, data: { code: 'database_away', message: 'Позже' } };

const FAULTS = {
  none: up,
  'dropped requests': down,
  'dropped replies': losesReplies,
  // The device gives up, and its repeat may race the call that is still on its way.
  'abandoned calls': (pass) => (pass().catch(ignore), down()),
  '503s': () => Promise.reject({ response: outage }),
};
const FAULT_WEIGHTS = {
  none: 32,
  'dropped requests': 3,
  'dropped replies': 3,
  'abandoned calls': 1,
  '503s': 1,
};

/** `onApplied(key, revision)` hears each write that the server took, even if its reply is lost. */
export async function startWorker({ world, person, dice, count, onApplied }) {
  const worker = {
    name: person.name,
    signal: 'good',
    written: [],
    deleted: { sections: [], items: [] },
  };
  const newSkew = () => dice.between(-3 * DAY_MS, 3 * DAY_MS);
  let skew = newSkew();
  let onHang;

  function network(handOver, { headers }) {
    const key = headers.get('Idempotency-Key');
    async function pass() {
      const reply = await handOver();
      if (key) onApplied(key, Number(reply.headers.revision));
      return reply;
    }
    if (key && onHang) return new Promise(() => pass().then(onHang, onHang));
    if (worker.signal !== 'poor') return (worker.signal === 'good' ? up : down)(pass);
    const fault = dice.weighted(FAULT_WEIGHTS);
    if (fault !== 'none') count(fault);
    return FAULTS[fault](pass);
  }

  /** A renewal whose reply is lost for a minute ends the sign-in. */
  async function staySignedIn() {
    if (worker.device.session.get()) return;
    count('expired sign-ins');
    worker.device.session.set(await person.newSession());
    await worker.device.sync.ready();
  }

  async function restart() {
    count('restarts');
    const restarted = worker.device.restart({ network });
    onHang = undefined;
    worker.device = await restarted;
  }

  /** Repeats `act` with a good signal until it succeeds. */
  async function connected(act) {
    const { signal } = worker;
    worker.signal = 'good';
    await until(async () => {
      await staySignedIn();
      return (await act().catch(() => false)) && worker.device.session.get();
    });
    worker.signal = signal;
  }

  async function hearServer() {
    await connected(() => worker.device.api.get('/me'));
    // The clock's new offset is on its way to the disk.
    await new Promise(setImmediate);
  }

  const deviceNow = () => world.now() + skew;
  worker.device = await startDevice(world, await person.newSession(), {
    disk: createDisk(),
    network,
    deviceNow,
  });
  await hearServer();

  return Object.assign(worker, {
    staySignedIn,
    restart,
    connected,

    /** The app is killed after the server has had a write and before the answer comes. */
    async restartInMidRequest() {
      if (!worker.device.sync.hasUnsent()) return;
      let hasHung = false;
      onHang = () => (hasHung = true);
      await until(() => {
        worker.device.sync.flush();
        return hasHung || !worker.device.sync.hasUnsent();
      });
      if (hasHung) count('restarts in mid-request');
      await restart();
    },

    /** No device can tell the true time between a change of its clock and its next reply. */
    async resetClock() {
      count('clock changes');
      skew = newSkew();
      await restart();
      await hearServer();
    },
  });
}
