import { command } from './steps/command.js';
import { fromRoot } from './steps/paths.js';
import { serve } from './steps/serve.js';

// The sample studio must never land in a real database, nor its made-up people get real texts,
// whatever the shell has set.
for (const name of ['MONGODB_URI', 'PUBLIC_URL', 'SMS_GATEWAY_URL', 'NODE_ENV'])
  delete process.env[name];
if (process.env.DATA_DIR !== ':memory:') process.env.DATA_DIR = fromRoot('data-demo');

await command(() => serve('backend/src/seed/demo.js'));
