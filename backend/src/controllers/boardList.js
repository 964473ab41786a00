import { LARGE_CARD_FIELDS, mergeBoard } from '@turnkey/domain/board/merge';
import { nextHighlightChange } from '@turnkey/domain/board/highlight';
import { seesCard } from '@turnkey/domain/rights';
import { eachCard } from '../services/lists.js';
import { arrayJson, fieldsJson } from './jsonPieces.js';
import { listReply, withoutUnchanged } from './listReply.js';
import { presentCard } from './presentCard.js';

async function* cardsJson(view, ids, trim = (card) => card) {
  yield '"cards":';
  yield* arrayJson(eachCard(view.project, ids), (stored) => {
    if (!seesCard(view.viewer, stored)) return null;
    const card = presentCard(view, stored);
    view.validUntil = Math.min(view.validUntil, nextHighlightChange([card], view.now));
    return trim(card);
  });
}

async function* changes(view, changed) {
  const unsent = new Map(changed.map((change) => [change.id, change]));
  // A client reads an answered card as it was, so their text can change though the stored one has not.
  const large = view.viewer.role === 'client' ? [] : LARGE_CARD_FIELDS;
  yield* cardsJson(view, [...unsent.keys()], (card) => {
    const change = unsent.get(card.id);
    unsent.delete(card.id);
    return withoutUnchanged(card, change, large);
  });
  const removed = [...unsent.values()].filter(({ wasSeen }) => wasSeen).map(({ id }) => id);
  yield `,${fieldsJson({ removed })}`;
}

const board = {
  part: 'board',
  needs: 'viewProject',
  whole: cardsJson,
  changes,
  merge: mergeBoard,
  mayRunAhead: true,
};

export const showBoard = (call) => listReply(board, call);
