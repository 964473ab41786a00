import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '@/kit/IconButton';
import { Text } from '@/kit/Text';
import { colors, radius, space, tones } from '@/theme';
import { useStore } from '@/utils/useStore';
import { CardRow } from './CardRow';
import { GUTTER, HEADER_HEIGHT, INSET } from './geometry';
import { Shifted } from './motion';
import { useNewCardInView } from './useNewCardInView';

const NO_CARDS = [];

const idOf = ({ id }) => id;

/** A refetch gives each column a new list, but most of them hold the very same cards. */
const isUnchanged = ({ cards, ...before }, after) =>
  Object.keys(before).every((prop) => before[prop] === after[prop]) &&
  cards.length === after.cards.length &&
  cards.every((card, index) => card === after.cards[index]);

const useIsOver = (held, column) => useStore(held, (now) => now?.column === column);

function LandingGap({ column, held, layout }) {
  const isOver = useIsOver(held, column);
  return (
    <View>
      {isOver && (
        <Shifted
          testID="landing-gap"
          store={held}
          shiftOf={(now) => (now?.index ?? 0) * layout.row}
          duration={0}
          style={[styles.gap, { height: layout.cardHeight }]}
        />
      )}
    </View>
  );
}

function EmptyNote({ column, held, children }) {
  if (useIsOver(held, column)) return null;
  return (
    <Text variant="small" tone="faint" style={styles.empty}>
      {children}
    </Text>
  );
}

/** While it `waits`, a column is drawn without its cards. */
export const Column = memo(function Column(props) {
  const { name, cards, layout, drag, waits, onAdd, onDictate, onOpen, onMove } = props;
  const { t } = useTranslation();
  const title = t(`card.column.${name}`);
  const { row, cardHeight, stride } = layout;
  const listRef = useNewCardInView(cards, row);
  // Where the gap is changes all through a drag, so only the rows and the gap itself watch that.
  const heldId = useStore(drag.held, (held) => held?.card.id);
  const slides = useStore(drag.held, (held) => Boolean(held) && !held.isDropped);
  // Left alone, the list waits for an idle moment to draw more rows, and a held finger gives none.
  const scrolled = useStore(drag.held, (held) => held?.scrolled?.[name] ?? 0);
  const heldIndex = heldId ? cards.findIndex(({ id }) => id === heldId) : -1;

  const renderCard = ({ item, index }) => (
    <CardRow
      card={item}
      column={name}
      // Only a drag needs it, and without it a card that arrives above draws no other again.
      index={heldId ? index : -1}
      height={cardHeight}
      row={row}
      held={drag.held}
      slides={slides}
      followsHeld={heldIndex >= 0 && index > heldIndex}
      isHeld={index === heldIndex}
      onOpen={onOpen}
      onMove={onMove}
    />
  );
  const empty = !waits && (
    <EmptyNote column={name} held={drag.held}>
      {t(onAdd ? `board.empty.${name}` : 'board.noCards')}
    </EmptyNote>
  );

  return (
    <View testID={`column-${name}`} style={[styles.column, { width: stride - GUTTER }]}>
      <View style={styles.header}>
        <Text role="heading" variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="label" tone="faint" tabular style={styles.count}>
          {cards.length}
        </Text>
        {onDictate && (
          <IconButton
            icon="mic-outline"
            variant="plain"
            label={t('voice.dictate')}
            style={styles.mic}
            onPress={onDictate}
          />
        )}
        {onAdd && (
          <IconButton
            icon="add"
            variant={name === 'todo' ? 'primary' : 'plain'}
            label={t('board.add', { column: title })}
            onPress={() => onAdd(name)}
          />
        )}
      </View>
      <FlatList
        ref={(scroller) => {
          listRef.current = scroller;
          drag.setScroller(name, scroller);
        }}
        data={waits ? NO_CARDS : cards}
        extraData={scrolled}
        keyExtractor={idOf}
        renderItem={renderCard}
        getItemLayout={(_cards, index) => ({ index, length: row, offset: index * row })}
        initialNumToRender={Math.ceil(layout.height / row)}
        windowSize={3}
        removeClippedSubviews={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => drag.setScroll(name, nativeEvent)}
        ListHeaderComponent={<LandingGap column={name} held={drag.held} layout={layout} />}
        ListEmptyComponent={empty || null}
        // The spare row is where a card lands below the last one.
        contentContainerStyle={{ paddingHorizontal: INSET, paddingBottom: row }}
      />
    </View>
  );
}, isUnchanged);

const styles = StyleSheet.create({
  column: {
    height: '100%',
    marginLeft: GUTTER,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: INSET,
  },
  title: { flexShrink: 1 },
  mic: { marginHorizontal: -space.sm },
  count: { flexGrow: 1 },
  empty: { padding: space.lg, textAlign: 'center' },
  gap: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.accent.edge,
    borderRadius: radius.md,
    backgroundColor: tones.accent.ground,
    // Spares a browser painting the column again at each move.
    willChange: 'transform',
  },
});
