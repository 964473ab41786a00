import { may } from '@turnkey/domain/rights';

/** The team's sections, in order, and the action that each needs. Anyone may have a shared card. */
export const TEAM_SECTIONS = [
  { name: 'board', needs: 'viewProject' },
  { name: 'schedule', needs: 'viewSchedule' },
  { name: 'budget', needs: 'viewBudget' },
  { name: 'documents', needs: 'viewDocuments' },
  { name: 'chat', needs: 'viewChat' },
  { name: 'people', needs: 'managePeople' },
];

/** The sections to offer. A board with nothing for this person stays only if it is all they have. */
export function sectionsFor(project) {
  const allowed = TEAM_SECTIONS.filter(({ needs }) => may(project, needs));
  const keepsBoard = may(project, 'viewBoard') || project.hasSharedCards || allowed.length === 1;
  return allowed.filter(({ name }) => keepsBoard || name !== 'board');
}

/** The route group that shows a project to this person. */
export const audienceOf = ({ role }) => (role === 'client' ? 'client' : 'team');

const ROOTS = { team: '/projects', client: '/client' };
const rootOf = (project) => `${ROOTS[audienceOf(project)]}/${project.id}`;

export const sectionLink = (project, section) => `${rootOf(project)}/${section}`;

/** Where a project opens. Without stages there is no plan yet, so its owner starts there. */
export function projectLink(project) {
  if (audienceOf(project) === 'client') return rootOf(project);
  const isUnplanned = project.role === 'owner' && !project.handoverWeek;
  return sectionLink(project, isUnplanned ? 'schedule' : sectionsFor(project)[0].name);
}

const SHARED_SCREENS = ['schedule', 'budget', 'documents', 'chat', 'cards'];

/** Where a link that was made for the other audience leads this person. */
export function ownLink(project, pathname) {
  const screen = pathname.split('/').slice(3);
  return SHARED_SCREENS.includes(screen[0])
    ? sectionLink(project, screen.join('/'))
    : projectLink(project);
}
