import { isPicture } from '@turnkey/domain/documents/files';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '@/context/UserContext';
import { useIsDownloading } from '@/hooks/useFiles';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { InfoRow } from '@/kit/InfoRow';
import { PendingMark } from '@/kit/PendingMark';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatDate, localTime } from '@/utils/dates';
import { FileLabel } from '../files/FileLabel';
import { Picture } from '../files/Picture';

// There are no thumbnails, so a larger picture is fetched only when it is asked for.
const INLINE_BYTES = 15 * 1024 * 1024;

function Attachment({ document, onOpen }) {
  const isDownloading = useIsDownloading(document);
  const { fileName, sizeBytes } = document;
  const isInline = isPicture(document) && sizeBytes <= INLINE_BYTES;
  return (
    <Tappable aria-label={isInline ? fileName : undefined} onPress={() => onOpen(document)}>
      {isInline ? (
        <Picture document={document} resizeMode="cover" style={styles.picture} />
      ) : (
        <FileLabel name={fileName} size={sizeBytes} busy={isDownloading} />
      )}
    </Tappable>
  );
}

/** A message, under the marks of the phase and day that it opens. `previous` came before it. */
export function MessageRow({ message, previous, onOpen }) {
  const { t, i18n } = useTranslation();
  const isOwn = message.authorId === useUser()?.id;
  const isPending = useIsPending(message.id);
  const { text, documentId, document, phaseKind, at } = message;
  const { date: day, time } = localTime(at);
  const opensDay = !previous || localTime(previous.at).date !== day;
  const opensPhase = previous?.phaseKind !== phaseKind;
  const opensRun = opensPhase || opensDay || previous.authorId !== message.authorId;

  return (
    <View style={styles.row}>
      {opensPhase && (
        <Badge testID="phase-mark" tone="accent" icon="flag-outline" style={styles.mark}>
          {t(`projects.phase.${phaseKind}`)}
        </Badge>
      )}
      {opensDay && (
        <Text variant="caption" tone="muted" style={styles.mark}>
          {formatDate(day, i18n.language, { weekday: true })}
        </Text>
      )}
      <View testID="message" style={[styles.bubble, isOwn && styles.own]}>
        {!isOwn && opensRun && (
          <Text variant="label" tone="link">
            {authorLabel(message.authorName)}
          </Text>
        )}
        {document && <Attachment document={document} onOpen={onOpen} />}
        {documentId && !document && (
          <InfoRow icon="lock-closed-outline">{t('chat.fileUnavailable')}</InfoRow>
        )}
        {text ? <Text selectable>{text}</Text> : null}
        {isPending ? (
          <PendingMark style={styles.time} />
        ) : (
          <Text variant="caption" tone="muted" style={styles.time}>
            {time}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  mark: { alignSelf: 'center', marginTop: space.xs },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.line,
  },
  picture: { width: 240, maxWidth: '100%', height: 180, marginTop: space.xs },
  time: { alignSelf: 'flex-end' },
});
