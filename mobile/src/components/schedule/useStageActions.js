import { editSchedule } from '@turnkey/domain/schedule/edits';
import { shiftToEndToday } from '@turnkey/domain/schedule/stageRules';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { submitEdit } from '@/sync';
import { newId } from '@/utils/newId';
import { outcomeWords } from './scheduleWords';

/** What the screen's buttons, menu and sheets do. `open(name, stage?, props?)` shows a sheet. */
export function useStageActions(schedule, open) {
  const translation = useTranslation();
  const { t } = translation;
  const projectId = useProject().project.id;
  const { calendar, today } = schedule;

  /** Rejects with a Refusal, for a form to show. */
  const submit = (kind, stage, body) =>
    submitEdit(kind, { projectId, targetId: stage.id, body, label: stage.name });
  const run = (kind, stage, body) => submit(kind, stage, body).catch(showFailure);

  const add = (stages) =>
    submitEdit('addStages', {
      projectId,
      body: { stages: stages.map((stage) => ({ ...stage, id: newId() })) },
      label: stages.map(({ name }) => name).join(', '),
    });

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
