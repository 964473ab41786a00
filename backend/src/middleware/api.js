import { notFound, Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { validate } from '@turnkey/domain/schemas/validate';
import cors from 'cors';
import { Router } from 'express';
import { clock } from '../config/clock.js';
import { withDeadline } from '../database/deadline.js';
import { isOutage } from '../database/outage.js';
import { admit } from '../services/access.js';
import { authenticate } from './authenticate.js';
import { jsonBody } from './jsonBody.js';
import { readCall } from './readCall.js';
import { writeLimit } from './writeLimit.js';

const isWrite = (route) => route.method !== 'GET' && !route.public && !route.readOnly;

function stampReply(request, response, next) {
  response.set({
    'Cache-Control': 'no-store',
    'Server-Time': String(clock.now()),
    'X-Request-Id': request.id,
  });
  next();
}

// A large body is not worth reading for someone who will be turned away.
const admitEarly = (route, services) => async (request, _response, next) => {
  const call = callOf(route, request, services);
  request.admitted = { ...call, ...(await admit(route, call)) };
  next();
};

const callOf = (route, request, services) => ({
  ...services,
  ...readCall(route, request),
  publicUrl: services.settings.publicUrl ?? `${request.protocol}://${request.host}`,
});

const answerWrite = (route, services) => async (request, response) => {
  const call = callOf(route, request, services);
  const { json, revision } = await services.writer.write(route, call);
  if (revision !== undefined) response.set('Revision', String(revision));
  response.status(route.status).type('json').send(json);
};

async function read(route, call) {
  try {
    return await route.handle(call);
  } catch (error) {
    // A read is in no transaction, so its project may have been deleted since it was admitted.
    if (!(error instanceof Refusal) && !isOutage(error)) await admit(route, call);
    throw error;
  }
}

const answerRead = (route, services) => async (request, response) => {
  const call = callOf(route, request, services);
  Object.assign(call, await admit(route, call));
  if (route.body) call.body = validate(route.body, call.rawBody, call.language);
  // Signing in writes too, though outside the writer.
  const isSignIn = route.public && route.method !== 'GET';
  const reply = await (isSignIn ? withDeadline(() => read(route, call)) : read(route, call));
  if (typeof reply === 'function') await reply(request, response);
  else response.status(route.status).json(reply);
};

/** Mounts the routes, each behind the guards that its definition calls for. */
export function createApi(routes, services) {
  const requireToken = authenticate(services.signer);
  const limitWrites = writeLimit(services.settings.writesPerMinute);
  const readJson = jsonBody(LIMITS.jsonBytes);

  const router = Router();
  // Tokens travel in a header and never in a cookie, so any origin may call.
  router.use(
    cors({
      exposedHeaders: [
        'Server-Time',
        'Revision',
        'Retry-After',
        'Content-Disposition',
        'X-Request-Id',
      ],
    }),
    stampReply,
  );
  for (const route of routes) {
    const steps = [];
    if (!route.public) steps.push(requireToken);
    if (route.method !== 'GET') {
      if (!route.public) steps.push(limitWrites);
      steps.push(route.receive ? [admitEarly(route, services), route.receive] : readJson);
    }
    const answer = isWrite(route) ? answerWrite : answerRead;
    router[route.method.toLowerCase()](route.path, steps, answer(route, services));
  }
  router.use((_request, _response, next) => next(notFound()));
  return router;
}
