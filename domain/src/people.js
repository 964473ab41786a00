import { LIMITS } from './limits.js';

/** How many people of a role a project takes, and the refusal for one more. */
export const SEATS = {
  staff: { limit: LIMITS.staff, code: 'too_many_staff' },
  client: { limit: LIMITS.clients, code: 'too_many_clients' },
};

/** A pending invite holds a seat, as an active member does. */
export const seatedAs = (members, role) =>
  members.filter((member) => member.role === role && member.status !== 'revoked');
