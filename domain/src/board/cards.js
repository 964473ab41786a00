export const COLUMNS = ['todo', 'in_progress', 'waiting_client', 'done'];
export const CARD_TYPES = ['task', 'question', 'approval', 'invoice'];

/** What a client may answer to each type of card. */
export const DECISIONS = {
  task: [],
  question: ['approved', 'rejected'],
  approval: ['approved', 'rejected'],
  invoice: ['paid'],
};

/** The fields that a client decides on. A change to any of them makes a new version of the card. */
export const DECIDED_ON = ['type', 'title', 'description', 'amount', 'attachments'];

const isWaiting = (card) => card.status === 'active' && card.column === 'waiting_client';

/** A card that is now in front of the client, waiting for their decision. */
export const isRequest = (card) => isWaiting(card) && card.type !== 'task';

/** A task can wait for the client too, though they never receive it. */
export const waitsUnseen = (card) => isWaiting(card) && !isRequest(card);

export const wasAnswered = (card) => card.decisions.length > 0;

/** A client keeps an answered card as it read when they decided, whatever the team did since. */
export function cardAsSeenBy(viewer, card) {
  if (viewer.role !== 'client' || isRequest(card)) return card;
  const { decision, type, title, description, amount, attachments } = card.decisions.at(-1);
  const answered = { column: 'done', clientDecision: decision, dueDate: null, waitingSince: null };
  return { ...card, type, title, description, amount, attachments, ...answered };
}

/** Whether moving the card to `column` asks the client again about what they have decided. */
export const asksAgain = (card, column) =>
  column === 'waiting_client' && card.clientDecision !== 'none';

/**
 * The typed fields that are stored as they are and read by all who see the card, clients too, each
 * with its value when left blank.
 */
export const PLAIN_FIELDS = { type: 'task', title: '', description: '', dueDate: null };

/** Those fields of a card. One that was stored before a field existed has it blank. */
export function plainFieldsOf(card) {
  const fields = {};
  for (const name in PLAIN_FIELDS) fields[name] = card[name] ?? PLAIN_FIELDS[name];
  return fields;
}

/** What a card holds until it is given something else. */
export const NEW_CARD = {
  ...PLAIN_FIELDS,
  column: 'todo',
  status: 'active',
  assigneeId: null,
  clientDecision: 'none',
  waitingSince: null,
  decisions: [],
  sharedWith: [],
  commentCount: 0,
  version: 1,
};

/** `changes` together with what follows from them for the wait and the decision. */
export function withConsequences(card, changes, now) {
  const changed = { ...card, ...changes };
  if (isWaiting(changed) === isWaiting(card)) return changes;
  return isWaiting(changed)
    ? { ...changes, waitingSince: now, clientDecision: 'none' }
    : { ...changes, waitingSince: null };
}
