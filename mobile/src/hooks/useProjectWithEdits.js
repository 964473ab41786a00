import { useQueries } from '@tanstack/react-query';
import { highlightOf } from '@turnkey/domain/board/highlight';
import { createCalendar } from '@turnkey/domain/calendar';
import { moscowDate } from '@turnkey/domain/dates';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { describeSchedule } from '@turnkey/domain/schedule/describe';
import { outbox, resourceQuery } from '@/sync';
import { withEdits } from '@/sync/queue/overlay';
import { useStore } from '@/utils/useStore';
import { useNow } from './useNow';

const SUMMARIES = {
  cards: ({ cards }, now) => ({
    highlightCount: cards.filter((card) => highlightOf(card, now)).length,
  }),
  schedule(plan, now) {
    const schedule = describeSchedule(plan, createCalendar(plan.holidays), moscowDate(now));
    const { currentStage, pauseReason, handoverWeek, handoverPhase, handoverProvisional } =
      schedule;
    return { currentStage, pauseReason, handoverWeek, handoverPhase, handoverProvisional };
  },
};

/** A project's entry in the list, with the stage, week and count that this device's edits give. */
export function useProjectWithEdits(project) {
  const projectId = project.id;
  const now = useNow();
  const edits = useStore(outbox.edits);
  const own = edits.filter((edit) => edit.projectId === projectId && !edit.problem);
  const resources = Object.keys(SUMMARIES).filter((resource) =>
    own.some(({ kind }) => resource in EDIT_KINDS[kind].apply),
  );
  const queries = resources.map((name) => ({ ...resourceQuery(name, projectId), enabled: false }));

  return useQueries({ queries }).reduce((summary, { data: reply }, index) => {
    if (!reply) return summary;
    const resource = resources[index];
    const shown = withEdits(reply, edits, { resource, projectId });
    return { ...summary, ...SUMMARIES[resource](shown, now) };
  }, project);
}
