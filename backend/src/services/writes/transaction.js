import { PARTS, Project } from '../../models/Project.js';
import { Receipt } from '../../models/Receipt.js';
import { noteWritesIn } from '../../models/watched.js';
import { loadProject } from '../access.js';
import { activeMembers, viewerOf } from '../members.js';
import { beginJournal } from './journal.js';

/**
 * What the writes in one transaction share: each project is read once and its revisions are
 * stored once, however many writes there are.
 */
export function beginTransaction({ changes, logger }, namedIds) {
  const projects = new Map();
  // Who was in each project when it was read. Whoever leaves gets one last hint.
  const membersOf = new Map();
  const touched = new Set();
  const receipts = [];
  const followUps = [];
  const journal = beginJournal(namedIds);
  noteWritesIn(journal);

  function track(project) {
    if (!projects.has(project._id)) {
      projects.set(project._id, project);
      journal.open(project);
      membersOf.set(
        project._id,
        activeMembers(project).map(({ userId }) => userId),
      );
    }
    return projects.get(project._id);
  }

  async function findProject(id) {
    const project = projects.get(id) ?? (await loadProject(id));
    return project && track(project);
  }

  async function storeReceipts() {
    if (receipts.length > 0) await Receipt.insertMany(receipts.splice(0), { lean: true });
  }

  /** The means that a service has to write, for a call in `ownProject` or in none. */
  function toolsFor({ origin }, ownProject) {
    function touch(parts, loaded = ownProject) {
      const project = track(loaded);
      for (const part of parts) project.revisions[part] += 1;
      touched.add(project);
      followUps.push(() => changes.emit('changed', { project, parts, origin }));
    }

    /** Has these people's devices refetch, whatever their rights in the project now are. */
    function hint(userIds, parts, project = ownProject) {
      followUps.push(() => changes.emit('changed', { project, parts, origin, userIds }));
    }

    async function updateProject(fields, loaded = ownProject, parts = ['project']) {
      const updated = await Project.findByIdAndUpdate(loaded._id, fields, {
        returnDocument: 'after',
        projection: { revisions: 0 },
      }).lean();
      const project = track(loaded);
      const leavers = membersOf.get(project._id).filter((userId) => !viewerOf(updated, userId));
      if (leavers.length > 0) hint(leavers, ['project', 'notifications'], project);
      Object.assign(project, updated);
      touch(parts, loaded);
    }

    /** Sets fields of a phone's entry wherever it is as `match` says, however many projects that is. */
    async function updateMemberships(match, fields) {
      const filter = { members: { $elemMatch: match } };
      const found = await Project.find(filter).batchSize(1000).lean();
      const paths = Object.entries(fields).map(([name, value]) => [`members.$.${name}`, value]);
      await Project.updateMany(filter, Object.fromEntries(paths));
      for (const project of found.map(track)) {
        project.members = project.members.map((member) =>
          member.phone === match.phone ? { ...member, ...fields } : member,
        );
        touch(PARTS, project);
      }
    }

    return {
      touch,
      hint,
      updateProject,
      updateMemberships,
      // Who the members are decides what every part shows, and to whom.
      updateMembers: (members, project) => updateProject({ members }, project, PARTS),
      /** Stores those of earlier writes in this transaction now, so that a deletion finds them. */
      storeReceipts,
      /** For what cannot be rolled back, such as an SMS. It does not delay or fail the reply. */
      afterCommit: (followUp) => followUps.push(followUp),
    };
  }

  return {
    findProject,
    toolsFor,
    keepReceipt: (receipt) => receipts.push(receipt),

    async finish() {
      for (const { projectId, part } of journal.changes()) {
        const project = await findProject(projectId);
        if (project && !journal.isRaised(project, part)) toolsFor({}, project).touch([part]);
      }
      for (const project of touched) await journal.close(project);
      await Project.bulkWrite(
        [...touched].map(({ _id, revisions, marks }) => ({
          updateOne: { filter: { _id }, update: { revisions, marks } },
        })),
      );
      await storeReceipts();
    },

    committed() {
      for (const followUp of followUps) {
        Promise.resolve()
          .then(followUp)
          .catch((error) => logger.error({ err: error }, 'A step after a write failed'));
      }
    },
  };
}
