// Spoils one part of a valid request at a time, so that the input gets past the other checks.
// By default it sends a seeded sample. BAD_INPUT=all sends every value to every part.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '@turnkey/domain/dates';
import { schemaIn } from '@turnkey/domain/schemas/validate';
import fc from 'fast-check';
import { routes } from '../src/routes/index.js';
import * as bad from './support/badValues.js';
import { requestFor, ROUTE_TABLE, send } from './support/routeTable.js';
import { newScene } from './support/scene.js';
import { assertRefused, worldForFile } from './support/suite.js';

const SENDS_ALL = process.env.BAD_INPUT === 'all';
const VALUES_PER_PART = 2;
const STATUSES = [401, 403, 404, 409, 413, 415, 422, 429];
const READS = ROUTE_TABLE.filter(({ signature }) => signature.startsWith('GET /projects/:id'));

const world = worldForFile();

/** The path of every field that a schema takes, whether or not the valid request has it. */
function pathsIn(schema) {
  const { shape = {}, element, options = [], innerType, out } = schema?.def ?? {};
  const children = Object.entries(element ? { 0: element } : shape);
  return [
    ...children.flatMap(([key, child]) => [key, ...pathsIn(child).map((end) => `${key}.${end}`)]),
    ...[...options, innerType ?? out].filter(Boolean).flatMap(pathsIn),
  ];
}
const fieldsOf = (schema) => [...new Set(schema && pathsIn(schemaIn(schema, 'ru')))];

function jsonWith(body, field, json) {
  const set = (holder, [key, ...rest]) =>
    key === undefined
      ? '<spoiled>'
      : Object.assign(structuredClone(holder ?? {}), { [key]: set(holder?.[key], rest) });
  return JSON.stringify(set(body, field.split('.'))).replace('"<spoiled>"', () => json);
}

const raw = (body, headers) => ({ body: Buffer.from(body), headers, file: undefined });
const asBytes = (body) => raw(body, { 'Content-Type': 'application/octet-stream' });
const asForm = (body) => raw(body, bad.FORM_TYPE);

// The body goes as text, which the test's client sends untouched whatever its type is said to be.
function withHeaders(spoiled, { body, headers, file }) {
  if (file) return raw(bad.formOf(bad.filePart()), { ...bad.FORM_TYPE, ...spoiled });
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return { body: text, headers: { ...headers, ...spoiled } };
}

/** Each part of a route's request: its name, bad values, and `(value, request) => changes`. */
function partsOf(row) {
  const route = routes.find(({ method, path }) => `${method} ${path}` === row.signature);
  const fields = fieldsOf(route.body);
  const inPath = (index) => (value, request) => ({
    path: request.path.split('/').with(index, value).join('/'),
  });
  const inQuery = (query, { path }) => ({ path: `${path.split('?')[0]}?${query}` });
  const parts = [
    ['headers', bad.HEADERS, withHeaders],
    ...fieldsOf(route.query).map((name) => [`?${name}`, bad.queriesFor(name), inQuery]),
    ...[...row.path.split('/').entries()]
      .filter(([, segment]) => segment.startsWith(':'))
      .map(([index, name]) => [name, bad.URL_PARTS, inPath(index)]),
  ];
  if (row.method === 'GET') return parts;

  if (row.file) {
    const inForm = (name) => (text) =>
      asForm(bad.formOf(bad.formPart(`name="${name}"`, text), bad.filePart()));
    return parts.concat([
      ['form', bad.FORMS, asForm],
      ['content', bad.CONTENTS, (content) => asForm(bad.formOf(bad.filePart(content)))],
      ['file name', bad.TEXTS, (name) => asForm(bad.formOf(bad.filePart(undefined, name)))],
      ...fields
        .filter((name) => !name.includes('.'))
        .map((name) => [name, bad.TEXTS, inForm(name)]),
    ]);
  }
  const inJson = (field) => (json, request) => asBytes(jsonWith(request.body, field, json));
  return parts.concat([
    ['body', [...bad.CONTENTS, ...bad.JSON_VALUES], asBytes],
    ...(route.body ? [...fields, 'extra'] : []).map((name) => [
      name,
      bad.JSON_VALUES,
      inJson(name),
    ]),
  ]);
}

function faultOf({ status, body, request }, language) {
  if (status < 400) return null;
  if (!STATUSES.includes(status)) return 'status';
  const { code, message, field = '', requestId, ...rest } = body;
  const isShaped = [code, message, field, requestId].every((each) => typeof each === 'string');
  if (!isShaped || Object.keys(rest).length > 0) return 'shape';
  // A message may quote the caller, and a spoiled Accept-Language may choose either language.
  const words = message.replace(/«.*»|".*"/s, '');
  const isInLanguage =
    /[а-я]/.test(words) === (language === 'ru') || request.get('Accept-Language') !== language;
  const isWorded = words.includes(' ') && !/\{\{|undefined|NaN|\[object/.test(words);
  return isInLanguage && isWorded && message.length < 500 ? null : 'wording';
}

async function assertReadable({ people, project, path }) {
  for (const read of READS) await people.owner.get(read.path.replace(':id', project.id));
  for (const person of [people.owner, people.client]) {
    for (const list of ['/projects', '/notifications', `${path}/cards`]) await person.get(list);
  }
}

const sample = (values, seed) =>
  SENDS_ALL
    ? values
    : fc.sample(fc.noBias(fc.constantFrom(...values)), { seed, numRuns: VALUES_PER_PART });

let common;
let uses = 0;

/** Replaced from time to time, before it is filled to a project's limits. */
async function commonScene() {
  if ((uses += 1) % 40 === 0) {
    await assertReadable(common);
    common = null;
  }
  return (common ??= await newScene(world));
}

let sent = 0;
const firstRows = ROUTE_TABLE.filter(
  (row, index) => ROUTE_TABLE.findIndex((other) => other.signature === row.signature) === index,
);

for (const row of firstRows) {
  test(`${row.signature} takes bad input calmly`, async () => {
    const caller = Object.keys(row.expected).find((name) => row.expected[name] < 300);
    const faults = [];
    let scene;
    let request;
    for (const [part, values, spoil] of partsOf(row)) {
      for (const value of sample(values, sent)) {
        if (!request) {
          scene = row.fresh ? await newScene(world) : await commonScene();
          request = await requestFor(row, scene);
        }
        const language = (sent += 1) % 2 ? 'ru' : 'en';
        const spoiled = { ...request, ...spoil(value, request) };
        const usual = { 'Accept-Language': language, 'Idempotency-Key': randomUUID() };
        const headers = { ...usual, ...spoiled.headers };
        const reply = await send(scene.people[caller], { ...spoiled, headers });

        const fault = faultOf(reply, language);
        const shown = JSON.stringify(value).slice(0, 80);
        if (fault) faults.push(`${fault}: ${part} = ${shown} → ${reply.text?.slice(0, 120)}`);
        if (reply.ok && row.method !== 'GET') request = null;
        // Past the hour's allowance of codes, no input would be looked at.
        if (reply.status === 429 || row.path.includes('sms')) world.advance(HOUR_MS);
      }
    }
    assert.deepEqual(faults, []);
    if (!row.fresh && row.method !== 'GET') await assertReadable(scene);
    assert.equal({}.polluted, undefined);
  });
}

test('a deeply nested body is refused even in a field that the route ignores', async () => {
  const { people, path } = await commonScene();
  const nested = '['.repeat(50_000) + ']'.repeat(50_000);
  const body = `{"sections":[{"name":"Стены","items":[]}],"problems":${nested}}`;
  const call = people.owner.try.post(`${path}/budget/import`, body, { 'Idempotency-Key': 'deep' });
  await assertRefused(call, 422, 'unreadable_request');
});
