// What needs a person today. The server answers with it, and a device works it out again from what
// it has stored, as its clock moves on.
import { highlightReasons } from './board/highlight.js';
import { moscowDate } from './dates.js';

/** How far ahead a device is told of due dates. */
export const WATCH_DAYS = 30;

const MOST_URGENT_FIRST = ['stage_behind', 'overdue', 'due_today', 'client_wait'];

/** Every card is the owner's. One with no assignee is also its author's and theirs who were given it. */
export function isOwnCard({ role, userId }, { assigneeId, createdBy, sharedWith }) {
  if (role !== 'staff') return role === 'owner';
  return assigneeId ? assigneeId === userId : createdBy === userId || sharedWith.includes(userId);
}

function cardItem(card, now, today) {
  const [first] = highlightReasons(card, now);
  if (first) return { kind: first.highlight, days: first.days };
  return card.dueDate === today && card.column !== 'done' ? { kind: 'due_today', days: 0 } : null;
}

/**
 * `[{ kind, projectId, targetId, title, days }]`, the most urgent first. Each of `projects` has its
 * schedule's summary, and each of `cards` says whether it `isOwn`.
 */
export function todayItems(projects, cards, now) {
  const today = moscowDate(now);
  const items = projects
    .filter(({ role, behindDays }) => role !== 'client' && behindDays > 0)
    .map(({ id, currentStageId, currentStage, behindDays }) => ({
      kind: 'stage_behind',
      projectId: id,
      targetId: currentStageId,
      title: currentStage,
      days: behindDays,
    }));
  for (const card of cards) {
    const item = card.isOwn && cardItem(card, now, today);
    if (item)
      items.push({ ...item, projectId: card.projectId, targetId: card.id, title: card.title });
  }
  const rankOf = ({ kind }) => MOST_URGENT_FIRST.indexOf(kind);
  return items.sort((a, b) => rankOf(a) - rankOf(b) || b.days - a.days);
}
