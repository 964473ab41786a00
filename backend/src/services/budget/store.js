import { lineFigures } from '@turnkey/domain/budget/figures';
import { requireItemRoom } from '@turnkey/domain/budget/rules';
import { notFound, Refusal } from '@turnkey/domain/errors';
import mongoose from 'mongoose';
import { eachRecord, mapRecords } from '../../database/largeReads.js';
import { Budget } from '../../models/Budget.js';
import { BudgetItem } from '../../models/BudgetItem.js';
import { BudgetSection } from '../../models/BudgetSection.js';
import { findRecord } from '../../models/watched.js';
import { positionAfter } from '../ordering.js';

const LINE = { sectionId: 1, name: 1, qty: 1, unit: 1, unitPrice: 1 };

export const loadSections = (project) =>
  BudgetSection.find({ projectId: project._id, deleted: false }).sort({ position: 1 }).lean();

const eachItem = (project, filter, projection = LINE) =>
  eachRecord(
    BudgetItem,
    { projectId: project._id, deleted: false, ...filter },
    { projection, sort: { sectionId: 1, position: 1 } },
  );

/** The lines that match `filter` and are not deleted themselves, without their expenses. */
export const loadItems = (project, filter) => mapRecords(eachItem(project, filter));

/** The sections in sight, each with its `items`, which have their figures and no expenses. */
export async function loadBudgetWithFigures(project) {
  const sections = await loadSections(project);
  const byId = new Map(sections.map((section) => [section._id, { ...section, items: [] }]));
  const lines = eachItem(project, {}, { ...LINE, amounts: '$expenses.amount' });
  for await (const { amounts, ...line } of lines) {
    const figures = lineFigures({ ...line, expenses: amounts.map((amount) => ({ amount })) });
    byId.get(line.sectionId)?.items.push({ ...line, ...figures });
  }
  return [...byId.values()];
}

/** For a read of several queries: a write between them could show a total that never was. */
export const inOneSnapshot = (read) =>
  mongoose.connection.transaction(read, { writeConcern: { w: 1 } });

/** `[{total, at}]`, the latest first. */
export async function loadAgreements(project, count) {
  const budget = await Budget.findById(project._id, { agreements: { $slice: -count } }).lean();
  return budget?.agreements?.reverse() ?? [];
}

/** Deleting beats editing: to every write but a restore, a deleted record is not there. */
export function inSight(record) {
  if (!record || record.deleted) throw notFound();
  return record;
}

export async function loadSection({ project }, id) {
  const section = await findRecord(BudgetSection, id);
  if (section && section.projectId !== project._id) {
    throw new Refusal('other_project', { field: 'sectionId' });
  }
  return inSight(section);
}

/** The line that a write is about, with its section. */
export async function targetItem(write) {
  const item = inSight(write.target);
  return { item, section: await loadSection(write, item.sectionId) };
}

/** Notes that lines came into sight or, for a negative `change`, left it. Refuses past the limit. */
export async function countItems({ project }, change) {
  const before = await Budget.findByIdAndUpdate(
    project._id,
    { projectId: project._id, $inc: { itemCount: change } },
    { upsert: true },
  ).lean();
  if (change > 0) requireItemRoom(before?.itemCount ?? 0, change);
}

// Deleted records stay in these lists, so nothing takes the place to which they are restored.
export const sectionPosition = ({ project }, id, afterId) =>
  positionAfter(BudgetSection, { projectId: project._id }, { id, afterId });

export const itemPosition = ({ project }, sectionId, id, afterId) =>
  positionAfter(BudgetItem, { projectId: project._id, sectionId }, { id, afterId });
