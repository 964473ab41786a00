// New versions of an import. Its lines keep the id of its first entry through all of them.
import { requireSectionRoom } from '@turnkey/domain/budget/rules';
import { conflict, Refusal } from '@turnkey/domain/errors';
import { groupBy } from '@turnkey/domain/import/lists';
import {
  comparingVersions,
  linesOf,
  sectionsToJoin,
  VERSION_FIELDS,
} from '@turnkey/domain/import/overlap';
import { inSteps, mapRecords, paced } from '../../database/largeReads.js';
import { BudgetChange } from '../../models/BudgetChange.js';
import { BudgetItem } from '../../models/BudgetItem.js';
import { BudgetSection } from '../../models/BudgetSection.js';
import { NEWEST_FIRST } from '../../models/define.js';
import { overrule } from '../writes/claims.js';
import { logChange } from './history.js';
import { addLines, dropEmptySections, eraseLines, inBatches, loadPlan } from './importedLines.js';
import { countItems } from './store.js';

export const IMPORT_KINDS = ['import', 'import_updated'];

const importIdOf = ({ _id, details }) => details.importId ?? _id;
const idsOf = (lines) => lines.map(({ id }) => id);
const pick = (line, fields) => Object.fromEntries(fields.map((field) => [field, line[field]]));
const pacedLinesOf = async (sections) =>
  (await mapRecords(paced(sections), (section) => linesOf([section]))).flat();

/** The imports that stand, each with the entry, name and time of its latest version. */
export async function listImports(project) {
  const standing = { projectId: project._id, kind: IMPORT_KINDS, 'details.undone': false };
  const entries = await BudgetChange.find(standing).sort(NEWEST_FIRST).lean();
  return [...groupBy(entries, importIdOf)].map(([id, [{ _id, details, at }]]) => ({
    id,
    versionId: _id,
    fileName: details.fileName,
    at,
  }));
}

/** The id of the standing import that `id`, the entry of any of its versions, belongs to. */
export async function requireImport(project, id) {
  const entry = await BudgetChange.findOne({
    _id: id,
    projectId: project._id,
    kind: IMPORT_KINDS,
  }).lean();
  const stands =
    entry && (await BudgetChange.exists({ _id: importIdOf(entry), 'details.undone': false }));
  if (!stands) throw new Refusal('import_not_found', { field: 'updates' });
  return importIdOf(entry);
}

/** `loadPlan`, with the `formerName` and `formerSection` that the history has for each line. */
export async function loadPlanToCompare(project, filter) {
  const renames = await BudgetChange.find({
    projectId: project._id,
    'details.changes.field': { $in: ['name', 'section'] },
  })
    .select('details.itemId details.sectionId details.changes')
    .sort(NEWEST_FIRST)
    .lean();
  const first = new Map(
    renames.flatMap(({ details: { itemId, sectionId, changes } }) =>
      changes.map(({ field, from }) => [`${itemId ?? sectionId} ${field}`, from]),
    ),
  );
  const plan = await loadPlan(project, filter);
  for (const section of plan) {
    section.formerName = first.get(`${section.id} name`);
    for (const line of section.items) {
      line.formerName = first.get(`${line.id} name`);
      line.formerSection = first.get(`${line.id} section`) ?? section.formerName;
    }
  }
  return plan;
}

/**
 * Changes the figures of each line that is still as in `from`, over any edit that is yet to be sent.
 * All or none: one version's quantity at another's price is a sum that nobody named.
 */
const setFigures = (write, changes) =>
  inBatches(changes, async (batch) => {
    const byId = new Map(batch.map((change) => [change.id, change]));
    const lines = await BudgetItem.find({ _id: idsOf(batch) }, '-expenses').lean();
    await BudgetItem.bulkWrite(
      lines.map((line) => {
        const { from, to } = byId.get(line._id);
        const isAsLeft = Object.keys(to).every((field) => line[field] === from[field]);
        const update = overrule(write, 'budget', line, isAsLeft ? to : {});
        return { updateOne: { filter: { _id: line._id }, update } };
      }),
    );
  });

/** The contractor still calls a renamed section by its old name. */
function presentNamesIn(plan) {
  const renamed = plan.filter(({ formerName, items }) => formerName && items.length > 0);
  const find = sectionsToJoin([
    ...plan,
    ...renamed.map(({ name, formerName }) => ({ name: formerName, now: name })),
  ]);
  return (name) => find(name)?.now ?? name;
}

/** `effect` is what the preview showed. Any other means that the lines were edited meanwhile. */
export async function updateImport(write, { id, updates, effect, fileName, sections }) {
  const importId = await requireImport(write.project, updates);
  const plan = await loadPlanToCompare(write.project, { importId });
  const comparing = comparingVersions(await pacedLinesOf(plan), await pacedLinesOf(sections));
  const { changed, added, removed, kept } = await inSteps(comparing);
  const change = await logChange(write, 'import_updated', {
    id,
    added: [...added, ...changed.map(({ to }) => to)],
    removed: [...removed, ...changed.map(({ from }) => from)],
    importId,
    fileName: fileName || null,
    changedCount: changed.length,
    addedCount: added.length,
    removedCount: removed.length,
    keptCount: kept.length,
    undone: false,
  });
  if (effect && effect !== change.effect) throw conflict('import_edited_since');
  await countItems(write, added.length - removed.length);

  const figures = await mapRecords(paced(changed), ({ from, to }) => {
    const fields = VERSION_FIELDS.filter((field) => from[field] !== to[field]);
    return { id: from.id, from: pick(from, fields), to: pick(to, fields) };
  });
  await setFigures(write, figures);
  await BudgetItem.updateMany({ _id: idsOf(removed) }, { deleted: true });
  const nameNow = presentNamesIn(plan);
  const bySection = [...groupBy(added, ({ section }) => section)];
  const made = await addLines(
    write,
    importId,
    bySection.map(([name, items]) => ({ name: nameNow(name), items })),
  );
  const hadLines = idsOf(plan.filter(({ items }) => items.length > 0));
  const emptied = await dropEmptySections(write, { importId, _id: hadLines });

  const replaced = { figures, made, deleted: { itemIds: idsOf(removed), sectionIds: emptied } };
  await BudgetChange.updateOne({ _id: change._id }, { replaced });
  return change;
}

/** Puts back the version before. A line whose new figures someone has changed stays theirs. */
export async function undoUpdate(write) {
  const { project, target } = write;
  const { fileName, undone } = target.details;
  if (undone) throw conflict('import_already_undone');
  const imports = await listImports(project);
  if (!imports.some(({ versionId }) => versionId === target._id))
    throw conflict('import_has_newer');
  const { replaced } = await BudgetChange.findByIdAndUpdate(target._id, {
    'details.undone': true,
    $unset: { replaced: true },
  })
    .select('replaced')
    .lean();

  const before = await pacedLinesOf(await loadPlan(project));
  const { removed, kept } = await eraseLines(write, { _id: replaced.made.itemIds });
  const emptied = await dropEmptySections(write, { _id: replaced.made.sectionIds });
  await BudgetSection.updateMany({ _id: replaced.deleted.sectionIds }, { deleted: false });
  await BudgetItem.updateMany({ _id: replaced.deleted.itemIds }, { deleted: false });
  await setFigures(
    write,
    replaced.figures.map(({ id, from, to }) => ({ id, from: to, to: from })),
  );

  const plan = await loadPlan(project);
  const after = await pacedLinesOf(plan);
  requireSectionRoom(0, plan.length);
  await countItems(write, after.length - before.length);
  return logChange(write, 'import_undone', {
    removed: before,
    added: after,
    importId: target._id,
    wasUpdate: true,
    fileName,
    sectionCount: emptied.length,
    itemCount: removed.length,
    keptCount: kept.length,
  });
}
