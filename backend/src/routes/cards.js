import { commentsReadSchema, decisionSchema } from '@turnkey/domain/schemas/board';
import { sinceQuery } from '@turnkey/domain/schemas/since';
import { showBoard } from '../controllers/boardList.js';
import * as cards from '../controllers/cards.js';
import * as comments from '../controllers/comments.js';
import { Card } from '../models/Card.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { commentTarget } from '../services/comments.js';
import { editRoute, route } from './define.js';

const onBoard = (needs, options) => ({ target: projectTarget, needs, ...options });
const onCard = (needs, options) => ({ target: recordTarget(Card), needs, ...options });

export default [
  // Any member may ask: the list holds only the cards that they may see.
  route('GET /projects/:id/cards', onBoard('viewProject', { query: sinceQuery }), showBoard),
  editRoute('createCard', onBoard('editBoard', { status: 201 }), cards.create),
  route('GET /cards/:id', onCard('viewCard'), cards.show),
  editRoute('editCard', onCard('editBoard'), cards.edit),
  editRoute('deleteCard', onCard('deleteCard'), cards.remove),
  editRoute('moveCard', onCard('moveCard'), cards.move),
  route(
    'POST /cards/:id/decision',
    onCard('decideOnCard', { part: 'board', body: decisionSchema }),
    cards.decide,
  ),
  route('GET /cards/:id/comments', onCard('viewCard'), comments.list),
  editRoute('addComment', onCard('commentOnCard', { status: 201 }), comments.create),
  route(
    'POST /cards/:id/comments/read',
    onCard('viewCard', { part: 'board', body: commentsReadSchema }),
    comments.read,
  ),
  editRoute('deleteComment', { target: commentTarget, needs: 'deleteComment' }, comments.remove),
];
