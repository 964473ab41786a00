// One person of every kind, and what some of them must never be sent.
import { rightsAt } from '@turnkey/domain/rights';

/** In the order of the columns in routes/. `noBudget` edits every section but the budget. */
// prettier-ignore
export const CALLERS = ['owner', 'edit', 'view', 'noBudget', 'none', 'cardOnly', 'client', 'revoked', 'outsider', 'noToken'];

/** What the scene keeps behind budget access. */
export const SECRET = { amount: '7345.61', price: '9182.47', spent: '5273.19', words: 'Тайная' };
export const SECRET_LINE = { name: `${SECRET.words} плитка`, qty: '1', unitPrice: SECRET.price };

export async function gather(world, studio) {
  const staff = (rights) => world.member(studio, 'staff', rights);
  const people = {
    owner: studio.owner,
    edit: await staff(rightsAt('edit')),
    view: await staff(rightsAt('view')),
    noBudget: await staff({ ...rightsAt('edit'), budget: 'none' }),
    none: await staff(),
    cardOnly: await staff(),
    client: await world.member(studio, 'client'),
    revoked: await staff(rightsAt('edit')),
    outsider: (await world.ownerWithProject()).owner,
    noToken: world.anonymous,
  };
  await studio.owner.delete(`/members/${people.revoked.membershipId}`);
  return people;
}
