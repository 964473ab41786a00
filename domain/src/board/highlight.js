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

/** How many days a highlighted card has been overdue, or has waited on the client. */
export function highlightDays(card, now) {
  return highlightOf(card, now) === 'overdue'
    ? Math.floor((now - overdueFrom(card)) / DAY_MS) + 1
    : Math.floor((now - new Date(card.waitingSince).getTime()) / DAY_MS);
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
