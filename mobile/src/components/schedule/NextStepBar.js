import { findStage, stagesOf } from '@turnkey/domain/schedule/describe';
import * as rules from '@turnkey/domain/schedule/stageRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useHasUnsentEdits } from '@/hooks/useResource';
import { handOver, undoHandover } from '@/hooks/useSchedule';
import { BottomBar } from '@/kit/BottomBar';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';

function PhaseStep({ schedule, actions }) {
  const { t } = useTranslation();
  const projectId = useProject().project.id;
  // A change of phase goes straight to the server, so it has to wait for the queue to empty.
  const isWaiting = useHasUnsentEdits(projectId);
  const [isBusy, setBusy] = useState(false);

  const send = (change) => () => {
    setBusy(true);
    change(projectId)
      .catch(showFailure)
      .finally(() => setBusy(false));
  };

  // Its button takes the place of the handover's, where a double tap would press both.
  async function takeKeysBack() {
    const question = {
      title: t('schedule.undoHandoverTitle'),
      confirmLabel: t('schedule.backToRenovation'),
    };
    if (await confirm(question)) send(undoHandover)();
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
      onPress: send(handOver),
    },
    schedule.currentPhase === 'handed_over' && {
      title: t('schedule.undoHandover'),
      variant: 'secondary',
      onPress: takeKeysBack,
    },
  ].find(Boolean);
  if (!step) return null;

  return (
    <BottomBar>
      {isWaiting && (
        <Text variant="small" tone="muted" style={styles.fill}>
          {t('schedule.waitsForEdits')}
        </Text>
      )}
      <Button {...step} busy={isBusy} disabled={isWaiting} style={!isWaiting && styles.fill} />
    </BottomBar>
  );
}

/** The one thing that moves the project on: resume, complete, start the renovation, hand over. */
export function NextStepBar({ schedule, actions }) {
  const { t } = useTranslation();
  const { can } = useProject();
  const paused = stagesOf(schedule).find((stage) => !rules.whyNotResume(stage));
  const stage = paused ?? findStage(schedule, schedule.currentStageId);

  if (!stage) return can('manageProject') && <PhaseStep schedule={schedule} actions={actions} />;
  if (!can('editSchedule')) return null;
  const step = paused ? 'resume' : 'complete';
  return (
    <BottomBar>
      <Text variant="strong" numberOfLines={2} style={styles.fill}>
        {stage.name}
      </Text>
      <Button title={t(`schedule.${step}`)} onPress={() => actions[step](stage)} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
