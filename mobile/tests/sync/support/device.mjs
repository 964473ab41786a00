// The app's real queue, cache and API client in Node, on a disk and a network that a test controls.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { atom } from 'nanostores';
import { createApiClient } from '../../../src/config/apiClient.js';
import { PROJECTS_KEY } from '../../../src/config/queryClient.js';
import { createServerClock } from '../../../src/config/serverClock.js';
import { createSync } from '../../../src/sync/createSync.js';
import { withEdits } from '../../../src/sync/queue/overlay.js';
import { appendFile } from '../../../src/sync/uploads/formFile.web.js';
import { createDisk } from './storage.mjs';

const http = axios.getAdapter('http');
const i18n = { language: 'ru', t: (key) => key };

/** What a network may do with a call. `pass()` hands it to the server and gives the reply. */
export const NETWORKS = {
  up: (pass) => pass(),
  down: () => Promise.reject(new AxiosError('No route', 'ERR_NETWORK')),
  losesReplies: (pass) => pass().then(NETWORKS.down, NETWORKS.down),
};

export async function until(isMet) {
  for (const deadline = Date.now() + 60_000; !(await isMet()); await sleep(10)) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${isMet}`);
  }
}

/**
 * Starts the app. `signedIn` is what `person.newSession()` gives. Set `device.network` to one of
 * NETWORKS, or to any `(pass, request) => reply`.
 */
export async function startDevice(world, signedIn, options = {}) {
  const { disk = createDisk(), network = NETWORKS.up, deviceNow } = options;
  const store = atom(signedIn);
  const session = { ...store, update: (fields) => store.set({ ...store.get(), ...fields }) };
  const clock = createServerClock({ deviceNow });
  const queryClient = new QueryClient();
  const api = createApiClient({ baseURL: `${world.url}/api`, session, clock, i18n });
  const storage = disk.connect((key, text) => sync.follow(key, text));
  const device = { disk, network, session, clock, api, queryClient, writes: [] };

  api.defaults.adapter = (request) =>
    device.network(() => {
      if (request.headers.has('Idempotency-Key')) device.writes.push(request);
      return http(request);
    }, request);
  const sync = createSync({
    storage,
    folder: storage.folder,
    api,
    clock,
    session,
    queryClient,
    i18n,
    newId: randomUUID,
    appendFile,
  });
  await sync.ready();

  const fetchQuery = (query) => queryClient.fetchQuery({ ...query, staleTime: 0 });
  const fetchJson = (queryKey, path) =>
    fetchQuery({ queryKey, queryFn: async () => (await api.get(path)).data });

  function kill() {
    storage.cut();
    device.network = NETWORKS.down;
    sync.close();
  }

  return Object.assign(device, {
    sync,
    kill,
    /** Kills the app and starts it again on the same disk. */
    restart(changes) {
      const same = { disk, deviceNow, network: device.network };
      kill();
      return startDevice(world, session.get(), { ...same, ...changes });
    },

    /** An edit by someone who knows no more of its target than the id. */
    submit: (kind, projectId, targetId, typed) =>
      sync.submit(kind, projectId, { id: targetId ?? projectId }, typed),
    /** Resolves once the server has answered every edit. */
    async sendAll() {
      sync.flush();
      await until(() => !sync.hasUnsent());
    },
    problems: () => sync.edits.get().filter(({ problem }) => problem),

    fetch: (...resource) => fetchQuery(sync.query(...resource)),
    fetchProjects: () => fetchJson(PROJECTS_KEY, '/projects'),
    /** What a screen that opens now would show without fetching, or undefined. */
    async shown(resource, projectId, id) {
      const query = { ...sync.query(resource, projectId, id), enabled: false };
      const screen = new QueryObserver(queryClient, query);
      await until(() => !sync.restoring.get());
      const reply = screen.getCurrentQuery().state.data;
      return reply && withEdits(reply, sync.edits.get(), { resource, projectId });
    },
  });
}
