import auth from './auth.js';
import budget from './budget.js';
import budgetFiles from './budgetFiles.js';
import cardFiles from './cardFiles.js';
import cards from './cards.js';
import chat from './chat.js';
import documents from './documents.js';
import health from './health.js';
import notifications from './notifications.js';
import people from './people.js';
import profile from './profile.js';
import projects from './projects.js';
import schedule from './schedule.js';

export const routes = [
  health,
  auth,
  profile,
  projects,
  people,
  schedule,
  cards,
  cardFiles,
  budget,
  budgetFiles,
  documents,
  chat,
  notifications,
].flat();
