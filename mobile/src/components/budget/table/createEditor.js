import { atom } from 'nanostores';
import { messageOf } from '@/config/errors';
import { budgetActions } from '@/hooks/useBudget';
import { i18n } from '@/locales';
import { outbox } from '@/sync';
import { askBeforeUnload } from '@/utils/askBeforeUnload';
import { readBlankRow, readCell } from './cellValues';
import { blankCells, cellAcross, cellDown } from './rows';

const keyOf = ({ row, field }) => `${row.id}/${field}`;

// A search or another tab remounts the table, and must not cost anyone a half-typed line.
const draftsByUser = new Map();

const holdsText = (drafts) => Object.values(drafts.get()).some(({ text }) => text.trim());
askBeforeUnload(() => [...draftsByUser.values()].some(holdsText));

function draftsOf(userId) {
  if (!draftsByUser.has(userId)) draftsByUser.set(userId, atom({}));
  return draftsByUser.get(userId);
}

/**
 * What is typed in the table and where the cursor is. A cell is `{row, field}`. Drafts,
 * `{text, seen?, error?}`, are held here so that they outlive a row that scrolls away; each cell
 * watches only its own, so a keystroke draws one cell. `seen` is the line when typing began.
 */
export function createEditor(projectId, userId) {
  const drafts = draftsOf(userId);
  const actions = budgetActions(projectId);
  const activeRowId = atom(null);
  const inputs = new Map();
  let rows = [];
  let awaitedKey;

  const draftOf = (cell) => drafts.get()[keyOf(cell)];
  const textOf = (cell) => draftOf(cell)?.text ?? '';
  const isBegun = (row) => blankCells(row).some((cell) => textOf(cell).trim());

  function setDraft(cell, draft) {
    const { [keyOf(cell)]: _replaced, ...others } = drafts.get();
    drafts.set(draft ? { ...others, [keyOf(cell)]: draft } : others);
  }

  function focus(cell) {
    const input = inputs.get(keyOf(cell));
    if (input) return input.focus();
    awaitedKey = keyOf(cell);
    activeRowId.set(cell.row.id);
  }

  function showError(cells, error) {
    const cell = cells.find(({ field }) => field === error.field) ?? cells[0];
    setDraft(cell, { ...draftOf(cell), text: textOf(cell), error: messageOf(error) });
    return cell;
  }

  /**
   * Sends the edit that `cells` make, or returns the cell at fault. Drafts are taken before the
   * wait, so the next keystroke starts afresh and the blur that follows Enter sends nothing twice.
   */
  function send(cells, read, submit) {
    let typed;
    try {
      typed = read();
    } catch (error) {
      return showError(cells, error);
    }
    const taken = cells.map(draftOf);
    cells.forEach((cell) => setDraft(cell, null));
    submit(typed).catch((error) => {
      cells.forEach((cell, index) => setDraft(cell, draftOf(cell) ?? taken[index]));
      showError(cells, error);
    });
  }

  /** Whether the cell is now free of unsaved text. A blank row is saved whole, by `addLine`. */
  function save(cell) {
    if (cell.row.type === 'blank' || !draftOf(cell)) return true;
    const { text, seen } = draftOf(cell);
    const read = () => readCell(cell, text, i18n.language);
    return !send([cell], read, (typed) => actions.editItem(seen, typed));
  }

  function addLine(row) {
    const cells = blankCells(row);
    const texts = Object.fromEntries(cells.map((cell) => [cell.field, textOf(cell)]));
    const read = () => readBlankRow(texts, i18n.language);
    focus(send(cells, read, (line) => actions.addItem(row.section, line)) ?? cells[0]);
  }

  function down(cell, step) {
    const next = save(cell) && cellDown(rows, cell, step);
    if (next) focus(next);
  }

  const isNewLine = ({ row }) => row.type === 'blank' && isBegun(row);

  return {
    activeRowId,
    subscribe: drafts.listen,
    draftOf,
    isBegun,
    addLine,
    down,
    setRows(next) {
      rows = next;
    },
    /** Registers a cell's input, and returns what undoes that. */
    attach(cell, input) {
      const key = keyOf(cell);
      inputs.set(key, input);
      if (key === awaitedKey) {
        awaitedKey = undefined;
        input.focus();
      }
      return () => inputs.delete(key);
    },
    type(cell, text) {
      const { item } = cell.row;
      const seen = draftOf(cell)?.seen ?? (item && outbox.see('budget', projectId, item));
      setDraft(cell, { text, seen });
    },
    arrive: (cell) => activeRowId.set(cell.row.id),
    leave(cell) {
      save(cell);
      if (activeRowId.get() === cell.row.id) activeRowId.set(null);
    },
    enter: (cell) => (isNewLine(cell) ? addLine(cell.row) : down(cell, 1)),
    /** Drops the cell's draft; in an empty cell of a blank row, the whole row's. */
    restore(cell) {
      const isWholeRow = cell.row.type === 'blank' && !textOf(cell);
      (isWholeRow ? blankCells(cell.row) : [cell]).forEach((each) => setDraft(each, null));
    },
    /** Whether the step was handled: past a row's cells the browser moves on, to the buttons. */
    across(cell, step) {
      if (!save(cell)) return true;
      const next = cellAcross(cell, step);
      if (step > 0 && !next && isNewLine(cell)) addLine(cell.row);
      else if (next) focus(next);
      else return false;
      return true;
    },
  };
}
