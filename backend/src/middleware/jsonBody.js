import express from 'express';
import { requireShallow } from '../services/jsonDepth.js';

function refuseDeepBody({ body }, _response, next) {
  requireShallow(body);
  next();
}

/** Reads the body as JSON whatever type it claims, so that none is taken for an empty one. */
export const jsonBody = (limit) => [express.json({ limit, type: () => true }), refuseDeepBody];
