import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { sizes, space } from '@/theme';
import { SCROLLS_BY_KEYBOARD } from '@/utils/scrollsByKeyboard';

/** A FlatList of records with ids, in a centred column. With `refetch`, it is pulled to refresh. */
export function PanelList({ refetch, contentContainerStyle, ...props }) {
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function refresh() {
    setRefreshing(true);
    refetch().finally(() => setRefreshing(false));
  }

  return (
    <FlatList
      keyExtractor={({ id }) => id}
      {...SCROLLS_BY_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      // Offline, a refetch waits for the connection, and the spinner must not.
      refreshing={isRefreshing && isOnline}
      onRefresh={refetch && refresh}
      contentContainerStyle={[styles.column, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.md,
  },
});
