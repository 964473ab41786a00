import { findOnPath } from '../../backend/src/config/programs.js';
import { StartupError } from '../../backend/src/config/startupError.js';
import { say } from './command.js';
import { installFromDebian } from './debian.js';

const PACKAGE_OF = { WebKitWebDriver: 'webkit2gtk-driver', Xvfb: 'xvfb' };

const isInstalled = () => Object.keys(PACKAGE_OF).every(findOnPath);

/** Whether Safari's engine can run here. In CI it must, and is installed if it is missing. */
export async function provideWebKit() {
  const packages = Object.values(PACKAGE_OF);
  if (process.env.CI && !isInstalled()) await installFromDebian('WebKit', packages);
  if (isInstalled()) return true;
  const missing = `WebKit is missing. On Debian: apt-get install ${packages.join(' ')}`;
  if (process.env.CI) throw new StartupError(missing);
  say(`Skipped: ${missing}`);
  return false;
}
