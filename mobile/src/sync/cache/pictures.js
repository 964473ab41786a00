// Thumbnails kept on the device. Each belongs to the reply that shows it, and goes when the right to
// that reply does.
import { onUserChange } from '@/config/onUserChange';
import { projectKey } from '@/config/queryClient';
import { pictureDisk } from './pictureDisk';
import { partsOfKey } from './queryKinds';

const ignore = () => {};

function replyKeyOf({ projectId, cardId, inChat }) {
  if (cardId) return projectKey(projectId, 'board', 'comments', cardId);
  const place = inChat ? ['chat', 'messages'] : ['documents', 'documents'];
  return projectKey(projectId, ...place, projectId);
}

let listing;
const keptNames = () =>
  (listing ??= pictureDisk
    .names()
    .catch(ignore)
    .then((names) => new Set(names)));

/** The address of a picture on the device. `fetchBytes()` is called if it is not there yet. */
export async function keptPicture(file, size, fetchBytes) {
  const name = [file.id, ...replyKeyOf(file), `${size}.webp`].join('_');
  const names = (await keptNames()).add(name);
  const uri =
    (await pictureDisk.uriOf(name)) ?? (await pictureDisk.write(name, await fetchBytes()));
  // The right to it may have been lost while it came.
  if (!names.has(name)) pictureDisk.remove(name).catch(ignore);
  return uri;
}

/** `matches` is asked as it is of a reply, with the `pictureId` among the parts. */
export async function removePictures(matches) {
  const names = await keptNames();
  for (const name of names) {
    const [pictureId, ...key] = name.split('_').slice(0, -1);
    if (!matches({ ...partsOfKey(key), pictureId }, key)) continue;
    names.delete(name);
    pictureDisk.remove(name).catch(ignore);
  }
}

onUserChange(async () => {
  await removePictures(() => true);
  // Those that a tab now closed has added since this one looked.
  listing = undefined;
  await removePictures(() => true);
});
