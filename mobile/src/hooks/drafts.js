import { may } from '@turnkey/domain/rights';
import { atom } from 'nanostores';
import { onUserChange } from '@/config/onUserChange';
import { queryClient } from '@/config/queryClient';
import { isProjectDetails, isProjectList, partsOfKey } from '@/sync/cache/queryKinds';
import { askBeforeUnload } from '@/utils/askBeforeUnload';

// What the signed-in person has typed or picked and not yet sent. It is held in memory only.
const kept = new Map();

/** `[{ label?, text }]`: what was typed in a place that has since been deleted or closed to them. */
export const stranded = atom([]);

export function strand(texts) {
  if (texts.length > 0) stranded.set([...stranded.get(), ...texts]);
}

/**
 * The atom of a draft that outlives its screen. It starts as `{}`, and holds `{ text?, files? }`
 * or an object of those. Its text is stranded if the person loses the action that it `needs`.
 */
export function draftOf(projectId, name, needs) {
  const key = `${projectId}/${name}`;
  if (!kept.has(key)) kept.set(key, { projectId, needs, draft: atom({}) });
  return kept.get(key).draft;
}

const partsOf = (draft) => [draft.get(), ...Object.values(draft.get())];
const hasText = (part) => part?.text?.trim();
const isBegun = ({ draft }) => partsOf(draft).some((part) => hasText(part) || part?.files?.length);

export const hasDrafts = () => stranded.get().length > 0 || [...kept.values()].some(isBegun);

/** `project` is missing if the person is no longer in it. */
function strandIfLost({ needs, draft }, project) {
  if (project && may(project, needs)) return;
  strand(partsOf(draft).filter(hasText));
  draft.set({});
}

queryClient.getQueryCache().subscribe(({ action, query: { queryKey } }) => {
  if (action?.type !== 'success' && action?.error?.status !== 404) return;
  for (const entry of [...kept.values()].filter(isBegun)) {
    if (isProjectDetails(queryKey) && partsOfKey(queryKey).projectId === entry.projectId) {
      strandIfLost(entry, action.data);
    } else if (isProjectList(queryKey) && action.data && !action.manual) {
      const listed = action.data.projects.find(({ id }) => id === entry.projectId);
      strandIfLost(entry, listed);
    }
  }
});

onUserChange(() => {
  // Emptied and not dropped: a screen may stay mounted, and hold its atom, as the user changes.
  kept.forEach(({ draft }) => draft.set({}));
  stranded.set([]);
});

askBeforeUnload(hasDrafts);
