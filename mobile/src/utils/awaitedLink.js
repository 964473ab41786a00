import { atom } from 'nanostores';

const INTO_PROJECT = /\/(?:projects|client)\/[\da-f-]{36}[\w/-]*/;

/** The path inside a project that the app was last opened at from outside. */
export const awaitedLink = atom(null);

export const awaitLink = (url) => awaitedLink.set(INTO_PROJECT.exec(url)?.[0] ?? null);
