// The real server for the app's tests, in a process of its own, with a side door through which
// a test gets a signed-in person and reads the texts that were sent.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startWorld } from '../../../backend/tests/support/world.js';

const world = await startWorld();

const answers = {
  session: async (name) => (await world.person(name)).newSession(),
  phone: () => world.newPhone(),
  code: (phone) => world.lastCode(phone),
};

const door = createServer(async (request, response) => {
  const [, question, argument] = request.url.split('/').map(decodeURIComponent);
  response.end(JSON.stringify(await answers[question](argument)));
});
await once(door.listen(0, '127.0.0.1'), 'listening');

process.send({ serverUrl: world.url, doorUrl: `http://127.0.0.1:${door.address().port}` });
process.on('disconnect', () => world.stop().finally(() => process.exit()));
