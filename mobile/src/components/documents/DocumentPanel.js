import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { IconButton } from '@/kit/IconButton';
import { Panel } from '@/kit/Panel';
import { PendingMark } from '@/kit/PendingMark';
import { Tappable } from '@/kit/Tappable';
import { radius, space } from '@/theme';
import { formatDate, localTime } from '@/utils/dates';
import { FileLabel } from '../files/FileLabel';

export function DocumentPanel({ document, onOpen, onMenu }) {
  const { t, i18n } = useTranslation();
  const { viewer, can } = useProject();
  const isPending = useIsPending(document.id);
  const { fileName, category, phaseKind, clientVisible, at } = document;
  const date = formatDate(localTime(at).date, i18n.language);

  return (
    <Panel testID="document">
      <View style={styles.top}>
        <Tappable onPress={() => onOpen(document)} style={styles.file}>
          <FileLabel file={document} note={date} />
        </Tappable>
        {can('editDocument', document) && (
          <IconButton
            icon="ellipsis-vertical"
            tone="muted"
            variant="plain"
            label={t('documents.actions', { name: fileName })}
            onPress={() => onMenu(document)}
          />
        )}
      </View>
      <View style={styles.badges}>
        <Badge>{t(`documents.category.${category}`)}</Badge>
        <Badge>{t(`projects.phase.${phaseKind}`)}</Badge>
        {viewer.role !== 'client' && (
          <Badge
            tone={clientVisible ? 'success' : 'neutral'}
            icon={clientVisible ? 'eye-outline' : 'eye-off-outline'}
          >
            {t(clientVisible ? 'documents.clientSees' : 'documents.teamOnly')}
          </Badge>
        )}
      </View>
      {isPending && <PendingMark />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  file: { flex: 1, borderRadius: radius.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
