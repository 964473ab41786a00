import { screen, waitFor } from '@testing-library/react-native';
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
