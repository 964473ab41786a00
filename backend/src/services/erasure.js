// What a project holds is too much for one transaction, so it goes in steps, after the project.
import { Refusal } from '@turnkey/domain/errors';
import mongoose from 'mongoose';
import { Erasure } from '../models/Erasure.js';
import { deleteFilesOf } from './files.js';

const RECORDS_PER_STEP = 1000;

/** Every model that has this field, so that a new model cannot be forgotten. */
export const modelsWith = (field) =>
  Object.values(mongoose.models).filter((Model) => Model.schema.path(field));

const isBeingErased = (projectId) => Erasure.exists({ _id: projectId });

/** A new project under such an id would be given what is left of the deleted one. */
export async function refuseIfBeingErased(projectId) {
  if (await isBeingErased(projectId)) throw new Refusal('id_taken', { status: 409, field: 'id' });
}

async function eraseProject(projectId) {
  await deleteFilesOf(projectId);
  for (const Model of modelsWith('projectId')) {
    for (;;) {
      const records = await Model.find({ projectId }, '_id').limit(RECORDS_PER_STEP).lean();
      if (records.length === 0) break;
      // Once another instance has finished, these may be a new project's.
      if (!(await isBeingErased(projectId))) return;
      await Model.deleteMany({ _id: { $in: records.map(({ _id }) => _id) } });
    }
  }
  await Erasure.deleteOne({ _id: projectId });
}

/** May be cut short at any point, and run by several instances at once. */
export async function eraseDeletedProjects() {
  for (;;) {
    const next = await Erasure.findOne().sort('_id').lean();
    if (!next) return;
    await eraseProject(next._id);
  }
}
