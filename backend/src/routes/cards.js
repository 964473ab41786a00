import * as schemas from '@turnkey/domain/schemas/board';
import * as cards from '../controllers/cards.js';
import * as comments from '../controllers/comments.js';
import { Card } from '../models/Card.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { route } from './define.js';

const onBoard = (needs, options) => ({ target: projectTarget, needs, part: 'board', ...options });
const onCard = (needs, options) => onBoard(needs, { target: recordTarget(Card), ...options });

export default [
  // Any member may ask: the list holds only the cards that they may see.
  route('GET /projects/:id/cards', onBoard('viewProject'), cards.list),
  route(
    'POST /projects/:id/cards',
    onBoard('editBoard', { body: schemas.newCardSchema, status: 201 }),
    cards.create,
  ),
  route('GET /cards/:id', onCard('viewCard'), cards.show),
  route('PATCH /cards/:id', onCard('editBoard', { body: schemas.cardEditSchema }), cards.edit),
  route('DELETE /cards/:id', onCard('editBoard'), cards.remove),
  route('POST /cards/:id/move', onCard('moveCard', { body: schemas.cardMoveSchema }), cards.move),
  route(
    'POST /cards/:id/decision',
    onCard('decideOnCard', { body: schemas.decisionSchema }),
    cards.decide,
  ),
  route('GET /cards/:id/comments', onCard('viewCard'), comments.list),
  route(
    'POST /cards/:id/comments',
    onCard('commentOnCard', { body: schemas.newCommentSchema, status: 201 }),
    comments.create,
  ),
];
