// Forms that wait for the server: the first try arrives, its reply is lost, and a field is changed.
import { button, expect, field, test } from '../support/fixtures.js';
import { pressAndLose } from '../support/lostReply.js';

const retry = (page) => button(page, 'Повторить').click();
const setBudgetRight = (page, name) =>
  page.getByRole('radiogroup', { name: 'Бюджет' }).getByRole('radio', { name }).click();

test('a new project is made once, with the later name', async ({ world, open }) => {
  const owner = await world.person();
  const page = await open(owner, '/projects/new');
  await field(page, 'Название').fill('Кваритра');
  await pressAndLose(page, button(page, 'Создать проект'));
  await field(page, 'Название').fill('Квартира');
  await retry(page);
  await expect(page).toHaveURL(/schedule$/);
  expect((await owner.get('/projects')).projects).toMatchObject([{ name: 'Квартира' }]);
});

test('a new project that had already copied another says so', async ({ world, open }) => {
  const { owner } = await world.ownerWithProject();
  const page = await open(owner, '/projects/new');
  await field(page, 'Название').fill('Дача');
  await button(page, 'Как в проекте…').click();
  await button(page.getByRole('dialog'), 'Квартира').click();
  await pressAndLose(page, button(page, 'Создать проект'));
  await button(page, 'Не копировать').click();
  await retry(page);
  await expect(page).toHaveURL(/schedule$/);
  await expect(page.getByText(/Проверьте этапы, бюджет и команду/)).toBeVisible();
});

test('a setting that is put back is saved so', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const page = await open(owner, `/projects/${project.id}/settings`);
  await field(page, 'Название').fill('Тверская, 7');
  await pressAndLose(page, button(page, 'Сохранить'));
  await field(page, 'Название').fill('Квартира');
  await field(page, 'Адрес').fill('Тверская, 7');
  await retry(page);
  await expect(page).toHaveURL(/schedule$/);
  const saved = await owner.get(`/projects/${project.id}`);
  expect(saved).toMatchObject({ name: 'Квартира', address: 'Тверская, 7' });
});

test('invites and rights end as they were last entered', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const [mistyped, client, buyer] = [
    world.newPhone(),
    world.newPhone(),
    await world.person('Вера'),
  ];
  const page = await open(owner, `/projects/${project.id}/people`);
  async function membersAfterRetry() {
    await retry(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    return (await owner.get(`/projects/${project.id}/members`)).members;
  }

  await button(page, /Пригласить клиента/).click();
  await page.getByRole('textbox').fill(mistyped);
  await pressAndLose(page, button(page, 'Пригласить'));
  await page.getByRole('textbox').fill(client);
  expect(await membersAfterRetry()).toMatchObject([{ phone: client }]);

  await button(page, /Пригласить сотрудника/).click();
  await page.getByRole('textbox').fill(buyer.phone);
  await pressAndLose(page, button(page, 'Пригласить'));
  await setBudgetRight(page, 'Просмотр');
  const asViewer = [{ phone: client }, { phone: buyer.phone, rights: { budget: 'view' } }];
  expect(await membersAfterRetry()).toMatchObject(asViewer);
  expect(world.texts.filter(({ phone }) => phone === buyer.phone)).toHaveLength(1);

  await button(page, /Вера/).click();
  await setBudgetRight(page, 'Правка');
  await pressAndLose(page, button(page, 'Сохранить'));
  await setBudgetRight(page, 'Просмотр');
  expect(await membersAfterRetry()).toMatchObject(asViewer);
});

test('the renovation starts once, on the later date', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const stage = await owner.post(`/projects/${project.id}/stages`, {
    name: 'Эскиз',
    durationDays: 1,
  });
  await owner.post(`/stages/${stage.id}/complete`);
  const page = await open(owner, `/projects/${project.id}/schedule`);
  await button(page, 'Перейти к ремонту').click();
  await field(page, 'Начало ремонта').fill('2027-02-01');
  await pressAndLose(page, button(page.getByRole('dialog'), 'Перейти к ремонту'));
  await field(page, 'Начало ремонта').fill('2027-03-01');
  await retry(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await owner.get(`/projects/${project.id}`)).renovationStartDate).toBe('2027-03-01');
});

test('a transfer cannot be redirected, and says that the first held', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const first = await world.member({ project }, 'staff', {}, 'Вера');
  await world.member({ project }, 'staff', {}, 'Глеб');
  const page = await open(owner, `/projects/${project.id}/settings`);
  await button(page, 'Передать проект').click();
  await button(page, /Вера/).click();
  await pressAndLose(page, button(page, 'Передать'));
  await button(page, /Глеб/).click();
  await button(page, 'Передать').click();
  await expect(page.getByText(/Первая попытка всё же дошла/)).toBeVisible();
  expect((await first.get(`/projects/${project.id}`)).role).toBe('owner');
});
