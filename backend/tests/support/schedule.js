import { Notification } from '../../src/models/Notification.js';

/** Design starts on Monday 11 January: A takes 11–15 January and B 18–20 January. */
export async function baseCaseIn(world, fields) {
  const { owner, project } = await world.ownerWithProject(fields);
  const path = `/projects/${project.id}`;
  const add = (name, durationDays, reason) =>
    owner.post(`${path}/stages`, { name, durationDays, reason });
  const schedule = () => owner.get(`${path}/schedule`);
  const stages = async () => (await schedule()).phases.flatMap((phase) => phase.stages);
  return {
    owner,
    project,
    path,
    add,
    a: await add('A', 5),
    b: await add('B', 3),
    schedule,
    stages,
    dates: async () => (await stages()).map(({ startDate, endDate }) => `${startDate} ${endDate}`),
    change: (stage, body, headers) => owner.try.post(`/stages/${stage.id}/changes`, body, headers),
    act: (stage, action, body) => owner.try.post(`/stages/${stage.id}/${action}`, body),
    edit: (stage, body, headers) => owner.try.patch(`/stages/${stage.id}`, body, headers),
  };
}

export const shift = (days) => ({ kind: 'shift', days, reason: 'Задержка плитки' });
export const PAUSE = { kind: 'pause', reason: 'Ждём перепланировку' };
export const kindsFor = async ({ id }) =>
  (await Notification.find({ userId: id }).sort('order')).map(({ kind }) => kind);
