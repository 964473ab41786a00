import { useState } from 'react';
import { ScrollView } from 'react-native';

/** The scroller that `view` knows by `name`. `onOffset` is told how far it has gone. */
export function Scroller({ view, name, startAt, onOffset, ...props }) {
  const axis = props.horizontal ? 'x' : 'y';
  // A phone cannot be scrolled before its content is laid out, so it is told where to start.
  const [start] = useState({ x: 0, y: 0, [axis]: startAt });

  function report({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const offset = contentOffset[axis];
    // On the web a scroll's last event comes late, and reads zero if a screen now lies on top.
    if (offset !== 0 || layoutMeasurement.width > 0) onOffset(offset);
  }

  return (
    <ScrollView
      ref={(scroller) => view.setScroller(name, scroller)}
      contentOffset={start}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={report}
      {...props}
    />
  );
}
