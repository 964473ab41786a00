import { command } from './steps/command.js';
import { serve } from './steps/serve.js';

await command(() => serve('backend/src/index.js'));
