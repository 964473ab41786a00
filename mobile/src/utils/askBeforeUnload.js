/**
 * In a browser, a reload or closing the tab asks first whenever `hasUnsaved()`. Returns what
 * undoes that.
 */
export function askBeforeUnload(hasUnsaved) {
  const page = globalThis.document?.defaultView;
  const ask = (event) => {
    if (hasUnsaved()) event.preventDefault();
  };
  page?.addEventListener('beforeunload', ask);
  return () => page?.removeEventListener('beforeunload', ask);
}
