import { findStage, isPaused } from '@turnkey/domain/schedule/describe';
import * as rules from '@turnkey/domain/schedule/stageRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useHasUnsentEdits } from '@/hooks/useResource';
import { handOver, undoHandover } from '@/hooks/useSchedule';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';

function PhaseStep({ schedule, actions, Bar }) {
  const { t } = useTranslation();
  const projectId = useProject().project.id;
  // A change of phase goes straight to the server, so it has to wait for the queue to empty.
  const isWaiting = useHasUnsentEdits(projectId);
  const [isBusy, setBusy] = useState(false);

  async function sendIfSure(change, question) {
    if (!(await confirm(question))) return;
    setBusy(true);
    await change(projectId).catch(showFailure);
    setBusy(false);
  }

  const step = [
    !rules.whyNotStartRenovation(schedule) && {
      title: t('schedule.startRenovation'),
      icon: 'hammer-outline',
      variant: schedule.handoverWeek ? 'primary' : 'plain',
      onPress: () => actions.open('renovation'),
    },
    !rules.whyNotHandOver(schedule) && {
      title: t('schedule.handOver'),
      icon: 'key-outline',
      onPress: () =>
        sendIfSure(handOver, {
          title: t('schedule.handOverTitle'),
          text: t('schedule.handOverText'),
          confirmLabel: t('schedule.handOver'),
        }),
    },
    schedule.currentPhase === 'handed_over' && {
      title: t('schedule.undoHandover'),
      variant: 'secondary',
      onPress: () =>
        sendIfSure(undoHandover, {
          title: t('schedule.undoHandoverTitle'),
          confirmLabel: t('schedule.backToRenovation'),
        }),
    },
  ].find(Boolean);
  if (!step) return null;

  return (
    <Bar>
      {isWaiting && (
        <Text variant="small" tone="muted" style={styles.fill}>
          {t('schedule.waitsForEdits')}
        </Text>
      )}
      <Button {...step} busy={isBusy} disabled={isWaiting} style={!isWaiting && styles.fill} />
    </Bar>
  );
}

/** The one thing that moves the project on: resume, complete, start the renovation, hand over. */
export function NextStepBar({ schedule, actions, Bar }) {
  const { t } = useTranslation();
  const { can } = useProject();
  const stage = findStage(schedule, schedule.currentStageId);

  if (!stage)
    return can('manageProject') && <PhaseStep schedule={schedule} actions={actions} Bar={Bar} />;
  if (!can('editSchedule')) return null;
  const step = isPaused(stage) ? 'resume' : 'complete';
  return (
    <Bar>
      <Text variant="strong" numberOfLines={2} style={styles.fill}>
        {stage.name}
      </Text>
      <Button title={t(`schedule.${step}`)} onPress={() => actions[step](stage)} />
    </Bar>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
