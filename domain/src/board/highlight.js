import { DAY_MS, endOfMoscowDay, HOUR_MS } from '../dates.js';

export const CLIENT_WAIT_MS = 48 * HOUR_MS;

const overdueFrom = (card) =>
  card.dueDate && card.column !== 'done' ? endOfMoscowDay(card.dueDate) : Infinity;

const waitTooLongFrom = (card) =>
  card.waitingSince ? new Date(card.waitingSince).getTime() + CLIENT_WAIT_MS + 1 : Infinity;

/** 'overdue', 'client_wait' or null at the instant `now`, in milliseconds. */
export function highlightOf(card, now) {
  if (now >= overdueFrom(card)) return 'overdue';
  return now >= waitTooLongFrom(card) ? 'client_wait' : null;
}

/** Each `{ highlight, days }` that holds, the one that gives the card its colour first. */
export const highlightReasons = (card, now) =>
  [
    { highlight: 'overdue', from: overdueFrom(card), head: DAY_MS },
    { highlight: 'client_wait', from: waitTooLongFrom(card), head: CLIENT_WAIT_MS + 1 },
  ]
    .filter(({ from }) => now >= from)
    // `head` is the time already counted at the instant when a highlight starts.
    .map(({ highlight, from, head }) => ({
      highlight,
      days: Math.floor((now - from + head) / DAY_MS),
    }));

/** How many of `cards` have each colour. */
export function countHighlights(cards, now) {
  const counts = { overdue: 0, client_wait: 0 };
  for (const card of cards) {
    const highlight = highlightOf(card, now);
    if (highlight) counts[highlight] += 1;
  }
  return counts;
}

/** The first instant after `now` at which time alone may change the highlight of any of `cards`. */
export function nextHighlightChange(cards, now) {
  let next = Infinity;
  for (const card of cards) {
    for (const instant of [overdueFrom(card), waitTooLongFrom(card)]) {
      if (instant > now && instant < next) next = instant;
    }
  }
  return next;
}
