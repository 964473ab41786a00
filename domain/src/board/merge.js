/** A changed card comes without these while they are as they were. */
export const LARGE_CARD_FIELDS = ['description', 'decisions'];

const precedes = (one, other) =>
  one.column === other.column ? one.position < other.position : one.column < other.column;

function placeOf(cards, card) {
  let [low, high] = [0, cards.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (precedes(cards[middle], card)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The board as a whole read would give it, from an earlier one and what `?since=` answered. */
export function mergeBoard(board, { cards: changed, removed, revision, mark }) {
  const before = new Map([...removed, ...changed.map(({ id }) => id)].map((id) => [id, {}]));
  if (before.size === 0) return { ...board, revision, mark };

  const cards = [];
  for (const card of board.cards) {
    if (before.has(card.id)) before.set(card.id, card);
    else cards.push(card);
  }
  for (const sent of changed) {
    const card = { ...sent };
    for (const field of LARGE_CARD_FIELDS) card[field] ??= before.get(card.id)[field];
    cards.splice(placeOf(cards, card), 0, card);
  }
  return { cards, revision, mark };
}
