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
  const files = useResource('documents', project.id).data?.documents;
  const thread = useResource('messages', project.id).data;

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
      <Tile
        section="documents"
        icon="folder-open-outline"
        title={t('projects.section.documents')}
        note={files && t('documents.count', { count: files.length })}
      />
      <Tile
        section="chat"
        icon="chatbubbles-outline"
        title={t('projects.section.chat')}
        note={thread && t('chat.count', { count: thread.total })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
