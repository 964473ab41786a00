// How an estimate that is being imported meets the budget that is already there.
import { foldName } from '../search.js';

/** A function from an imported section's name to the existing section that it joins, if any. */
export function sectionsToJoin(existing) {
  const byName = new Map([...existing].reverse().map((each) => [foldName(each.name), each]));
  return (name) => byName.get(foldName(name));
}

// From the surest match to the least sure.
const LIKENESSES = {
  same: ({ section, name, figures }) => `${section}\n${name}\n${figures}`,
  changed: ({ section, name }) => `${section}\n${name}`,
  elsewhere: ({ name, figures }) => `${name}\n${figures}`,
};

const linesOf = (sections) =>
  sections.flatMap(({ name, items }) => {
    const section = foldName(name);
    return items.map((item) => ({
      item,
      section,
      name: foldName(item.name),
      figures: `${item.qty} ${item.unitPrice}`,
    }));
  });

/** Pairs lines off, so that one line in the budget answers for one line of the estimate. */
function findDuplicates(sections, budget) {
  const duplicates = new Map();
  const incoming = linesOf(sections);
  let unpaired = linesOf(budget.sections);
  for (const [likeness, keyOf] of Object.entries(LIKENESSES)) {
    const byKey = new Map();
    for (const line of unpaired) {
      const key = keyOf(line);
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key).push(line);
    }
    for (const line of incoming) {
      if (duplicates.has(line.item)) continue;
      if (byKey.get(keyOf(line))?.pop()) duplicates.set(line.item, likeness);
    }
    unpaired = [...byKey.values()].flat();
  }
  return duplicates;
}

/**
 * A preview's sections with `existingSectionId` on each, and `duplicate` on each line: 'same' when
 * that section has the line, 'changed' when it has the name with other figures, 'elsewhere' when
 * another section has the line, or null.
 */
export function markOverlap(sections, budget) {
  const duplicates = findDuplicates(sections, budget);
  const sectionToJoin = sectionsToJoin(budget.sections);
  return sections.map((section) => ({
    ...section,
    existingSectionId: sectionToJoin(section.name)?.id ?? null,
    items: section.items.map((item) => ({ ...item, duplicate: duplicates.get(item) ?? null })),
  }));
}
