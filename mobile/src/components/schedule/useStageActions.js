import { editSchedule } from '@turnkey/domain/schedule/edits';
import { shiftToEndToday } from '@turnkey/domain/schedule/stageRules';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { submitEdit } from '@/sync';
import { outcomeWords } from './scheduleWords';

/** What the screen's buttons, menu and sheets do. `open(name, stage?, props?)` shows a sheet. */
export function useStageActions(schedule, open) {
  const translation = useTranslation();
  const { t } = translation;
  const { project } = useProject();
  const { calendar, today } = schedule;

  /** Rejects with a Refusal, for a form to show. */
  const submit = (kind, seen, typed) => submitEdit(kind, project.id, seen, typed);
  const run = (kind, stage, typed) => submit(kind, stage, typed).catch(showFailure);
  const add = (stages) => submit('addStages', project, { stages });

  function complete(stage) {
    const suggestedDays = shiftToEndToday(stage, calendar, today);
    if (suggestedDays === 0) run('completeStage', stage);
    else open('shift', stage, { suggestedDays });
  }

  async function resume(stage) {
    const input = { kind: 'resume', stageId: stage.id };
    const { change } = editSchedule(schedule, 'changeStage', input, { calendar, today });
    const isConfirmed = await confirm({
      title: t('schedule.resumeTitle', { name: stage.name }),
      text: [
        t('schedule.pauseLasted', { count: change.days }),
        ...outcomeWords(change, schedule, translation),
      ].join('\n'),
      confirmLabel: t('schedule.resume'),
    });
    if (isConfirmed) run('changeStage', stage, { kind: 'resume' });
  }

  async function remove(stage) {
    const isConfirmed = await confirm({
      title: t('schedule.deleteTitle', { name: stage.name }),
      text: t('schedule.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isConfirmed) run('deleteStage', stage);
  }

  return { open, submit, run, add, complete, resume, remove };
}
