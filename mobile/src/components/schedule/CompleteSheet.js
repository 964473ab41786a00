import { shiftToEndOn, shiftToEndToday } from '@turnkey/domain/schedule/stageRules';
import { date } from '@turnkey/domain/schemas/fields';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { DateField } from '@/kit/form/DateField';
import { Icon } from '@/kit/Icon';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, radius, space, tones } from '@/theme';
import { handoverLine } from '../projects/handoverWords';
import { outcomeOf } from './outcome';
import { ReasonField, ScheduleForm } from './ScheduleForm';
import { dayWords } from './scheduleWords';

function Choice({ title, outcome, isChosen, onPress }) {
  const translation = useTranslation();
  const behindDays = outcome?.schedule.behindDays;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && styles.chosen]}
    >
      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={22} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {outcome && (
          <Text variant="small" tone="muted">
            {handoverLine(outcome.schedule, translation)}
          </Text>
        )}
        {behindDays > 0 && (
          <Text variant="small" tone="danger">
            {translation.t('schedule.behindBy', { count: behindDays })}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

/** Asks when a stage ended. Only its author knows, so neither answer is chosen for them. */
export function CompleteSheet({ schedule, stage, actions, onClose }) {
  const translation = useTranslation();
  const { t } = translation;
  const { calendar, today } = schedule;
  const outcomeAfter = (name, input) => outcomeOf(schedule, name, { ...input, stageId: stage.id });
  const [choice, setChoice] = useState(null);
  const isOtherDay = choice === 'otherDay';

  const days = shiftToEndToday(stage, calendar, today);
  const suggested = days ? outcomeAfter('changeStage', { kind: 'shift', days }) : null;
  const form = useSchemaForm(z.looseObject(isOtherDay ? { date } : {}), {
    date: suggested?.change.newEndDate ?? null,
    reason: '',
  });
  const { control } = form;
  const endedOn = date.safeParse(useWatch({ control, name: 'date' })).data;
  const isAsPlanned = endedOn && shiftToEndOn(stage, calendar, endedOn) === 0;
  const shifted = endedOn && !isAsPlanned ? outcomeAfter('completeStage', { date: endedOn }) : null;
  const shifts = isOtherDay && !isAsPlanned;

  return (
    <ScheduleForm
      form={form}
      title={t('schedule.completeTitle', { name: stage.name })}
      saveTitle={t('schedule.complete')}
      canSave={choice !== null}
      onSave={(typed) => actions.submit('completeStage', stage, shifts ? typed : {})}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('schedule.whenEnded')} style={styles.choices}>
        <Text variant="label">{t('schedule.whenEnded')}</Text>
        <Choice
          title={`${t('schedule.asPlanned')}: ${dayWords(stage.endDate, translation)}`}
          outcome={outcomeAfter('completeStage')}
          isChosen={choice === 'asPlanned'}
          onPress={() => setChoice('asPlanned')}
        />
        <Choice
          title={
            t('schedule.otherDay') +
            (shifted ? `: ${dayWords(shifted.change.newEndDate, translation)}` : '')
          }
          outcome={shifted}
          isChosen={isOtherDay}
          onPress={() => setChoice('otherDay')}
        />
      </View>
      {isOtherDay && <DateField control={control} name="date" label={t('schedule.endedOn')} />}
      {shifts && <ReasonField control={control} />}
    </ScheduleForm>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radius.md,
  },
  chosen: { borderColor: colors.link, backgroundColor: tones.accent.ground },
  words: { flex: 1 },
});
