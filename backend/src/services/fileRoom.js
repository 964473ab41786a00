import { Refusal } from '@turnkey/domain/errors';
import { isDiskNearlyFull } from '../database/disk.js';
import { Document } from '../models/Document.js';
import { Project } from '../models/Project.js';

const CHECK_EVERY_BYTES = 512 * 1024;

/** Refuses `bytes` more once the projects of this one's owner would hold more than the quota. */
export async function requireQuota({ project, settings }, bytes) {
  const { userId } = project.members.find(({ role }) => role === 'owner');
  const owned = await Project.distinct('_id', {
    members: { $elemMatch: { userId, role: 'owner' } },
  });
  const [{ used } = { used: 0 }] = await Document.aggregate([
    { $match: { projectId: { $in: owned } } },
    { $group: { _id: null, used: { $sum: '$sizeBytes' } } },
  ]);
  if (used + bytes <= settings.fileQuotaBytes) return;
  const params = { megabytes: settings.fileQuotaBytes / 1024 / 1024 };
  throw new Refusal('quota_reached', { field: 'file', params });
}

export async function requireDiskRoom({ settings }, bytes) {
  if (await isDiskNearlyFull(settings, bytes))
    throw new Refusal('disk_nearly_full', { status: 507 });
}

/** The stream's pieces, until the disk is nearly full: other uploads fill it at the same time. */
export async function* whileRoomLasts(call, stream) {
  let unchecked = 0;
  for await (const piece of stream) {
    unchecked += piece.length;
    if (unchecked >= CHECK_EVERY_BYTES) {
      await requireDiskRoom(call, unchecked);
      unchecked = 0;
    }
    yield piece;
  }
}
