import { MINUTE_MS } from '@turnkey/domain/dates';
import { serveTurnkey } from '../../backend/tests/support/serverProcess.js';
import { button, expect, field, test } from '../support/fixtures.js';

async function inviteClient(page, phone) {
  await button(page, 'Пригласить клиента').click();
  await field(page, 'Номер телефона').fill(phone);
  await button(page, 'Пригласить').click();
}

async function askForCode(page, phone) {
  await field(page, 'Номер телефона').fill(phone);
  await button(page, 'Получить код').click();
  await expect(field(page, 'Код из СМС')).toBeVisible();
}

// The command itself, on a database of its own, with nothing but its output to go by.
const onEmptyServer = test.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async turnkey({}, provide) {
    let stop;
    await provide(await serveTurnkey({ after: (end) => (stop = end) }, { DATA_DIR: ':memory:' }));
    await stop();
  },
});

onEmptyServer(
  'the address in the logged SMS takes a new client to their home',
  async ({ turnkey, open }) => {
    async function textedTo(phone, pattern) {
      const find = () => turnkey.output.match(`SMS to \\${phone}: ${pattern.source}`)?.[1];
      await expect.poll(find).toBeTruthy();
      return find();
    }
    async function signUp(address, phone, name) {
      const page = await open(null, address);
      await askForCode(page, phone);
      await expect(page.getByRole('link')).toHaveCount(0);
      await field(page, 'Код из СМС').fill(await textedTo(phone, /(\d{6})/));
      await field(page, 'Имя и фамилия').fill(name);
      return page;
    }

    const owner = await signUp(turnkey.url, '+79035550101', 'Анна Ветрова');
    await field(owner, 'Название студии').fill('Бюро «Ветер»');
    await button(owner, 'Продолжить').click();
    await button(owner, 'Создать проект').click();
    await field(owner, 'Название').fill('Квартира на Пресне');
    await button(owner, 'Создать проект').last().click();
    await owner.getByRole('tab', { name: 'Люди' }).click();
    await inviteClient(owner, '8 (903) 555-01-02');

    const address = await textedTo('+79035550102', /Анна Ветрова .* (http\S+)\n/);
    const client = await signUp(address, '+79035550102', 'Ольга');
    await button(client, 'Продолжить').click();
    await expect(client.getByText('Сейчас от вас ничего не нужно')).toBeVisible();
    await expect(client.getByRole('heading', { name: 'Квартира на Пресне' })).toBeVisible();
  },
);

test('the owner sees that an invite was not texted, and passes the link on', async ({
  world,
  open,
}) => {
  const { owner, project } = await world.ownerWithProject();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(owner, `/projects/${project.id}/people`, { permissions });
  await page.evaluate(() => (navigator.share = undefined));
  const { send } = world.sms;
  let fail;
  world.sms.send = () => {
    world.sms.send = send;
    return new Promise((_resolve, reject) => (fail = reject));
  };
  await inviteClient(page, world.newPhone());
  await expect(page.getByText('Ждём входа')).toBeVisible();
  fail(new Error('The provider hung'));
  await expect(page.getByRole('alert')).toContainText('СМС с приглашением не ушло');

  await button(page.getByRole('alert'), 'Поделиться ссылкой').click();
  await expect(page.getByText('Скопировано')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Приглашаю вас в проект «Квартира». Войдите по своему номеру: ${world.url}`,
  );
});

test.describe('with a privacy policy', () => {
  test.beforeEach(
    ({ world }) => void (world.services.settings.privacyUrl = `${world.url}/api/health`),
  );
  test.afterEach(({ world }) => void (world.services.settings.privacyUrl = undefined));

  test('sign-in links to it, and records the consent', async ({ world, open }) => {
    const url = world.services.settings.privacyUrl;
    const page = await open(null);
    const opened = page.context().waitForEvent('page');
    await page.getByRole('link', { name: /политике конфиденциальности/ }).click();
    await expect(await opened).toHaveURL(url);

    const phone = world.newPhone();
    await askForCode(page, phone);
    await field(page, 'Код из СМС').fill(world.lastCode(phone));
    await expect(field(page, 'Имя и фамилия')).toBeVisible();
    const { consents } = await (await world.personAt(phone)).get('/me');
    expect(consents).toEqual([{ url, at: expect.stringContaining('2027-01-11') }]);
  });
});

test('a new code clears the old error, and the name step leads back to another number', async ({
  world,
  open,
}) => {
  const [first, second] = [world.newPhone(), await world.person()];
  const page = await open(null);
  await askForCode(page, first);
  await field(page, 'Код из СМС').fill(world.lastCode(first) === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toHaveText('Неверный код');
  world.advance(MINUTE_MS);
  await page.clock.setSystemTime(Date.now() + MINUTE_MS);
  await button(page, 'Отправить код ещё раз').click();
  await expect(field(page, 'Код из СМС')).toHaveValue('');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await field(page, 'Код из СМС').fill(world.lastCode(first));
  await expect(field(page, 'Имя и фамилия')).toBeVisible();
  await button(page, 'Изменить номер').click();
  await askForCode(page, second.phone);
  await field(page, 'Код из СМС').fill(world.lastCode(second.phone));
  await expect(page.getByText('Создайте первый проект')).toBeVisible();
});

test('someone who is handed a project can name their studio', async ({ world, open }) => {
  const { owner, project } = await world.ownerWithProject();
  const heir = await world.personAt(world.newPhone(), { name: 'Борис' });
  const path = `/projects/${project.id}`;
  const { id: memberId } = await owner.post(`${path}/members`, {
    phone: heir.phone,
    role: 'staff',
  });
  await owner.post(`${path}/transfer`, { memberId });

  const page = await open(heir, '/profile');
  await field(page, 'Название студии').fill('Бюро Бориса');
  await button(page, 'Сохранить').click();
  await expect.poll(async () => (await heir.get('/me')).studioName).toBe('Бюро Бориса');
});
