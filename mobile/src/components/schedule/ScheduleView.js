import { findStage } from '@turnkey/domain/schedule/describe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { PanelList } from '../page/PanelList';
import { ChangeRow } from './ChangeRow';
import { HandoverPanel } from './HandoverPanel';
import { NextStepBar } from './NextStepBar';
import { PauseSheet } from './PauseSheet';
import { PhaseSection } from './PhaseSection';
import { RenovationSheet } from './RenovationSheet';
import { ShiftSheet } from './ShiftSheet';
import { StageMenu } from './StageMenu';
import { EditStageSheet, NewStageSheet } from './StageSheets';
import { useStageActions } from './useStageActions';

const SHEETS = {
  menu: StageMenu,
  add: NewStageSheet,
  edit: EditStageSheet,
  shift: ShiftSheet,
  pause: PauseSheet,
  renovation: RenovationSheet,
};

function OpenSheet({ name, ...props }) {
  const Named = SHEETS[name];
  return <Named {...props} />;
}

export function ScheduleView({ schedule, refetch }) {
  const { t } = useTranslation();
  const { can } = useProject();
  const [sheet, setSheet] = useState(null);
  const open = (name, stage, props) => setSheet({ name, stageId: stage?.id, props });
  const actions = useStageActions(schedule, open);

  const stage = findStage(schedule, sheet?.stageId);
  // Someone else may delete the stage while its sheet is open.
  const showsSheet = sheet && (stage || !sheet.stageId);

  const plan = (
    <View style={styles.plan}>
      {schedule.handoverWeek && <HandoverPanel schedule={schedule} />}
      {[...schedule.phases].reverse().map((phase) => (
        <PhaseSection
          key={phase.id}
          phase={phase}
          schedule={schedule}
          actions={can('editSchedule') ? actions : null}
        />
      ))}
      {schedule.changes.length > 0 && (
        <Text role="heading" aria-level={2} variant="heading">
          {t('schedule.history')}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <PanelList
        data={schedule.changes}
        refetch={refetch}
        ListHeaderComponent={plan}
        renderItem={({ item }) => <ChangeRow change={item} today={schedule.today} />}
      />
      <NextStepBar schedule={schedule} actions={actions} />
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

const styles = StyleSheet.create({ plan: { gap: space.xl } });
