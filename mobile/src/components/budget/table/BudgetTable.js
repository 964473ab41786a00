import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { showFailure } from '@/kit/showFailure';
import { colors, radius, space } from '@/theme';
import { openImport } from '../../budgetFiles/openImport';
import { createEditor } from './createEditor';
import { blankRowId, tableRows } from './rows';
import { RowWindow } from './RowWindow';
import { BlankRow, HeadRow, ItemRow, PassingRow, SectionRow } from './TableRows';
import { useTableKeys } from './useTableKeys';

/** The budget for a wide screen, edited in place. It fills its parent and scrolls by itself. */
export function BudgetTable({
  sections,
  collapsedIds,
  newSectionId,
  actions,
  onToggleSection,
  openSheet,
}) {
  const { project, can } = useProject();
  const isEditable = can('editBudget');
  const table = useRef(null);
  const [editor] = useState(() => createEditor(project.id, actions));
  const rows = useMemo(
    () => tableRows(sections, collapsedIds, isEditable),
    [sections, collapsedIds, isEditable],
  );
  useLayoutEffect(() => editor.setRows(rows), [editor, rows]);
  // Not a layout effect: the sheet that named the section first gives the focus back to its button.
  useEffect(() => {
    if (newSectionId) editor.goTo(blankRowId(newSectionId), 'name');
  }, [editor, newSectionId]);
  useTableKeys(table, {
    onUndo: isEditable && (() => editor.undo().catch(showFailure)),
    onPasteRows: isEditable && ((cells) => openImport(project, { cells })),
  });

  function renderRow(row, isPassing) {
    if (row.type === 'item' && isPassing) return <PassingRow row={row} hasMenu={isEditable} />;
    if (row.type === 'blank') return <BlankRow row={row} editor={editor} />;
    if (row.type === 'item')
      return <ItemRow row={row} editor={isEditable ? editor : null} openSheet={openSheet} />;
    return (
      <SectionRow
        section={row.section}
        isCollapsed={collapsedIds.has(row.id)}
        onToggle={onToggleSection}
        openSheet={isEditable ? openSheet : null}
      />
    );
  }

  return (
    <View ref={table} style={styles.table}>
      <RowWindow
        rows={rows}
        activeRowId={editor.activeRowId}
        header={
          <View style={styles.head}>
            <HeadRow />
          </View>
        }
        renderRow={renderRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  head: { backgroundColor: colors.surface },
});
