import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Button } from '@/kit/Button';
import { Panel } from '@/kit/Panel';
import { space } from '@/theme';
import { PanelList } from '../page/PanelList';
import { useRowWindow } from '../page/useRowWindow';
import { ItemRow, SectionRow } from './BudgetRows';
import { PlanFact } from './PlanFact';

const SUMMARY = { id: 'summary' };
const NO_DATA = [];
const SPARE_SCREENS = 2;

const isSection = (row) => 'items' in row;

/** What `useRowWindow` asks of a scroller, here the only one, named `list`. */
function createView() {
  const scroll = { list: 0 };
  let scroller;
  const noteScroll = (name, offset) => void (scroll[name] = offset);
  return {
    scroll,
    heights: new Map(),
    noteScroll,
    setScroller: (given) => void (scroller = given),
    jump(name, offset) {
      noteScroll(name, offset);
      scroller?.scrollToOffset({ offset, animated: false });
    },
  };
}

const Row = memo(function Row({ row, onMeasure, children, ...props }) {
  return (
    <View onLayout={({ nativeEvent }) => onMeasure(row, nativeEvent.layout.height)}>
      {children ||
        (isSection(row) ? (
          <SectionRow section={row} {...props} />
        ) : (
          <ItemRow item={row} {...props} />
        ))}
    </View>
  );
});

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
  const rows = useMemo(
    () =>
      (whole ? [SUMMARY] : []).concat(
        sections.flatMap((section) =>
          collapsedIds.has(section.id) ? section : [section, ...section.items],
        ),
      ),
    [whole, sections, collapsedIds],
  );
  const [view] = useState(createView);
  const { height } = useWindowDimensions();
  const spare = useDeferredValue(height * SPARE_SCREENS, 0);
  const { watcher, first, end, above, below } = useRowWindow(view, 'list', {
    rows,
    height,
    spare,
    // At most: the window's height includes the header and bars, and a button follows the rows.
    foot: height,
  });
  useEffect(() => {
    if (newSectionId) watcher.scrollToRow(newSectionId);
  }, [watcher, newSectionId]);

  const summary = whole && (
    <>
      <Panel testID="budget-summary">
        <PlanFact figures={whole} />
      </Panel>
      {status}
    </>
  );
  const drawn = rows.slice(first, end).map((row, at) => (
    <Row
      key={row.id}
      row={row}
      isLast={isSection(rows[first + at + 1] ?? sections[0])}
      isOpen={!collapsedIds.has(row.id)}
      canEdit={canEdit}
      onToggle={onToggleSection}
      openSheet={openSheet}
      onMeasure={watcher.onMeasure}
    >
      {row === SUMMARY && summary}
    </Row>
  ));

  return (
    <PanelList
      ref={(scroller) => view.setScroller(scroller)}
      testID="budget-list"
      // The list's own window draws its rows in batches that cost a scroll its frames.
      data={NO_DATA}
      ListHeaderComponent={
        <>
          <View style={{ height: above }} />
          {drawn}
          <View style={{ height: below }} />
        </>
      }
      onScroll={({ nativeEvent }) => watcher.onScroll(nativeEvent.contentOffset.y)}
      refetch={refetch}
      // On the web `keyboardDismissMode` takes the focus at any scroll, even one's late last event.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.list}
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
