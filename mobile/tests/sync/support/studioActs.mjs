// All that people do to a board and a budget, as calls to the API chosen by `dice`.
import { CARD_TYPES, COLUMNS, DECISIONS } from '@turnkey/domain/board/cards';
import { LEVELS } from '@turnkey/domain/rights';

/** Gives `{ name: [weight, act] }`. An act resolves to the response, which may be a refusal. */
export function studioActs(dice, { path, people }) {
  const { owner, client, cardOnly, edit, view } = people;
  const made = { cards: [], sections: [], items: [], imports: [] };
  const any = (kind) => dice.pick(made[kind].slice(-8));
  const words = () => `Слово ${dice.between(1, 9999)}`;
  const place = (kind) => ({ afterId: dice.pick([null, undefined, any(kind)]) });
  const line = (name = words()) => ({
    name,
    unit: 'м',
    qty: '1.5',
    unitPrice: `${dice.between(1, 999)}.01`,
  });
  const estimate = () => {
    const names = ['Плитка', 'Клей', 'Затирка'].slice(dice.between(0, 1), dice.between(2, 3));
    return { sections: [{ name: dice.pick(['Полы', 'Стены']), items: names.map(line) }] };
  };

  async function add(kind, address, body) {
    const response = await owner.try.post(address, body);
    if (response.ok) made[kind].push(response.body.id);
    return response;
  }

  const card = () => `/cards/${any('cards')}`;
  const section = () => `/budget/sections/${any('sections')}`;
  const item = () => `/budget/items/${any('items')}`;

  function addCard(fields) {
    const type = dice.pick(CARD_TYPES);
    return add('cards', `${path}/cards`, {
      title: words(),
      description: words(),
      type,
      amount: type === 'invoice' ? '500' : undefined,
      column: dice.pick(['todo', 'waiting_client']),
      status: dice.chance(0.2) ? 'draft' : 'active',
      assigneeId: edit.id,
      ...fields,
    });
  }

  async function decide() {
    await addCard({
      type: 'approval',
      amount: undefined,
      status: 'active',
      column: 'waiting_client',
    });
    const { cards } = await client.get(`${path}/cards`);
    const asked = cards.find(({ column }) => column === 'waiting_client');
    const decision = DECISIONS[asked?.type ?? 'invoice'][0];
    return client.try.post(`/cards/${asked?.id}/decision`, { decision, version: asked?.version });
  }

  /** Enough into one gap for the server to spread the neighbours out. */
  async function crowd(addAfter) {
    const first = await addAfter(null);
    for (let count = 0; count < 23; count += 1) await addAfter(first.body.id);
    return first;
  }

  // prettier-ignore
  return {
    addCard: [8, addCard],
    addSection: [3, () => add('sections', `${path}/budget/sections`, { name: words(), ...place('sections') })],
    addItem: [8, () => add('items', `${section()}/items`, { ...line(), spent: '5' })],
    retitle: [3, () => owner.try.patch(card(), { title: words(), status: 'active' })],
    describe: [3, () => owner.try.patch(card(), { description: words() })],
    retype: [2, () => owner.try.patch(card(), { type: dice.pick(['task', 'question']) })],
    moveCard: [10, () => owner.try.post(`${card()}/move`, { column: dice.pick(COLUMNS), ...place('cards') })],
    comment: [2, () => owner.try.post(`${card()}/comments`, { text: words() })],
    share: [6, () => owner.try.put(`${card()}/shares/${cardOnly.id}`)],
    unshare: [4, () => owner.try.delete(`${card()}/shares/${cardOnly.id}`)],
    decide: [3, decide],
    deleteCard: [3, () => owner.try.delete(card())],
    crowdCards: [1, () => crowd((afterId) => addCard({ column: 'todo', afterId }))],
    renameSection: [2, () => owner.try.patch(section(), { name: words() })],
    moveSection: [3, () => owner.try.post(`${section()}/move`, place('sections'))],
    editItem: [4, () => owner.try.patch(item(), line())],
    moveItem: [8, () => owner.try.post(`${item()}/move`, { sectionId: any('sections'), ...place('items') })],
    pay: [4, () => edit.try.post(`${item()}/expenses`, { amount: '5' })],
    crowdItems: [1, (into = section()) => crowd((afterId) => add('items', `${into}/items`, { ...line(), afterId }))],
    deleteItem: [3, () => owner.try.delete(item())],
    restoreItem: [3, () => owner.try.post(`${item()}/restore`)],
    deleteSection: [2, () => owner.try.delete(section())],
    restoreSection: [5, () => owner.try.post(`${section()}/restore`)],
    agree: [2, () => owner.try.post(`${path}/budget/agree`)],
    import: [3, () => add('imports', `${path}/budget/import`, estimate())],
    updateImport: [3, () => add('imports', `${path}/budget/import`, { ...estimate(), updates: any('imports') })],
    undoImport: [2, () => owner.try.post(`/budget/imports/${made.imports.pop()}/undo`)],
    rename: [2, () => dice.pick([owner, edit, client]).try.patch('/me', { name: words() })],
    changeRights: [2, () => owner.try.patch(`/members/${view.membershipId}`, { rights: { board: dice.pick(LEVELS), budget: dice.pick(LEVELS) } })],
  };
}
