import { randomUUID } from 'node:crypto';
import { requireSectionRoom } from '@turnkey/domain/budget/rules';
import { BudgetSection } from '../../models/BudgetSection.js';
import { insert } from '../../models/define.js';
import { claimFields, claimPlace } from '../writes/claims.js';
import { aboutSection, logChange } from './history.js';
import { countItems, inSight, loadItems, sectionPosition } from './store.js';

async function requireRoomForSection({ project }) {
  requireSectionRoom(
    await BudgetSection.countDocuments({ projectId: project._id, deleted: false }),
  );
}

async function saveSection({ target }, fields) {
  await BudgetSection.updateOne({ _id: target._id }, fields);
  return { ...target, ...fields };
}

export async function createSection(write, { id = randomUUID(), name, afterId }) {
  await requireRoomForSection(write);
  const section = await insert(BudgetSection, {
    _id: id,
    projectId: write.project._id,
    name,
    position: await sectionPosition(write, id, afterId),
  });
  await logChange(write, 'section_added', aboutSection(section));
  return section;
}

export async function editSection(write, fields) {
  const before = inSight(write.target);
  const section = await saveSection(write, claimFields(write, before, fields));
  if (section.name !== before.name) {
    const changes = [{ field: 'name', from: before.name, to: section.name }];
    await logChange(write, 'section_renamed', { ...aboutSection(section), changes });
  }
  return section;
}

export async function moveSection(write, { afterId }) {
  const section = inSight(write.target);
  if (afterId === section._id) return section;
  const { takesPlace, accepted } = claimPlace(write, section, afterId);
  if (!takesPlace) return section;
  const position = await sectionPosition(write, section._id, afterId);
  return saveSection(write, { ...accepted, position });
}

export async function deleteSection(write) {
  const section = inSight(write.target);
  const removed = await loadItems(write.project, { sectionId: section._id });
  await countItems(write, -removed.length);
  await saveSection(write, { deleted: true });
  const details = { ...aboutSection(section), itemCount: removed.length, removed };
  await logChange(write, 'section_deleted', details);
}

export async function restoreSection(write) {
  const section = write.target;
  if (!section.deleted) return section;
  await requireRoomForSection(write);
  const added = await loadItems(write.project, { sectionId: section._id });
  await countItems(write, added.length);
  const details = { ...aboutSection(section), itemCount: added.length, added };
  await saveSection(write, { deleted: false });
  await logChange(write, 'section_restored', details);
  return section;
}
