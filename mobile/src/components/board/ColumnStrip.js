import { COLUMNS } from '@turnkey/domain/board/cards';
import { countHighlights } from '@turnkey/domain/board/highlight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_LOOKS } from '@/components/card/cardLook';
import { useNow } from '@/hooks/useNow';
import { Icon } from '@/kit/Icon';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, radius, sizes, space, tones } from '@/theme';
import { useStore } from '@/utils/useStore';
import { columnsOn, GUTTER } from './geometry';

function Mark({ highlight, total }) {
  const { icon, tone } = HIGHLIGHT_LOOKS[highlight];
  return (
    <View style={[styles.mark, { backgroundColor: tones[tone].ground }]}>
      <Icon name={icon} size={12} tone={tone} />
      <Text variant="badge" tone={tone} tabular>
        {total}
      </Text>
    </View>
  );
}

function ColumnTab({ name, count, highlights, view, layout }) {
  const { t } = useTranslation();
  const isInSight = useStore(view.page, (page) => columnsOn(layout, page).includes(name));
  const title = t(`card.column.${name}`);
  const marks = Object.entries(highlights).filter(([, total]) => total > 0);
  const spoken = marks.map(([highlight, total]) => t(`board.marked.${highlight}`, { total }));

  return (
    <Tappable
      role="tab"
      aria-selected={isInSight}
      aria-label={[`${title}: ${count}`, ...spoken].join(', ')}
      onPress={() => view.turnTo(COLUMNS.indexOf(name))}
      style={[styles.tab, isInSight && styles.inSight]}
    >
      <Text variant="badge" tone={isInSight ? 'text' : 'muted'} style={styles.title}>
        {title}
      </Text>
      <View style={styles.figures}>
        <Text variant="caption" tone="muted" tabular>
          {count}
        </Text>
        {marks.map(([highlight, total]) => (
          <Mark key={highlight} highlight={highlight} total={total} />
        ))}
      </View>
    </Tappable>
  );
}

/** The whole board at a glance, where its columns do not all fit. A tap turns to one. */
export function ColumnStrip({ columns, view, layout }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <View role="tablist" aria-label={t('board.columns')} style={styles.strip}>
      {COLUMNS.map((name) => (
        <ColumnTab
          key={name}
          name={name}
          count={columns[name].length}
          highlights={countHighlights(columns[name], now)}
          view={view}
          layout={layout}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginTop: space.xs, paddingHorizontal: GUTTER },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: 1,
    borderBottomWidth: 3,
    borderBottomColor: colors.line,
  },
  inSight: { borderBottomColor: colors.accent },
  title: { textAlign: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
