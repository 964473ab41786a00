// Gives each heading its `path`: the budget has one level, so «Кухня» over «Стены» is one name.
import { fold } from './cells.js';
import { numberingOf } from './lumps.js';

const depthOf = (heading) => numberingOf(heading)?.split('.').length ?? 0;

/** Headings of one level look alike. */
const lookOf = (heading) =>
  [
    heading.column,
    depthOf(heading),
    depthOf(heading) === 0 && heading.label.length > 3 && !/\p{Ll}/u.test(heading.label),
    /^(раздел|section) /i.test(heading.label),
  ].join();

export function nestHeadings(entries) {
  const flow = entries.filter((entry) => entry.type === 'item' || entry.type === 'heading');
  const isOpen = (entry) => entry?.type === 'heading' && !entry.path;
  const headings = flow.flatMap((entry, at) =>
    isOpen(entry) ? [{ entry, look: lookOf(entry), leads: isOpen(flow[at + 1]) }] : [],
  );
  // Two alike headings in a row are an empty section and the next one, unless the names of
  // sections repeat: then only the outer heading tells them apart.
  const inner = headings.filter(({ leads }) => !leads).map(({ entry }) => fold(entry.label));
  const namesRepeat = new Set(inner).size < inner.length;
  const innerLooks = new Set();
  headings.forEach((heading, at) => {
    if (!heading.leads) return;
    const next = headings[at + 1];
    if (namesRepeat && heading.look === next.look) heading.look += ',outer';
    if (heading.look !== next.look) innerLooks.add(next.look);
  });

  let stack = [];
  for (const heading of headings) {
    const sibling = stack.findIndex(({ look }) => look === heading.look);
    const isDeeper = depthOf(heading.entry) > Math.max(1, depthOf(stack.at(-1)?.entry ?? {}));
    if (sibling >= 0) stack = stack.slice(0, sibling);
    else if (!isDeeper && !(innerLooks.has(heading.look) && stack.at(-1)?.leads)) stack.pop();
    stack = [...stack.slice(0, 3), heading];
    heading.entry.parents = stack.slice(0, -1).map(({ entry }) => entry);
    heading.entry.path = stack.map(({ entry }) => entry.label.replace(/ ?:$/, '') || entry.label);
  }
  return entries;
}
