import { isRequest } from '@turnkey/domain/board/cards';
import { may, seesCard } from '@turnkey/domain/rights';
import { isOwnCard, todayItems } from '@turnkey/domain/today';
import { viewerOf } from '../services/members.js';
import { projectsOf } from '../services/projects.js';
import { loadSchedules } from '../services/schedule.js';
import { loadWatchedCards } from '../services/today.js';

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
  const [{ schedules, holidays }, watched] = await Promise.all([
    loadSchedules(
      projects.filter(({ _id }) => may(viewers.get(_id), 'viewSchedule')),
      now,
    ),
    loadWatchedCards(projects, now),
  ]);
  const cards = watched
    .filter((card) => watches(viewers.get(card.projectId), card))
    .map((card) => presentWatched(viewers.get(card.projectId), card));
  const standings = [...schedules].map(([id, schedule]) => ({
    ...schedule,
    id,
    role: viewers.get(id).role,
  }));
  return { items: todayItems(standings, cards, now), cards, holidays };
}
