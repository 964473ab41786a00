// Which records each transaction changed. A part's entries form a chain, linked by its marks. Where
// a link is missing, as after a large import or a change of rights, the part is read whole.
import { DAY_MS } from '@turnkey/domain/dates';
import { seesCard } from '@turnkey/domain/rights';
import { LRUCache } from 'lru-cache';
import { eachRecord } from '../../database/largeReads.js';
import { purgeIn } from '../../models/define.js';
import { JournalEntry } from '../../models/JournalEntry.js';
import { newMark, PART_OF } from '../../models/watched.js';
import { accessKeyOf, activeMembers } from '../members.js';

const MAX_RECORDS = 1000;
const MAX_ENTRIES = 5000;
const ENTRY_LIFE_MS = 30 * DAY_MS;
const JOURNALLED_PARTS = [...new Set(Object.values(PART_OF))];
// These are large, and have no bearing on who sees a record.
const WITHOUT_CONTENT = '-description -decisions.description -attachments -expenses -editedBy';

// By mark. An entry never changes, and nearly every reader asks for the latest alone.
const ownEntries = new LRUCache({
  maxSize: 10_000,
  sizeCalculation: ({ records }) => 1 + records.length,
});

/** Names one state of a part. A revision does not: a restored database counts the same ones again. */
export const markOf = (project, part) => project.marks?.[part] ?? String(+project.createdAt);

/** All about a project's people that decides what its lists show. */
const peopleOf = ({ members }) =>
  JSON.stringify(
    members
      .filter(({ userId }) => userId)
      .map((member) => [accessKeyOf(member), member.name, member.status]),
  );

const sees = (member, model, record) =>
  model === 'Card' ? seesCard(member, record) : !record.deleted;

/**
 * One transaction's journal. models/watched.js tells it of each write. `namedIds()` gives the ids
 * in the transaction's requests.
 */
export function beginJournal(namedIds) {
  const atHand = new Map();
  const changes = new Map();
  const starts = new Map();
  const keyOf = ({ modelName }, id) => `${modelName} ${id}`;

  function note(Model, { _id: id, projectId }, before, fields) {
    const { modelName: model } = Model;
    const earlier = changes.get(keyOf(Model, id));
    if (earlier) earlier.fields &&= fields && [...new Set([...earlier.fields, ...fields])];
    else
      changes.set(keyOf(Model, id), { projectId, part: PART_OF[model], model, id, before, fields });
  }

  function entryOf(project, part) {
    const start = starts.get(project._id);
    const own = [...changes.values()].filter(
      (change) => change.projectId === project._id && change.part === part,
    );
    if (own.length > MAX_RECORDS || peopleOf(project) !== start.people) return [];
    const members = activeMembers(project);
    return {
      _id: markOf(project, part),
      projectId: project._id,
      part,
      fromRevision: start.revisions[part],
      fromMark: markOf(start, part),
      records: own.map(({ model, id, before, fields = null }) => {
        const seers = members.filter((member) => before && sees(member, model, before));
        return { model, id, fields, seenBy: seers.map(({ userId }) => userId) };
      }),
      purgeAt: purgeIn(ENTRY_LIFE_MS),
    };
  }

  const isRaised = ({ _id, revisions }, part) => revisions[part] > starts.get(_id).revisions[part];

  return {
    /** Takes a project as it is before any write. */
    open(project) {
      const revisions = { ...project.revisions };
      starts.set(project._id, { ...project, revisions, people: peopleOf(project) });
    },

    /** A write's time goes on its trips to the database, so one trip brings all the named records. */
    async find(Model, id) {
      const key = keyOf(Model, id);
      // Past the limit, a record may have been written without a note.
      if (changes.has(key) || changes.size > MAX_RECORDS) return Model.findById(id).lean();
      if (!atHand.has(key)) {
        const ids = [id, ...namedIds()].filter((each) => !atHand.has(keyOf(Model, each)));
        const found = await Model.find({ _id: ids }).lean();
        for (const record of found) atHand.set(keyOf(Model, record._id), record);
      }
      return structuredClone(atHand.get(key));
    },

    added: (Model, records) => records.forEach((record) => note(Model, record)),

    async willChange(Model, filter, fields) {
      // Most writes are to a record that was just read, which saves asking for it again.
      const known = typeof filter._id === 'string' && atHand.get(keyOf(Model, filter._id));
      const records = known
        ? [known]
        : await Model.find(filter, WITHOUT_CONTENT, { limit: MAX_RECORDS + 1 }).lean();
      for (const record of records) note(Model, record, record, fields);
    },

    changes: () => changes.values(),
    isRaised,

    /** Gives a new mark to each part of the project that has changed, and stores its entry. */
    async close(project) {
      const parts = JOURNALLED_PARTS.filter((part) => isRaised(project, part));
      for (const part of parts) project.marks = { ...project.marks, [part]: newMark() };
      const entries = parts.flatMap((part) => entryOf(project, part));
      if (entries.length > 0) await JournalEntry.insertMany(entries, { lean: true });
      for (const entry of entries) ownEntries.set(entry._id, entry);
    },
  };
}

/**
 * The records of a part that changed after revision `since`, or null where that cannot be told.
 * Each is `{ model, id, wasSeen, wasHidden, fields }`: whether the viewer saw it at some time since,
 * whether at some time they did not, and the set of fields written, if that is known.
 */
export async function changedSince({ project, viewer }, part, { since, mark }) {
  const revision = project.revisions[part];
  if (since === revision) return !mark || mark === markOf(project, part) ? [] : null;

  const changed = new Map();
  const filter = { projectId: project._id, part, fromRevision: { $gte: since, $lt: revision } };
  const options = { sort: { fromRevision: 1 }, limit: MAX_ENTRIES };
  const latest = ownEntries.get(markOf(project, part));
  const entries =
    latest?.fromRevision === since ? [latest] : eachRecord(JournalEntry, filter, options);
  let reached = mark;
  for await (const entry of entries) {
    if (reached ? entry.fromMark !== reached : entry.fromRevision !== since) return null;
    reached = entry._id;
    for (const { model, id, seenBy, fields } of entry.records) {
      const change = changed.get(model + id) ?? { model, id, fields: new Set() };
      change[seenBy.includes(viewer.userId) ? 'wasSeen' : 'wasHidden'] = true;
      change.fields &&= fields && new Set([...change.fields, ...fields]);
      changed.set(model + id, change);
    }
    if (changed.size > MAX_RECORDS) return null;
  }
  return reached === markOf(project, part) ? [...changed.values()] : null;
}
