// Release 0.2.0 kept a note for each upload, apart from the edits. A device may still hold some.
import { keysUnder, parseEntry, readKeys, removeKeys } from '../entries.js';

const FORMAT = 1;

/** The kind and the typed values of the edit that a note stands for. */
function editOf({ id, part, fields, phaseKind, file: { uri, name, size, mimeType } }) {
  // A browser's note has no address, as its file went with the page: nothing is found at this one.
  const files = [
    { id, uri: uri ?? 'blob:', fileName: name, sizeBytes: size, contentType: mimeType },
  ];
  return part === 'chat'
    ? { kind: 'sendMessage', typed: { files, phaseKind } }
    : { kind: 'publishDocuments', typed: { files, ...fields } };
}

export function createStoredUploads({ storage, userId }) {
  const prefix = `turnkey.upload:${userId}:`;
  return {
    /** Turns the notes into edits, in their order. */
    async moveInto(submit) {
      const entries = await readKeys(storage, await keysUnder(storage, prefix));
      const notes = entries.map(([, text]) => parseEntry(text, FORMAT)?.upload).filter(Boolean);
      for (const note of notes.sort((a, b) => a.addedAt - b.addedAt)) {
        const { kind, typed } = editOf(note);
        await submit(kind, note.projectId, { id: note.projectId }, typed);
        await removeKeys(storage, [prefix + note.id]);
      }
    },
    erase: async () => removeKeys(storage, await keysUnder(storage, prefix)),
  };
}
