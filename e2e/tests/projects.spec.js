import { button, expect, field, test } from '../support/fixtures.js';
import { withTwoStages } from '../support/schedule.js';

test('«Сегодня» and the badges follow the clock offline, and a row opens its card', async ({
  world,
  open,
}) => {
  const { owner, project } = await withTwoStages(world);
  for (const day of [11, 12, 13, 19]) {
    await owner.post(`/projects/${project.id}/cards`, {
      title: `К ${day}-му`,
      dueDate: `2027-01-${day}`,
    });
  }
  const page = await open(owner);
  const items = page.getByTestId('today-item').filter({ visible: true });
  await expect(items).toHaveText([/К 11-му.*Срок сегодня/]);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 8 * 86_400_000);
  await page.reload();

  await expect(page.getByTestId('project')).toContainText(
    /Отстаёт на 2 рабочих дня.*3 ждут внимания/,
  );
  await expect(items).toHaveText([/Замер/, /Просрочено на 8 дней/, /Просрочено на 7 дней/]);
  await button(page, 'Все: 5').click();
  await items.filter({ hasText: 'Срок сегодня' }).click();
  await expect(page).toHaveURL(/\/cards\//);
});

test('a long list puts what needs attention first, and is searched', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  await owner.post(`/projects/${project.id}/cards`, { title: 'Обмеры', dueDate: '2027-01-09' });
  for (let number = 1; number <= 6; number += 1) {
    await owner.post('/projects', {
      name: `Дом ${number}`,
      address: `Зелёная, ${number}`,
      designStartDate: '2027-02-01',
    });
  }
  const page = await open(owner);
  await expect(page.getByTestId('project').first()).toContainText('Квартира');
  await field(page, 'Найти проект').fill('зеленая 4');
  await expect(page.getByTestId('project')).toHaveText([/Дом 4/]);
});

test('a project like the last one takes four taps', async ({ world, open }) => {
  const { owner, project } = await withTwoStages(world);
  const foreman = await world.member({ project }, 'staff', { schedule: 'view' });
  const page = await open(owner);
  await button(page, 'Новый проект').click();
  await field(page, 'Название').fill('Дом');
  for (const name of ['Как в проекте…', 'Квартира', 'Создать проект'])
    await button(page, name).click();
  await expect(page).toHaveURL(/board$/);
  expect((await foreman.get('/projects')).projects[0]).toMatchObject({
    name: 'Дом',
    currentStage: 'Замер',
  });
});

test('a project that is taken away leaves «Сегодня» and the device', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const foreman = await world.member({ project }, 'staff', { board: 'view' });
  await owner.post(`/projects/${project.id}/cards`, {
    title: 'Розетки',
    dueDate: '2027-01-09',
    assigneeId: foreman.id,
  });
  const page = await open(foreman);
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(stored).toContain('Розетки');
  await owner.delete(`/members/${foreman.membershipId}`);
  await expect(page.getByTestId('today')).toHaveCount(0);
  await expect.poll(stored).not.toContain('Розетки');
});
