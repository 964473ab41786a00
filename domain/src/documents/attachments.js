// An edit may carry `files`, which its body names by `documentIds`. One that has a `uri` is still on
// the device only, and goes up first, by the route that its edit's definition gives as `upload`.
import { requireRoom } from '../errors.js';
import { LIMITS } from '../limits.js';

/** An edit, or what a builder makes of one, with these files in place of any that it had. */
export const withFiles = (edit, files = []) =>
  files.length > 0 || edit.files
    ? { ...edit, files, body: { ...edit.body, documentIds: files.map(({ id }) => id) } }
    : edit;

/** A card's files once `added` have joined them. */
export function joinAttachments({ attachments = [] }, added) {
  const fresh = added.filter(({ id }) => !attachments.some((file) => file.id === id));
  requireRoom(attachments.length, LIMITS.attachments, 'too_many_attachments', fresh.length);
  return [...attachments, ...fresh];
}

export const withoutAttachment = ({ attachments = [] }, id) =>
  attachments.filter((file) => file.id !== id);
