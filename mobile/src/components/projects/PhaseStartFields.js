import { date } from '@turnkey/domain/schemas/fields';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '@/hooks/useSchedule';
import { DateField } from '@/kit/form/DateField';
import { Notice } from '@/kit/Notice';
import { needsReason, outcomeOf, outcomeWords } from '../schedule/outcome';
import { ReasonField } from '../schedule/ScheduleForm';

/** The start of the current phase, the week that a new one leads to, and the reason that it needs. */
export function PhaseStartFields({ project, control }) {
  const translation = useTranslation();
  const { t } = translation;
  const schedule = useSchedule(project.id).data;
  const typed = useWatch({ control });
  const { errors, dirtyFields } = useFormState({ control });
  const kind = project.currentPhase;
  const name = `${kind}StartDate`;
  const startDate = dirtyFields[name] && date.safeParse(typed[name]).data;
  const outcome =
    schedule && startDate && outcomeOf(schedule, 'setPhaseStart', { kind, startDate });
  // A design that was skipped has only a date, which must not hold the renovation back.
  const asksDesignStart =
    kind === 'renovation' &&
    schedule?.phases[0].stages.length === 0 &&
    (startDate < project.designStartDate || dirtyFields.designStartDate);

  return (
    <>
      <DateField
        control={control}
        name={name}
        label={t(`projects.${name}`)}
        hint={t('projects.startHint')}
      />
      {asksDesignStart && (
        <DateField
          control={control}
          name="designStartDate"
          label={t('projects.designStartDate')}
          hint={t('errors.renovation_before_design')}
        />
      )}
      {outcome?.schedule.handoverPhase === kind && (
        <Notice icon="flag-outline">{outcomeWords(outcome, translation)}</Notice>
      )}
      {/* A field that holds text or an error stays, or it would block Save unseen. */}
      {Boolean(needsReason(outcome) || typed.reason || errors.reason) && (
        <ReasonField control={control} label={t('projects.reason')} />
      )}
    </>
  );
}
