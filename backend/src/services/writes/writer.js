import { notFound } from '@turnkey/domain/errors';
import { validate } from '@turnkey/domain/schemas/validate';
import { id, nothing } from '@turnkey/domain/schemas/fields';
import { LRUCache } from 'lru-cache';
import { clock } from '../../config/clock.js';
import { withDeadline } from '../../database/deadline.js';
import { isOutage } from '../../database/outage.js';
import { admit } from '../access.js';
import { createLanes } from './lanes.js';
import { firstResultOf, receiptOf } from './receipts.js';
import { beginTransaction } from './transaction.js';

// A record never changes its project. This only picks a queue: rights are checked on a fresh copy.
const projectIds = new LRUCache({ max: 10_000 });

async function laneOf(route, { params, userId }) {
  if (!route.target) return userId;
  const key = `${route.path} ${params.id}`;
  const projectId = projectIds.get(key) ?? (await route.target(params.id))?.projectId;
  if (!projectId) throw notFound();
  projectIds.set(key, projectId);
  return projectId;
}

/** The records that a write is likely to read: its target, and the one that it is to follow. */
const idsNamedBy = ({ params, rawBody }) =>
  [params.id, rawBody.afterId].filter((value) => id.safeParse(value).success);

async function perform(route, call, transaction) {
  const admitted = await admit(route, call, transaction.findProject);
  const write = {
    ...call,
    ...admitted,
    ...transaction.toolsFor(call, admitted.project),
    body: validate(route.body ?? nothing, call.rawBody, call.language),
    now: clock.now(),
  };
  if (write.project) write.touch([route.part]);

  const record = await route.handle(write);
  const result = { json: JSON.stringify(record), revision: write.project?.revisions[route.part] };
  if (call.idempotencyKey) transaction.keepReceipt(receiptOf(route, write, { ...result, record }));
  return result;
}

/** The one way in for writes: rights, input, the change and its receipt, in one transaction. */
export function createWriter(services) {
  const runInLane = createLanes((namedIds) => beginTransaction(services, namedIds));

  async function write(route, call, deadline) {
    try {
      const lane = await laneOf(route, call);
      const job = (transaction) => perform(route, call, transaction);
      return await runInLane(lane, job, deadline, idsNamedBy(call));
    } catch (error) {
      // A repeat always fails, at the latest on its receipt's id, so only a failure needs to look.
      const first = call.idempotencyKey && !isOutage(error) && (await firstResultOf(route, call));
      if (first) return first;
      throw error;
    }
  }

  return {
    write: (route, call) => withDeadline((deadline) => write(route, call, deadline)),

    /** For a change that no signed-in route stands for. `job` gets the same tools as a route. */
    transact: (lane, job) =>
      withDeadline((deadline) =>
        runInLane(lane, (transaction) => job(transaction.toolsFor({})), deadline),
      ),
  };
}
