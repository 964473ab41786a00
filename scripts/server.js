import { command } from './steps/command.js';

await command(() => import('../backend/src/index.js'));
