import { memo, startTransition, useLayoutEffect, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/theme';
import { useStore } from '@/utils/useStore';
import { ROW_HEIGHT } from './layout';

// Any change of rows costs a frame, so the window moves seldom, by about a screen.
const STEP = 20;
const SPARE_ROWS = 30;
const AT_REST_MS = 120;
// Room under the row with the cursor, for the message of a wrong cell.
const ROOM_BELOW = ROW_HEIGHT * 2;

/** A row `isPassing` until the scroll comes to rest with it in sight. */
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
  const view = useRef({ top: 0, height: 0, stepped: 0 });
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
    const index = Math.floor(view.current.top / ROW_HEIGHT);
    const stepped = Math.round(index / STEP) * STEP;
    // A transition is drawn in slices between frames. Asked for twice, it would start again.
    if (stepped !== view.current.stepped) startTransition(() => setTopIndex(stepped));
    view.current.stepped = stepped;
    clearTimeout(resting.current);
    resting.current = setTimeout(() => startTransition(() => setRestIndex(index)), AT_REST_MS);
  }

  const lastTop = rows.length - inSight;
  const restTop = Math.max(0, Math.min(restIndex, lastTop));
  const isPassing = (index) =>
    index !== activeIndex && (index < restTop - 1 || index > restTop + inSight);
  const first = Math.max(0, Math.min(topIndex, lastTop) - SPARE_ROWS);
  const drawn = rows.slice(first, topIndex + inSight + SPARE_ROWS).map((_, at) => first + at);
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
          <Slot
            key={rows[index].id}
            row={rows[index]}
            index={index}
            count={rows.length}
            isPassing={isPassing(index)}
            renderRow={renderRow}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A browser moves an opaque scroller without painting it again.
  scroller: { backgroundColor: colors.surface },
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    ...Platform.select({ web: { contain: 'size layout style' } }),
  },
});
