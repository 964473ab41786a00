import express from 'express';

/** Reads the body as JSON whatever type it claims, so that none is taken for an empty one. */
export const jsonBody = (limit) => express.json({ limit, type: () => true });
