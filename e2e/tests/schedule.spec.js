import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { handover, pathOf, save, sheet, stage, withTwoStages } from '../support/schedule.js';

async function choose(page, stageName, action) {
  await stage(page, stageName).click();
  await button(sheet(page), action).click();
}

async function shift(page, stageName, days, reason) {
  await choose(page, stageName, 'Сдвинуть');
  await field(page, 'На сколько рабочих дней').fill(days);
  await field(page, 'Причина').fill(reason);
}

test('stages get their dates, and a shift moves them both', async ({ world, open }) => {
  const { owner, project } = await withTwoStages(world);
  const page = await open(owner, pathOf(project));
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
  await expect(page.getByTestId('change')).toContainText(/Задержка плитки.*Анна · 10 янв, 23:00/);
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
  async function complete(count) {
    for (let left = count; left > 0; left -= 1) {
      await button(page, 'Завершить').click();
      await page.getByRole('radio', { name: /По графику/ }).click();
      await save(page, 'Завершить');
    }
  }

  async function takeUsualStages() {
    for (const name of ['Составить план', 'Взять типовые этапы', 'Сохранить'])
      await button(page, name).click();
  }

  await takeUsualStages();
  await shift(page, 'Планировка', '2', 'Ещё один вариант кухни');
  await save(page, 'Сдвинуть');
  await choose(page, 'Замер и ТЗ', 'Поставить на паузу');
  await field(page, 'Причина').fill('Нет ключей от квартиры');
  await save(page, 'Поставить на паузу');
  await expect(handover(page)).toContainText('На паузе: Нет ключей от квартиры');
  await expect.poll(async () => (await owner.get(pathOf(project))).changes.length).toBe(2);

  world.setTime('2027-01-14T10:00:00+03:00');
  await page.reload();
  await button(page, 'Возобновить').click();
  await expect(page.getByText('Пауза: 3 рабочих дня')).toBeVisible();
  await button(page, 'Возобновить').last().click();
  await expect(stage(page, 'Замер и ТЗ')).toContainText('11–18 янв');
  await expect(handover(page)).toContainText('На 5 рабочих дней позже плана');

  await complete(6);
  await button(page, 'Перейти к ремонту').click();
  await save(page, 'Перейти к ремонту');
  await takeUsualStages();
  await expect(page.getByTestId('stage')).toHaveCount(12);
  await complete(6);

  await button(page, 'Передать ключи').click();
  await button(sheet(page), 'Передать ключи').click();
  await expect(handover(page)).toContainText('Ключи переданы');
  await button(page, 'Отменить передачу ключей').click();
  await button(page, 'Вернуться к ремонту').click();
  await expect(button(page, 'Передать ключи')).toBeVisible();
});

test('a late project says so wherever its week is, and one tap offers the shift', async ({
  world,
  open,
}) => {
  const { owner, project } = await withTwoStages(world);
  const client = await world.member({ project }, 'client');
  world.setTime('2027-01-19T10:00:00+03:00');
  const behind = 'Отстаёт на 2 рабочих дня';
  await expect((await open(client)).getByText(behind)).toBeVisible();
  const page = await open(owner);
  await expect(page.getByTestId('project')).toContainText(behind);
  await page.getByTestId('today-item').click();
  await expect(handover(page)).toContainText(behind);
  await expect(handover(page)).not.toContainText('Без сдвигов');

  await button(handover(page), 'Сдвинуть').click();
  await expect(field(page, 'На сколько рабочих дней')).toHaveValue('2');
  await field(page, 'Причина').fill('Не пускали на объект');
  await save(page, 'Сдвинуть');
  await expect(handover(page)).not.toContainText(behind);

  const feed = await open(client, '/notifications');
  await feed.getByTestId('notification').first().click();
  await expect(handover(feed).getByText('Не пускали на объект')).toBeInViewport();
});

test('completing asks when the stage ended, and reopening takes the shift back', async ({
  world,
  open,
}) => {
  const { owner, project } = await withTwoStages(world, { designStartDate: '2026-11-09' });
  const page = await open(owner, pathOf(project));
  await button(page, 'Завершить').click();
  await expect(page.getByRole('radio', { checked: false })).toHaveText([
    /По графику: пт, 13 ноя 2026.*неделя с 16 ноя 2026/,
    /В другой день: пн, 11 янв.*неделя с 11 янв/,
  ]);
  await expect(button(sheet(page), 'Завершить')).toBeDisabled();
  await page.getByRole('radio', { name: /В другой день/ }).click();
  await field(page, 'День окончания').fill('2026-11-11');
  await button(sheet(page), 'Завершить').click();
  await expect(page.getByRole('alert')).toContainText('Укажите причину');
  await field(page, 'Причина').fill('Успели раньше');
  await save(page, 'Завершить');
  await expect(stage(page, 'Замер')).toContainText(/Завершён.*9–11 ноя 2026/);

  await choose(page, 'Замер', 'Вернуть в работу');
  await expect(stage(page, 'Замер')).toContainText('9–13 ноя 2026');
  await expect
    .poll(async () => (await owner.get(pathOf(project))).changes.map(({ days }) => days))
    .toEqual([2, -2]);
});

test('a double tap on the last stage hands no keys over, and the list then shows their day', async ({
  world,
  open,
}) => {
  const { owner, project } = await world.ownerWithProject();
  await owner.post(`/projects/${project.id}/renovation`, { startDate: '2027-01-11' });
  await owner.post(`/projects/${project.id}/stages`, { name: 'Уборка', durationDays: 1 });
  const page = await open(owner, pathOf(project));
  await button(page, 'Завершить').dblclick();
  await expect(button(page, 'Передать ключи')).toBeEnabled();
  await button(page, 'Передать ключи').press('Enter');
  await expect(page.getByText('Передать ключи сегодня?')).toBeVisible();
  expect((await owner.get(pathOf(project))).currentPhase).toBe('renovation');
  await button(sheet(page), 'Передать ключи').click();
  await expect(handover(page)).toContainText('11 янв 2027');
  await page.goto('/');
  await button(page, 'Сданные проекты: 1').click();
  await expect(page.getByTestId('project')).toContainText('11 янв 2027');
  await expect(page.getByTestId('project')).not.toContainText('неделя');
});

test('a later start shows its week and asks for a reason, whose error is never hidden', async ({
  world,
  open,
}) => {
  const { owner, project } = await withTwoStages(world, { designStartDate: '2027-02-01' });
  await world.member({ project }, 'client');
  const page = await open(owner, `/projects/${project.id}/settings`);
  await field(page, 'Начало дизайна').fill('2027-02-08');
  await expect(page.getByText('Сдача дизайна: неделя с 15 фев')).toBeVisible();
  await field(page, 'Причина переноса').fill('ок');
  await field(page, 'Начало дизайна').fill('2027-02-01');
  await button(page, 'Сохранить').click();
  await expect(page.getByRole('alert')).toContainText('от 3 до 500');
});

test('twelve stages of two phases fit a desk, with slipped days drawn apart', async ({
  world,
  open,
}) => {
  const { owner, project, stages } = await withTwoStages(world);
  const more = Array.from({ length: 10 }, (_, at) => ({ name: `Этап ${at}`, durationDays: 12 }));
  await owner.post(`/stages/${stages[1].id}/changes`, { kind: 'shift', days: 6, reason: 'Плитка' });
  for (const { id } of stages) await owner.post(`/stages/${id}/complete`);
  await owner.post(`/projects/${project.id}/renovation`, { startDate: '2027-01-11' });
  await owner.post(`/projects/${project.id}/stages/batch`, { stages: more });
  const page = await open(owner, pathOf(project), DESKTOP);
  await expect(page.getByTestId('stage').nth(11)).toBeInViewport({ ratio: 1 });
  await expect(stage(page, 'Планировка').getByTestId('slipped')).toBeVisible();
  await expect(page.getByText('Сегодня, 11 янв')).toBeInViewport();
});
