import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useRequests } from '@/hooks/useRequests';
import { useResource } from '@/hooks/useResource';
import { space } from '@/theme';
import { Tile } from './Tile';

export function HomeTiles() {
  const { t } = useTranslation();
  const { project } = useProject();
  const awaiting = useRequests(project.id).data?.awaiting.length;
  const lines = useResource('budget', project.id).data?.sections.flatMap(({ items }) => items);

  return (
    <View style={styles.tiles}>
      <Tile
        section="budget"
        icon="calculator-outline"
        title={t('projects.section.budget')}
        note={lines && t('client.lines', { count: lines.length })}
      />
      <Tile
        section="requests"
        icon="checkmark-done-outline"
        title={t('client.requests')}
        note={
          awaiting === 0 ? t('client.noNew') : awaiting && t('client.waiting', { count: awaiting })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
