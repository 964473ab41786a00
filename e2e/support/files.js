import { buffer } from 'node:stream/consumers';

/** Presses what opens a file picker, and picks `{ name: bytes }`. */
export async function pick(page, opener, files, mimeType = 'application/octet-stream') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({ name, mimeType, buffer: bytes })),
  );
}

/** Presses what starts a download, and gives what was saved. */
export async function downloadBy(page, opener) {
  const [download] = await Promise.all([page.waitForEvent('download'), opener.click()]);
  return {
    name: download.suggestedFilename(),
    bytes: await buffer(await download.createReadStream()),
  };
}
