import { pdfOf, tryUpload, upload } from '../../backend/tests/support/files.js';
import { DESKTOP } from '../support/devices.js';
import { downloadBy, pick } from '../support/files.js';
import { button, expect, field, test } from '../support/fixtures.js';

const tab = (page, name) => page.getByRole('tab', { name });

async function uploadAs(page, category, files) {
  await pick(page, button(page, 'Загрузить файлы'), files);
  await page.getByRole('radio', { name: category }).click();
  await button(page, 'Загрузить').click();
}

test('a client downloads a visible file and is refused a hidden one', async ({ world, open }) => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const client = await world.member(studio, 'client');
  const name = 'Смета №2 (итог).pdf';
  const bytes = pdfOf(3_000_000);
  await upload(owner, `/projects/${project.id}/documents`, { name: 'Черновик.pdf' });

  const designer = await open(owner, `/projects/${project.id}/documents`, DESKTOP);
  await uploadAs(designer, 'Смета', { [name]: bytes, 'Архив.rar': bytes });
  await expect(designer.getByRole('alert')).toContainText(/Архив\.rar: .*PDF/);
  await button(designer, `Действия: ${name}`).click();
  await button(designer, 'Показывать клиенту').click();
  await expect(designer.getByText('Видно клиенту')).toBeVisible();
  await expect(designer.getByText('Ждёт отправки')).toBeHidden();

  const page = await open(client, `/client/${project.id}`);
  await expect(page.getByTestId('tile-documents')).toContainText('1 файл');
  await page.getByTestId('tile-documents').click();
  await expect(page.getByTestId('document')).toHaveCount(1);
  await expect(button(page, 'Загрузить файлы')).toBeHidden();
  const saved = await downloadBy(page, button(page, /Смета №2/));
  expect([saved.name, saved.bytes.equals(bytes)]).toEqual([name, true]);

  // The list on the client's screen is kept out of date, as on a phone that has missed the news.
  await page.route('**/api/projects/*/documents', (route) => route.abort());
  const [estimate] = (await client.get(`/projects/${project.id}/documents`)).documents;
  await owner.patch(`/documents/${estimate.id}`, { clientVisible: false });
  await button(page, /Смета №2/).click();
  await expect(page.getByText('У вас нет прав на это действие')).toBeVisible();

  await button(designer, 'Действия: Черновик.pdf').click();
  await button(designer, 'Изменить имя или категорию').click();
  await field(designer, 'Имя файла').fill('План 12.05');
  await button(designer, 'Сохранить').click();
  await expect
    .poll(async () => (await owner.get(`/projects/${project.id}/documents`)).documents[1].fileName)
    .toBe('План 12.05.pdf');

  await button(designer, 'Действия: План 12.05.pdf').click();
  await button(designer, 'Удалить').click();
  await expect(designer.getByText('Удалить документ?')).toBeVisible();
  await button(designer, 'Удалить').click();
  await expect(designer.getByTestId('document')).toHaveText([/Смета №2/]);
});

test('an upload waits offline, and one whose reply was lost is retried without a double', async ({
  world,
  open,
}) => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/documents`;
  const names = async () => (await owner.get(path)).documents.map(({ fileName }) => fileName);
  const page = await open(owner, `/projects/${project.id}/chat`);
  await expect(page.getByText('Сообщений пока нет')).toBeVisible();
  await tab(page, 'Документы').click();
  await pick(page, button(page, 'Загрузить файлы'), { 'План.pdf': pdfOf() });
  await page.getByRole('radio', { name: 'Чертёж' }).click();

  await page.context().setOffline(true);
  await button(page, 'Загрузить').click();
  await expect(page.getByTestId('upload')).toContainText('Загрузится, когда появится связь');
  await tab(page, 'Чат').click();
  await page.context().setOffline(false);
  await expect.poll(names).toEqual(['План.pdf']);
  await tab(page, 'Документы').click();
  await expect(page.getByTestId('document')).toHaveCount(1);

  await page.route(`**/api${path}/uploads`, async (route) => {
    const id = route.request().headers()['idempotency-key'];
    await tryUpload(owner, `${path}/uploads`, { id, name: 'Акт.pdf' }).set('Idempotency-Key', id);
    await route.abort();
  });
  await uploadAs(page, 'Акт', { 'Акт.pdf': pdfOf() });
  await expect(page.getByTestId('upload')).toContainText('Не загружен');
  await page.unrouteAll();
  await button(page.getByTestId('upload'), 'Повторить').click();
  await expect(page.getByTestId('document')).toHaveText([/Акт\.pdf/, /План\.pdf/]);
  await expect.poll(names).toEqual(['Акт.pdf', 'План.pdf']);

  await uploadAs(page, 'Другое', { 'Страница.pdf': Buffer.from('<html></html>') });
  await expect(page.getByTestId('upload')).toContainText('Подойдут PDF');
  await expect(button(page, 'Повторить')).toBeHidden();
  await button(page, 'Убрать').click();
  await expect(page.getByTestId('upload')).toBeHidden();
});

test('moving to renovation leaves the budget, documents and chat as they were', async ({
  world,
  open,
}) => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  const stage = await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 1 });
  await owner.post(`/stages/${stage.id}/complete`);
  const items = [{ name: 'Плитка', qty: '2', unitPrice: '6500' }];
  await owner.post(`${path}/budget/import`, { sections: [{ name: 'Кухня', items }] });
  await upload(owner, `${path}/documents`, { category: 'drawing' });
  await owner.post(`${path}/messages`, { text: 'План готов' });
  const contents = () =>
    Promise.all(['budget', 'documents', 'messages'].map((part) => owner.get(`${path}/${part}`)));
  const before = await contents();

  const page = await open(owner, `${path}/schedule`);
  await button(page, 'Перейти к ремонту').click();
  await button(page.getByRole('dialog'), /ремонт/i).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await owner.get(path)).currentPhase).toBe('renovation');
  expect(await contents()).toEqual(before);

  await tab(page, 'Бюджет').click();
  await expect(page.getByText(/13\s000,00/).first()).toBeVisible();
  await expect(page.getByText('Ремонт', { exact: true })).toBeVisible();

  await tab(page, 'Документы').click();
  await uploadAs(page, 'Акт', { 'Акт.pdf': pdfOf() });
  await expect(page.getByTestId('document')).toHaveText([/Акт\.pdf.*Ремонт/, /План\.pdf.*Дизайн/]);

  await tab(page, 'Чат').click();
  await field(page, 'Сообщение').fill('Начинаем');
  await button(page, 'Отправить').click();
  await expect(page.getByTestId('thread')).toHaveText(/Ремонт.*Начинаем.*Дизайн.*План готов/);
});

test('an upload shows its progress, and the list filters by category', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/documents`;
  await upload(owner, path, { category: 'drawing' });
  const page = await open(owner, path, DESKTOP);
  const network = await page.context().newCDPSession(page);
  const limitUpload = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });

  await network.send('Network.enable');
  await limitUpload(200_000);
  await uploadAs(page, 'Акт', { 'Акт.pdf': pdfOf(5_000_000) });
  await expect(page.getByTestId('upload')).toContainText(/Загружается: [1-9]\d?%/);
  await limitUpload(-1);
  await expect(page.getByTestId('document')).toHaveText([/Акт\.pdf/, /План\.pdf/]);

  await tab(page, 'Чертежи').click();
  await expect(page.getByTestId('document')).toHaveText([/План\.pdf/]);
  await tab(page, 'Визуализации').click();
  await expect(page.getByText('В этой категории пусто')).toBeVisible();
});
