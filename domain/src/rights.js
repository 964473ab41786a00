// Who may do what in a project. The server enforces this table; the app reads it to hide what
// would be refused. A viewer is `{ userId, role, rights }`.
import { cardAsSeenBy, reachesClient, wasAnswered } from './board/cards.js';
import { isListed } from './documents/files.js';

export const SECTIONS = ['board', 'schedule', 'budget', 'documents', 'chat'];
export const LEVELS = ['none', 'view', 'edit'];

export const rightsAt = (level) => Object.fromEntries(SECTIONS.map((section) => [section, level]));

const everyone = () => true;
const owner = ({ role }) => role === 'owner';
const client = ({ role }) => role === 'client';
const staff =
  (section, level) =>
  ({ role, rights }) =>
    role === 'staff' && LEVELS.indexOf(rights[section]) >= LEVELS.indexOf(level);

const sharedStaff = ({ role, userId }, card) =>
  role === 'staff' && card.sharedWith.includes(userId);
const askedClient = (viewer, card) => client(viewer) && reachesClient(card);
const editsUndecided = (viewer, card) => may(viewer, 'editBoard') && !wasAnswered(card);
/** A comment must come with its `card`. */
const wroteComment = (viewer, { authorId, card }) =>
  authorId === viewer.userId && may(viewer, 'commentOnCard', card);

// An estimate is money, and so are the files on an invoice: they need the budget's rights.
const hidesFiles = (viewer, { type }) => type === 'invoice' && !may(viewer, 'viewBudget');

/** Of the files on a card, or on a decision about it, those that one who sees the card may read. */
export const attachmentsSeenBy = (viewer, holder) =>
  (holder.attachments ?? []).filter(
    (file) => !hidesFiles(viewer, holder) && (!isListed(file) || readsDocument(viewer, file)),
  );

function readsOnCard(viewer, { _id, card, commentId, clientVisible, uploadedBy }) {
  if (!card || !seesCard(viewer, card)) return false;
  if (commentId && client(viewer)) return clientVisible;
  if (commentId) return !hidesFiles(viewer, card) || uploadedBy === viewer.userId;
  return [cardAsSeenBy(viewer, card), ...card.decisions].some((holder) =>
    attachmentsSeenBy(viewer, holder).some(({ id }) => id === _id),
  );
}

const ownUpload = ({ userId }, { keepUntil, uploadedBy }) =>
  Boolean(keepUntil) && uploadedBy === userId;

/** A document with a `cardId` must come with that `card`. */
function readsDocument(viewer, document) {
  const { inChat, keepUntil, cardId, category, clientVisible } = document;
  if (inChat) return may(viewer, 'viewChat');
  if (keepUntil) return ownUpload(viewer, document);
  if (cardId) return readsOnCard(viewer, document);
  if (client(viewer)) return clientVisible;
  return may(viewer, 'viewDocuments') && (category !== 'estimate' || may(viewer, 'viewBudget'));
}
const managesDocument = (viewer, document) =>
  isListed(document) && may(viewer, 'editDocuments') && readsDocument(viewer, document);
const changesCardFiles = (viewer, { type }) =>
  may(viewer, 'editBoard') && (type !== 'invoice' || may(viewer, 'editBudget'));
const removesFromCard = (viewer, document) =>
  Boolean(document.card) &&
  !document.commentId &&
  changesCardFiles(viewer, document.card) &&
  readsDocument(viewer, document);
const wroteMessage = (viewer, { authorId }) =>
  authorId === viewer.userId && may(viewer, 'writeInChat');
const sentInChat = (viewer, { inChat, uploadedBy }) =>
  inChat && uploadedBy === viewer.userId && may(viewer, 'writeInChat');

const ALLOWED = {
  viewProject: [everyone],
  manageProject: [owner],
  managePeople: [owner],

  viewBoard: [owner, staff('board', 'view')],
  editBoard: [owner, staff('board', 'edit')],
  viewCard: [owner, staff('board', 'view'), sharedStaff, askedClient],
  moveCard: [owner, staff('board', 'edit'), sharedStaff],
  commentOnCard: [owner, staff('board', 'edit'), sharedStaff, askedClient],
  deleteCard: [owner, editsUndecided],
  deleteComment: [wroteComment],
  changeCardFiles: [changesCardFiles],
  decideOnCard: [askedClient],

  viewSchedule: [owner, staff('schedule', 'view'), client],
  editSchedule: [owner, staff('schedule', 'edit')],

  viewBudget: [owner, staff('budget', 'view'), client],
  viewBudgetRecords: [owner, staff('budget', 'view')],
  editBudget: [owner, staff('budget', 'edit')],

  viewDocuments: [owner, staff('documents', 'view'), client],
  editDocuments: [owner, staff('documents', 'edit')],
  viewDocument: [readsDocument],
  editDocument: [managesDocument],
  deleteDocument: [owner, managesDocument, sentInChat, ownUpload, removesFromCard],

  viewChat: [owner, staff('chat', 'view'), client],
  writeInChat: [owner, staff('chat', 'edit'), client],
  deleteMessage: [wroteMessage],
};

/** `subject` is the record that the action is about, for the actions that depend on one. */
export const may = (viewer, action, subject) =>
  ALLOWED[action].some((allows) => allows(viewer, subject));

/**
 * Whether a member is told that a part of the project has changed. Anyone may have cards to see on
 * the board, and a client has a view of every part.
 */
export const mayFollow = (viewer, part) =>
  part === 'project' || part === 'board' || viewer.role !== 'staff' || staff(part, 'view')(viewer);

/** A draft does not exist for anyone but its author, whatever their rights. */
export const isOthersDraft = (viewer, record) =>
  record.status === 'draft' && record.createdBy !== viewer.userId;

export const seesCard = (viewer, card) =>
  !isOthersDraft(viewer, card) && may(viewer, 'viewCard', card);
