import { memo, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/kit/Text';
import { radius, space, tones } from '@/theme';
import { useStore } from '@/utils/useStore';
import { useRowWindow } from '../page/useRowWindow';
import { CardRow } from './CardRow';
import { INSET } from './geometry';
import { Shifted } from './motion';
import { Scroller } from './Scroller';
import { useNewCardInView } from './useNewCardInView';

/** The gap for a card that is held over the column; or else the `note`, if there is one. */
function GapOrNote({ column, held, note }) {
  const height = useStore(held, (gap) => (gap?.column === column ? gap.height : 0));
  if (height > 0) {
    return (
      <Shifted
        testID="landing-gap"
        store={held}
        shiftOf={(gap) => gap?.top ?? 0}
        duration={0}
        style={[styles.gap, { height: height - INSET }]}
      />
    );
  }
  if (!note) return null;
  return (
    <Text variant="small" tone="faint" style={styles.note}>
      {note}
    </Text>
  );
}

/** A column's `cards`, which a search has left of `all`. Only those near the screen are drawn. */
export const CardList = memo(function CardList(props) {
  const { name, all, cards, height, spare, foot, emptyNote, view, held, onOpen, onMove } = props;
  const { watcher, first, end, above, below } = useRowWindow(view, name, {
    rows: cards,
    height,
    spare,
    foot,
  });
  // Where the gap is changes all through a drag, so only the rows and the gap itself watch that.
  const heldId = useStore(held, (gap) => gap?.card.id);
  const slides = useStore(held, (gap) => Boolean(gap) && !gap.isDropped);
  const heldIndex = heldId ? cards.findIndex(({ id }) => id === heldId) : -1;

  useLayoutEffect(() => {
    if (view.scroll[name] > 0) watcher.scrollTo(view.scroll[name]);
  }, [view, name, watcher]);
  useNewCardInView(view, name, { all, cards, scrollToCard: watcher.scrollToRow });

  return (
    <Scroller view={view} name={name} startAt={view.scroll[name]} onOffset={watcher.onScroll}>
      <View style={styles.rows}>
        <GapOrNote column={name} held={held} note={cards.length === 0 && emptyNote} />
        <View style={{ height: above }} />
        {cards.slice(first, end).map((card, at) => (
          <CardRow
            key={card.id}
            card={card}
            // Only a drag needs it, and without it a card that arrives above draws no other again.
            index={heldId ? first + at : -1}
            held={held}
            slides={slides}
            followsHeld={heldIndex >= 0 && first + at > heldIndex}
            isHeld={card.id === heldId}
            onMeasure={watcher.onMeasure}
            onOpen={onOpen}
            onMove={onMove}
          />
        ))}
        <View style={{ height: below + foot }} />
      </View>
    </Scroller>
  );
});

const styles = StyleSheet.create({
  rows: { paddingHorizontal: INSET },
  note: { padding: space.lg, textAlign: 'center' },
  gap: {
    position: 'absolute',
    top: 0,
    left: INSET,
    right: INSET,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.accent.edge,
    borderRadius: radius.md,
    backgroundColor: tones.accent.ground,
    // Spares a browser painting the column again at each move.
    willChange: 'transform',
  },
});
