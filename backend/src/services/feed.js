import { notFound } from '@turnkey/domain/errors';
import { may, seesCard } from '@turnkey/domain/rights';
import { Card } from '../models/Card.js';
import { Document } from '../models/Document.js';
import { Notification } from '../models/Notification.js';
import { viewerOf } from './members.js';
import { CARD_KINDS, UNFOLDED } from './notifications.js';
import { pageOf } from './paging.js';
import { projectsOf } from './projects.js';

/**
 * Who may read each kind of row, by the rights that they have now. With the action `needs`, they
 * read every such row of the project. Without it, they read those whose `target` record they may
 * see: `fields` are what `sees(viewer, record)` looks at. A row about a replaced edit is read as
 * the others of its `part` are.
 */
const READERS = [
  { kinds: ['stage_shift', 'stage_pause'], part: 'schedule', needs: 'viewSchedule' },
  { kinds: ['budget_changed'], part: 'budget', needs: 'viewBudget' },
  {
    kinds: CARD_KINDS,
    part: 'board',
    needs: 'viewBoard',
    target: {
      Model: Card,
      fields: 'type status column createdBy sharedWith closedAt decisions.decision',
      sees: seesCard,
    },
  },
  {
    kinds: ['new_document'],
    part: 'documents',
    target: {
      Model: Document,
      fields: 'inChat category clientVisible',
      sees: (viewer, document) => may(viewer, 'viewDocument', document),
    },
  },
  { kinds: ['message'], part: 'chat', needs: 'viewChat' },
];

async function seenTargetIds({ Model, fields, sees }, rows, viewers) {
  const ids = await Notification.distinct('targetId', rows);
  if (ids.length === 0) return [];
  // The id of a deleted record may have been taken since, in any project.
  const filter = { _id: { $in: ids }, projectId: rows.projectId };
  const records = await Model.find(filter, `projectId ${fields}`).lean();
  return records
    .filter((record) => sees(viewers.get(record.projectId), record))
    .map(({ _id }) => _id);
}

async function readableRows({ kinds, part, needs, target }, userId, viewers) {
  const readsAll = (projectId) => needs && may(viewers.get(projectId), needs);
  const projectIds = [...viewers.keys()];
  const $or = [{ kind: { $in: kinds } }, { kind: 'edit_replaced', 'details.part': part }];
  const conditions = [{ $or, projectId: { $in: projectIds.filter(readsAll) } }];

  const others = projectIds.filter((projectId) => !readsAll(projectId));
  if (target && others.length > 0) {
    const rows = { $or, projectId: { $in: others } };
    const ids = await seenTargetIds(target, { userId, ...rows }, viewers);
    conditions.push({ ...rows, targetId: { $in: ids } });
  }
  return conditions;
}

/** A page of the user's feed, the count of its unread rows, and their projects by id. */
export async function loadFeed(userId, before) {
  const projects = await projectsOf(userId);
  const viewers = new Map(projects.map((project) => [project._id, viewerOf(project, userId)]));
  const conditions = await Promise.all(READERS.map((rule) => readableRows(rule, userId, viewers)));
  const withoutBudget = [...viewers.keys()].filter((id) => !may(viewers.get(id), 'viewBudget'));
  const hiddenMoney = { 'details.holdsMoney': true, projectId: { $in: withoutBudget } };
  const filter = { userId, ...UNFOLDED, $or: conditions.flat(), $nor: [hiddenMoney] };
  const [page, unreadCount] = await Promise.all([
    pageOf(Notification, filter, before),
    Notification.countDocuments({ ...filter, readAt: null }),
  ]);
  return { ...page, unreadCount, projects: new Map(projects.map((each) => [each._id, each])) };
}

export async function markRead({ userId, now }, id) {
  const row = await Notification.findOne({ _id: id, userId }).lean();
  if (!row) throw notFound();
  // A row stands for its run up to itself. A later one may have come since it was shown.
  const rows = row.run ? { 'run.id': row.run.id, at: { $lte: row.at } } : { _id: id };
  await Notification.updateMany({ ...rows, readAt: null }, { readAt: now });
  return row.readAt ?? new Date(now);
}

export const markAllRead = ({ userId, now }) =>
  Notification.updateMany({ userId, readAt: null }, { readAt: now });
