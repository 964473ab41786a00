import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/kit/Badge';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { colors, space } from '@/theme';
import { OfflineMarks } from '../sync/OfflineMarks';
import { BehindBadge } from './BehindBadge';
import { handoverTitle, handoverWhen } from './handoverWords';
import { projectLink } from './projectLinks';

const PHASE_TONES = { design: 'info', renovation: 'accent', handed_over: 'success' };

function Handover({ project }) {
  const translation = useTranslation();
  const { t } = translation;
  const isProvisional = project.handoverProvisional && project.currentPhase !== 'handed_over';
  return (
    <View style={styles.handover}>
      <Text variant="caption" tone="muted">
        {handoverTitle(project, t)}
        {isProvisional && ` · ${t('projects.provisional')}`}
      </Text>
      <Text variant="strong">{handoverWhen(project, translation)}</Text>
    </View>
  );
}

export const attentionCountOf = ({ role, awaitingCount, highlightCount }) =>
  role === 'client' ? awaitingCount : highlightCount;

export function ProjectPanel({ project }) {
  const { t } = useTranslation();
  const { name, address, currentPhase, currentStage, pauseReason, highlightCount } = project;
  const isClient = project.role === 'client';
  const count = attentionCountOf(project);
  // A paused project has no week that a client could rely on.
  const showsWeek = Boolean(project.handoverWeek) && !(pauseReason && isClient);

  return (
    <Panel testID="project" onPress={() => router.push(projectLink(project))} style={styles.panel}>
      <View style={styles.row}>
        <Text variant="heading" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Badge tone={PHASE_TONES[currentPhase]}>{t(`projects.phase.${currentPhase}`)}</Badge>
      </View>
      {address ? (
        <InfoRow icon="location-outline" numberOfLines={1}>
          {address}
        </InfoRow>
      ) : null}
      {currentStage && <InfoRow icon="flag-outline">{currentStage}</InfoRow>}
      {pauseReason && (
        <InfoRow icon="pause-circle-outline" tone="warning" numberOfLines={2}>
          {t('projects.paused', { reason: pauseReason })}
        </InfoRow>
      )}
      <BehindBadge days={project.behindDays} />
      <OfflineMarks projectId={project.id} />
      {(showsWeek || count > 0) && (
        <View style={[styles.row, styles.foot]}>
          {showsWeek && <Handover project={project} />}
          {count > 0 && (
            <Badge
              tone={highlightCount > 0 ? 'danger' : 'warning'}
              icon="alert-circle"
              style={styles.count}
            >
              {t(isClient ? 'client.waiting' : 'projects.highlighted', { count })}
            </Badge>
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: space.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  name: { flex: 1 },
  foot: {
    flexWrap: 'wrap',
    paddingTop: space.md,
    marginTop: 'auto',
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  handover: { flexShrink: 1 },
  count: { alignSelf: 'center' },
});
