import { isSearching } from '@turnkey/domain/board/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { AddButton } from './AddButton';
import { CardList } from './CardList';
import { GUTTER, INSET } from './geometry';

/** One column of the `board`, which is drawn without its cards until that is given. */
export function Column({ name, board, layout, onAdd, ...list }) {
  const { t } = useTranslation();
  const title = t(`card.column.${name}`);
  const whenEmpty = onAdd ? `board.empty.${name}` : 'board.noCards';

  return (
    <View
      testID={`column-${name}`}
      role="group"
      aria-label={title}
      style={[styles.column, { width: layout.stride - GUTTER }]}
    >
      <View style={[styles.header, { height: layout.listTop }]}>
        {layout.hasHeaders && (
          <>
            <Text role="heading" variant="strong" style={styles.title}>
              {title}
            </Text>
            <Text variant="label" tone="faint" tabular style={styles.count}>
              {board?.found[name].length}
            </Text>
            {onAdd && (
              <AddButton
                column={name}
                variant={name === 'todo' ? 'primary' : 'plain'}
                onAdd={onAdd}
              />
            )}
          </>
        )}
      </View>
      {board && (
        <CardList
          name={name}
          all={board.columns[name]}
          cards={board.found[name]}
          height={layout.height - layout.listTop}
          foot={layout.foot}
          emptyNote={t(isSearching(board.search) ? 'board.noneFound' : whenEmpty)}
          {...list}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    height: '100%',
    marginLeft: GUTTER,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: INSET,
  },
  title: { flexShrink: 1 },
  count: { flexGrow: 1, marginLeft: space.sm },
});
