import { EDIT_KINDS } from '@turnkey/domain/edits/index';

/** Sends an edit, which is safe to do again. Resolves to what the server said of it. */
export async function sendEdit(api, edit) {
  const [method, path] = EDIT_KINDS[edit.kind].request.split(' ');
  const params = { id: edit.targetId, ...edit.params };
  const { data, headers } = await api.request({
    method,
    url: path.replace(/:(\w+)/g, (_, name) => params[name]),
    data: edit.body,
    userId: edit.author.id,
    headers: {
      'Idempotency-Key': edit.repeats ?? edit.key,
      'Edited-At': new Date(edit.editedAt).toISOString(),
      // Edits queued up to 0.2.0 do not say, and it is safer to tell a colleague than not to.
      'Seen-Revision': edit.seenRevision ?? 0,
    },
  });
  const { superseded, conflicts } = data;
  return { revision: Number(headers.revision), superseded, conflicts };
}
