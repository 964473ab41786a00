import { COLUMNS } from '@turnkey/domain/board/cards';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useProject } from '@/context/ProjectContext';
import { moveCard } from '@/hooks/useCard';
import { radius, shadows } from '@/theme';
import { useStore } from '@/utils/useStore';
import { CardFace } from './CardFace';
import { Column } from './Column';
import { createDrag } from './createDrag';
import { dragGesture } from './dragGesture';
import { GUTTER } from './geometry';
import { Following, usePoint } from './motion';
import { useScrollLock } from './useScrollLock';

/** The four columns, and the card that is being carried over them. */
export function Columns({ columns, layout, onAdd, onDictate, onOpen, onMove }) {
  const { can } = useProject();
  const surface = useRef(null);
  const corner = usePoint({ x: 0, y: 0 });
  const [drag] = useState(() =>
    createDrag({ onCarry: (point) => corner.set(point), onDrop: moveCard }),
  );
  const [gesture] = useState(() => dragGesture(drag));
  const heldCard = useStore(drag.held, (held) => held?.card);
  // The columns in sight are drawn first, and the others straight after.
  const filled = useDeferredValue(COLUMNS.length, Math.floor(layout.width / layout.stride));

  useEffect(() => drag.setBoard({ layout, columns, mayMove: (card) => can('moveCard', card) }));
  useEffect(() => drag.cancel, [drag]);
  useScrollLock(surface, drag);

  const open = (card) => drag.allowsPress() && onOpen(card);
  const move = (card) => drag.allowsPress() && onMove(card);
  const size = { width: layout.cardWidth, height: layout.cardHeight };

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={surface} collapsable={false} style={styles.surface}>
        <ScrollView
          ref={(scroller) => drag.setScroller('x', scroller)}
          horizontal
          // The web snaps by `pagingEnabled`; a phone prefers the interval.
          pagingEnabled
          snapToInterval={layout.stride}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => drag.setScroll('x', nativeEvent)}
          contentContainerStyle={styles.columns}
        >
          {COLUMNS.map((name, index) => (
            <Column
              key={name}
              name={name}
              cards={columns[name]}
              layout={layout}
              drag={drag}
              waits={index >= filled}
              onAdd={onAdd}
              onDictate={name === 'todo' ? onDictate : undefined}
              onOpen={open}
              onMove={move}
            />
          ))}
        </ScrollView>
        {heldCard && (
          <Following aria-hidden point={corner} tilt="2deg" style={[styles.carried, size]}>
            <CardFace testID="held-card" card={heldCard} />
          </Following>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  columns: { paddingRight: GUTTER },
  carried: {
    ...shadows.raised,
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
