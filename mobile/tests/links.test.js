import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { session } from '@/config/session';
import { fill, openApp, ownerWithProject, press } from './support/app';

const listeners = new Set();
Linking.addEventListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
const follow = (path) =>
  act(async () => listeners.forEach((listener) => listener({ url: `turnkey:/${path}` })));

const pressSystemBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const isAndroid = Platform.OS === 'android';

async function twoChats() {
  const { owner, project } = await ownerWithProject();
  const other = await owner.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
  const [flat, house] = [project, other].map(({ id }) => `/projects/${id}`);
  await owner.post(`${flat}/messages`, { text: 'Про квартиру' });
  await owner.post(`${house}/messages`, { text: 'Про дом' });
  return { owner, flat, house };
}

async function expectOnly(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Про /)).toHaveLength(1);
}

test('a link from one project to another shows that one, and writes to it', async () => {
  const { owner, flat, house } = await twoChats();
  openApp(owner, `${flat}/chat`);
  await expectOnly('Про квартиру');

  await follow(`${house}/chat`);
  await expectOnly('Про дом');
  await fill('Сообщение', 'Отвечаю');
  await press('Отправить');
  await waitFor(async () => expect((await owner.get(`${house}/messages`)).total).toBe(2));
  expect((await owner.get(`${flat}/messages`)).total).toBe(1);

  await (isAndroid ? pressSystemBack() : press('Назад'));
  await expectOnly('Про квартиру');
  await follow(`${house}/chat`);
  await expectOnly('Про дом');
  await follow(`${flat}/chat`);
  await expectOnly('Про квартиру');
});

test('a link that came while signed out opens after sign-in', async () => {
  const { owner, house } = await twoChats();
  openApp(null);
  await screen.findByLabelText('Номер телефона');
  await follow(`${house}/chat`);
  await act(async () => session.set(owner.session));
  await expectOnly('Про дом');
});

if (isAndroid) {
  test("Android's Back asks before it leaves typed text behind", async () => {
    openApp((await ownerWithProject()).owner);
    await press('Новый проект');
    await fill('Название', 'Дача');
    await pressSystemBack();
    await press('Продолжить ввод');
    expect(screen.getByLabelText('Название')).toHaveDisplayValue('Дача');
    await pressSystemBack();
    await press('Не сохранять');
    expect(await screen.findByText('Квартира')).toBeOnTheScreen();
    expect(screen.queryByText('Остался несохранённый текст')).toBeNull();
  });
}
