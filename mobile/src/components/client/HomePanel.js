import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Icon } from '@/kit/Icon';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { QueryState } from '../page/QueryState';
import { sectionLink } from '../projects/projectLinks';

/** Sums up a `section` with `children(query.data)`, and opens it when pressed. */
export function HomePanel({ section, title, query, children }) {
  const { project } = useProject();
  // Until there is data the panel may hold a Retry button, so it cannot be a button itself.
  const open = query.data && (() => router.push(sectionLink(project, section)));
  return (
    <Panel testID={`home-${section}`} onPress={open}>
      <View style={styles.heading}>
        <Text variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
        {open && <Icon name="chevron-forward" size={18} tone="faint" />}
      </View>
      <QueryState query={query}>{children}</QueryState>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
