/** What edits are shown on top of: the part of a project that each belongs to, and its address. */
export const RESOURCES = {
  cards: { part: 'board', path: (projectId) => `/projects/${projectId}/cards` },
  comments: { part: 'board', path: (cardId) => `/cards/${cardId}/comments` },
  schedule: { part: 'schedule', path: (projectId) => `/projects/${projectId}/schedule` },
  budget: { part: 'budget', path: (projectId) => `/projects/${projectId}/budget` },
};
