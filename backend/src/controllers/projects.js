import { cardAsSeenBy } from '@turnkey/domain/board/cards';
import { highlightOf } from '@turnkey/domain/board/highlight';
import { seatedAs } from '@turnkey/domain/people';
import { may, SECTIONS, seesCard } from '@turnkey/domain/rights';
import { summaryOf } from '@turnkey/domain/schedule/describe';
import { mapRecords, paced } from '../database/largeReads.js';
import { eachLateCard } from '../services/board.js';
import { loadClientSummaries } from '../services/clientSummaries.js';
import { deleteProject } from '../services/deletion.js';
import { activeTeam, viewerOf } from '../services/members.js';
import { transferProject } from '../services/ownership.js';
import { createProject, editProject, projectsOf } from '../services/projects.js';
import { loadSchedules } from '../services/schedule.js';
import { projectsSharingWith } from '../services/shares.js';
import { withSuperseded } from '../services/writes/lastWriteWins.js';
import { streamedReply } from './jsonPieces.js';

const startOf = (schedule, kind) =>
  schedule?.phases.find((phase) => phase.kind === kind)?.startDate ?? null;

const presentTeammate = (member) => ({
  id: member.userId,
  name: member.name,
  role: member.role,
  seesBoard: may(member, 'viewBoard'),
});

const inBrief = (schedule) => ({
  designStartDate: startOf(schedule, 'design'),
  renovationStartDate: startOf(schedule, 'renovation'),
  ...summaryOf(schedule),
});

function presentProject(
  project,
  viewer,
  briefSchedule,
  { highlightCount, hasSharedCards, forClient },
) {
  const hasOnlyCards =
    viewer.role === 'staff' && SECTIONS.every((section) => viewer.rights[section] === 'none');
  return {
    id: project._id,
    name: project.name,
    address: hasOnlyCards ? '' : project.address,
    role: viewer.role,
    rights: viewer.rights,
    currentPhase: project.currentPhase,
    ...((may(viewer, 'viewSchedule') && briefSchedule) || inBrief()),
    highlightCount,
    hasSharedCards,
    ...forClient,
    hasClient: seatedAs(project.members, 'client').length > 0,
    team: may(viewer, 'viewBoard') ? activeTeam(project).map(presentTeammate) : [],
    createdAt: project.createdAt,
  };
}

export async function presentProjects({ userId, now }, projects) {
  const viewers = new Map(projects.map((project) => [project._id, viewerOf(project, userId)]));
  const { schedules } = await loadSchedules(projects, now, inBrief);

  const counts = new Map();
  for await (const card of eachLateCard(projects, now)) {
    const viewer = viewers.get(card.projectId);
    if (seesCard(viewer, card) && highlightOf(cardAsSeenBy(viewer, card), now)) {
      counts.set(card.projectId, (counts.get(card.projectId) ?? 0) + 1);
    }
  }
  const withRole = (role) => projects.filter(({ _id }) => viewers.get(_id).role === role);
  const sharing = await projectsSharingWith(userId, withRole('staff'));
  const forClients = await loadClientSummaries(withRole('client'));

  return mapRecords(paced(projects), (project) => {
    const { _id } = project;
    return presentProject(project, viewers.get(_id), schedules.get(_id), {
      highlightCount: counts.get(_id) ?? 0,
      hasSharedCards: sharing.includes(_id),
      forClient: forClients.get(_id),
    });
  });
}

export const list = async (call) =>
  streamedReply({ projects: paced(await presentProjects(call, await projectsOf(call.userId))) });

export const show = async (call) => (await presentProjects(call, [call.project]))[0];

export const create = async (write) =>
  show({ ...write, project: await createProject(write, write.body) });

export async function edit(write) {
  const superseded = await editProject(write, write.body);
  return withSuperseded(await show(write), superseded);
}

export async function transfer(write) {
  await transferProject(write, write.body.memberId);
  return show(write);
}

export async function remove(write) {
  await deleteProject(write);
  return { id: write.project._id };
}
