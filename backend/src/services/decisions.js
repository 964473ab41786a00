import { DECIDED_ON, DECISIONS, isRequest } from '@turnkey/domain/board/cards';
import { conflict, Refusal } from '@turnkey/domain/errors';
import { placeInColumn, saveCard } from './cards.js';
import { nameOf } from './members.js';
import { overrule } from './writes/claims.js';

function checkDecision({ project, target: card }, { decision, version = card.version }) {
  if (card.closedAt) throw conflict('request_closed');
  if (!isRequest(card)) {
    const name = nameOf(project, card.decisions.at(-1).authorId);
    throw conflict(name ? 'already_decided' : 'already_decided_unnamed', { name });
  }
  if (version !== card.version) throw conflict('request_changed');
  if (!DECISIONS[card.type].includes(decision)) {
    throw new Refusal('wrong_decision', { field: 'decision' });
  }
}

/** Records a client's answer with the card as it read, and puts the card at the top of Done. */
export async function decideOnCard(write, body) {
  checkDecision(write, body);
  const { target, userId, now } = write;
  const { decision, answer } = body;
  const asRead = Object.fromEntries(DECIDED_ON.map((field) => [field, target[field]]));
  const record = { decision, ...(answer && { answer }), authorId: userId, at: new Date(now) };

  return saveCard(write, {
    ...overrule(write, 'board', target, { column: 'done' }),
    position: await placeInColumn(write, target._id, { column: 'done', afterId: null }),
    clientDecision: decision,
    decisions: [...target.decisions, { ...record, ...asRead }],
  });
}
