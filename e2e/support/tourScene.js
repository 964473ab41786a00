// What the tour of the screens looks at: the demo studio, and a project of extreme values.
import { OWNER, PEOPLE } from '../../backend/src/seed/demoStudio.js';
import { seedDemo } from '../../backend/src/seed/seedDemo.js';

const LONG = 'Достопримечательнейшая трёхуровневая перепланировка с высокохудожественной отделкой';
const LONG_NAME = 'Апполинария Константинопольская-Преображенская';
const TYPED = ['name', 'title', 'address', 'description', 'reason', 'fileName', 'text'];

const typedIn = (value) =>
  Object.entries(value ?? {}).flatMap(([key, each]) => {
    if (typeof each === 'object') return typedIn(each);
    return TYPED.includes(key) && each ? [each] : [];
  });

async function extremeProject(world) {
  const owner = await world.person(LONG_NAME);
  const details = { name: LONG, address: LONG, designStartDate: '2026-12-01' };
  const project = await owner.post('/projects', details);
  const path = `/projects/${project.id}`;
  const client = await world.member({ project }, 'client', undefined, LONG_NAME);
  await owner.post(`${path}/members`, { phone: world.newPhone(), role: 'staff' });

  const { stages } = await owner.post(`${path}/stages/batch`, {
    stages: [{ name: LONG, durationDays: 250 }],
  });
  await owner.post(`/stages/${stages[0].id}/changes`, { kind: 'shift', days: 90, reason: LONG });
  await owner.post(`/stages/${stages[0].id}/changes`, { kind: 'pause', reason: LONG });

  const card = { title: LONG, description: LONG, dueDate: '2025-12-31', assigneeId: owner.id };
  const invoice = { ...card, type: 'invoice', amount: '987654321.99' };
  await owner.post(`${path}/cards`, invoice);
  await owner.post(`${path}/cards`, { ...card, type: 'approval' });
  const { id } = await owner.post(`${path}/cards`, { ...invoice, column: 'waiting_client' });
  await client.post(`/cards/${id}/comments`, { text: LONG });
  await owner.post(`/cards/${id}/comments`, { text: LONG, forClient: true });
  await client.post(`${path}/messages`, { text: LONG.replaceAll(' ', '') });

  const line = { name: LONG, unit: 'компл.', qty: '1', unitPrice: '98765432.19' };
  const items = [line, { ...line, qty: '12345.678', unitPrice: '45678.99' }];
  await owner.post(`${path}/budget/import`, { fileName: LONG, sections: [{ name: LONG, items }] });
  const [first] = (await owner.get(`${path}/budget`)).sections[0].items;
  await owner.post(`/budget/items/${first.id}/expenses`, { amount: '198765432.19', note: LONG });
  return { owner, client, id: project.id };
}

async function build(world) {
  await seedDemo(world);
  const people = {};
  for (const [key, { phone }] of Object.entries({ owner: OWNER, ...PEOPLE })) {
    people[key] = await world.personAt(phone);
  }
  const extreme = await extremeProject(world);
  const empty = await world.ownerWithProject();
  const { projects } = await people.owner.get('/projects');
  const { id } = projects.find(({ name }) => name.includes('Пресне'));

  const typed = [projects, await people.owner.get('/today')];
  async function visitor(person, projectId, owner = person) {
    const parts = ['cards', 'schedule', 'budget', 'documents', 'members', 'messages'];
    const read = (part) => owner.get(`/projects/${projectId}/${part}`);
    const replies = await Promise.all(parts.map(read));
    typed.push(replies);
    return { person, projectId, cards: replies[0].cards };
  }

  return {
    visitors: {
      guest: { person: null },
      owner: await visitor(people.owner, id),
      fitter: await visitor(people.fitter, id, people.owner),
      client: await visitor(people.wife, id, people.owner),
      beginner: await visitor(empty.owner, empty.project.id),
      newcomer: { person: await world.person() },
      'extreme owner': await visitor(extreme.owner, extreme.id),
      'extreme client': await visitor(extreme.client, extreme.id, extreme.owner),
    },
    typed: [...new Set(typedIn(typed))],
  };
}

let scene;

/** `visitors` by name, each `{ person, projectId, cards }`, and all that users have `typed`. */
export const tourScene = (world) => (scene ??= build(world));
