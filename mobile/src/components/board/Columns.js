import { COLUMNS } from '@turnkey/domain/board/cards';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useProject } from '@/context/ProjectContext';
import { moveCard } from '@/hooks/useCard';
import { radius, shadows } from '@/theme';
import { useStore } from '@/utils/createStore';
import { CardFace } from './CardFace';
import { Column } from './Column';
import { createDrag } from './createDrag';
import { dragGesture } from './dragGesture';
import { GUTTER } from './geometry';
import { useScrollLock } from './useScrollLock';

/** The four columns, and the card that is being carried over them. */
export function Columns({ columns, layout, onAdd, onDictate, onOpen, onMove }) {
  const { can } = useProject();
  const surface = useRef(null);
  const corner = useSharedValue({ x: 0, y: 0 });
  const [drag] = useState(() =>
    createDrag({ onCarry: (point) => corner.set(point), onDrop: moveCard }),
  );
  const [gesture] = useState(() => dragGesture(drag));
  const held = useStore(drag.held);

  useEffect(() => drag.setBoard({ layout, columns, mayMove: (card) => can('moveCard', card) }));
  useEffect(() => drag.cancel, [drag]);
  useScrollLock(surface, drag);

  const carried = useAnimatedStyle(() => {
    const { x, y } = corner.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '2deg' }] };
  });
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
          {COLUMNS.map((name) => (
            <Column
              key={name}
              name={name}
              cards={columns[name]}
              layout={layout}
              drag={drag}
              held={held}
              onAdd={onAdd}
              onDictate={name === 'todo' ? onDictate : undefined}
              onOpen={open}
              onMove={move}
            />
          ))}
        </ScrollView>
        {held && (
          <Animated.View aria-hidden style={[styles.carried, size, carried]}>
            <CardFace testID="held-card" card={held.card} />
          </Animated.View>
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
