// Any tab can read a blob: address, until the tab that made it is closed.
export async function appendFile(form, { uri, fileName }) {
  form.append('file', await (await fetch(uri)).blob(), fileName);
}
