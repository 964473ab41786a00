export async function downloadFile(href, { fileName }) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
