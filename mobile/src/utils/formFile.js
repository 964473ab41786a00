/** A picker's asset as FormData takes it. Android refuses a part that has no type. */
export const formFile = ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType || 'application/octet-stream',
});
