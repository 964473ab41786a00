import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { colors, radius, space } from '@/theme';
import { createEditor } from './createEditor';
import { tableRows } from './rows';
import { RowWindow } from './RowWindow';
import { BlankRow, HeadRow, ItemRow, SectionRow } from './TableRows';

/** The budget for a wide screen, edited in place. It fills its parent and scrolls by itself. */
export function BudgetTable({
  sections,
  collapsedIds,
  onToggleSection,
  onSectionMenu,
  onItemMenu,
  onOpenExpenses,
}) {
  const { project, viewer, can } = useProject();
  const isEditable = can('editBudget');
  const [editor] = useState(() => createEditor(project.id, viewer.userId));
  const rows = useMemo(
    () => tableRows(sections, collapsedIds, isEditable),
    [sections, collapsedIds, isEditable],
  );
  useLayoutEffect(() => editor.setRows(rows), [editor, rows]);

  function renderRow(row) {
    if (row.type === 'blank') return <BlankRow row={row} editor={editor} />;
    if (row.type === 'item') {
      return (
        <ItemRow
          row={row}
          editor={isEditable ? editor : null}
          onMenu={isEditable ? onItemMenu : null}
          onOpenExpenses={onOpenExpenses}
        />
      );
    }
    return (
      <SectionRow
        section={row.section}
        isCollapsed={collapsedIds.has(row.id)}
        onToggle={onToggleSection}
        onMenu={isEditable ? onSectionMenu : null}
      />
    );
  }

  return (
    <View style={styles.table}>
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
