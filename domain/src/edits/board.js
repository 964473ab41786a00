import {
  amountOf,
  asksAgain,
  NEW_CARD,
  restoredBy,
  sendsToClient,
  withConsequences,
} from '../board/cards.js';
import { requireAsSeen } from '../board/requests.js';
import { withFiles } from '../documents/attachments.js';
import { notFound, requireRoom } from '../errors.js';
import { LIMITS } from '../limits.js';
import { placeAfter } from '../order.js';
import {
  cardEditSchema,
  cardMoveSchema,
  newCardSchema,
  newCommentSchema,
} from '../schemas/board.js';
import { buildNew, changedFields } from './builders.js';
import { signatureOf, timeOf } from './signature.js';

const find = ({ cards }, id) => cards.find((card) => card.id === id);

function findCard(board, id) {
  const card = find(board, id);
  if (!card) throw notFound();
  return card;
}

const changed = (card, changes, edit) => ({
  ...card,
  ...withConsequences(card, changes, timeOf(edit)),
  ...('assigneeId' in changes && edit.local),
});

/** A client is asked only once they can see the files that the question is about. */
const sending = (card, changes) => sendsToClient(card, changes) && { awaitsFiles: true };

/** An `assigneeId` is typed with its `assigneeName`, which shows until the server answers. */
function buildCard(card, { assigneeName = null, ...typed }, { read }) {
  const values = read(typed);
  const body = changedFields(card, values);
  // A card that was an invoice before keeps its amount out of sight.
  if (body.type && values.amount !== undefined) body.amount = values.amount;
  if (card.status === 'draft') body.status = 'active';
  if (Object.keys(body).length === 0) return null;
  const local = 'assigneeId' in body ? { assigneeName } : undefined;
  return { body, local, ...sending(card, body) };
}

const replace = (board, card) => ({
  ...board,
  cards: board.cards.map((other) => (other.id === card.id ? card : other)),
});

function place(board, card, afterId) {
  const column = board.cards.filter((other) => other.column === card.column);
  const elsewhere = board.cards.filter(
    (other) => other.column !== card.column && other.id !== card.id,
  );
  return { ...board, cards: [...elsewhere, ...placeAfter(column, card, afterId)] };
}

export const boardEdits = {
  createCard: {
    part: 'board',
    request: 'POST /projects/:id/cards',
    schema: () => newCardSchema,
    build: (_project, typed, tools) => ({
      ...buildCard(NEW_CARD, { id: tools.newId(), ...typed }, tools),
      label: typed.title,
    }),
    apply: {
      cards(board, edit) {
        const { afterId, ...fields } = edit.body;
        if (board.cards.some(({ id }) => id === fields.id)) return board;
        requireRoom(board.cards.length, LIMITS.cards, 'too_many_cards');
        const origin = {
          projectId: edit.projectId,
          createdBy: edit.author.id,
          createdAt: timeOf(edit),
        };
        return place(board, changed({ ...NEW_CARD, ...origin }, fields, edit), afterId);
      },
    },
  },

  editCard: {
    part: 'board',
    request: 'PATCH /cards/:id',
    schema: () => cardEditSchema,
    find,
    build: buildCard,
    apply: {
      cards: (board, edit) =>
        replace(board, changed(findCard(board, edit.targetId), edit.body, edit)),
    },
  },

  moveCard: {
    part: 'board',
    request: 'POST /cards/:id/move',
    schema: () => cardMoveSchema,
    find,
    // Whoever makes a move that asks the client again has confirmed it.
    build: (card, { column = card.column, afterId, formerDecision }) => ({
      body: {
        column,
        fromColumn: card.column,
        afterId,
        askAgain: asksAgain(card, column),
        formerDecision,
        ...(column === 'waiting_client' && { seenAs: { type: card.type, amount: amountOf(card) } }),
      },
      ...sending(card, { column }),
    }),
    apply: {
      cards(board, edit) {
        const { column, fromColumn, afterId, askAgain } = edit.body;
        const card = findCard(board, edit.targetId);
        if (fromColumn === column && card.column !== column) return board;
        if (asksAgain(card, column) && askAgain === false) return board;
        requireAsSeen(card, edit.body);
        const changes = { column, ...restoredBy(edit.body, card) };
        return place(board, changed(card, changes, edit), afterId);
      },
    },
  },

  deleteCard: {
    part: 'board',
    request: 'DELETE /cards/:id',
    apply: {
      cards: (board, { targetId }) => ({
        ...board,
        cards: board.cards.filter(({ id }) => id !== targetId),
      }),
    },
  },

  addComment: {
    part: 'board',
    request: 'POST /cards/:id/comments',
    schema: () => newCommentSchema,
    upload: 'POST /cards/:id/uploads',
    build: (card, { files, ...typed }, tools) => withFiles(buildNew(card, typed, tools), files),
    apply: {
      comments(thread, edit) {
        const { body, targetId } = edit;
        if (thread.cardId !== targetId || thread.comments.some(({ id }) => id === body.id))
          return thread;
        const comment = {
          ...body,
          cardId: targetId,
          attachments: edit.files,
          ...signatureOf(edit),
        };
        return { ...thread, comments: [...thread.comments, comment] };
      },
    },
  },

  deleteComment: {
    part: 'board',
    request: 'DELETE /comments/:id',
    build: ({ cardId }, { title }) => ({ params: { cardId }, label: title }),
    apply: {
      comments: (thread, { targetId }) => ({
        ...thread,
        comments: thread.comments.filter(({ id }) => id !== targetId),
      }),
    },
  },
};
