import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useUser } from '@/context/UserContext';
import { deleteMessage } from '@/hooks/useChat';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { IconButton } from '@/kit/IconButton';
import { LinkedText } from '@/kit/LinkedText';
import { MenuSheet } from '@/kit/MenuSheet';
import { PendingMark } from '@/kit/PendingMark';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatDate, localTime } from '@/utils/dates';
import { Attachments } from '../files/Attachments';

function MessageMenu({ message }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const [isOpen, setOpen] = useState(false);
  if (!can('deleteMessage', message)) return null;
  const onPress = () => deleteMessage(project, message);
  const actions = [{ icon: 'trash-outline', label: t('chat.delete'), danger: true, onPress }];
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        tone="faint"
        label={t('chat.actions')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={message.text || t('chat.message')}
          actions={actions}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** A message, under the marks of the phase and day that it opens. `previous` came before it. */
export function MessageRow({ message, previous }) {
  const { t, i18n } = useTranslation();
  const isOwn = message.authorId === useUser()?.id;
  const isPending = useIsPending(message.id);
  const { text, document, missingAttachments, phaseKind, at } = message;
  // A thread that 0.2.0 stored on the device has only `document`.
  const attachments = message.attachments ?? (document ? [document] : []);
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
      <View style={[styles.line, isOwn && styles.ownLine]}>
        <MessageMenu message={message} />
        <View
          testID="message"
          style={[styles.bubble, isOwn && styles.own, attachments.length > 0 && styles.withFiles]}
        >
          {!isOwn && opensRun && (
            <Text variant="label" tone="link">
              {authorLabel(message.authorName)}
            </Text>
          )}
          <Attachments files={attachments} missing={missingAttachments} />
          {text ? <LinkedText selectable>{text}</LinkedText> : null}
          {isPending ? (
            <PendingMark style={styles.time} />
          ) : (
            <Text variant="caption" tone="muted" style={styles.time}>
              {time}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  mark: { alignSelf: 'center', marginTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  ownLine: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  own: { backgroundColor: colors.sunken },
  withFiles: { width: 380, paddingTop: space.md },
  time: { alignSelf: 'flex-end' },
});
