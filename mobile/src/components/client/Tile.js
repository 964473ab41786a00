import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Icon } from '@/kit/Icon';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { radius, space, tones } from '@/theme';
import { sectionLink } from '../projects/projectLinks';

/** Opens a `section` of the client's area. `note` is a few words on what is in it. */
export function Tile({ section, icon, title, note }) {
  const { project } = useProject();
  return (
    <Panel
      testID={`tile-${section}`}
      onPress={() => router.push(sectionLink(project, section))}
      style={styles.tile}
    >
      <View style={styles.circle}>
        <Icon name={icon} color={tones.accent.text} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {note ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 160,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
  },
  circle: { padding: space.sm, borderRadius: radius.round, backgroundColor: tones.accent.ground },
  words: { flex: 1 },
});
