import { sumFigures } from '@turnkey/domain/budget/figures';
import { LARGE_LINE_FIELDS, mergeBudget } from '@turnkey/domain/budget/merge';
import { loadAgreements, loadSections } from '../services/budget/store.js';
import { eachLine, lineIdsIn, sectionsHolding } from '../services/lists.js';
import { arrayJson, fieldsJson } from './jsonPieces.js';
import { listReply, withoutUnchanged } from './listReply.js';
import { presentAgreed, presentItem } from './presentBudget.js';

async function* whole(view) {
  const { project } = view;
  const sums = [];
  yield '"sections":[';
  for (const { _id: id, name } of await loadSections(project)) {
    const lines = [];
    yield `${sums.length > 0 ? ',' : ''}{${fieldsJson({ id, name })},"items":`;
    yield* arrayJson(eachLine(project, id), (stored) => {
      const item = presentItem(view, stored);
      lines.push({ ...item, expenses: undefined });
      return item;
    });
    sums.push(sumFigures(lines));
    yield `,${fieldsJson(sums.at(-1))}}`;
  }
  const figures = sumFigures(sums);
  const agreed = presentAgreed(await loadAgreements(project, 2), figures.total);
  yield `],${fieldsJson({ ...figures, agreed })}`;
}

/** The changed lines in sight, and all those of a section that has come back, each with its place. */
async function* changedLines(project, sections, changed) {
  const holding = await sectionsHolding([...changed.lines.keys()]);
  for (const { _id: sectionId } of sections) {
    const isBack = changed.sections.get(sectionId)?.wasHidden;
    if (!isBack && !holding.includes(sectionId)) continue;
    const order = await lineIdsIn(project, sectionId);
    const ids = isBack ? undefined : order.filter((id) => changed.lines.has(id));
    let index = 0;
    for await (const stored of eachLine(project, sectionId, ids)) {
      index = order.indexOf(stored._id, index);
      yield { stored, sectionId, index };
    }
  }
}

async function* changes(view, records) {
  const { project } = view;
  const byId = (name) =>
    new Map(records.filter(({ model }) => model === name).map((change) => [change.id, change]));
  const changed = { sections: byId('BudgetSection'), lines: byId('BudgetItem') };
  const inSight = await loadSections(project);
  const sections = inSight
    .map(({ _id: id, name }, index) => ({ id, name, index }))
    .filter(({ id }) => changed.sections.has(id));
  // A line that left a section which was deleted at the time is new to the viewer.
  const mayBeNew = [...changed.sections.values()].some(({ wasHidden }) => wasHidden);

  const unsent = new Set(changed.lines.keys());
  yield '"items":';
  yield* arrayJson(changedLines(project, inSight, changed), ({ stored, ...place }) => {
    const item = { ...presentItem(view, stored), ...place };
    unsent.delete(item.id);
    return mayBeNew ? item : withoutUnchanged(item, changed.lines.get(item.id), LARGE_LINE_FIELDS);
  });

  const removedSections = [...changed.sections.keys()].filter(
    (id) => !sections.some((section) => section.id === id),
  );
  const [latest, previous] = await loadAgreements(project, 2);
  const agreed = latest ? { ...latest, previous } : null;
  yield `,${fieldsJson({ sections, removed: [...unsent], removedSections, agreed })}`;
}

const budget = { part: 'budget', needs: 'viewBudget', whole, changes, merge: mergeBudget };

export const showBudget = (call) => listReply(budget, call);
