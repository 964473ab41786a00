import { awaitLink } from '@/utils/awaitedLink';

/** The router calls this with every `turnkey://` link, the one that started the app too. */
export function redirectSystemPath({ path }) {
  awaitLink(path);
  return path;
}
