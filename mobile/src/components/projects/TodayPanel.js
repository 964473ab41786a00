import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/kit/Button';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { sizes, space } from '@/theme';
import { TODAY_ROW_HEIGHT, TodayRow } from './TodayRow';

/** The most urgent of what needs the person today. With nothing to do, it is not there. */
export function TodayPanel({ standings: { projects, items, query }, columns }) {
  const { t } = useTranslation();
  const room = columns === 1 ? 3 : 2 * columns;
  // The list's own counts keep the cards' place, so that it does not jump when they come.
  const awaited = query.isLoading
    ? projects.reduce(
        (sum, { role, highlightCount }) => sum + (role === 'client' ? 0 : highlightCount),
        0,
      )
    : 0;
  const lines = Math.ceil(Math.min(items.length + awaited, room) / columns);
  if (lines === 0) return null;

  return (
    <Panel testID="today" style={styles.panel}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('projects.today')}
        </Text>
        {items.length > room && (
          <Button
            compact
            variant="plain"
            testID="all-today"
            title={t('projects.allToday', { count: items.length })}
            onPress={() => router.push('/today')}
          />
        )}
      </View>
      <View style={[styles.items, { minHeight: lines * TODAY_ROW_HEIGHT }]}>
        {items.slice(0, room).map((item) => (
          <TodayRow
            key={item.targetId}
            item={item}
            projects={projects}
            style={[styles.item, { width: `${100 / columns}%` }]}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: space.xs, paddingRight: space.xs, paddingBottom: space.sm },
  head: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  items: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { paddingRight: space.md },
});
