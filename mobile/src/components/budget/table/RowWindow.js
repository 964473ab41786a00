import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from '@/utils/useStore';
import { ROW_HEIGHT } from './layout';

const SPARE_ROWS = 8;
// Room under the row with the cursor, for the message of a wrong cell.
const ROOM_BELOW = ROW_HEIGHT * 2;

/**
 * Draws the rows in sight under a fixed `header`, and always the row with the cursor, which it
 * follows. FlatList would unmount that row, and drop keystrokes, when a new line pushes it out of
 * the drawn range.
 */
export function RowWindow({ rows, activeRowId, header, renderRow }) {
  const scroller = useRef(null);
  const view = useRef({ top: 0, height: 0 });
  const [topIndex, setTopIndex] = useState(0);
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

  const first = Math.max(0, Math.min(topIndex, rows.length - inSight) - SPARE_ROWS);
  const drawn = rows.slice(first, first + inSight + SPARE_ROWS * 2).map((_, at) => first + at);
  if (activeIndex >= 0 && activeIndex < first) drawn.unshift(activeIndex);
  if (activeIndex > drawn.at(-1)) drawn.push(activeIndex);

  return (
    <ScrollView
      ref={scroller}
      testID="budget-table"
      stickyHeaderIndices={[0]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        view.current.top = contentOffset.y;
        setTopIndex(Math.floor(contentOffset.y / ROW_HEIGHT));
      }}
    >
      {header}
      <View style={{ height: rows.length * ROW_HEIGHT + ROOM_BELOW }}>
        {drawn.map((index) => (
          // A row lies over those below it, so that they don't cover a cell's message.
          <View
            key={rows[index].id}
            style={[styles.slot, { top: index * ROW_HEIGHT, zIndex: rows.length - index }]}
          >
            {renderRow(rows[index])}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ slot: { position: 'absolute', left: 0, right: 0 } });
