import { latestPhase, weekOf } from '@turnkey/domain/schedule/describe';
import { openPlanOf } from '@turnkey/domain/schedule/planChanges';
import { useDeferredValue, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useOpened } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { BottomBar } from '@/kit/BottomBar';
import { Button } from '@/kit/Button';
import { FormError } from '@/kit/form/FormError';
import { goBack, Header } from '@/kit/Header';
import { InfoRow } from '@/kit/InfoRow';
import { Text } from '@/kit/Text';
import { submitEdit } from '@/sync';
import { sizes, space } from '@/theme';
import { Screen } from '../page/Screen';
import { BehindBadge } from '../projects/BehindBadge';
import { handoverTitle, weekWords } from '../projects/handoverWords';
import { sectionLink } from '../projects/projectLinks';
import { needsReason } from '../schedule/outcome';
import { ReasonSheet } from '../schedule/ReasonSheet';
import { signedDays } from '../schedule/scheduleWords';
import { GripArea } from './Grip';
import { planFormSchema, readRows, rowOf } from './planForm';
import { PlanHeadings, PlanRow } from './PlanRow';
import { PlanSources } from './PlanSources';
import { usePlanRows } from './usePlanRows';

// More than a screen holds. The rest are drawn straight after the first frame.
const FIRST_ROWS = 14;

/** The handover week that the rows lead to. It alone is drawn again as they are typed. */
function PlanOutcome({ control, schedule, opened }) {
  const translation = useTranslation();
  const { t } = translation;
  const { outcome, isOutdated } = readRows(schedule, opened, useWatch({ control, name: 'rows' }));
  const week = outcome && weekOf(latestPhase(outcome.schedule));
  const days = outcome?.change?.days;
  return (
    <View testID="plan-outcome" role="status">
      {week && (
        <>
          <Text variant="caption" tone="muted">
            {handoverTitle(outcome.schedule, t)}
          </Text>
          <Text variant="heading">{weekWords(week, translation)}</Text>
        </>
      )}
      {days ? (
        <Text variant="label" tone={days > 0 ? 'warning' : 'success'}>
          {signedDays(days, t)}
        </Text>
      ) : null}
      <BehindBadge days={outcome?.schedule.behindDays} />
      {isOutdated && (
        <InfoRow icon="warning-outline" tone="warning">
          {t('schedule.plan.outdated')}
        </InfoRow>
      )}
    </View>
  );
}

/** The current phase's unfinished stages, changed together and saved as one edit. */
export function PlanEditor({ schedule }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const opened = useOpened('schedule', project.id, openPlanOf(schedule, project.id));
  const form = useSchemaForm(planFormSchema, { rows: opened.stages.map(rowOf) });
  const { control } = form;
  const { rows, list } = usePlanRows(form);
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);
  const [unexplained, setUnexplained] = useState(null);
  const back = sectionLink(project, 'schedule');

  async function send(typed) {
    await submitEdit('editPlan', project.id, opened, typed);
    goBack(back);
  }

  const submit = form.submit((typed) => {
    const { changes, outcome } = readRows(schedule, opened, typed.rows);
    return needsReason(outcome) ? setUnexplained(typed.rows) : send(changes);
  });

  function save() {
    list.dropUnused();
    submit();
  }

  const title = t(`schedule.plan.title.${opened.phase}`);
  const outcome = <PlanOutcome control={control} schedule={schedule} opened={opened} />;
  const footer = (
    <BottomBar>
      <View style={styles.fill}>
        <FormError control={control} />
        {outcome}
      </View>
      <Button title={t('common.save')} busy={form.isSubmitting} onPress={save} />
    </BottomBar>
  );

  return (
    <GripArea style={styles.fill}>
      <Screen
        scroll
        scrollProps={list.drag.scrollProps}
        header={<Header title={title} subtitle={project.name} back={back} dirty={form.isDirty} />}
        footer={footer}
        contentStyle={styles.content}
      >
        {rows.length === 0 ? (
          <PlanSources phase={opened.phase} onPick={list.fill} />
        ) : (
          <PlanHeadings />
        )}
        <View onLayout={list.drag.onListLayout}>
          {rows.slice(0, drawn).map(({ key, id, isFixed, slipDays }, index) => (
            <PlanRow key={key} {...{ control, id, index, isFixed, slipDays, list }} />
          ))}
        </View>
        <View style={styles.below}>
          <Button
            variant="secondary"
            icon="add"
            title={t('schedule.addStage')}
            onPress={list.add}
          />
          {rows.some((row) => row.isFixed) && (
            <InfoRow icon="lock-closed-outline">{t('schedule.plan.fixed')}</InfoRow>
          )}
        </View>
      </Screen>
      {unexplained && (
        <ReasonSheet
          onSave={({ reason }) =>
            send({ ...readRows(schedule, opened, unexplained).changes, reason })
          }
          onClose={() => setUnexplained(null)}
        >
          {outcome}
        </ReasonSheet>
      )}
    </GripArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A row's handle and its cross are its margins.
  content: { gap: 0, paddingHorizontal: 0 },
  below: { gap: space.md, paddingTop: space.sm, paddingHorizontal: sizes.touch },
});
