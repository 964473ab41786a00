import { COLUMNS } from '@turnkey/domain/board/cards';
import { startTransition, useDeferredValue, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { moveCard } from '@/hooks/cardMoves';
import { shadows } from '@/theme';
import { SCROLLS_BY_KEYBOARD } from '@/utils/scrollsByKeyboard';
import { useStore } from '@/utils/useStore';
import { CardFace } from './CardFace';
import { Column } from './Column';
import { createDrag } from './createDrag';
import { DragSurface } from './DragSurface';
import { columnsOn, GUTTER, nearestPage } from './geometry';
import { Following, usePoint } from './motion';
import { Scroller } from './Scroller';

const PAUSE_MS = 300;

/**
 * The board and its page as they were at the last pause; null at first. Only the cards in sight are
 * drawn at once: other columns and spare rows wait for this, so that they hold up no key or swipe.
 */
function useSettled(board, page) {
  const [settled, setSettled] = useState(null);
  const pause = settled ? PAUSE_MS : 0;
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled({ board, page })), pause);
    return () => clearTimeout(timer);
  }, [board, page, pause]);
  return settled;
}

function CarriedCard({ held, corner, width }) {
  const card = useStore(held, (gap) => gap?.card);
  if (!card) return null;
  return (
    <Following aria-hidden point={corner} style={[styles.carried, { width }]}>
      <CardFace testID="held-card" card={card} style={styles.lifted} />
    </Following>
  );
}

/** The four columns of `board`, which is `{ columns, search, found }`, and the card carried over them. */
export function Columns({ board, view, layout, onAdd, onOpen, onMove }) {
  const { can } = useProject();
  const { stride, inSight } = layout;
  const corner = usePoint({ x: 0, y: 0 });
  const [drag] = useState(() =>
    createDrag({ view, onCarry: (point) => corner.set(point), onDrop: moveCard }),
  );
  const page = nearestPage(layout, useStore(view.page));
  const settled = useSettled(board, page);
  const isSearchSettled = settled?.board.search === board.search;
  const current = columnsOn(layout, page);
  // A change reaches the columns in sight a frame before the others.
  const deferred = useDeferredValue(board);
  const aside = isSearchSettled ? deferred : settled?.board;
  const roomy = isSearchSettled ? columnsOn(layout, settled.page) : [];

  useLayoutEffect(() => view.fit({ stride, inSight }), [view, stride, inSight]);
  useEffect(() => {
    drag.setBoard({ layout, columns: board.found, mayMove: (card) => can('moveCard', card) });
  });
  useEffect(() => drag.cancel, [drag]);

  const open = (card) => !drag.isActive() && onOpen(card);
  const move = (card) => !drag.isActive() && onMove(card);

  return (
    <DragSurface drag={drag} style={styles.surface}>
      <Scroller
        view={view}
        name="x"
        startAt={page * stride}
        onOffset={(offset) => view.noteScroll('x', offset)}
        horizontal
        {...SCROLLS_BY_KEYBOARD}
        // The web snaps by `pagingEnabled`; a phone prefers the interval.
        pagingEnabled
        snapToInterval={stride}
        decelerationRate="fast"
        contentContainerStyle={styles.columns}
      >
        {COLUMNS.map((name) => (
          <Column
            key={name}
            name={name}
            board={current.includes(name) ? board : aside}
            spare={roomy.includes(name) ? layout.height : 0}
            layout={layout}
            view={view}
            held={drag.held}
            onAdd={onAdd}
            onOpen={open}
            onMove={move}
          />
        ))}
      </Scroller>
      <CarriedCard held={drag.held} corner={corner} width={layout.cardWidth} />
    </DragSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  columns: { paddingRight: GUTTER },
  carried: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  // Tilted apart from the view that moves: a browser sorts its layers anew when a tilted one does.
  lifted: { ...shadows.raised, transform: [{ rotate: '2deg' }] },
});
