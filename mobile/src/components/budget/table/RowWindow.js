import { memo, startTransition, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/theme';
import { useStore } from '@/utils/useStore';
import { ROW_HEIGHT } from './layout';

const SPARE_ROWS = 12;
// The window moves by several rows at a time, which cost little more than one.
const STEP = 4;
const AT_REST_MS = 80;
// Room under the row with the cursor, for the message of a wrong cell.
const ROOM_BELOW = ROW_HEIGHT * 2;

/** A row that comes in during a scroll is drawn as `isPassing` until the scroll rests. */
const Slot = memo(function Slot({ row, index, count, isPassing, renderRow }) {
  return (
    // A row lies over those below it, so that they don't cover a cell's message.
    <View style={[styles.slot, { top: index * ROW_HEIGHT, zIndex: count - index }]}>
      {renderRow(row, isPassing)}
    </View>
  );
});

/**
 * Draws the rows in sight under a fixed `header`, and always the row with the cursor, which it
 * follows. FlatList would unmount that row, and drop keystrokes, when a new line pushes it out of
 * the drawn range.
 */
export function RowWindow({ rows, activeRowId, header, renderRow }) {
  const scroller = useRef(null);
  const view = useRef({ top: 0, height: 0, index: 0 });
  const [topIndex, setTopIndex] = useState(0);
  const [restIndex, setRestIndex] = useState(0);
  const resting = useRef(null);
  const inSight = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const activeId = useStore(activeRowId);
  const activeIndex = activeId ? rows.findIndex(({ id }) => id === activeId) : -1;

  useLayoutEffect(() => {
    if (activeIndex < 0) return;
    const { top, height } = view.current;
    const rowTop = activeIndex * ROW_HEIGHT;
    const y = Math.min(rowTop, Math.max(top, rowTop + ROW_HEIGHT * 2 + ROOM_BELOW - height));
    if (y !== top) scroller.current.scrollTo({ y, animated: false });
  }, [activeIndex]);

  function follow({ nativeEvent: { contentOffset } }) {
    view.current.top = contentOffset.y;
    const index = Math.round(view.current.top / ROW_HEIGHT / STEP) * STEP;
    // A transition is drawn in slices between frames. Asked for twice, it would start again.
    if (index !== view.current.index) startTransition(() => setTopIndex(index));
    view.current.index = index;
    clearTimeout(resting.current);
    resting.current = setTimeout(() => startTransition(() => setRestIndex(index)), AT_REST_MS);
  }

  const count = inSight + SPARE_ROWS * 2;
  const firstAt = (index) => Math.max(0, Math.min(index, rows.length - inSight) - SPARE_ROWS);
  const [first, firstAtRest] = [firstAt(topIndex), firstAt(restIndex)];
  const drawn = rows.slice(first, first + count).map((_, at) => first + at);
  if (activeIndex >= 0 && activeIndex < first) drawn.unshift(activeIndex);
  if (activeIndex > drawn.at(-1)) drawn.push(activeIndex);

  return (
    <ScrollView
      ref={scroller}
      testID="budget-table"
      style={styles.scroller}
      stickyHeaderIndices={[0]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
      }}
      onScroll={follow}
    >
      {header}
      <View style={{ height: rows.length * ROW_HEIGHT + ROOM_BELOW }}>
        {drawn.map((index) => (
          <Slot key={rows[index].id} row={rows[index]} index={index} count={rows.length} isPassing={index !== activeIndex && (index < firstAtRest || index >= firstAtRest + count)} renderRow={renderRow} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A browser moves an opaque scroller without painting it again.
  scroller: { backgroundColor: colors.surface },
 slot: { position: 'absolute', left: 0, right: 0 } });
