import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useProjects } from '@/hooks/useProjects';
import { loadStages } from '@/hooks/useSchedule';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';
import { showFailure } from '@/kit/showFailure';
import { showToast } from '@/kit/Toast';
import { ProjectMenu } from '../projects/ProjectMenu';

/** Working days of the usual stages, under the keys of their names. */
const STARTERS = {
  design: { survey: 3, layout: 8, concept: 7, renders: 25, drawings: 17, estimate: 5 },
  renovation: { demolition: 7, walls: 10, utilities: 15, plaster: 20, finishes: 35, furniture: 10 },
};

/** What an empty plan starts from: the usual stages of its `phase`, or another project's. */
export function PlanSources({ phase, onPick }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const [step, setStep] = useState(null);
  const others = (useProjects().data?.projects ?? []).filter(
    ({ id, handoverPhase }) => id !== project.id && [phase, 'renovation'].includes(handoverPhase),
  );
  const starters = Object.entries(STARTERS[phase]).map(([key, durationDays]) => ({
    name: t(`schedule.starter.${key}`),
    durationDays,
  }));

  function copy({ id }) {
    setStep('loading');
    loadStages(id, phase)
      .then((stages) =>
        stages.length > 0 ? onPick(stages) : showToast({ text: t('schedule.plan.noneThere') }),
      )
      .catch(showFailure)
      .finally(() => setStep(null));
  }

  return (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.plan.emptyTitle')}
      text={t('schedule.plan.emptyText')}
      action={{ label: t('schedule.useStarter'), onPress: () => onPick(starters) }}
    >
      {others.length > 0 && (
        <Button
          variant="secondary"
          title={t('schedule.likeProject')}
          busy={step === 'loading'}
          onPress={() => setStep('choosing')}
        />
      )}
      {step === 'choosing' && (
        <ProjectMenu projects={others} onPick={copy} onClose={() => setStep(null)} />
      )}
    </EmptyState>
  );
}
