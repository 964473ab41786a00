import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { PushGateway } from '@/config/pushGateway';
import { NOTIFICATIONS_KEY, queryClient } from '@/config/queryClient';
import { newPerson, openApp, ownerWithProject, press } from './support/app';

// The real ones read the scheme from the native manifest, and hand the link to the system.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `turnkey://${path}`,
  openURL: jest.fn(),
}));

async function withClient() {
  const { owner, project } = await ownerWithProject();
  const path = `/projects/${project.id}`;
  const stage = await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5 });
  const client = await newPerson('Ольга');
  await owner.post(`${path}/members`, { phone: client.phone, role: 'client' });
  await owner.post(`/stages/${stage.id}/changes`, {
    kind: 'shift',
    days: 2,
    reason: 'Задержка плитки',
  });
  const ask = (title) =>
    owner.post(`${path}/cards`, { type: 'approval', title, column: 'waiting_client' });
  return { owner, project, path, client, ask };
}

test("a team's link leads a client to their home, which shows what awaits them", async () => {
  const { path, client, ask } = await withClient();
  await ask('Цвет стен');
  openApp(client, `${path}/board`);
  expect(await screen.findByText('неделя с 18 янв')).toBeOnTheScreen();
  expect(screen.getByText('Задержка плитки')).toBeOnTheScreen();
  expect(await screen.findByText('1 ждёт ответа')).toBeOnTheScreen();
  await press('Цвет стен');
  expect(await screen.findByRole('button', { name: 'Согласовать' })).toBeOnTheScreen();
  expect(await screen.findByText('Комментариев пока нет.')).toBeOnTheScreen();
});

test('the gateway delivers each new row once, and none from before the start', async () => {
  const { project, client, ask } = await withClient();
  const delivered = [];
  const stop = PushGateway.onNotification(({ details }) => delivered.push(details.title));
  const poll = () => act(() => queryClient.refetchQueries({ queryKey: NOTIFICATIONS_KEY }));
  openApp(client);
  await screen.findByLabelText('Уведомления, новых: 1');
  await poll();
  expect(delivered).toEqual([]);

  await ask('Цвет стен');
  const card = await ask('Плинтус');
  await poll();
  await poll();
  expect(delivered).toEqual(['Цвет стен', 'Плинтус']);
  stop();

  await press(/Нужен ваш ответ — Плинтус/);
  expect(openURL).toHaveBeenCalledWith(`turnkey:///client/${project.id}/cards/${card.id}`);
  await waitFor(() => expect(screen.getByLabelText('Уведомления, новых: 2')).toBeOnTheScreen());
});

test("the team's comment shows in the feed, and leads to its card", async () => {
  const { owner, project, client, ask } = await withClient();
  const card = await ask('Двери');
  await owner.post(`/cards/${card.id}/comments`, { text: 'Есть в дубе', forClient: true });
  openApp(client, '/notifications');
  await press(/Новый комментарий/);
  expect(openURL).toHaveBeenLastCalledWith(`turnkey:///client/${project.id}/cards/${card.id}`);
  await screen.findByLabelText('Уведомления, новых: 2');
});
