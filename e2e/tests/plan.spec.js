import { button, expect, field, test } from '../support/fixtures.js';
import { pathOf, save, withTwoStages } from '../support/schedule.js';
import { centreOf, finger } from '../support/touch.js';

const planOf = (project) => `/projects/${project.id}/plan`;
const outlineOf = async (person, project) =>
  (await person.get(pathOf(project))).phases[0].stages.map(
    ({ name, durationDays }) => `${name} ${durationDays}`,
  );

test('a plan is typed, dragged and saved offline as one edit, beside a stage that came meanwhile', async ({
  world,
  open,
}) => {
  const { owner, project } = await withTwoStages(world);
  await world.member({ project }, 'client');
  const page = await open(owner, pathOf(project));
  await button(page, 'Изменить план').click();
  await field(page, 'Рабочих дней на этап 2').fill('8');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await owner.post(`/projects/${project.id}/stages`, {
    name: 'Смета',
    durationDays: 1,
    reason: 'Забыли',
  });
  await expect(page.getByTestId('plan-outcome')).toContainText(/неделя с 25 янв.*\+5 рабочих дней/);

  for (const text of ['Бриф', '2', '']) {
    await page.keyboard.press('Enter');
    await page.keyboard.type(text);
  }
  const touch = await finger(page);
  await touch.down(await centreOf(button(page, 'Переставить этап 3')));
  await touch.moveTo(await centreOf(button(page, 'Переставить этап 1')));
  await touch.up();
  await expect(field(page, 'Название этапа 1')).toHaveValue('Бриф');
  await button(page, 'Убрать этап 2').click();
  await button(page, 'Сохранить').click();
  await field(page, 'Причина').fill('Добавили лоджию');
  await save(page, 'Сохранить');
  await expect(page.getByTestId('change')).toContainText(
    /План изменён, \+2 рабочих дня.*Добавили лоджию.*3 → 8/s,
  );

  await page.context().setOffline(false);
  await expect.poll(() => outlineOf(owner, project)).toEqual(['Бриф 2', 'Планировка 8', 'Смета 1']);
  expect((await owner.get(pathOf(project))).changes).toHaveLength(2);
});

test('a stage held at an edge scrolls a long plan to its other end', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const stages = Array.from({ length: 30 }, (_, n) => ({ name: `Этап ${n + 1}`, durationDays: 1 }));
  await owner.post(`/projects/${project.id}/stages/batch`, { stages });
  const page = await open(owner, planOf(project));
  const touch = await finger(page);
  const name = (number) => page.getByLabel(`Название этапа ${number}`, { exact: true });

  async function carry(number, y, untilSeen) {
    await touch.down(
      await centreOf(page.getByLabel(`Переставить этап ${number}`, { exact: true })),
    );
    await touch.moveTo({ y });
    await expect(untilSeen).toBeInViewport({ ratio: 1 });
    await touch.up();
  }

  await expect(name(30)).toHaveValue('Этап 30');
  await carry(1, page.viewportSize().height - 10, button(page, 'Добавить этап'));
  await expect(name(30)).toHaveValue('Этап 1');
  await carry(29, 10, page.getByText('Этап', { exact: true }));
  await expect(name(1)).toHaveValue('Этап 30');
});

test("an empty phase starts from another project's, and a row says what is wrong with it", async ({
  world,
  open,
}) => {
  const { owner } = await withTwoStages(world);
  const project = await owner.post('/projects', { name: 'Дом', designStartDate: '2027-02-01' });
  const page = await open(owner, planOf(project));
  await button(page, 'Как в проекте…').click();
  await button(page, 'Квартира').click();
  await field(page, 'Рабочих дней на этап 1').fill('0');
  await button(page, 'Сохранить').click();
  await expect(page.getByRole('alert')).toContainText('от 1 до 365');
  await field(page, 'Рабочих дней на этап 1').fill('4');
  await button(page, 'Переставить этап 1').press('ArrowDown');
  await button(page, 'Сохранить').press('Enter');
  await expect.poll(() => outlineOf(owner, project)).toEqual(['Планировка 3', 'Замер 4']);
});

test('a plan that was promised while its edit waited is sent again with a reason', async ({
  world,
  open,
}) => {
  const { owner, project } = await withTwoStages(world);
  const page = await open(owner, planOf(project));
  const invite = (route) => world.member({ project }, 'client').then(() => route.continue());
  await page.context().route('**/api/**/plan', invite, { times: 1 });
  await field(page, 'Рабочих дней на этап 2').fill('8');
  await button(page, 'Сохранить').click();
  await button(page, /Не отправлено: 1/).click();
  await button(page, 'Отправить ещё раз').click();
  await field(page, 'Причина').fill('Добавили лоджию');
  await save(page, 'Сохранить');
  await expect.poll(() => outlineOf(owner, project)).toEqual(['Замер 5', 'Планировка 8']);
});
