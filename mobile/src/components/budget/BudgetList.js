import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Button } from '@/kit/Button';
import { Panel } from '@/kit/Panel';
import { space } from '@/theme';
import { PanelList } from '../page/PanelList';
import { ItemRow, SectionRow } from './BudgetRows';
import { PlanFact } from './PlanFact';

const isSection = (row) => 'items' in row;

/** Sections and lines as one flat list. `whole` is the figures to show above it, if any, with `status`. */
export function BudgetList({
  sections,
  whole,
  status,
  collapsedIds,
  newSectionId,
  onToggleSection,
  openSheet,
  refetch,
}) {
  const { t } = useTranslation();
  const canEdit = useProject().can('editBudget');
  const list = useRef(null);
  // A new section is the last.
  useEffect(() => {
    if (newSectionId) list.current.scrollToEnd();
  }, [newSectionId]);
  const rows = sections.flatMap((section) =>
    collapsedIds.has(section.id) ? section : [section, ...section.items],
  );

  function renderRow({ item: row, index }) {
    const next = rows[index + 1];
    const shared = { isLast: !next || isSection(next), canEdit, openSheet };
    if (!isSection(row)) return <ItemRow item={row} {...shared} />;
    const isOpen = !collapsedIds.has(row.id);
    return <SectionRow section={row} isOpen={isOpen} onToggle={onToggleSection} {...shared} />;
  }

  return (
    <PanelList
      ref={list}
      testID="budget-list"
      data={rows}
      renderItem={renderRow}
      refetch={refetch}
      windowSize={7}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        whole && (
          <>
            <Panel testID="budget-summary">
              <PlanFact figures={whole} />
            </Panel>
            {status}
          </>
        )
      }
      ListFooterComponent={
        canEdit && whole ? (
          <Button
            icon="add"
            variant="secondary"
            title={t('budget.addSection')}
            onPress={() => openSheet({ kind: 'section' })}
            style={styles.add}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: space.xs },
  add: { marginTop: space.md },
});
