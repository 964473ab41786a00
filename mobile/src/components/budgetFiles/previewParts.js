// The parts of a preview, each flattened for one virtualised list into `{ Row, props }`.
import { lineTotal, subtractMoney } from '@turnkey/domain/money';
import { ChangedLine, FileRow, GroupTitle, Problem } from './FileRow';
import { isRivalPrices } from './OtherReadings';

const worth = (line) => (line ? lineTotal(line.qty, line.unitPrice) : 0);

function changeRows({ changed, added, removed, kept }, t) {
  const withEffect = ({ from, to }) => ({
    from,
    to,
    amount: subtractMoney(worth(to), worth(from)),
  });
  const groups = {
    changed: changed.map(withEffect),
    added: added.map((to) => withEffect({ to })),
    removed: removed.map((from) => withEffect({ from })),
    kept: kept.map((from) => ({ from })),
  };
  return Object.entries(groups)
    .filter(([, lines]) => lines.length > 0)
    .flatMap(([group, lines]) => [
      {
        Row: GroupTitle,
        props: { title: t(`budgetFiles.changes.${group}`, { lines: lines.length }) },
      },
      ...lines.map((props) => ({ Row: ChangedLine, props })),
    ]);
}

export function previewParts({ draft, problems, sections }, { uses, choose, changes }, t) {
  const choiceAt = (index) => ({
    row: draft.rows[index],
    use: uses[index] ?? draft.rows[index]?.use,
    onChoose: (use) => choose(index, use),
  });
  // That a new version repeats the old one is no news.
  const marked = changes ? [] : sections.flatMap(({ items }) => items);
  const duplicates = new Map(marked.map(({ row, duplicate }) => [row, duplicate]));
  const isShown = (problem) =>
    !isRivalPrices(problem) && !(changes && problem.code === 'estimate_already_in_budget');

  return {
    changes: changes ? changeRows(changes, t) : [],
    problems: problems
      .filter(isShown)
      .map((problem) => ({ Row: Problem, props: { problem, ...choiceAt(problem.index) } })),
    rows: draft.rows.map(({ row }, index) => ({
      Row: FileRow,
      props: { duplicate: duplicates.get(row), ...choiceAt(index) },
    })),
  };
}
