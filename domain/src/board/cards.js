export const COLUMNS = ['todo', 'in_progress', 'waiting_client', 'done'];
export const CARD_TYPES = ['task', 'question', 'approval', 'invoice'];

/** What a client may answer to each type of card. */
export const DECISIONS = {
  task: [],
  question: ['answered', 'approved', 'rejected'],
  approval: ['approved', 'rejected'],
  invoice: ['paid'],
};

/** The fields that a client decides on. A change to any of them makes a new version of the card. */
export const DECIDED_ON = ['type', 'title', 'description', 'amount', 'attachments'];

const isWaiting = (card) => card.status === 'active' && card.column === 'waiting_client';

/** A card that is now in front of the client, waiting for their decision. */
export const isRequest = (card) => isWaiting(card) && card.type !== 'task';

/** Whether these changes put the card in front of the client. */
export const sendsToClient = (card, changes) =>
  !isRequest(card) && isRequest({ ...card, ...changes });

/** A task can wait for the client too, though they never receive it. */
export const waitsUnseen = (card) => isWaiting(card) && !isRequest(card);

export const wasAnswered = (card) => card.decisions.length > 0;

/** A request, or what was one until the client answered it or the team closed it. */
export const reachesClient = (card) =>
  isRequest(card) || wasAnswered(card) || Boolean(card.closedAt);

/** The answer that has not been followed by asking afresh, if there is one. */
export const standingDecision = (card) =>
  card.clientDecision === 'none' ? undefined : card.decisions.at(-1);

export const fileIdsOf = ({ attachments = [] }) => attachments.map(({ id }) => id);

/** A card that was an invoice before keeps its amount out of sight. */
export const amountOf = ({ type, amount }) => (type === 'invoice' && amount) || null;

export const changedSince = (card, decision) =>
  ['type', 'title', 'description'].some((field) => card[field] !== decision[field]) ||
  amountOf(card) !== amountOf(decision) ||
  fileIdsOf(card).join() !== fileIdsOf(decision).join();

function lastShownToClient({ closedAt, closedAs, attachments, decisions }) {
  if (!closedAt) return decisions.at(-1);
  const files = attachments?.filter(({ id }) => closedAs.fileIds.includes(id));
  return { ...closedAs, decision: 'none', attachments: files };
}

/** A client keeps an answered or closed card as it read then, whatever the team did since. */
export function cardAsSeenBy(viewer, card) {
  if (viewer.role !== 'client' || isRequest(card)) return card;
  const { decision, type, title, description, amount, attachments } = lastShownToClient(card);
  const settled = { column: 'done', clientDecision: decision, dueDate: null, waitingSince: null };
  return { ...card, type, title, description, amount, attachments, ...settled };
}

/** Whether moving the card to `column` asks the client again about what they have decided. */
export const asksAgain = (card, column) =>
  column === 'waiting_client' && card.clientDecision !== 'none';

/** What a move that undoes an asking puts back: the client's last decision, if it stood till then. */
export function restoredBy({ column, formerDecision }, card) {
  if (!formerDecision || !isWaiting(card) || column === card.column) return {};
  return {
    clientDecision: formerDecision === card.decisions.at(-1)?.decision ? formerDecision : 'none',
  };
}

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

function waitAfter(card, changed, now) {
  if (isWaiting(changed) === isWaiting(card)) return {};
  return isWaiting(changed)
    ? { waitingSince: now, clientDecision: 'none' }
    : { waitingSince: null };
}

/** `changes` together with what follows from them for the wait, the decision and the closing. */
export function withConsequences(card, changes, now) {
  const changed = { ...card, ...changes };
  const reopens = card.closedAt && changed.column !== 'done';
  return {
    ...changes,
    ...waitAfter(card, changed, now),
    ...(reopens && { closedAt: null, closedAs: null }),
  };
}
