import { SECTIONS } from '@turnkey/domain/rights';
import { projectKey, PROJECTS_KEY } from '../../config/queryClient.js';
import {
  isFeed,
  isProjectDetails,
  isProjectList,
  isStored,
  isToday,
  partsOfKey,
} from './queryKinds.js';

// Cards have amounts, and estimates are among the documents, to which a message may point.
const PARTS_WITH_MONEY = ['budget', 'board', 'documents', 'chat'];

const sectionsOpenTo = ({ role, rights }) =>
  SECTIONS.filter((section) => role !== 'staff' || rights[section] !== 'none');

/**
 * Reads the server's replies for signs that the person has lost a project, a part of one or a
 * card, and has `remove(matches)` take that off the device.
 */
export function createAccessWatch({ queryClient, remove }) {
  const openSections = new Map();

  /** These hold titles, dates and sums from every project. */
  const forgetOverviews = () => remove((_, key) => isToday(key) || isFeed(key));

  function noteRights(project, isFresh) {
    const known = openSections.get(project.id);
    const open = sectionsOpenTo(project);
    // Stored copies may be of different ages, and anything that one of them allowed may be here.
    if (!isFresh) return openSections.set(project.id, [...new Set([...open, ...(known ?? [])])]);

    openSections.set(project.id, open);
    const lost = (known ?? SECTIONS)
      .filter((section) => !open.includes(section))
      .flatMap((section) => (section === 'budget' ? PARTS_WITH_MONEY : [section]));
    if (lost.length === 0) return;
    remove(({ projectId, part }) => projectId === project.id && lost.includes(part));
    if (known) forgetOverviews();
    // Older details would still name the stage and offer the sections.
    queryClient.setQueryData(projectKey(project.id, 'project'), project);
  }

  function editList(change) {
    const {
      data,
      dataUpdatedAt: updatedAt,
      isInvalidated,
    } = queryClient.getQueryState(PROJECTS_KEY) ?? {};
    if (!data) return;
    queryClient.setQueryData(
      PROJECTS_KEY,
      { ...data, projects: change(data.projects) },
      { updatedAt },
    );
    if (isInvalidated)
      queryClient.invalidateQueries({ queryKey: PROJECTS_KEY, refetchType: 'none' });
  }

  function onList({ projects }, isFresh) {
    projects.forEach((project) => noteRights(project, isFresh));
    if (!isFresh) return;
    const listed = new Set(projects.map(({ id }) => id));
    const left = [...openSections.keys()].filter((id) => !listed.has(id));
    left.forEach((id) => openSections.delete(id));
    if (left.length > 0) forgetOverviews();
    // A list may have been read just before a project was made, so an open one is asked for itself.
    const isOpen = (projectId) =>
      queryClient
        .getQueryCache()
        .find({ queryKey: projectKey(projectId, 'project') })
        ?.isActive();
    remove(({ projectId }) => projectId && !listed.has(projectId) && !isOpen(projectId));
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) =>
        isProjectDetails(queryKey) && !listed.has(partsOfKey(queryKey).projectId),
    });
  }

  function onDetails(project, isFresh) {
    noteRights(project, isFresh);
    // The entry in the list has the same fields, and a project opens from it.
    if (isFresh) editList((all) => all.map((other) => (other.id === project.id ? project : other)));
  }

  function onCards(boardId, { cards }) {
    const isVisible = (id) => cards.some((card) => card.id === id);
    const isShown = (queryKey) =>
      queryClient.getQueryCache().find({ queryKey })?.getObserversCount();
    remove(
      ({ projectId, resource, id }, queryKey) =>
        projectId === boardId && resource === 'comments' && !isVisible(id) && !isShown(queryKey),
    );
  }

  function onDocuments(listId, { documents }) {
    const visible = new Set(documents.map(({ id }) => id));
    remove(
      ({ projectId, part, pictureId }) =>
        projectId === listId && part === 'documents' && pictureId && !visible.has(pictureId),
    );
  }

  /** After a denial, the project's details say what else has been lost. */
  const recheck = (projectId) =>
    queryClient.invalidateQueries(
      { queryKey: projectKey(projectId, 'project'), exact: true },
      { cancelRefetch: false },
    );

  return {
    recheck,

    onReply(queryKey, data, { isFresh }) {
      const { projectId, resource } = partsOfKey(queryKey);
      if (isProjectList(queryKey)) onList(data, isFresh);
      else if (isProjectDetails(queryKey)) onDetails(data, isFresh);
      else if (resource === 'cards' && isFresh) onCards(projectId, data);
      else if (resource === 'documents' && isFresh) onDocuments(projectId, data);
    },

    onDenied(deniedKey, { status }) {
      const denied = partsOfKey(deniedKey);
      if (!denied.projectId) return;
      if (status === 404 && isStored(deniedKey) && denied.resource !== 'comments') {
        editList((projects) => projects.filter(({ id }) => id !== denied.projectId));
        remove(({ projectId }) => projectId === denied.projectId);
        forgetOverviews();
        return;
      }
      remove((_, key) => key.join() === deniedKey.join());
      recheck(denied.projectId);
    },
  };
}
