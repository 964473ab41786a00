// One walk over every route, watched by the database's profiler and by the log.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { createLogger } from '../src/config/logger.js';
import { Card } from '../src/models/Card.js';
import { Comment } from '../src/models/Comment.js';
import { Project } from '../src/models/Project.js';
import { User } from '../src/models/User.js';
import { SECRET } from './support/callers.js';
import { requestFor, ROUTE_TABLE, send } from './support/routeTable.js';
import { newScene } from './support/scene.js';
import { assertRefused, worldForFile } from './support/suite.js';

// A row a year, always read whole.
const READ_WHOLE = ['turnkey.holidays'];
const TYPED = 'Личное';

const log = [];
const world = worldForFile({
  logger: createLogger('trace', { write: (line) => log.push(JSON.parse(line)) }),
});

async function walk() {
  await mongoose.connection.db.command({ profile: 1, filter: { planSummary: /COLLSCAN/ } });
  const common = await newScene(world);
  for (const row of ROUTE_TABLE) {
    const callersWith = (test) =>
      Object.keys(row.expected).filter((name) => test(row.expected[name]));
    const admitted = callersWith((status) => status < 300);
    const refused = callersWith((status) => status >= 400).slice(0, 1);
    // What a read asks of the database depends on who reads.
    const callers = row.method === 'GET' ? admitted : admitted.slice(0, 1);
    const scene = row.fresh ? await newScene(world) : common;
    const request = await requestFor(row, scene);
    const headers = { ...request.headers, 'Idempotency-Key': randomUUID() };
    for (const name of [...refused, ...callers]) {
      const { status } = await send(scene.people[name], { ...request, headers });
      assert.equal(status, row.expected[name], `${row.signature} as ${name}`);
    }
  }
  return common;
}

let walked;
const afterWalk = () => (walked ??= walk());

async function scans() {
  const entries = await mongoose.connection.collection('system.profile').find().toArray();
  // Before an upload GridFS asks for any one file, to learn whether it has to make its indexes.
  const asksForAny = ({ filter, limit }) => limit === 1 && Object.keys(filter).length === 0;
  return entries
    .filter(({ command }) => !asksForAny(command))
    .filter(({ ns }) => !READ_WHOLE.includes(ns) && !ns.includes('.system.'))
    .map(({ ns, command }) => `${ns} ${JSON.stringify(command.filter ?? command.q ?? command)}`);
}

test('no route scans a collection', async () => {
  await afterWalk();
  assert.deepEqual(await scans(), []);

  await mongoose.connection.transaction(() => Comment.updateMany({ text: '?' }, { text: '!' }));
  assert.deepEqual(await scans(), ['turnkey.comments {"text":"?"}'], 'the check would miss a scan');
});

test('the most verbose log holds no phone, token, code, link or typed text', async (t) => {
  const { people, path } = await afterWalk();
  const { owner } = people;
  await owner.try.get(`/${TYPED}/${owner.phone}?token=${owner.token()}`);
  await owner.try.post(`${path}/cards`, `{"title": "${TYPED}`, {
    'Content-Type': 'application/json',
  });

  // Errors whose messages quote a value, the last in a line that looks like a stack frame.
  const errors = await Promise.all(
    [
      User.create({ phone: owner.phone }).catch((cause) => new Error(cause.message, { cause })),
      Card.findOne({ waitingSince: TYPED }).exec(),
      Card.aggregate([{ $limit: owner.phone }]).exec(),
      Promise.resolve(`${TYPED} ${owner.phone}`).then(JSON.parse),
      new TypeError(`Bad title\n    at ${TYPED} (${owner.phone})`),
    ].map((attempt) => Promise.resolve(attempt).catch((error) => error)),
  );
  for (const error of errors) {
    assert.match(error.message, new RegExp(`${TYPED}|${owner.phone.slice(1)}`));
    const fail = () => {
      throw error;
    };
    t.mock.method(Project.collection, 'find', fail, { times: 1 });
    await assertRefused(owner.try.get('/projects'), 500, 'server_error');
  }
  assert.equal(log.filter(({ err }) => err?.frames.length > 0).length, errors.length);
  assert.ok(log.length > ROUTE_TABLE.length);

  // The machine's own name, folder and numbers could pass for any of these.
  const folder = new URL('../..', import.meta.url);
  const text = log
    .map(({ time, pid, hostname, responseTime, ...rest }) => JSON.stringify(rest))
    .join('\n')
    .replaceAll(folder.pathname, '')
    .replaceAll(decodeURIComponent(folder.pathname), '');
  for (const [what, pattern] of Object.entries({
    'typed text': /\p{Script=Cyrillic}|%D[01]/u,
    'a phone or a code': /\b(\d{6}|\d{10,11})\b/,
    'a token or a signed link': /eyJ|[\w-]{43}/,
    'a sum': new RegExp([SECRET.amount, SECRET.price, SECRET.spent].join('|')),
  })) {
    assert.equal(
      text.split('\n').find((line) => pattern.test(line)),
      undefined,
      what,
    );
  }
});

test('an error carries the id under which the log has its request', async (t) => {
  const owner = await world.person();
  t.mock.method(Project.collection, 'find', () => assert.fail(), { times: 1 });
  for (const [path, status] of Object.entries({ '/projects': 500, '/nowhere': 404 })) {
    const { body, headers } = await owner.try.get(path);
    assert.equal(headers['x-request-id'], body.requestId);
    const entries = log.filter(({ req }) => req?.id === body.requestId);
    assert.deepEqual(
      entries.map(({ res }) => res.statusCode),
      [status],
    );
  }
});
