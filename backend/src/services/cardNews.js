// Who is told of what happens to a card.
import { cardAsSeenBy, isRequest } from '@turnkey/domain/board/cards';
import { outcomeOf } from '@turnkey/domain/board/requests';
import { seesCard } from '@turnkey/domain/rights';
import { Comment } from '../models/Comment.js';
import { Notification } from '../models/Notification.js';
import { activeClients, activeTeam } from './members.js';
import { ASKING_KINDS, notify, retract, settle } from './notifications.js';

const without = (list, others) => list.filter((each) => !others.includes(each));

/** Tells those of one side who may see the card, under its title as they know it. */
async function tell(write, members, card, { details, ...event }) {
  const readers = members.filter((member) => seesCard(member, card));
  if (readers.length === 0) return;
  const { title } = cardAsSeenBy(readers[0], card);
  await notify(write, readers, { ...event, targetId: card._id, details: { title, ...details } });
}

const isBehind = ({ userId }, card) => userId === card.createdBy || userId === card.assigneeId;

/** Whoever on the team hears what a client says on a card. */
const hearsClient = (member, card) => member.role === 'owner' || isBehind(member, card);

const askingRowsOf = ({ _id: targetId, projectId }) => ({
  projectId,
  targetId,
  kind: { $in: ASKING_KINDS },
  'details.outcome': null,
});

function ask(write, clients, card, details) {
  const kind = card.type === 'invoice' ? 'payment_needed' : 'decision_needed';
  return tell(write, clients, card, { kind, details });
}

/** To a client who has yet to read of the request, it is still simply new. */
async function askAboutChange(write, clients, card) {
  await retract(write, { ...askingRowsOf(card), readAt: null });
  const readers = await Notification.distinct('userId', askingRowsOf(card));
  const aware = clients.filter(({ userId }) => readers.includes(userId));
  await ask(write, aware, card, { isChanged: true });
  await ask(write, without(clients, aware), card);
}

async function tellClients(write, before, card) {
  const clients = activeClients(write.project);
  if (!isRequest(before)) {
    if (isRequest(card)) await ask(write, clients, card);
  } else if (!isRequest(card)) {
    await settle(write, askingRowsOf(card), { 'details.outcome': outcomeOf(before, card) });
  } else if (card.version !== before.version) {
    await askAboutChange(write, clients, card);
  }
}

/** For each kind of row, the people for whom it is true of a card. */
const TRUE_FOR = {
  card_assigned: ({ assigneeId }) => (assigneeId ? [assigneeId] : []),
  card_shared: ({ sharedWith }) => sharedWith,
  card_done: ({ column, createdBy }) => (column === 'done' ? [createdBy] : []),
};

/** A row comes when it becomes true, and goes if that is undone before it is read. */
async function tellTeam(write, before, card) {
  for (const [kind, peopleOf] of Object.entries(TRUE_FOR)) {
    const [was, is] = [before, card].map((each) => (each.status === 'draft' ? [] : peopleOf(each)));
    const [gone, come] = [without(was, is), without(is, was)];
    if (gone.length > 0) {
      await retract(write, { kind, targetId: card._id, userId: { $in: gone }, readAt: null });
    }
    const members = activeTeam(write.project).filter(({ userId }) => come.includes(userId));
    await tell(write, members, card, { kind, run: kind });
  }
}

function tellOfDecision(write, card) {
  const { decision, answer } = card.decisions.at(-1);
  const members = activeTeam(write.project).filter((member) => hearsClient(member, card));
  const details = { decision, ...(answer && { answer }) };
  return tell(write, members, card, { kind: 'decision_made', details });
}

export async function tellOfChange(write, before, card) {
  await tellClients(write, before, card);
  if (card.decisions.length > before.decisions.length) await tellOfDecision(write, card);
  else await tellTeam(write, before, card);
}

export async function tellOfComment(write, { _id: sourceId, forClient }) {
  const { project, viewer, target: card } = write;
  const isFromClient = viewer.role === 'client';
  const commenters = await Comment.distinct('authorId', { cardId: card._id });
  const hasCommented = ({ userId }) => commenters.includes(userId);
  const follows = isFromClient ? hearsClient : isBehind;
  const team = activeTeam(project).filter((each) => follows(each, card) || hasCommented(each));
  const clients = activeClients(project).filter((each) => !isFromClient || hasCommented(each));

  const event = { kind: 'comment', sourceId, run: card._id };
  await tell(write, team, card, event);
  if (forClient) await tell(write, clients, card, event);
}
