/**
 * A refusal that a person can act on. `code` is a key of the message catalogue, so the server and
 * the device word it alike; `params` fill its blanks and `field` names the input at fault.
 */
export class Refusal extends Error {
  constructor(code, { status = 422, field, params } = {}) {
    super(code);
    this.name = 'Refusal';
    Object.assign(this, { code, status, field, params });
  }
}

export const signedOut = () => new Refusal('signed_out', { status: 401 });
export const notFound = () => new Refusal('not_found', { status: 404 });
export const forbidden = () => new Refusal('forbidden', { status: 403 });
export const conflict = (code, params) => new Refusal(code, { status: 409, params });

/** Refuses when adding would take a count past its limit. */
export function requireRoom(count, limit, code, adding = 1) {
  if (count + adding > limit) throw new Refusal(code, { params: { limit } });
}
