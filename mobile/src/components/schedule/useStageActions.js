import { shiftToEndToday } from '@turnkey/domain/schedule/stageRules';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { submitEdit } from '@/sync';
import { sectionLink } from '../projects/projectLinks';
import { outcomeOf, outcomeWords } from './outcome';

/** What the screen's buttons, menu and sheets do. `open(name, stage?, props?)` shows a sheet. */
export function useStageActions(schedule, open) {
  const translation = useTranslation();
  const { t } = translation;
  const { project } = useProject();
  const { calendar, today } = schedule;

  /** Rejects with a Refusal, for a form to show. */
  const submit = (kind, seen, typed) => submitEdit(kind, project.id, seen, typed);
  const run = (kind, stage, typed) => submit(kind, stage, typed).catch(showFailure);
  const editPlan = () => router.push(sectionLink(project, 'plan'));

  const complete = (stage) =>
    stage.endDate === today ? run('completeStage', stage) : open('complete', stage);

  /** A stage that is past its end is offered the shift that catches up with today. */
  function shift(stage) {
    const days = shiftToEndToday(stage, calendar, today);
    open('shift', stage, days > 0 ? { suggestedDays: days } : {});
  }

  async function resume(stage) {
    const outcome = outcomeOf(schedule, 'changeStage', { kind: 'resume', stageId: stage.id });
    const question = outcome && {
      title: t('schedule.resumeTitle', { name: stage.name }),
      text: `${t('schedule.pauseLasted', { count: outcome.change.days })}\n${outcomeWords(outcome, translation)}`,
      confirmLabel: t('schedule.resume'),
    };
    // With no outcome it is refused, which `run` explains.
    if (!question || (await confirm(question))) run('changeStage', stage, { kind: 'resume' });
  }

  return { open, submit, run, editPlan, complete, shift, resume };
}
