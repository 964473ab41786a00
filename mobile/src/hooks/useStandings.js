import { useQueries, useQuery } from '@tanstack/react-query';
import { highlightOf } from '@turnkey/domain/board/highlight';
import { createCalendar } from '@turnkey/domain/calendar';
import { moscowDate } from '@turnkey/domain/dates';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { behindDaysOf, describeSchedule, summaryOf } from '@turnkey/domain/schedule/describe';
import { isOwnCard, todayItems } from '@turnkey/domain/today';
import { useIsFocused } from 'expo-router';
import { fetchJson } from '@/config/api';
import { session } from '@/config/session';
import { outbox, resourceQuery } from '@/sync';
import { TODAY_KEY } from '@/sync/cache/queryKinds';
import { withEdits } from '@/sync/queue/overlay';
import { useStore } from '@/utils/useStore';
import { useNow } from './useNow';

export const todayQuery = {
  queryKey: TODAY_KEY,
  queryFn: () => fetchJson('/today'),
  gcTime: Infinity,
};
const NO_EDITS = [];

/** By project id, a resource with this device's edits, in the projects where it has any. */
function useEdited(resource, edits) {
  const shown = edits.filter(({ kind, problem }) => !problem && resource in EDIT_KINDS[kind].apply);
  const ids = [...new Set(shown.map(({ projectId }) => projectId))];
  const queries = ids.map((id) => ({ ...resourceQuery(resource, id), enabled: false }));
  return new Map(
    useQueries({ queries }).map(({ data }, index) => [
      ids[index],
      data && withEdits(data, edits, { resource, projectId: ids[index] }),
    ]),
  );
}

/** By project id, the cards that may need attention: from an edited board, or as the server listed them. */
function cardsOf(projects, watched, boards) {
  const cards = new Map(projects.map(({ id }) => [id, watched && []]));
  for (const card of watched ?? []) cards.get(card.projectId)?.push(card);
  for (const { id: projectId, role } of projects.filter(({ id }) => boards.get(id))) {
    const viewer = { role, userId: session.get()?.user.id };
    const dated = boards.get(projectId).cards.filter((card) => card.dueDate || card.waitingSince);
    cards.set(
      projectId,
      dated.map((card) => ({ ...card, projectId, isOwn: isOwnCard(viewer, card) })),
    );
  }
  return cards;
}

function standingOf(project, { plan, cards, calendar, now }) {
  const today = moscowDate(now);
  return {
    ...project,
    ...(calendar && { behindDays: behindDaysOf(project, calendar, today) }),
    ...(plan && summaryOf(describeSchedule(plan, createCalendar(plan.holidays), today))),
    ...(cards && { highlightCount: cards.filter((card) => highlightOf(card, now)).length }),
  };
}

/**
 * The `listed` projects and the `items` that need the person today, by the clock and with this
 * device's edits, so both hold with no connection. It rests while another screen covers its own.
 */
export function useStandings(listed) {
  const isFocused = useIsFocused();
  const query = useQuery({ ...todayQuery, enabled: isFocused });
  const { data } = query;
  const now = useNow();
  const edits = useStore(outbox.edits, (all) => (isFocused ? all : NO_EDITS));
  const plans = useEdited('schedule', edits);
  const cards = cardsOf(listed, data?.cards, useEdited('cards', edits));
  const calendar = data && createCalendar(data.holidays);

  const projects = listed.map((project) =>
    standingOf(project, {
      plan: plans.get(project.id),
      cards: cards.get(project.id),
      calendar,
      now,
    }),
  );
  const items = todayItems(
    projects,
    [...cards.values()].flatMap((some) => some ?? []),
    now,
  );
  return { projects, items, query };
}
