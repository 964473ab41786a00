import account from './account.js';
import board from './board.js';
import budget from './budget.js';
import documents from './documents.js';
import general from './general.js';
import numbers from './numbers.js';
import people from './people.js';
import schedule from './schedule.js';
import signIn from './signIn.js';

export const LANGUAGES = ['ru', 'en'];

const areas = [general, numbers, signIn, account, people, schedule, board, budget, documents];

/** The wording of every refusal that a device may make itself, per language, as i18next resources. */
export const messages = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    Object.assign({}, ...areas.map((area) => area[language])),
  ]),
);
