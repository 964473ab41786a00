// The one scale on which readings of a file are compared: the least doubt wins.

// A row read as its words and looks suggest adds no doubt, and one read against them adds some.
export const EXPECTED = 0;
export const STRETCHED = 1;
// A sum that adds up bears out two stretched rows, or three if it is called a total.
export const PROVEN = -3;
export const PROVEN_TOTAL = -4;

/** Round sums often agree by chance. */
export const isRound = ({ amount }) => String(amount).replace(/0+$/, '').length < 4;

/** Whether more than chance makes a row the sum of that many others. */
export const isConvincing = ({ entry, isLineLike, isTotalLike, claimsAll }, rows) =>
  isTotalLike || claimsAll || (rows > 1 && !(isLineLike && isRound(entry)));

/** Whether `part` is that share of `whole`, to a rouble. With no share named, any whole percent. */
export const isShareOf = (part, whole, share = Math.round((part / whole) * 100) / 100) =>
  share > 0 && Math.abs(part - whole * share) <= 100;

/** A match that chance may explain is taken only if another sum needs it. */
export const doubtOfMatch = (isSure) => (isSure ? PROVEN : STRETCHED);
