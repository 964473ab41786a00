import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Chip } from './Chip';

/** Section tabs. `options` is `[{ value, label, count?, icon? }]`; `label` names the row. */
export function Pills({ options, value, onChange, label, style }) {
  const scroller = useRef(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState({});
  const centre = centres[value];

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
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map(({ value: key, ...option }) => (
          <Chip
            key={key}
            role="tab"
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
});
