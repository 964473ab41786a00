import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useComments } from '@/hooks/useCard';
import { useIsPending } from '@/hooks/useResource';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { PendingMark } from '@/kit/PendingMark';
import { Spinner } from '@/kit/Spinner';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatMoment } from '@/utils/dates';
import { QueryState } from '../page/QueryState';

function Comment({ comment }) {
  const { t, i18n } = useTranslation();
  const isPending = useIsPending(comment.id);
  const isTeam = useProject().viewer.role !== 'client';
  return (
    <Panel>
      <View style={styles.byline}>
        <Text variant="label">{authorLabel(comment.authorName)}</Text>
        <Text variant="caption" tone="faint">
          {formatMoment(comment.at, i18n.language)}
        </Text>
      </View>
      <Text selectable>{comment.text}</Text>
      {isTeam && comment.forClient && <InfoRow icon="eye-outline">{t('card.clientReads')}</InfoRow>}
      {isPending && <PendingMark />}
    </Panel>
  );
}

export function CommentThread({ card }) {
  const { t } = useTranslation();
  const thread = useComments(card);
  // A client is not told the count, so there may be some.
  const awaitsEarlier = card.commentCount !== 0 && thread.isPlaceholderData;

  return (
    <View style={styles.thread}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('card.comments')}
      </Text>
      {awaitsEarlier &&
        (!thread.isFetching ? (
          <InfoRow icon="cloud-offline-outline">{t('card.commentsOffline')}</InfoRow>
        ) : (
          <Spinner />
        ))}
      <QueryState query={thread}>
        {({ comments }) =>
          comments.length > 0 || awaitsEarlier ? (
            comments.map((comment) => <Comment key={comment.id} comment={comment} />)
          ) : (
            <Text tone="muted">{t('card.noComments')}</Text>
          )
        }
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: space.sm },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
