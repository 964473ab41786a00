import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fill, openApp, ownerWithProject, press } from './support/app';

test('a card is renamed and commented on', async () => {
  const { owner, project } = await ownerWithProject();
  const card = await owner.post(`/projects/${project.id}/cards`, {
    title: 'Плитка',
    dueDate: '2027-01-09',
  });
  openApp(owner, `/projects/${project.id}/cards/${card.id}`);
  expect(await screen.findByText('Просрочено на 2 дня')).toBeOnTheScreen();

  await fill('Комментарий', 'Образцы в студии');
  await press('Отправить');
  expect(await screen.findByText('Образцы в студии')).toBeOnTheScreen();

  await press('Изменить');
  await fill('Название', 'Керамогранит');
  await press('Сохранить');
  await waitFor(async () =>
    expect(await owner.get(`/cards/${card.id}`)).toMatchObject({
      title: 'Керамогранит',
      commentCount: 1,
    }),
  );
});

test('the system’s way back does not drop a typed comment unasked', async () => {
  const { owner, project } = await ownerWithProject();
  const card = await owner.post(`/projects/${project.id}/cards`, { title: 'Плитка' });
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  openApp(owner, `/projects/${project.id}/cards/${card.id}`);
  const stackedScreens = () => screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
  const canSwipe = () => stackedScreens().map(({ props }) => props.gestureEnabled !== false);

  await fill('Комментарий', 'Образцы в студии');
  if (Platform.OS === 'ios') {
    expect(canSwipe()).not.toContain(true);
    await press('Отправить');
    await waitFor(() => expect(canSwipe()).not.toContain(false));
    return;
  }
  const [, pressBack] = listen.mock.lastCall;
  await act(async () => expect(pressBack()).toBe(true));
  expect(await screen.findByRole('button', { name: 'Продолжить ввод' })).toBeOnTheScreen();
});
