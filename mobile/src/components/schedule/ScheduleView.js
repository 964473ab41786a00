import { findStage, slipOf, stagesOf } from '@turnkey/domain/schedule/describe';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { BottomBar } from '@/kit/BottomBar';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { space, useIsWide } from '@/theme';
import { SCROLLS_BY_KEYBOARD } from '@/utils/scrollsByKeyboard';
import { PanelList } from '../page/PanelList';
import { ChangeRow } from './ChangeRow';
import { CompleteSheet } from './CompleteSheet';
import { HandoverPanel } from './HandoverPanel';
import { SlipLegend } from './MonthScale';
import { NextStepBar } from './NextStepBar';
import { PauseSheet } from './PauseSheet';
import { PhaseSection } from './PhaseSection';
import { RenameSheet } from './RenameSheet';
import { RenovationSheet } from './RenovationSheet';
import { ShiftSheet } from './ShiftSheet';
import { StageMenu } from './StageMenu';
import { useStageActions } from './useStageActions';

const SHEETS = {
  menu: StageMenu,
  rename: RenameSheet,
  complete: CompleteSheet,
  shift: ShiftSheet,
  pause: PauseSheet,
  renovation: RenovationSheet,
};

function OpenSheet({ name, ...props }) {
  const Named = SHEETS[name];
  return <Named {...props} />;
}

const StepPanel = (props) => <Panel style={styles.step} {...props} />;

export function ScheduleView({ schedule, refetch }) {
  const { t } = useTranslation();
  const { can } = useProject();
  const isWide = useIsWide();
  const notifiedId = useLocalSearchParams().change;
  const [sheet, setSheet] = useState(null);
  const open = (name, stage, props) => setSheet({ name, stageId: stage?.id, props });
  const actions = useStageActions(schedule, open);

  const stage = findStage(schedule, sheet?.stageId);
  // Someone else may delete the stage while its sheet is open.
  const showsSheet = sheet && (stage || !sheet.stageId);

  const parts = { schedule, actions: can('editSchedule') ? actions : null };
  // A notification names its entry. Those from before 0.3.0 name only their stage.
  const notified =
    notifiedId && schedule.changes.find(({ id, stageId }) => [id, stageId].includes(notifiedId));
  const phases = [...schedule.phases]
    .reverse()
    .map((phase) => <PhaseSection key={phase.id} phase={phase} isWide={isWide} {...parts} />);
  const nextStep = (
    <NextStepBar schedule={schedule} actions={actions} Bar={isWide ? StepPanel : BottomBar} />
  );

  const summary = (
    <View style={styles.summary}>
      {schedule.handoverWeek && <HandoverPanel notified={notified} {...parts} />}
      {isWide ? nextStep : phases}
      {schedule.changes.length > 0 && (
        <Text role="heading" aria-level={2} variant="heading">
          {t('schedule.history')}
        </Text>
      )}
    </View>
  );
  const list = (
    <PanelList
      data={schedule.changes}
      refetch={refetch}
      ListHeaderComponent={summary}
      renderItem={({ item }) => <ChangeRow change={item} />}
    />
  );

  return (
    <>
      {isWide ? (
        <View style={styles.desk}>
          <ScrollView
            {...SCROLLS_BY_KEYBOARD}
            style={styles.fill}
            contentContainerStyle={styles.chart}
          >
            {phases}
            {stagesOf(schedule).some((each) => slipOf(each) > 0) && <SlipLegend />}
          </ScrollView>
          <View style={styles.aside}>{list}</View>
        </View>
      ) : (
        <>
          {list}
          {nextStep}
        </>
      )}
      {showsSheet && (
        <OpenSheet
          name={sheet.name}
          schedule={schedule}
          stage={stage}
          actions={actions}
          onClose={() => setSheet(null)}
          {...sheet.props}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg },
  desk: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  chart: { gap: space.md, padding: space.lg, paddingRight: 0 },
  aside: { width: 360 },
  step: { flexDirection: 'row', alignItems: 'center' },
});
