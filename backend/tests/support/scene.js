// A project with one person of every kind in it, and makers of the records that routes act on.
import { rightsAt } from '@turnkey/domain/rights';
import { upload } from './files.js';

/** In the order of the columns in routeTable.js. `noBudget` edits every section but the budget. */
// prettier-ignore
export const CALLERS = ['owner', 'edit', 'view', 'noBudget', 'none', 'cardOnly', 'client', 'revoked', 'outsider', 'noToken'];

/** What the scene keeps behind budget access. */
export const SECRET = { amount: '7345.61', price: '9182.47', spent: '5273.19', words: 'Тайная' };
export const SECRET_LINE = { name: `${SECRET.words} плитка`, qty: '1', unitPrice: SECRET.price };

async function gather(world, studio) {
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

/** Each function of `make` adds a new record as the owner, and resolves to it. */
export async function newScene(world) {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const people = await gather(world, studio);
  const path = `/projects/${project.id}`;

  const after = (maker, step) => async () => {
    const record = await make[maker]();
    await step(record);
    return record;
  };
  const card = (fields) => owner.post(`${path}/cards`, { title: 'Плинтус', ...fields });
  const invoice = { type: 'invoice', amount: SECRET.amount, column: 'waiting_client' };
  const share = ({ id }) => owner.put(`/cards/${id}/shares/${people.cardOnly.id}`);
  const line = { ...SECRET_LINE, spent: SECRET.spent };
  const sections = [{ name: 'Полы', items: [SECRET_LINE] }];

  // prettier-ignore
  const make = {
    project: async () => project,
    renovation: after('project', () => owner.post(`${path}/renovation`, { startDate: '2027-01-11' })),
    finished: after('renovation', () => make.doneStage()),
    handedOver: after('finished', () => owner.post(`${path}/handover`)),
    member: async () => ({ id: (await world.member(studio, 'staff')).membershipId }),

    stage: () => owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5 }),
    doneStage: after('stage', ({ id }) => owner.post(`/stages/${id}/complete`)),

    task: () => card(),
    /** An invoice that waits for the client, and is shared with `cardOnly`. */
    request: async () => share(await card({ ...invoice, assigneeId: people.noBudget.id })),
    paidRequest: after('request', ({ id }) => people.client.post(`/cards/${id}/decision`, { decision: 'paid' })),
    notification: () => make.paidRequest().then(async () => (await owner.get('/notifications')).notifications[0]),
    draft: async () => share(await card({ ...invoice, status: 'draft' })),

    drawing: () => upload(owner, `${path}/documents`, { category: 'drawing' }),
    estimate: () => upload(owner, `${path}/documents`, { category: 'estimate', clientVisible: true, name: `${SECRET.words} смета.pdf` }),
    attachment: () => upload(owner, `${path}/messages/attachments`),

    section: () => owner.post(`${path}/budget/sections`, { name: `${SECRET.words} кухня` }),
    deletedSection: after('section', ({ id }) => owner.delete(`/budget/sections/${id}`)),
    item: async () => owner.post(`/budget/sections/${(await make.section()).id}/items`, line),
    deletedItem: after('item', ({ id }) => owner.delete(`/budget/items/${id}`)),
    import: () => owner.post(`${path}/budget/import`, { sections }),
  };
  return { world, project, path, people, make };
}
