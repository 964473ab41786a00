import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useUploads } from '@/hooks/useFiles';
import { useResource } from '@/hooks/useResource';
import { QueryState } from '../page/QueryState';
import { Composer } from './Composer';
import { Thread } from './Thread';

export function ChatView() {
  const { project, can } = useProject();
  const query = useResource('messages', project.id);
  const uploads = useUploads(project.id, 'chat');
  const list = useRef(null);

  return (
    <QueryState query={query}>
      {(latest) => (
        <View style={styles.fill}>
          <Thread ref={list} latest={latest} uploads={uploads} />
          {can('writeInChat') && (
            <Composer onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
          )}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
