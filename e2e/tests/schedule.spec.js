import { button, expect, field, test } from '../support/fixtures.js';

const stage = (page, name) => page.getByTestId('stage').filter({ hasText: name });
const handover = (page) => page.getByTestId('handover');
const sheet = (page) => page.getByRole('dialog');
const pathOf = (project) => `/projects/${project.id}/schedule`;

async function choose(page, stageName, action) {
  await stage(page, stageName).click();
  await button(sheet(page), action).click();
}

async function save(page, title) {
  await button(sheet(page), title).last().click();
  await expect(sheet(page)).toHaveCount(0);
}

async function addStage(page, name, days) {
  await button(page, 'Добавить этап').click();
  await field(page, 'Название этапа').fill(name);
  await field(page, 'Длительность, рабочих дней').fill(days);
  await save(page, 'Добавить');
}

async function shift(page, stageName, days, reason) {
  await choose(page, stageName, 'Сдвинуть');
  await field(page, 'На сколько рабочих дней').fill(days);
  await field(page, 'Причина').fill(reason);
}

async function withTwoStages(world) {
  const { owner, project } = await world.ownerWithProject();
  const { stages } = await owner.post(`/projects/${project.id}/stages/batch`, {
    stages: [
      { name: 'Замер', durationDays: 5 },
      { name: 'Планировка', durationDays: 3 },
    ],
  });
  return { owner, project, stages };
}

test('stages get their dates, and a shift moves them both', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const page = await open(owner, pathOf(project));
  await addStage(page, 'Замер', '5');
  await addStage(page, 'Планировка', '3');
  await expect(stage(page, 'Замер')).toContainText('11–15 янв');
  await expect(stage(page, 'Планировка')).toContainText('18–20 янв');

  await shift(page, 'Замер', '5', 'Задержка плитки');
  await page.getByRole('radio', { name: 'Раньше' }).click();
  await button(sheet(page), 'Сдвинуть').click();
  await expect(field(page, 'На сколько рабочих дней')).toHaveAttribute('aria-invalid', 'true');
  await page.getByRole('radio', { name: 'Позже' }).click();
  await field(page, 'На сколько рабочих дней').fill('2');
  await expect(sheet(page)).toContainText('Конец этапа: вт, 19 янв');
  await expect(sheet(page)).toContainText('Сдача дизайна: неделя с 18 янв');
  await save(page, 'Сдвинуть');

  await expect.poll(async () => (await owner.get(pathOf(project))).slipDays).toBe(2);
  await page.reload();
  await expect(stage(page, 'Замер')).toContainText('11–19 янв');
  await expect(stage(page, 'Планировка')).toContainText('20–22 янв');
  await expect(handover(page)).toContainText('На 2 рабочих дня позже плана');
  await expect(page.getByTestId('change')).toContainText(/Задержка плитки.*Анна · 11 янв/);
});

test('a pause needs a reason', async ({ world, open }) => {
  const { owner, project } = await withTwoStages(world);
  const page = await open(owner, pathOf(project));
  await choose(page, 'Замер', 'Поставить на паузу');
  await field(page, 'Причина').fill('   ');
  await button(sheet(page), 'Поставить на паузу').click();
  await expect(page.getByRole('alert')).toContainText(/причину/i);
  expect((await owner.get(pathOf(project))).changes).toEqual([]);
});

test('a started stage of a project with a client needs a reason for a new duration', async ({
  world,
  open,
}) => {
  const { owner, project } = await withTwoStages(world);
  await world.member({ project }, 'client');
  const page = await open(owner, pathOf(project));
  await choose(page, 'Замер', 'Название и длительность');
  await field(page, 'Длительность, рабочих дней').fill('8');
  await button(page, 'Сохранить').click();
  await expect(page.getByRole('alert')).toContainText(/причину/i);
  await field(page, 'Причина').fill('Добавили лоджию');
  await save(page, 'Сохранить');
  await expect(page.getByTestId('change')).toContainText('неделя с 18 янв → неделя с 25 янв');
});

test('moving to renovation waits for unsent edits, then changes the phase', async ({
  world,
  open,
}) => {
  const { owner, project, stages } = await withTwoStages(world);
  await owner.post(`/stages/${stages[0].id}/complete`);
  world.setTime('2027-01-20T10:00:00+03:00');
  const page = await open(owner, pathOf(project));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/complete', (route) => held.then(() => route.continue()));
  await button(page, 'Завершить').click();
  await expect(button(page, 'Перейти к ремонту')).toBeDisabled();
  release();
  await button(page, 'Перейти к ремонту').click();
  await save(page, 'Перейти к ремонту');
  await expect(page.getByText('Ремонт', { exact: true })).toHaveCount(2);
  await expect(handover(page)).toContainText('Сдача дизайна');
  expect((await owner.get(`/projects/${project.id}`)).currentPhase).toBe('renovation');
});

test('a flat of 12 stages goes from measurement to keys', async ({ world, open }) => {
  test.slow();
  const { owner, project } = await world.ownerWithProject();
  const page = await open(owner, pathOf(project));
  async function complete(count, title) {
    for (let left = count; left > 0; left -= 1) {
      await button(page, 'Завершить').click();
      await save(page, title);
    }
  }

  await button(page, 'Взять типовые этапы').click();
  await choose(page, 'Концепция', 'Выше');
  await expect(page.getByTestId('stage').nth(1)).toContainText('Концепция');
  await choose(page, 'Концепция', 'Ниже');
  await shift(page, 'Планировка', '2', 'Ещё один вариант кухни');
  await save(page, 'Сдвинуть');
  await choose(page, 'Замер и ТЗ', 'Поставить на паузу');
  await field(page, 'Причина').fill('Нет ключей от квартиры');
  await save(page, 'Поставить на паузу');
  await expect(handover(page)).toContainText('На паузе: Нет ключей от квартиры');
  await expect.poll(async () => (await owner.get(pathOf(project))).changes.length).toBe(2);

  world.setTime('2027-01-14T10:00:00+03:00');
  await page.reload();
  await expect(stage(page, 'Замер и ТЗ')).toContainText('Отстаёт от графика');
  await button(page, 'Возобновить').click();
  await expect(page.getByText('Пауза: 3 рабочих дня')).toBeVisible();
  await button(page, 'Возобновить').last().click();
  await expect(stage(page, 'Замер и ТЗ')).toContainText('11–18 янв');
  await expect(handover(page)).toContainText('На 5 рабочих дней позже плана');

  await complete(1, 'Сдвинуть и завершить');
  await expect(stage(page, 'Замер и ТЗ')).toContainText(/Завершён.*11–14 янв/);
  await complete(5, 'Завершить без сдвига');
  await button(page, 'Перейти к ремонту').click();
  await save(page, 'Перейти к ремонту');
  await button(page, 'Взять типовые этапы').click();
  await expect(page.getByTestId('stage')).toHaveCount(12);
  await complete(6, 'Завершить без сдвига');

  await button(page, 'Передать ключи').click();
  await expect(handover(page)).toContainText('Ключи переданы');
  await button(page, 'Отменить передачу ключей').click();
  await button(page, 'Вернуться к ремонту').click();
  await expect(button(page, 'Передать ключи')).toBeVisible();
});
