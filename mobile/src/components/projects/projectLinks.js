import { may } from '@turnkey/domain/rights';

/** The team's sections, in order, and the action that each needs. Anyone may have a shared card. */
export const TEAM_SECTIONS = [
  { name: 'board', needs: 'viewProject' },
  { name: 'schedule', needs: 'viewSchedule' },
  { name: 'budget', needs: 'viewBudget' },
];

export const sectionsFor = (project) => TEAM_SECTIONS.filter(({ needs }) => may(project, needs));

export const sectionLink = (project, section) => `/projects/${project.id}/${section}`;

/** Where a project opens. Without stages there is no plan yet, so its owner starts there. */
export function projectLink(project) {
  const isUnplanned = project.role === 'owner' && !project.handoverWeek;
  return sectionLink(project, isUnplanned ? 'schedule' : 'board');
}
