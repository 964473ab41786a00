import { asksAgain, NEW_CARD, withConsequences } from '@turnkey/domain/board/cards';
import { notFound, requireRoom } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { placeAfter } from '@turnkey/domain/order';
import {
  cardEditSchema,
  cardMoveSchema,
  newCardSchema,
  newCommentSchema,
} from '@turnkey/domain/schemas/board';

const timeOf = (edit) => new Date(edit.editedAt).toISOString();

function findCard({ cards }, id) {
  const card = cards.find((candidate) => candidate.id === id);
  if (!card) throw notFound();
  return card;
}

const changed = (card, changes, edit) => ({
  ...card,
  ...withConsequences(card, changes, timeOf(edit)),
  ...edit.local,
});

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
    creates: true,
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
    apply: {
      cards: (board, edit) =>
        replace(board, changed(findCard(board, edit.targetId), edit.body, edit)),
    },
  },

  moveCard: {
    part: 'board',
    request: 'POST /cards/:id/move',
    schema: () => cardMoveSchema,
    apply: {
      cards(board, edit) {
        const { column, fromColumn, afterId, askAgain } = edit.body;
        const card = findCard(board, edit.targetId);
        if (fromColumn === column && card.column !== column) return board;
        if (asksAgain(card, column) && askAgain === false) return board;
        return place(board, changed(card, { column }, edit), afterId);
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
    creates: true,
    apply: {
      comments(thread, edit) {
        const { body, targetId, author } = edit;
        if (thread.cardId !== targetId || thread.comments.some(({ id }) => id === body.id))
          return thread;
        const comment = {
          ...body,
          cardId: targetId,
          authorId: author.id,
          authorName: author.name,
          at: timeOf(edit),
        };
        return { ...thread, comments: [...thread.comments, comment] };
      },
    },
  },
};
