// How a budget differs from the one that was agreed.
import { lineTotal, subtractMoney } from '../money.js';
import { ZERO } from './figures.js';
import { lineChanges } from './rules.js';

/** An agreement, if there is one, with how far today's `total` is from it. */
export const againstTotal = (agreed, total) =>
  agreed ? { ...agreed, difference: subtractMoney(total, agreed.total) } : null;

const figuresOf = ({ name, qty, unit, unitPrice }) => ({
  name,
  qty,
  unit,
  unitPrice,
  total: lineTotal(qty, unitPrice),
});

function changeOf(kind, before, after) {
  const { id, name, sectionName } = after ?? before;
  const [from, to] = [before, after].map((line) => (line ? figuresOf(line) : null));
  const effect = subtractMoney(to?.total ?? ZERO, from?.total ?? ZERO);
  return { id, kind, name, sectionName, from, to, effect };
}

const sizeOf = ({ effect }) => Math.abs(effect);

/** The lines added, removed or changed, largest effect first. The effects add up to the difference. */
export function changesBetween(agreedLines, lines) {
  const left = new Map(agreedLines.map((line) => [line.id, line]));
  const changes = [];
  for (const line of lines) {
    const before = left.get(line.id);
    left.delete(line.id);
    if (!before) changes.push(changeOf('added', null, line));
    else if (lineChanges(before, line).length > 0) changes.push(changeOf('changed', before, line));
  }
  for (const line of left.values()) changes.push(changeOf('removed', line, null));
  return changes.sort((a, b) => sizeOf(b) - sizeOf(a));
}
