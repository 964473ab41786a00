import { MINUTE_MS } from '@turnkey/domain/dates';
import { rateLimit } from 'express-rate-limit';
import { tooOften } from '../services/allowances.js';

export const writeLimit = (limit) =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit,
    legacyHeaders: false,
    keyGenerator: (request) => request.userId,
    handler: (request, _response, next) =>
      next(tooOften('too_many_writes', limit, request.rateLimit.resetTime - Date.now())),
  });
