import { atom } from 'nanostores';
import { messageOf } from '@/config/errors';
import { draftOf as keptDraft } from '@/hooks/drafts';
import { i18n } from '@/locales';
import { outbox } from '@/sync';
import { readBlankRow, readCell } from './cellValues';
import { blankCells, cellAcross, cellDown } from './rows';

const keyOf = ({ row, field }) => `${row.id}/${field}`;

/**
 * What is typed in the table and where the cursor is. A cell is `{row, field}`. Drafts,
 * `{text, seen?, error?}`, outlive a row that scrolls away, and the table itself; each cell
 * watches only its own, so a keystroke draws one cell. `seen` is the line when typing began.
 */
export function createEditor(projectId, actions) {
  const drafts = keptDraft(projectId, 'table', 'editBudget');
  const activeRowId = atom(null);
  const inputs = new Map();
  let rows = [];
  let awaitedKey, activeCell;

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
    if (cell.field !== 'spent')
      return !send([cell], read, (typed) => actions.editItem(seen, typed));
    if (text.trim()) return !send([cell], read, ({ amount }) => actions.pay(seen, amount));
    setDraft(cell, null);
    return true;
  }

  function sendLine(row) {
    const cells = blankCells(row);
    const texts = Object.fromEntries(cells.map((cell) => [cell.field, textOf(cell)]));
    const read = () => readBlankRow(texts, i18n.language);
    return send(cells, read, (line) => actions.addItem(row.section, line));
  }

  const addLine = (row) => focus(sendLine(row) ?? { row, field: 'name' });

  /** A row with a name and a price is saved once the cursor has gone elsewhere. */
  function saveIfLeft(row) {
    const isComplete = ['name', 'unitPrice'].every((field) => textOf({ row, field }).trim());
    if (isComplete && activeRowId.get() !== row.id) sendLine(row);
  }

  /** Drops the cell's draft; in an empty cell of a blank row, the whole row's. */
  function restore(cell) {
    const isWholeRow = cell.row.type === 'blank' && !textOf(cell);
    (isWholeRow ? blankCells(cell.row) : [cell]).forEach((each) => setDraft(each, null));
  }

  function goTo(rowId, field) {
    const row = rows.find(({ id, type }) => id === rowId && type !== 'section');
    if (row) focus({ row, field });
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
    restore,
    goTo,
    /** Takes back what is being typed, or else the last edit, and shows where that was. */
    async undo() {
      if (activeCell && (draftOf(activeCell) || isNewLine(activeCell))) return restore(activeCell);
      const { kind, targetId, body } = (await actions.undo()) ?? {};
      if (kind === 'editItem') goTo(targetId, Object.keys(body)[0]);
      if (kind === 'addExpense') goTo(targetId, 'spent');
    },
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
      if (!draftOf(cell)) actions.touch((item ?? cell.row.section).id);
      setDraft(cell, { text, seen });
    },
    arrive(cell) {
      activeCell = cell;
      activeRowId.set(cell.row.id);
    },
    leave(cell) {
      activeCell = undefined;
      save(cell);
      // The next cell has the cursor only after this one has lost it.
      if (cell.row.type === 'blank') setTimeout(() => saveIfLeft(cell.row));
      if (activeRowId.get() === cell.row.id) activeRowId.set(null);
    },
    enter: (cell) => (isNewLine(cell) ? addLine(cell.row) : down(cell, 1)),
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
