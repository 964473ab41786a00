import { Refusal } from '@turnkey/domain/errors';
import { translate } from '../config/translate.js';
import { databaseAway, isOutage } from '../database/outage.js';
import { languageOf } from './readCall.js';

const DUPLICATE_KEY = 11000;

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.code === DUPLICATE_KEY) return new Refusal('id_taken', { status: 409, field: 'id' });
  if (isOutage(error)) return databaseAway();

  // Express and its body parsers mark what is the caller's fault with a 4xx status.
  if (error.status === 413) {
    const params = { megabytes: error.limit / 1024 / 1024 };
    return new Refusal('body_too_large', { status: 413, params });
  }
  if (error.status === 415) return new Refusal('json_expected', { status: 415 });
  if (error.status >= 400 && error.status < 500) return new Refusal('unreadable_request');
  return new Refusal('server_error', { status: 500 });
}

/** Makes the one error shape, `{ code, message, field?, requestId }`. */
export function answerError(error, request, response, _next) {
  if (response.headersSent) {
    // Express would do the same, but print the error's message, which may quote a user's text.
    request.log.error({ err: error }, 'A reply broke off');
    response.destroy();
    return;
  }
  const { status, code, field, params } = asRefusal(error);
  // pino-http logs this with the request.
  if (status >= 500) response.err = error;
  // Closing under a caller who is still sending would show them a broken pipe, not the refusal.
  if (request.method === 'POST' && !request.complete) response.set('Connection', 'keep-alive');
  if (status === 429) response.set('Retry-After', String(params.seconds));
  response.status(status).json({
    code,
    message: translate(languageOf(request), code, params),
    field,
    requestId: request.id,
  });
}
