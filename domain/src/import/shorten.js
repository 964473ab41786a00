/** Cuts a text to a length, with an ellipsis and without splitting a character. */
export const shorten = (text, length) =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;
