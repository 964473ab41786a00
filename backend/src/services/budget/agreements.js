import { changesBetween } from '@turnkey/domain/budget/agreed';
import { conflict, requireRoom } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { AgreedLines } from '../../models/AgreedLines.js';
import { Budget } from '../../models/Budget.js';
import { logChange, totalOf } from './history.js';
import { loadPlan } from './importedLines.js';
import { loadAgreements } from './store.js';

const LINES_PER_DOCUMENT = 500;

const loadLines = async (project) =>
  (await loadPlan(project)).flatMap(({ name: sectionName, items }) =>
    items.map(({ id, name, qty, unit, unitPrice }) => ({
      id,
      name,
      qty,
      unit,
      unitPrice,
      sectionName,
    })),
  );

async function keepLines({ _id: projectId }, lines) {
  await AgreedLines.deleteMany({ projectId });
  for (let from = 0; from < lines.length; from += LINES_PER_DOCUMENT) {
    const json = JSON.stringify(lines.slice(from, from + LINES_PER_DOCUMENT));
    await AgreedLines.create({ projectId, from, json });
  }
}

/** Keeps the lines as they are now, if they come to the total that the owner `saw`. Gives all agreements. */
export async function agreeBudget(write, saw) {
  const { project, now } = write;
  const earlier = await loadAgreements(project, LIMITS.budgetAgreements);
  requireRoom(earlier.length, LIMITS.budgetAgreements, 'too_many_agreements');
  const lines = await loadLines(project);
  const total = await totalOf(lines);
  if (saw.total && saw.total !== total) throw conflict('budget_changed');

  await keepLines(project, lines);
  const agreement = { total, at: new Date(now) };
  await Budget.updateOne(
    { _id: project._id },
    { projectId: project._id, $push: { agreements: agreement } },
    { upsert: true },
  );
  await logChange(write, 'budget_agreed', { total, itemCount: lines.length });
  return [agreement, ...earlier];
}

/** Today's total, all agreements, and how the lines differ from those of the latest. */
export async function loadChanges(project) {
  const agreements = await loadAgreements(project, LIMITS.budgetAgreements);
  const lines = await loadLines(project);
  const agreed = [];
  const parts = AgreedLines.find({ projectId: project._id }).sort({ from: 1 }).lean();
  for await (const { json } of parts.cursor({ batchSize: 2 })) agreed.push(...JSON.parse(json));
  const changes = agreements.length > 0 ? changesBetween(agreed, lines) : [];
  return { total: await totalOf(lines), agreements, changes };
}
