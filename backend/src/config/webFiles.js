/** Expo puts a content hash in the name of every script and asset, so such a file never changes. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
