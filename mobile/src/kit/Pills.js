import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { Chip } from './Chip';

// More joined tabs than this need some of the page's margins.
const ROOMY_COUNT = 5;

/**
 * Tabs. `options` is `[{ value, label, count?, icon? }]`; `label` names the row. `joined` ones share
 * a track and its width, so that a project's six sections are all in sight on a small phone.
 */
export function Pills({ options, value, onChange, label, joined, style }) {
  const scroller = useRef(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState({});
  const centre = centres[value];
  const margin = options.length > ROOMY_COUNT ? space.sm : space.lg;

  useEffect(() => {
    if (centre && width) scroller.current.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [centre, width]);

  const measure = (key, layout) =>
    setCentres((known) => ({ ...known, [key]: layout.x + layout.width / 2 }));

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.content, joined && { paddingHorizontal: margin }]}
    >
      <View role="tablist" aria-label={label} style={[styles.row, joined && styles.joined]}>
        {joined && <View style={styles.track} />}
        {options.map(({ value: key, ...option }) => (
          <Chip
            key={key}
            role="tab"
            joined={joined}
            aria-selected={key === value}
            selected={key === value}
            onPress={() => onChange(key)}
            onLayout={(event) => measure(key, event.nativeEvent.layout)}
            {...option}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  joined: { flexGrow: 1, maxWidth: sizes.content - space.lg * 2, gap: 0, paddingHorizontal: 0 },
  track: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    left: 0,
    right: 0,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
});
