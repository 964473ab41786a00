export const timeOf = ({ editedAt }) => new Date(editedAt).toISOString();

/** Who made an edit and when, as a comment, a message or an entry of a history holds them. */
export const signatureOf = (edit) => ({
  authorId: edit.author.id,
  authorName: edit.author.name,
  at: timeOf(edit),
});
