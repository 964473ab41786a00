import { boardWith, card, longColumn } from '../support/board.js';
import { DESKTOP, PHONE } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { centreOf } from '../support/touch.js';

/** The second tap comes once `hasActed`, and the page's animations wait for it. */
async function doubleTap(page, control, hasActed, { hasTouch }) {
  await control.click({ trial: true });
  const { x, y } = await centreOf(control);
  const tap = () => (hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
  const browser = await page.context().newCDPSession(page);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await tap();
  await hasActed();
  await tap();
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

for (const [name, device] of Object.entries({ finger: PHONE, mouse: DESKTOP })) {
  test(`a double tap by ${name} acts once, and on nothing else`, async ({ world, open }) => {
    const { owner, project } = await world.ownerWithProject();
    const path = `/projects/${project.id}`;
    for (let index = 0; index < 12; index += 1) {
      await owner.post('/projects', { name: `Дом ${index}`, designStartDate: '2027-01-11' });
    }
    const page = await open(owner, '/projects/new', device);
    await field(page, 'Название').fill('Дача');
    await button(page, 'Назад').click();
    const showsList = () => expect(page.getByTestId('project').nth(6)).toBeAttached();
    await doubleTap(page, button(page, 'Не сохранять'), showsList, device);
    // It is there only if no project beneath the question has opened.
    await page.getByRole('tab', { name: 'Профиль' }).click();

    await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
    await page.setViewportSize(PHONE.viewport);
    await page.goto(`${path}/budget`);
    await button(page, 'Добавить позицию в «Кухня»').click();
    await field(page, 'Наименование').fill('Стул');
    await field(page, 'Цена, ₽').fill('1500');
    const isBlankAgain = () => expect(field(page, 'Наименование')).toHaveValue('');
    await doubleTap(page, button(page, 'Сохранить и ещё'), isBlankAgain, device);
    await button(page, 'Сохранить и ещё').click({ trial: true });
    await expect(field(page, 'Наименование')).toBeFocused();
    await expect(field(page, 'Наименование')).toHaveAttribute('aria-invalid', 'false');
  });

  test(`a double tap by ${name} on Delete opens no card beneath`, async ({ world, open }) => {
    const { owner, link, ids } = await boardWith(world, longColumn().slice(0, 15));
    const page = await open(owner, link, { ...device, viewport: PHONE.viewport });
    await card(page, 'Дело 1.').click();
    await button(page, 'Удалить карточку').click();
    const showsBoard = () => expect(card(page, 'Дело 2.')).toBeVisible();
    await doubleTap(page, button(page, 'Удалить'), showsBoard, device);
    await card(page, 'Дело 2.').click();
    await expect(page).toHaveURL(new RegExp(ids[1]));
  });
}
