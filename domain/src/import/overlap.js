// How an estimate that is being imported meets the budget that is already there.
import { foldName } from '../search.js';
import { lineTotal, subtractMoney, sumMoney } from '../money.js';
import { bestOf, count, groupBy } from './lists.js';

/** What a new version changes in a line that it matches. */
export const VERSION_FIELDS = ['qty', 'unit', 'unitPrice'];

/** A function from an imported section's name to the existing section that it joins, if any. */
export function sectionsToJoin(existing) {
  const byName = new Map([...existing].reverse().map((each) => [foldName(each.name), each]));
  return (name) => byName.get(foldName(name));
}

/** The lines of sections as one list, each with the name of its `section`. */
export const linesOf = (sections) =>
  sections.flatMap(({ name, items }) => items.map((item) => ({ ...item, section: name })));

const LIKENESSES = {
  same: ({ section, name, figures }) => `${section}\n${name}\n${figures}`,
  changed: ({ section, name }) => `${section}\n${name}`,
  asImported: ({ line: { formerSection, formerName }, section, name }) =>
    `${formerSection ? foldName(formerSection) : section}\n${formerName ? foldName(formerName) : name}`,
  elsewhere: ({ name, figures }) => `${name}\n${figures}`,
  onlyOfName: ({ name }) => name,
};

function* withKeys(lines) {
  const sections = new Map();
  const keyed = [];
  for (const [index, line] of lines.entries()) {
    if (!sections.has(line.section)) sections.set(line.section, foldName(line.section));
    const section = sections.get(line.section);
    const figures = `${line.qty} ${line.unitPrice}`;
    keyed.push({ line, index, section, name: foldName(line.name), figures });
    yield;
  }
  return keyed;
}

/** The result of a generator. Those here yield wherever the server may attend to someone else. */
function atOnce(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** For each incoming line, `{likeness, line}` if an existing one answers for it, and for no other. */
function* pairOff(incoming, existing, likenesses) {
  const pairs = [];
  let seekers = yield* withKeys(incoming);
  let free = yield* withKeys(existing);
  for (const likeness of likenesses) {
    yield;
    const offered = groupBy(free, LIKENESSES[likeness]);
    yield;
    for (const [key, alike] of groupBy(seekers, LIKENESSES[likeness])) {
      yield;
      const matches = offered.get(key) ?? [];
      if (likeness === 'onlyOfName' && (alike.length > 1 || matches.length > 1)) continue;
      for (const [at, match] of matches.slice(0, alike.length).entries()) {
        pairs[alike[at].index] = { likeness, line: match.line };
        match.isTaken = true;
      }
    }
    seekers = seekers.filter(({ index }) => !pairs[index]);
    free = free.filter(({ isTaken }) => !isTaken);
  }
  return pairs;
}

/**
 * A preview's sections with `existingSectionId` on each, and `duplicate` on each line: 'same' when
 * that section has the line, 'changed' when it has the name with other figures, 'elsewhere' when
 * another section has the line, or null.
 */
export function markOverlap(sections, budget) {
  const pairs = atOnce(
    pairOff(linesOf(sections), linesOf(budget.sections), ['same', 'changed', 'elsewhere']),
  );
  const sectionToJoin = sectionsToJoin(budget.sections);
  let index = 0;
  return sections.map((section) => ({
    ...section,
    existingSectionId: sectionToJoin(section.name)?.id ?? null,
    items: section.items.map((item) => ({ ...item, duplicate: pairs[index++]?.likeness ?? null })),
  }));
}

const worth = (lines) => sumMoney(lines.map(({ qty, unitPrice }) => lineTotal(qty, unitPrice)));

/**
 * What a new version does to the `earlier` lines of an import: `changed` as `{from, to}`, `added`,
 * `removed`, and those `kept` though missing, because they have expenses. A line that was renamed or
 * moved by hand answers to its `formerName` and `formerSection` too, which the contractor still uses.
 */
export function* comparingVersions(earlier, incoming) {
  const pairs = yield* pairOff(incoming, earlier, ['same', 'changed', 'asImported', 'onlyOfName']);
  const matched = new Set(pairs.map(({ line }) => line));
  const missing = earlier.filter((line) => !matched.has(line));
  const changed = pairs
    .map(({ line }, index) => ({ from: line, to: incoming[index] }))
    .filter(({ from, to }) => VERSION_FIELDS.some((field) => from[field] !== to[field]));
  const added = incoming.filter((_, index) => !pairs[index]);
  const removed = missing.filter(({ hasExpenses }) => !hasExpenses);
  const kept = missing.filter(({ hasExpenses }) => hasExpenses);
  return { changed, added, removed, kept };
}

export const compareVersions = (earlier, sections) =>
  atOnce(comparingVersions(earlier, linesOf(sections)));

/**
 * The `sections` to send as a new version, and their `changes`. A line that the budget has from
 * another source, just as it is, is not added again. `marked` are the lines that `markOverlap` gave.
 */
export function asNewVersion(earlier, all, marked) {
  const keyOf = ({ row, name }) => `${row} ${name}`;
  const known = new Set(marked.filter(({ duplicate }) => duplicate === 'same').map(keyOf));
  const changes = compareVersions(earlier, all);
  const repeats = new Set(changes.added.map(keyOf).filter((key) => known.has(key)));
  if (repeats.size === 0) return { sections: all, changes };
  const sections = all.map((section) => ({
    ...section,
    items: section.items.filter((item) => !repeats.has(keyOf(item))),
  }));
  return { sections, changes: compareVersions(earlier, sections) };
}

/** Whether any section has `earlier` lines. Another room's estimate has the same works, in its own. */
export function sharesSection(earlier, sections) {
  const names = new Set(sections.map(({ name }) => foldName(name)));
  return earlier.some(({ section, formerSection }) =>
    [section, formerSection].some((name) => name && names.has(foldName(name))),
  );
}

export const effectOfVersion = ({ changed, added, removed }) =>
  subtractMoney(
    worth([...added, ...changed.map(({ to }) => to)]),
    worth([...removed, ...changed.map(({ from }) => from)]),
  );

/**
 * The one of `imports`, each with its `lines`, that an estimate looks like a new version of. A few
 * pasted rows are no version of a long estimate: updating would delete the rest.
 */
export function likeliestEarlier(imports, sections) {
  const names = new Set(sections.flatMap(({ items }) => items.map(({ name }) => foldName(name))));
  const isNamed = ({ name, formerName }) =>
    [name, formerName].some((each) => each && names.has(foldName(each)));
  const alike = imports
    .map((each) => ({ each, shared: count(each.lines, isNamed) }))
    .filter(
      ({ each, shared }) => shared > 0 && shared >= Math.max(each.lines.length / 2, names.size / 4),
    );
  return bestOf(alike, ({ shared }) => shared)?.each;
}
