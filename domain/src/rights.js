// Who may do what in a project. The server enforces this table; the app reads it to hide what
// would be refused. A viewer is `{ userId, role, rights }`.
import { isRequest, wasAnswered } from './board/cards.js';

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
const askedClient = (viewer, card) => client(viewer) && (isRequest(card) || wasAnswered(card));

// A file sent in the chat follows the chat's rights. An estimate is money, so it needs the budget's.
function readsDocument(viewer, { inChat, category, clientVisible }) {
  if (inChat) return may(viewer, 'viewChat');
  if (client(viewer)) return clientVisible;
  return may(viewer, 'viewDocuments') && (category !== 'estimate' || may(viewer, 'viewBudget'));
}
const managesDocument = (viewer, document) =>
  !document.inChat && may(viewer, 'editDocuments') && readsDocument(viewer, document);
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
  deleteDocument: [owner, managesDocument, sentInChat],

  viewChat: [owner, staff('chat', 'view'), client],
  writeInChat: [owner, staff('chat', 'edit'), client],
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
