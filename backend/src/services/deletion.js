import { Refusal } from '@turnkey/domain/errors';
import { Erasure } from '../models/Erasure.js';
import { Project } from '../models/Project.js';
import { Receipt } from '../models/Receipt.js';
import { Schedule } from '../models/Schedule.js';
import { SmsCode } from '../models/SmsCode.js';
import { User } from '../models/User.js';
import { modelsWith } from './erasure.js';
import { viewerOf } from './members.js';
import { releaseFromProject } from './memberships.js';
import { disownSignIns } from './signIns.js';
import { phoneKeyOf } from './smsCodes.js';
import { forgetRepliesAbout } from './writes/receipts.js';

/** Without the project nothing in it can be reached, so the rest is left to the eraser. */
export async function deleteProject(write) {
  const { _id: projectId, members } = write.project;
  // This tells their devices, and turns away the writes that follow in the same transaction.
  await write.updateMembers([]);

  // The receipt of its creation belongs to no project.
  const userIds = members.map(({ userId }) => userId);
  await Receipt.deleteMany({ userId: { $in: userIds }, projectId: null, recordId: projectId });
  await Schedule.deleteOne({ _id: projectId });
  await Project.deleteOne({ _id: projectId });
  await Erasure.create({ _id: projectId });
  write.afterCommit(write.eraser.wake);
}

/** Erases who the user is. What they wrote for others stays, with no name to it. */
export async function deleteAccount(write) {
  const { user, signer } = write;
  const { _id: userId, phone } = user;
  const projects = await Project.find({ 'members.phone': phone }).lean();
  if (projects.some((project) => viewerOf(project, userId)?.role === 'owner')) {
    throw new Refusal('owns_projects');
  }

  for (const project of projects) {
    const others = project.members.filter((member) => member.phone !== phone);
    await write.updateMembers(others, project);
    await releaseFromProject(project._id, userId);
  }
  await write.storeReceipts();
  await disownSignIns(userId);
  for (const Model of modelsWith('userId')) await Model.deleteMany({ userId });
  await forgetRepliesAbout(user, projects);

  await SmsCode.deleteOne({ _id: phoneKeyOf(signer, phone) });
  await User.deleteOne({ _id: userId });
}
