import { Schedule } from '../../models/Schedule.js';
import { StageChange } from '../../models/StageChange.js';

/** A new duration with a reason used to fix a stage in its place. Now only a shift or a pause does. */
export async function up() {
  for (const _id of await Schedule.distinct('_id', { 'phases.stages.hasHistory': true })) {
    const held = await StageChange.distinct('stageId', { projectId: _id, kind: { $ne: 'edit' } });
    await Schedule.updateOne(
      { _id },
      { 'phases.$[].stages.$[free].hasHistory': false },
      { arrayFilters: [{ 'free.id': { $nin: held } }] },
    );
  }
}
