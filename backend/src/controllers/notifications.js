import { loadFeed, markAllRead, markRead } from '../services/feed.js';
import { nameOf, viewerOf } from '../services/members.js';
import { withPeopleNamed } from '../services/writes/conflicts.js';

const presentDetails = (project, details) => ({
  ...details,
  conflicts: details?.conflicts?.map((conflict) => withPeopleNamed(project, conflict)),
});

const presentNotification = (project, row) => ({
  id: row._id,
  userId: row.userId,
  kind: row.kind,
  targetId: row.targetId,
  projectId: project._id,
  projectName: project.name,
  // The reader's, which decides where the row leads.
  role: viewerOf(project, row.userId).role,
  authorName: nameOf(project, row.authorId),
  details: presentDetails(project, row.details),
  count: row.count ?? 1,
  readAt: row.readAt,
  at: row.at,
});

export async function list({ userId, query }) {
  const { records, projects, ...counts } = await loadFeed(userId, query.before);
  const present = (row) => presentNotification(projects.get(row.projectId), row);
  return { notifications: records.map(present), ...counts };
}

export const readOne = async (write) => ({
  id: write.params.id,
  readAt: await markRead(write, write.params.id),
});

export async function readAll(write) {
  await markAllRead(write);
  return { unreadCount: 0 };
}
