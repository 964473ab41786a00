// Decides between edits of one record, and notes in `write.conflicts` who lost what. Each function
// gives the fields to store as `accepted`.
//
// A record's `editedBy[field]` is `{ revision, authors }`: the revision that brought the value, and
// the `userId` of each person who set it, with what else they would send to set it again.
import { lastWriteWins } from './lastWriteWins.js';

// Whoever has a record has seen what it was made with.
const FROM_THE_START = { revision: 0, authors: [] };

const holderOf = (record, field) => record.editedBy?.[field] ?? FROM_THE_START;

/** Notes that the caller's `value` gives way to the record's. */
export function giveWay(write, record, field, value) {
  const authorId = holderOf(record, field).authors[0]?.userId ?? null;
  write.conflicts.superseded.push({ field, lost: value, kept: record[field], authorId });
}

function noteReplaced({ userId, seenRevision = Infinity, conflicts }, record, field, value) {
  const { revision, authors } = holderOf(record, field);
  if (revision <= seenRevision || authors.some((author) => author.userId === userId)) return;
  for (const { userId: loserId, ...alongWith } of authors) {
    conflicts.replaced.push({ field, lost: record[field], kept: value, loserId, alongWith });
  }
}

/** `alongWith` is what came with the changes and is no field of the record, such as a reason. */
export function claimFields(write, record, changes, alongWith = {}) {
  const { accepted, superseded } = lastWriteWins(record, changes, write.editedAt);
  const editedBy = { ...record.editedBy };
  const given = Object.entries(alongWith).filter(([, value]) => value !== undefined);
  const own = { userId: write.userId, ...Object.fromEntries(given) };

  for (const [field, value] of Object.entries(changes)) {
    const holder = holderOf(record, field);
    if (value === record[field]) {
      const others = holder.authors.filter(({ userId }) => userId !== write.userId);
      editedBy[field] = { ...holder, authors: [...others, own] };
    } else if (superseded.includes(field)) {
      giveWay(write, record, field, value);
    } else {
      noteReplaced(write, record, field, value);
      editedBy[field] = { revision: write.revision, authors: [own] };
    }
  }
  return { ...accepted, editedBy };
}

/** For a write that is no queued edit: its changes stand, and all that was made before now loses. */
export function overrule({ project, userId, now }, part, record, changes) {
  const holder = { revision: project.revisions[part], authors: [{ userId }] };
  const each = (value) => Object.fromEntries(Object.keys(changes).map((field) => [field, value]));
  return {
    ...changes,
    editedAt: { ...record.editedAt, ...each(now) },
    editedBy: { ...record.editedBy, ...each(holder) },
  };
}

// A stored position means nothing to a person, so a place is compared as it was asked for.
const placeOf = (afterId = 'last') => afterId ?? 'first';

/** A change of place within a list competes only with other such changes. */
export function claimPlace(write, record, afterId) {
  const placed = { ...record, position: holderOf(record, 'position').place };
  const claim = { position: placeOf(afterId) };
  const { position: place, ...accepted } = claimFields(write, placed, claim, { afterId });
  if (place) accepted.editedBy.position.place = place;
  return { takesPlace: Boolean(place), accepted };
}

/**
 * A move between the lists that `field` names; `from` is where its author saw the record. A reorder
 * makes no claim on `field`, so it never undoes a move, whichever was made or came first.
 */
export function claimMove(write, record, { field, from = record[field], to, afterId }) {
  const isElsewhere = record[field] !== to;
  if (from === to) {
    if (!isElsewhere) return claimPlace(write, record, afterId);
    giveWay(write, record, field, to);
    return { takesPlace: false, accepted: {} };
  }

  const missedLastMove = from && from !== record[field];
  const mover = missedLastMove ? { ...write, seenRevision: 0 } : write;
  const accepted = claimFields(mover, record, { [field]: to }, { afterId });
  if (!(field in accepted)) return { takesPlace: false, accepted };
  if (!isElsewhere) return claimPlace(write, accepted, afterId);

  // Reorders in the list that it leaves have no say in the new one.
  const authors = [{ userId: write.userId }];
  accepted.editedAt.position = write.editedAt;
  accepted.editedBy.position = { ...FROM_THE_START, authors, place: placeOf(afterId) };
  return { takesPlace: true, accepted };
}
