import assert from 'node:assert/strict';
import { sumMoney } from '@turnkey/domain/money';

export const LINE = { name: 'Плитка', qty: '1', unit: 'м²', unitPrice: '100' };
export const BYTES = { 'Content-Type': 'application/octet-stream' };

export { itemsOf } from '@turnkey/domain/budget/lookup';

/** What an export carries: a budget without its ids and expenses. */
export const planOf = ({ total, sections }) => ({
  total,
  sections: sections.map(({ name, items }) => ({
    name,
    items: items.map((item) => [item.name, item.qty, item.unit, item.unitPrice, item.total]),
  })),
});

/** A new project, with short ways to work its budget as the owner. */
export async function newBudget(world, projectFields) {
  const { owner, project } = await world.ownerWithProject(projectFields);
  const path = `/projects/${project.id}/budget`;
  const read = (viewer = owner) => viewer.get(path);

  async function history() {
    const entries = [];
    for (let page = { hasMore: true }; page.hasMore; entries.push(...page.entries)) {
      page = await owner.get(
        `${path}/history${entries.length ? `?before=${entries.at(-1).id}` : ''}`,
      );
    }
    return entries;
  }

  return {
    owner,
    project,
    path,
    read,
    history,
    addSection: (name = 'Кухня', fields) => owner.post(`${path}/sections`, { name, ...fields }),
    addItem: (section, fields) =>
      owner.post(`/budget/sections/${section.id}/items`, { ...LINE, ...fields }),
    spend: (item, amount, fields) =>
      owner.post(`/budget/items/${item.id}/expenses`, { amount, ...fields }),
    agree: () => owner.post(`${path}/agree`),
    /** An invoice that `client` has marked as paid. */
    async paidInvoice(client, amount, title = 'Счёт за плитку') {
      const fields = { type: 'invoice', column: 'waiting_client', title, amount };
      const { id } = await owner.post(`/projects/${project.id}/cards`, fields);
      return client.post(`/cards/${id}/decision`, { decision: 'paid' });
    },
    preview: (content, query = '', headers = {}) =>
      owner.post(`${path}/import/preview${query}`, Buffer.from(content), { ...BYTES, ...headers }),
    confirm: (sections) => owner.post(`${path}/import`, { sections }),
    /** `['Кухня: Плитка, Клей']` */
    outline: async () =>
      (await read()).sections.map(
        ({ name, items }) => `${name}: ${items.map((item) => item.name).join(', ')}`,
      ),
    async assertHistoryAddsUp() {
      const effects = (await history()).map(({ effect }) => effect);
      assert.equal(sumMoney(effects), (await read()).total);
    },
  };
}
