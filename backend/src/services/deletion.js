import { Refusal } from '@turnkey/domain/errors';
import mongoose from 'mongoose';
import { Project } from '../models/Project.js';
import { Receipt } from '../models/Receipt.js';
import { Schedule } from '../models/Schedule.js';
import { SmsCode } from '../models/SmsCode.js';
import { User } from '../models/User.js';
import { deleteFilesOf } from './files.js';
import { viewerOf } from './members.js';
import { releaseFromProject } from './memberships.js';
import { disownSignIns } from './signIns.js';
import { phoneKeyOf } from './smsCodes.js';
import { forgetRepliesAbout } from './writes/receipts.js';

/** Empties every model that has this field, so that a new model cannot be forgotten. */
async function deleteWhere(field, value) {
  for (const Model of Object.values(mongoose.models)) {
    if (Model.schema.path(field)) await Model.deleteMany({ [field]: value });
  }
}

export async function deleteProject(write) {
  const { _id: projectId, members } = write.project;
  // This tells their devices, and turns away the writes that follow in the same transaction.
  await write.updateMembers([]);
  await write.storeReceipts();

  await deleteWhere('projectId', projectId);
  // The receipt of its creation belongs to no project.
  const userIds = members.map(({ userId }) => userId);
  await Receipt.deleteMany({ userId: { $in: userIds }, recordId: projectId });
  await Schedule.deleteOne({ _id: projectId });
  await Project.deleteOne({ _id: projectId });
  // Too large for a transaction. Should the server stop first, the sweep of files finds them.
  write.afterCommit(() => deleteFilesOf(projectId));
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
  await deleteWhere('userId', userId);
  await forgetRepliesAbout(user, projects);

  await SmsCode.deleteOne({ _id: phoneKeyOf(signer, phone) });
  await User.deleteOne({ _id: userId });
}
