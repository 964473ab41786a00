import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/theme';
import { CardRow } from './CardRow';
import { GUTTER, HEADER_HEIGHT, INSET } from './geometry';
import { useNewCardInView } from './useNewCardInView';

const idOf = ({ id }) => id;

/** A refetch gives each column a new list, but most of them hold the very same cards. */
const isUnchanged = ({ cards, ...before }, after) =>
  Object.keys(before).every((prop) => before[prop] === after[prop]) &&
  cards.length === after.cards.length &&
  cards.every((card, index) => card === after.cards[index]);

export const Column = memo(function Column(props) {
  const { name, cards, layout, drag, held, onAdd, onDictate, onOpen, onMove } = props;
  const { t } = useTranslation();
  const title = t(`card.column.${name}`);
  const { row, cardHeight, stride } = layout;
  const listRef = useNewCardInView(cards, row);
  const heldIndex = held ? cards.findIndex(({ id }) => id === held.card.id) : -1;
  const gapIndex = held?.column === name ? held.index : Infinity;

  function shiftOf(index) {
    const closedUp = heldIndex >= 0 && index > heldIndex ? index - 1 : index;
    return (closedUp + (closedUp >= gapIndex ? 1 : 0) - index) * row;
  }

  const renderCard = ({ item, index }) => (
    <CardRow
      card={item}
      height={cardHeight}
      shift={shiftOf(index)}
      slides={Boolean(held) && !held.isDropped}
      isHeld={index === heldIndex}
      onOpen={onOpen}
      onMove={onMove}
    />
  );
  const gap = held?.column === name && (
    <View testID="landing-gap" style={[styles.gap, { top: gapIndex * row, height: cardHeight }]} />
  );
  const empty = !gap && (
    <Text variant="small" tone="faint" style={styles.empty}>
      {t(onAdd ? `board.empty.${name}` : 'board.noCards')}
    </Text>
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
        data={cards}
        keyExtractor={idOf}
        renderItem={renderCard}
        getItemLayout={(_cards, index) => ({ index, length: row, offset: index * row })}
        initialNumToRender={Math.ceil(layout.height / row)}
        windowSize={3}
        removeClippedSubviews={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => drag.setScroll(name, nativeEvent)}
        ListHeaderComponent={<View>{gap}</View>}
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
    left: 0,
    right: 0,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.accent.edge,
    borderRadius: radius.md,
    backgroundColor: tones.accent.ground,
  },
});
