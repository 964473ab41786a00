/** Reloads the page, and resolves to whether it asked first. If it asks, it is told to stay. */
export function asksBeforeReload(page) {
  return new Promise((resolve, reject) => {
    function answer(asked) {
      page.off('dialog', onDialog).off('load', onLoad);
      resolve(asked);
    }
    const onDialog = (dialog) => dialog.dismiss().then(() => answer(true), reject);
    const onLoad = () => answer(false);
    page.on('dialog', onDialog).on('load', onLoad);
    // Playwright's own reload would wait for the navigation that is held.
    page.evaluate(() => setTimeout(() => location.reload())).catch(reject);
  });
}
