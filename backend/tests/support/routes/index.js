import * as board from './board.js';
import * as budget from './budget.js';
import * as files from './files.js';
import * as imports from './imports.js';
import * as people from './people.js';
import * as schedule from './schedule.js';

/** Each has its `rows` of the rights table, and the `makers` of the records that they act on. */
export const AREAS = [people, schedule, board, files, budget, imports];
