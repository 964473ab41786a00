import { isRequest } from '@turnkey/domain/board/cards';
import { eachRecord } from '../database/largeReads.js';
import { Card } from '../models/Card.js';
import { User } from '../models/User.js';

const ownerIdOf = ({ members }) => members.find(({ role }) => role === 'owner').userId;

/** By project, what its clients are told: whose studio runs it, and how many requests await them. */
export async function loadClientSummaries(projects) {
  if (projects.length === 0) return new Map();
  const owners = await User.find(
    { _id: { $in: projects.map(ownerIdOf) } },
    'name workspace',
  ).lean();
  const counts = new Map(projects.map(({ _id }) => [_id, 0]));
  const waiting = { projectId: { $in: [...counts.keys()] }, column: 'waiting_client' };
  const projection = ['projectId', 'type', 'status', 'column'];
  for await (const card of eachRecord(Card, waiting, { projection })) {
    if (isRequest(card)) counts.set(card.projectId, counts.get(card.projectId) + 1);
  }

  function summaryOf(project) {
    const owner = owners.find(({ _id }) => _id === ownerIdOf(project));
    return {
      studioName: owner.workspace.name || owner.name,
      awaitingCount: counts.get(project._id),
    };
  }
  return new Map(projects.map((project) => [project._id, summaryOf(project)]));
}
