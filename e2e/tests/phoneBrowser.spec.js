import { button, expect, test } from '../support/fixtures.js';

test("a tall sheet's button stays in reach as the keyboard comes and goes", async ({
  world,
  open,
}) => {
  const { owner, project } = await world.ownerWithProject();
  const page = await open(owner, `/projects/${project.id}/people`);
  await button(page, /Пригласить сотрудника/).click();
  for (let round = 0; round < 6; round += 1) {
    for (const height of [664, 330]) {
      await page.setViewportSize({ width: 390, height });
      await expect(button(page, 'Пригласить')).toBeInViewport({ ratio: 1 });
    }
  }
  await page.touchscreen.tap(195, 8);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the app can go on a home screen, and asks to keep its storage', async ({ world, open }) => {
  const page = await open(await world.person(), 'about:blank');
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasAskedToPersist = true);
  });
  await page.goto('/');
  await page.waitForFunction(() => window.wasAskedToPersist);

  const linked = (rel) => page.locator(`link[rel=${rel}]`).getAttribute('href');
  const manifest = await (await page.request.get(await linked('manifest'))).json();
  expect(manifest).toMatchObject({ name: 'Под ключ', display: 'standalone' });
  for (const icon of [manifest.icons[0].src, await linked('apple-touch-icon')]) {
    expect((await page.request.get(icon)).headers()['content-type']).toBe('image/png');
  }
});
