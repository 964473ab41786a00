import { againstTotal } from './agreed.js';
import { describeBudget, describeSection, exchangeFigures, sumFigures } from './figures.js';

/** A changed line comes without these while they are as they were. */
export const LARGE_LINE_FIELDS = ['expenses'];

/** `list` with each of `placed`, which are in order, at its `index`. */
function withPlaced(list, placed) {
  const result = [...list];
  for (const { index, ...entry } of placed) result.splice(index, 0, entry);
  return result;
}

/** The budget as a whole read would give it, from an earlier one and what `?since=` answered. */
export function mergeBudget(budget, changes) {
  const { items, removed, removedSections, agreed, revision, mark } = changes;
  const touched = new Set([...removed, ...items.map(({ id }) => id)]);
  const isTouched = ({ id }) => touched.has(id);
  const leaving = new Map(budget.sections.map((each) => [each.id, each.items.filter(isTouched)]));
  const before = new Map([...leaving.values()].flat().map((item) => [item.id, item]));

  function withLines(section) {
    const left = leaving.get(section.id) ?? [];
    const come = items
      .filter(({ sectionId }) => sectionId === section.id)
      .map(({ sectionId: _sectionId, ...item }) => ({ ...before.get(item.id), ...item }));
    if (left.length + come.length === 0) return section;
    const staying = section.items.filter((item) => !isTouched(item));
    const figures = exchangeFigures(section, sumFigures(left), sumFigures(come));
    return { ...section, ...figures, items: withPlaced(staying, come) };
  }

  const unchanged = new Map(budget.sections.map((section) => [section.id, section]));
  const placed = changes.sections.map((section) => ({
    ...(unchanged.get(section.id) ?? describeSection(section, [])),
    ...section,
  }));
  for (const id of [...removedSections, ...placed.map((each) => each.id)]) unchanged.delete(id);

  const described = describeBudget(withPlaced(unchanged.values(), placed).map(withLines));
  return { ...described, agreed: againstTotal(agreed, described.total), revision, mark };
}
