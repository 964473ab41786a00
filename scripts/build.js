import { buildWeb } from './steps/buildWeb.js';
import { command, say } from './steps/command.js';
import { install } from './steps/install.js';

await command(async () => {
  await install();
  await buildWeb();
  say('The web app in mobile/dist is up to date.');
});
