export const countItems = ({ sections }) =>
  sections.reduce((count, { items }) => count + items.length, 0);

export const itemsOf = ({ sections }) => sections.flatMap(({ items }) => items);

export const findSection = ({ sections }, id) => sections.find((section) => section.id === id);

/** `{section, item}`, or undefined. */
export function findItem({ sections }, id) {
  for (const section of sections) {
    const item = section.items.find((each) => each.id === id);
    if (item) return { section, item };
  }
}

export const idBefore = (list, entry) => list[list.indexOf(entry) - 1]?.id ?? null;

/**
 * A section or a line with its place, `{record, sectionId?, afterId}`. Take it before a delete:
 * it is the last argument of `restoreSection` and `restoreItem`, and is plain JSON.
 */
export function keepForRestore(budget, id) {
  const record = findSection(budget, id);
  if (record) return { record, afterId: idBefore(budget.sections, record) };
  const { section, item } = findItem(budget, id) ?? {};
  return item && { record: item, sectionId: section.id, afterId: idBefore(section.items, item) };
}
