// The parts of a preview, each flattened for one virtualised list into `{ Row, props }`.
import { lineTotal, subtractMoney } from '@turnkey/domain/money';
import { ChangedLine, FileRow, GroupTitle, Problem } from './PreviewRows';
import { isRivalPrices } from './OtherReadings';

const worth = (line) => (line ? lineTotal(line.qty, line.unitPrice) : 0);

function changeRows({ changed, added, removed, kept }, duplicates, t) {
  const withEffect = ({ from, to }) => ({
    from,
    to,
    amount: subtractMoney(worth(to), worth(from)),
  });
  const groups = {
    changed: changed.map(withEffect),
    added: added.map((to) => ({ ...withEffect({ to }), duplicate: duplicates.get(to.row) })),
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

export function previewParts(
  { draft, problems, sections },
  { uses, choose, changes, settled, duplicates },
  t,
) {
  // One row of the file may hold two lines: a job, and its materials.
  const lines = new Map(
    settled.sections
      .flatMap(({ items }) => items)
      .map((line) => [`${line.row} ${line.name}`, line]),
  );
  const totals = new Map(settled.sections.map(({ row, total }) => [row, total]));
  const joining = new Set(sections.filter((each) => each.existingSectionId).map(({ row }) => row));
  const choices = draft.rows.map((row, index) => ({
    row,
    use: uses[index] ?? row.use,
    line: lines.get(`${row.row} ${row.line?.name ?? row.label}`),
    onChoose: (use) => choose(index, use),
  }));
  // That a new version repeats the old one is no news.
  const isShown = (problem) =>
    !isRivalPrices(problem) && !(changes && problem.code === 'estimate_already_in_budget');

  return {
    changes: changes ? changeRows(changes, duplicates, t) : [],
    problems: problems
      .filter(isShown)
      .map((problem) => ({ Row: Problem, props: { problem, ...choices[problem.index] } })),
    rows: draft.rows.map(({ row }, index) => ({
      Row: FileRow,
      props: {
        duplicate: duplicates.get(row),
        sectionTotal: totals.get(row),
        joins: !changes && joining.has(row),
        ...choices[index],
      },
    })),
  };
}
