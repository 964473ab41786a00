import { randomUUID } from 'node:crypto';
import { createCalendar } from '@turnkey/domain/calendar';
import { moscowDate } from '@turnkey/domain/dates';
import { seatedAs } from '@turnkey/domain/people';
import { describeSchedule, findStage, stagesOf } from '@turnkey/domain/schedule/describe';
import { editSchedule } from '@turnkey/domain/schedule/edits';
import { eachRecord, mapRecords } from '../database/largeReads.js';
import { insert, NEWEST_FIRST } from '../models/define.js';
import { Schedule } from '../models/Schedule.js';
import { StageChange } from '../models/StageChange.js';
import { loadHolidays } from './holidays.js';
import { activeClients } from './members.js';
import { notify } from './notifications.js';

export async function stageTarget(id) {
  const schedule = await Schedule.findOne({ 'phases.stages.id': id }).lean();
  return schedule && { ...findStage(schedule, id), projectId: schedule._id };
}

const planOf = (project, { phases, handoverDate }) => ({
  currentPhase: project.currentPhase,
  hasClient: seatedAs(project.members, 'client').length > 0,
  hasActiveClient: activeClients(project).length > 0,
  phases,
  handoverDate,
});

/** What `keep` takes of each project's described schedule, by project id, and the days off behind them. */
export async function loadSchedules(projects, now, keep = (schedule) => schedule) {
  const holidays = await loadHolidays();
  const calendar = createCalendar(holidays);
  const byId = new Map(projects.map((project) => [project._id, project]));
  const stored = eachRecord(Schedule, { _id: { $in: [...byId.keys()] } });
  const describe = (schedule) =>
    describeSchedule(planOf(byId.get(schedule._id), schedule), calendar, moscowDate(now));
  return {
    holidays,
    schedules: new Map(await mapRecords(stored, (each) => [each._id, keep(describe(each))])),
  };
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

/** The owner hears of all that staff do to the dates and the plan, and clients of what is logged. */
function tell(write, { news, change }, changeId) {
  const { project } = write;
  const { kind, stageName, days, reason, handoverWeek, edit } = news;
  const details = { change: kind, edit, stageName, days, reason, handoverWeek };
  return notify(
    write,
    [...seatedAs(project.members, 'owner'), ...(change ? activeClients(project) : [])],
    {
      kind: kind === 'pause' ? 'stage_pause' : 'stage_shift',
      targetId: news.stageId ?? project._id,
      details: { ...details, changeId: change && changeId },
      // Each logged change has its own days and reason to read.
      run: change ? undefined : 'plan',
    },
  );
}

const record = ({ project, userId, now }, change, id) =>
  insert(StageChange, { ...change, _id: id, projectId: project._id, authorId: userId, at: now });

/**
 * Applies one of the domain's schedule edits, and stores it with its history and notices. `claims`
 * are, by stage id, who set its fields and when.
 */
export async function applyEdit(write, name, input, { claims = {}, changeId = randomUUID() } = {}) {
  const { project } = write;
  const stored = await Schedule.findById(project._id).lean();
  const calendar = createCalendar(await loadHolidays());
  // A pause counts from the day it was tapped. All else is judged by what the client sees now.
  const today = moscowDate(name === 'changeStage' ? write.editedAt : write.now);

  const edited = editSchedule(planOf(project, stored), name, input, { calendar, today, changeId });
  const { schedule, news, change } = edited;
  const { phases, currentPhase, handoverDate } = schedule;
  for (const stage of stagesOf(schedule)) Object.assign(stage, claims[stage.id]);
  await Schedule.updateOne({ _id: project._id }, { phases, handoverDate });
  if (currentPhase !== project.currentPhase) await write.updateProject({ currentPhase });

  if (news) await tell(write, edited, changeId);
  return { schedule, change: change && (await record(write, change, changeId)) };
}
