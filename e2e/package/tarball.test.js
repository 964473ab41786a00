// What an operator gets from `npm pack`, installed outside the checkout. Needs the web app built.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { newBudget } from '../../backend/tests/support/budget.js';
import { runTurnkey, serveTurnkey } from '../../backend/tests/support/serverProcess.js';
import { temporaryFolder } from '../../backend/tests/support/temporaryFolder.js';
import { workbookOf } from '../../backend/tests/support/workbooks.js';
import { fromRoot, listFiles } from '../../scripts/steps/paths.js';
import { runNpm } from '../../scripts/steps/run.js';

const npm = (args, options) =>
  runNpm([...args, '--loglevel=error'], { stdio: ['ignore', 'ignore', 'inherit'], ...options });
const namesUnder = (folder) => listFiles(folder).map((file) => path.relative(folder, file));

test('the tarball installs with only sharp from a registry, and serves the API and the web app', async (t) => {
  const [project, cwd] = [temporaryFolder(), temporaryFolder()];
  await npm(['pack', '--ignore-scripts'], { env: { npm_config_pack_destination: project } });
  const [tarball] = fs.readdirSync(project);
  fs.writeFileSync(path.join(project, 'package.json'), '{}');
  await npm(['install', '--prefer-offline', '--no-audit', tarball], { cwd: project });

  const installed = path.join(project, 'node_modules', 'turnkey');
  const files = namesUnder(installed);
  // sharp's binary is per platform, so it is installed beside the package and not packed in it.
  assert.deepEqual(
    files.filter(
      (name) =>
        /node_modules.(expo|react-native|prettier|sharp|@img)\W/.test(name) &&
        !name.startsWith('mobile'),
    ),
    [],
  );
  assert.deepEqual(
    namesUnder(path.join(installed, 'mobile/dist')),
    namesUnder(fromRoot('mobile/dist')),
  );

  assert.ok(fs.existsSync(path.join(project, 'node_modules', '.bin', 'turnkey')));
  const options = { program: path.join(installed, 'bin', 'turnkey.js'), cwd };
  const run = (...args) => runTurnkey(args, {}, options).ended;
  assert.equal((await run('--version')).output, `${tarball.match(/-(.+)\.tgz/)[1]}\n`);

  const server = await serveTurnkey(t, {}, options);
  const { owner, preview, confirm } = await newBudget(server);
  const { sections } = await preview(workbookOf({ Смета: ['Плитка;м2;2;1500'] }, 'biff8'));
  assert.equal((await confirm(sections)).effect, '3000.00');
  assert.equal((await owner.get('/projects')).projects.length, 1);
  const page = await (await fetch(`${server.url}/projects`)).text();
  assert.equal((await fetch(server.url + page.match(/<script src="(.+?)"/)[1])).status, 200);
  assert.match((await run('backup', 'data')).output, /data is not a file/);
  await server.stop();

  assert.deepEqual(fs.readdirSync(cwd), ['data']);
  assert.deepEqual(namesUnder(installed), files);
});
