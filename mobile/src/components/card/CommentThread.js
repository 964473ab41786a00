import { reachesClient } from '@turnkey/domain/board/cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { deleteComment, useComments, useMarkRead } from '@/hooks/useComments';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { IconButton } from '@/kit/IconButton';
import { InfoRow } from '@/kit/InfoRow';
import { LinkedText } from '@/kit/LinkedText';
import { Panel } from '@/kit/Panel';
import { PendingMark } from '@/kit/PendingMark';
import { Spinner } from '@/kit/Spinner';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatMoment } from '@/utils/dates';
import { Attachments } from '../files/lazyParts';
import { QueryState } from '../page/QueryState';

/** For the team, on a card that the client has or had: who reads the comment. */
function Readers({ card, comment: { forClient } }) {
  const { t } = useTranslation();
  if (!reachesClient(card)) {
    return forClient && <InfoRow icon="eye-off-outline">{t('card.clientReadsLater')}</InfoRow>;
  }
  return forClient ? (
    <InfoRow icon="eye-outline">{t('card.clientReads')}</InfoRow>
  ) : (
    <InfoRow icon="lock-closed-outline">{t('card.clientDoesNotRead')}</InfoRow>
  );
}

function Comment({ card, comment }) {
  const { t, i18n } = useTranslation();
  const isPending = useIsPending(comment.id);
  const { viewer, can } = useProject();
  const isTeam = viewer.role !== 'client';
  return (
    <Panel testID="comment">
      <View style={styles.byline}>
        <Text variant="label" style={styles.author}>
          {authorLabel(comment.authorName)}
        </Text>
        {isTeam && comment.isFromClient && <Badge tone="accent">{t('card.client')}</Badge>}
        <Text variant="caption" tone="faint">
          {formatMoment(comment.at, i18n.language)}
        </Text>
      </View>
      {comment.text ? <LinkedText selectable>{comment.text}</LinkedText> : null}
      <Attachments files={comment.attachments} missing={comment.missingAttachments} />
      {isTeam && !comment.isFromClient && <Readers card={card} comment={comment} />}
      {isPending && <PendingMark />}
      {can('deleteComment', { ...comment, card }) && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          tone="faint"
          label={t('card.deleteComment')}
          onPress={() => deleteComment(card, comment)}
          style={styles.remove}
        />
      )}
    </Panel>
  );
}

export function CommentThread({ card }) {
  const { t } = useTranslation();
  const { userId } = useProject().viewer;
  const thread = useComments(card);
  const awaitsEarlier = card.commentCount !== 0 && thread.isPlaceholderData;
  useMarkRead(card, thread.data?.comments.findLast(({ authorId }) => authorId !== userId)?.id);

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
            comments.map((comment) => <Comment key={comment.id} card={card} comment={comment} />)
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
    alignItems: 'center',
    columnGap: space.sm,
    paddingRight: space.xxxl,
  },
  author: { flexShrink: 1 },
  remove: { position: 'absolute', top: 2, right: 2 },
});
