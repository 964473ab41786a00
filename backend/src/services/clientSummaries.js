import { isRequest } from '@turnkey/domain/board/cards';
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
  const waiting = await Card.find(
    { projectId: { $in: projects.map(({ _id }) => _id) }, column: 'waiting_client' },
    'projectId type status column',
  ).lean();

  function summaryOf(project) {
    const owner = owners.find(({ _id }) => _id === ownerIdOf(project));
    const requests = waiting.filter((card) => card.projectId === project._id && isRequest(card));
    return { studioName: owner.workspace.name || owner.name, awaitingCount: requests.length };
  }
  return new Map(projects.map((project) => [project._id, summaryOf(project)]));
}
