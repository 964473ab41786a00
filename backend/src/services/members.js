export const activeMembers = (project) =>
  project.members.filter(({ status }) => status === 'active');

export const activeClients = (project) =>
  activeMembers(project).filter(({ role }) => role === 'client');

export const activeTeam = (project) =>
  activeMembers(project).filter(({ role }) => role !== 'client');

/** The user's active membership, which is what the rights table calls a viewer. */
export const viewerOf = (project, userId) =>
  activeMembers(project).find((member) => member.userId === userId);

/** Equal for two viewers exactly when they are shown the same. */
export const accessKeyOf = ({ userId, role, rights }) => JSON.stringify([userId, role, rights]);

/** Null for nobody, and for someone who has deleted their account. */
export const nameOf = (project, userId) =>
  (userId && project.members.find((member) => member.userId === userId)?.name) ?? null;
