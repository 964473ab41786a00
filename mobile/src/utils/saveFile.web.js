// Safari reads the link only after the user agrees to the download.
const LINK_LIFE_MS = 60_000;

export async function saveFile({ name, bytes, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}
