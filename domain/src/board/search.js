import { foldedOnce, hasWords, wordsOf } from '../search.js';
import { highlightOf } from './highlight.js';

export const NO_FILTER = { mine: false, attention: false, phase: null };
export const NO_SEARCH = { query: '', ...NO_FILTER };

export const isFiltering = ({ mine, attention, phase }) => mine || attention || phase !== null;
export const isSearching = (search) => isFiltering(search) || search.query.trim() !== '';

export const foldedTextOf = foldedOnce(({ title, description }) => `${title} ${description}`);

/**
 * A test of whether a card passes every filter of `search` and has each word of its query. A card
 * that the server has not yet seen has no phase, and will get `currentPhase`.
 */
export function cardMatcher({ query, mine, attention, phase }, { userId, now, currentPhase }) {
  const words = wordsOf(query);
  return (card) =>
    (!mine || card.assigneeId === userId) &&
    (!phase || (card.phaseKind ?? currentPhase) === phase) &&
    (!attention || highlightOf(card, now) !== null) &&
    (words.length === 0 || hasWords(foldedTextOf(card), words));
}
