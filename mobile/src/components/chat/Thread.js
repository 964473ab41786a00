import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useMarkChatRead, useThread } from '@/hooks/useChat';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';
import { space } from '@/theme';
import { PanelList } from '../page/PanelList';
import { MessageRow } from './MessageRow';

/** The list is upside down: it opens at its newest row, and older pages do not move it. */
export function Thread({ latest, ref }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const { messages, hasEarlier, loadEarlier, isLoadingEarlier, earlierError } = useThread(
    project.id,
    latest,
  );
  useMarkChatRead(latest);

  if (messages.length === 0) {
    return (
      <EmptyState icon="chatbubbles-outline" title={t('chat.none')} text={t('chat.whoReads')} />
    );
  }

  const renderItem = ({ item, index }) => (
    <MessageRow message={item} previous={messages[index + 1]} />
  );
  const earlier = (
    <Button
      variant="plain"
      title={t(earlierError ? 'common.earlierFailed' : 'chat.earlier')}
      busy={isLoadingEarlier}
      onPress={loadEarlier}
    />
  );

  return (
    <PanelList
      ref={ref}
      inverted
      testID="thread"
      data={messages}
      renderItem={renderItem}
      initialNumToRender={20}
      onEndReached={() => !earlierError && loadEarlier()}
      ListFooterComponent={hasEarlier ? earlier : null}
      // Keeps the reader's place when a message arrives, unless they are at the newest.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
