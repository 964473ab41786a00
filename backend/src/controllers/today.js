import { isRequest } from '@turnkey/domain/board/cards';
import { may, seesCard } from '@turnkey/domain/rights';
import { summaryOf } from '@turnkey/domain/schedule/describe';
import { isOwnCard, todayItems } from '@turnkey/domain/today';
import { nextTurn, paced } from '../database/largeReads.js';
import { viewerOf } from '../services/members.js';
import { projectsOf } from '../services/projects.js';
import { loadSchedules } from '../services/schedule.js';
import { eachWatchedCard } from '../services/today.js';
import { streamedReply } from './jsonPieces.js';

// A card that a client has answered has no dates for them, whatever the team has set since.
const watches = (viewer, card) =>
  viewer.role === 'client' ? isRequest(card) : seesCard(viewer, card);

function presentWatched(viewer, card) {
  const { _id: id, projectId, title, dueDate, waitingSince } = card;
  return { id, projectId, title, dueDate, waitingSince, isOwn: isOwnCard(viewer, card) };
}

/** `cards` and `holidays` let a device work out `items` and the list's badges for a later time. */
export async function show({ userId, now }) {
  const projects = await projectsOf(userId);
  const viewers = new Map(projects.map((project) => [project._id, viewerOf(project, userId)]));
  const withSchedule = projects.filter(({ _id }) => may(viewers.get(_id), 'viewSchedule'));
  const { schedules, holidays } = await loadSchedules(withSchedule, now, summaryOf);
  const cards = [];
  for await (const card of eachWatchedCard(projects, now)) {
    const viewer = viewers.get(card.projectId);
    if (watches(viewer, card)) cards.push(presentWatched(viewer, card));
  }
  const standings = [...schedules].map(([id, schedule]) => ({
    ...schedule,
    id,
    role: viewers.get(id).role,
  }));
  await nextTurn();
  const items = todayItems(standings, cards, now);
  return streamedReply({ items: paced(items), cards: paced(cards) }, { holidays });
}
