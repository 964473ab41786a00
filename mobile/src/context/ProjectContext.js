import { may } from '@turnkey/domain/rights';
import { createContext, use } from 'react';
import { useUser } from './UserContext';

export const ProjectContext = createContext(null);

/** The open project, who is looking at it, and `can(action, subject?)` from the rights table. */
export function useProject() {
  const project = use(ProjectContext);
  const viewer = { userId: useUser()?.id, role: project.role, rights: project.rights };
  return { project, viewer, can: (action, subject) => may(viewer, action, subject) };
}
