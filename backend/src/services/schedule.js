import { randomUUID } from 'node:crypto';
import { createCalendar } from '@turnkey/domain/calendar';
import { moscowDate } from '@turnkey/domain/dates';
import { conflict, Refusal } from '@turnkey/domain/errors';
import { describeSchedule, findStage, stagesOf } from '@turnkey/domain/schedule/describe';
import { editSchedule } from '@turnkey/domain/schedule/edits';
import { insert, NEWEST_FIRST } from '../models/define.js';
import { Schedule } from '../models/Schedule.js';
import { StageChange } from '../models/StageChange.js';
import { loadHolidays } from './holidays.js';
import { activeClients } from './members.js';
import { notify } from './notifications.js';
import { claimFields, claimPlace } from './writes/claims.js';

export async function stageTarget(id) {
  const schedule = await Schedule.findOne({ 'phases.stages.id': id }).lean();
  return schedule && { ...findStage(schedule, id), projectId: schedule._id };
}

const planOf = (project, { phases }) => ({
  currentPhase: project.currentPhase,
  hasActiveClient: activeClients(project).length > 0,
  phases,
});

/** The described schedule of each project, by project id, and the days off behind them. */
export async function loadSchedules(projects, now) {
  const holidays = await loadHolidays();
  const calendar = createCalendar(holidays);
  const byId = new Map(projects.map((project) => [project._id, project]));
  const stored = await Schedule.find({ _id: { $in: [...byId.keys()] } })
    .batchSize(1000)
    .lean();
  const describe = (schedule) =>
    describeSchedule(planOf(byId.get(schedule._id), schedule), calendar, moscowDate(now));
  return { holidays, schedules: new Map(stored.map((each) => [each._id, describe(each)])) };
}

export const loadSchedule = async (project, now) =>
  (await loadSchedules([project], now)).schedules.get(project._id);

export const loadChanges = (project) =>
  StageChange.find({ projectId: project._id }).sort(NEWEST_FIRST).lean();

export const createSchedule = (project, startDate) =>
  Schedule.create({
    _id: project._id,
    phases: [{ id: randomUUID(), kind: 'design', startDate, stages: [] }],
  });

async function recordChange(write, change, id) {
  const { project, userId, now } = write;
  const { kind, stageName, days, reason, handoverWeek, edit } = change;
  await notify(write, activeClients(project), {
    kind: kind === 'pause' ? 'stage_pause' : 'stage_shift',
    targetId: change.stageId ?? project._id,
    details: { change: kind, edit, stageName, days, reason, handoverWeek },
  });
  return insert(StageChange, {
    ...change,
    _id: id,
    projectId: project._id,
    authorId: userId,
    at: now,
  });
}

/** Applies one of the domain's schedule edits, and stores it with its history and notices. */
export async function applyEdit(write, name, input, { stageFields } = {}) {
  const { project } = write;
  const stored = await Schedule.findById(project._id).lean();
  const calendar = createCalendar(await loadHolidays());
  // A pause counts from the day it was tapped. All else is judged by what the client sees now.
  const today = moscowDate(name === 'changeStage' ? write.editedAt : write.now);

  const edited = editSchedule(planOf(project, stored), name, input, { calendar, today });
  const { phases, currentPhase } = edited.schedule;
  if (stageFields) Object.assign(findStage(edited.schedule, input.stageId), stageFields);
  await Schedule.updateOne({ _id: project._id }, { phases });
  if (currentPhase !== project.currentPhase) await write.updateProject({ currentPhase });

  const changeId = name === 'changeStage' ? input.id : undefined;
  const change = edited.change && (await recordChange(write, edited.change, changeId));
  return { schedule: edited.schedule, change };
}

const holdsStage = (ids, write) =>
  Schedule.exists({ 'phases.stages.id': { $in: ids }, _id: { $ne: write.project._id } });

export async function addStages(write, given) {
  const stages = given.map((stage) => ({ id: randomUUID(), ...stage }));
  const ids = stages.map(({ id }) => id);
  if (await holdsStage(ids, write)) throw conflict('id_taken');
  const { schedule } = await applyEdit(write, 'addStages', { stages });
  return stagesOf(schedule).slice(-stages.length);
}

export async function editStage(write, { reason, ...fields }) {
  const { editedAt, editedBy, ...accepted } = claimFields(write, write.target, fields, { reason });
  const input = { ...accepted, reason, stageId: write.target.id };
  return applyEdit(write, 'editStage', input, { stageFields: { editedAt, editedBy } });
}

export async function moveStage(write, { afterId }) {
  if (afterId && (await holdsStage([afterId], write))) {
    throw new Refusal('other_project', { field: 'afterId' });
  }
  const { project, target, now } = write;
  const { takesPlace, accepted } = claimPlace(write, target, afterId);
  if (!takesPlace) return { schedule: await loadSchedule(project, now) };
  const input = { stageId: target.id, afterId };
  return applyEdit(write, 'moveStage', input, { stageFields: accepted });
}
