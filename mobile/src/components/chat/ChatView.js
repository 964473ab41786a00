import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useResource } from '@/hooks/useResource';
import { QueryState } from '../page/QueryState';
import { Composer } from './Composer';
import { Thread } from './Thread';

// What this device's own messages are shown on until the thread has been fetched.
const UNFETCHED = { placeholderData: { messages: [], total: 0, revision: -1 } };

export function ChatView() {
  const { project, can } = useProject();
  const query = useResource('messages', project.id, undefined, UNFETCHED);
  const list = useRef(null);
  const hasNothing = query.isPlaceholderData && query.data.messages.length === 0;

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <QueryState query={hasNothing ? { ...query, data: undefined } : query}>
          {(latest) => <Thread ref={list} latest={latest} />}
        </QueryState>
      </View>
      {can('writeInChat') && (
        <Composer onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
