// The real server on a throwaway database, with its clock and its SMS texts in the test's hands.
import assert from 'node:assert/strict';
import supertest from 'supertest';
import { clock } from '../../src/config/clock.js';
import { readSettings } from '../../src/config/settings.js';
import { Allowance } from '../../src/models/Allowance.js';
import { Project } from '../../src/models/Project.js';
import { startServer } from '../../src/server.js';
import { startSignIn } from '../../src/services/signIns.js';
import { invitesFromPhone } from '../../src/services/smsLimits.js';
import { findOrCreateUser } from '../../src/services/users.js';

/** A Monday morning in Moscow, in the first working week of 2027. */
export const MONDAY = '2027-01-11T10:00:00+03:00';

const METHODS = ['get', 'post', 'patch', 'put', 'delete'];

/**
 * `caller.post(path, body, headers)` gives the reply's body and fails the test on a refusal;
 * `caller.try.post(…)` gives the whole response, whatever it is.
 */
export function createCaller(url, tokenOf) {
  const send = (method) => (path, body, headers) => {
    const token = tokenOf();
    return supertest(url)
      [method](`/api${path}`)
      .set({ ...(token && { Authorization: `Bearer ${token}` }), ...headers })
      .send(body);
  };
  const succeed =
    (method) =>
    async (path, ...rest) => {
      const response = await send(method)(path, ...rest);
      assert.ok(response.ok, `${method} ${path}: ${response.status} ${response.text}`);
      return response.body;
    };
  const forEachMethod = (build) => Object.fromEntries(METHODS.map((each) => [each, build(each)]));
  return { ...forEachMethod(succeed), try: forEachMethod(send) };
}

/** Makes people and projects on a server whose database this process has open. */
export function peopleOn(server) {
  let phoneCount = 0;
  const newPhone = () => `+7916${String((phoneCount += 1)).padStart(7, '0')}`;

  /** The holder of `phone`, who is signed in and stays so wherever the clock goes. */
  async function personAt(phone, profile) {
    const { _id: id } = await findOrCreateUser(phone, clock.now());
    const token = () => server.services.signer.signAccess(id, clock.now());
    const caller = createCaller(server.url, token);
    const user = await (profile ? caller.patch('/me', profile) : caller.get('/me'));
    /** What a device holds after signing in as this person. */
    const newSession = async () => ({
      ...(await startSignIn({ ...server.services, now: clock.now() }, id)),
      user,
    });
    return { id, phone, name: user.name, token, newSession, ...caller };
  }

  const person = (name = 'Анна') => personAt(newPhone(), { name, studioName: 'Студия' });

  /** A new owner and their project, whose design starts on MONDAY unless `fields` say otherwise. */
  async function ownerWithProject(fields) {
    const owner = await person();
    const details = { name: 'Квартира', designStartDate: '2027-01-11', ...fields };
    return { owner, project: await owner.post('/projects', details) };
  }

  /** A new person who is an active member of the project. */
  async function member({ project }, role, rights, name = 'Борис') {
    const joined = await person(name);
    const { signer } = server.services;
    const { members } = await Project.findById(project.id).lean();
    const { userId: ownerId, phone } = members.find((each) => each.role === 'owner');
    const owner = createCaller(server.url, () => signer.signAccess(ownerId, clock.now()));
    const invite = { phone: joined.phone, role, rights };
    const membership = await owner.post(`/projects/${project.id}/members`, invite);
    // Setting a scene does not use up the owner's invites for the day.
    await Allowance.deleteOne({ _id: invitesFromPhone(signer, phone).key });
    return { ...joined, membershipId: membership.id };
  }

  return { newPhone, person, personAt, ownerWithProject, member };
}

/** With SMS_GATEWAY_URL in `env`, texts go there instead of into `texts`. */
export async function startWorld({ env, logger } = {}) {
  /** Sets the server's clock, which then keeps running. */
  function setTime(instant) {
    const offset = new Date(instant).getTime() - Date.now();
    clock.now = () => Date.now() + offset;
  }
  setTime(MONDAY);

  const texts = [];
  const sms = { send: async (phone, text) => void texts.push({ phone, text }) };
  const settings = { PORT: '0', DATA_DIR: ':memory:', WRITES_PER_MINUTE: '1000000', ...env };
  const server = await startServer(readSettings(settings), {
    sms: settings.SMS_GATEWAY_URL ? undefined : sms,
    logger,
  });

  return {
    ...server,
    now: () => clock.now(),
    setTime,
    advance: (ms) => setTime(clock.now() + ms),
    sms,
    texts,
    lastCode: (phone) => texts.findLast((text) => text.phone === phone).text.match(/\d{6}/)[0],
    anonymous: createCaller(server.url, () => null),
    withToken: (token) => createCaller(server.url, () => token),
    ...peopleOn(server),
  };
}
