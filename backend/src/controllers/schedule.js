import { randomUUID } from 'node:crypto';
import { findStage } from '@turnkey/domain/schedule/describe';
import { nameOf } from '../services/members.js';
import * as plan from '../services/plan.js';
import * as schedules from '../services/schedule.js';

const presentStage = ({ editedAt, editedBy, ...stage }) => stage;

const presentChange = (project, { _id, projectId, order, ...change }) => ({
  id: _id,
  ...change,
  authorName: nameOf(project, change.authorId),
});

const presentSchedule = (schedule) => ({
  ...schedule,
  phases: schedule.phases.map((phase) => ({ ...phase, stages: phase.stages.map(presentStage) })),
});

const targetIn = ({ schedule }, write) => presentStage(findStage(schedule, write.target.id));

const editTarget = (write, name) =>
  schedules.applyEdit(
    write,
    name,
    { ...write.body, stageId: write.target.id },
    { changeId: write.body.id },
  );

export async function show({ project, now }) {
  const [loaded, changes] = await Promise.all([
    schedules.loadSchedules([project], now),
    schedules.loadChanges(project),
  ]);
  return {
    ...presentSchedule(loaded.schedules.get(project._id)),
    changes: changes.map((change) => presentChange(project, change)),
    holidays: loaded.holidays,
    revision: project.revisions.schedule,
  };
}

export const editPlan = async (write) =>
  presentSchedule((await plan.editPlan(write, write.body)).schedule);

export async function addStage(write) {
  const { reason, ...stage } = write.body;
  return (await plan.addStages(write, { stages: [stage], reason }))[0];
}

export const addStages = async (write) => ({ stages: await plan.addStages(write, write.body) });

export const editStage = async (write) => targetIn(await plan.editStage(write, write.body), write);

export const moveStage = async (write) => targetIn(await plan.moveStage(write, write.body), write);

export async function deleteStage(write) {
  await editTarget(write, 'deleteStage');
  return { id: write.target.id };
}

export const changeStage = async (write) =>
  presentChange(write.project, (await editTarget(write, 'changeStage')).change);

export const completeStage = async (write) =>
  targetIn(await editTarget(write, 'completeStage'), write);

export const reopenStage = async (write) => targetIn(await editTarget(write, 'reopenStage'), write);

export async function startRenovation(write) {
  const input = { id: randomUUID(), ...write.body };
  const { schedule } = await schedules.applyEdit(write, 'startRenovation', input);
  return schedule.phases.at(-1);
}

const phaseEdit = (name) => async (write) =>
  presentSchedule((await schedules.applyEdit(write, name, {})).schedule);

export const handOver = phaseEdit('handOver');
export const undoHandover = phaseEdit('undoHandover');
