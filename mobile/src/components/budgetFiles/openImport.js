import { router } from 'expo-router';
import { sectionLink } from '../projects/projectLinks';

// Too large for an address.
let handed = {};

/** Opens the import on the preview of `{ cells }`, which is pasted text, or of a `{ document }`. */
export function openImport(project, source) {
  handed = source;
  router.push(sectionLink(project, 'budget-import'));
}

export function takeHandedSource() {
  const source = handed;
  handed = {};
  return source;
}
