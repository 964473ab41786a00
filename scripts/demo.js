import { command } from './steps/command.js';
import { fromRoot } from './steps/paths.js';
import { serve } from './steps/serve.js';

// The sample studio must never land in a real database, whatever the shell has set.
delete process.env.MONGODB_URI;
if (process.env.DATA_DIR !== ':memory:') process.env.DATA_DIR = fromRoot('data-demo');

await command(() => serve('backend/src/seed/demo.js'));
