import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { fill, newPerson, openApp, ownerWithProject, press } from './support/app';

const textIsGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test('a staff member is invited, given the budget, and removed', async () => {
  const { owner, project } = await ownerWithProject();
  const foreman = await newPerson('Борис');
  const members = async () => (await owner.get(`/projects/${project.id}/members`)).members;
  const choose = async (section, name) =>
    userEvent.press(within(await screen.findByLabelText(section)).getByRole('radio', { name }));
  openApp(owner, `/projects/${project.id}/people`);

  await press('Пригласить сотрудника');
  await choose('Доска', 'Правка');
  await fill('Номер телефона', owner.phone);
  await press('Пригласить');
  expect(await screen.findByText('Это ваш номер. Вы уже в проекте')).toBeOnTheScreen();
  await fill('Номер телефона', foreman.phone);
  await press('Пригласить');
  await textIsGone('Номер телефона');

  await press(/Борис/);
  await choose('Бюджет', 'Просмотр');
  await press('Сохранить');
  await textIsGone('Сохранить');
  expect(await screen.findByText('Просмотр: бюджет')).toBeOnTheScreen();
  expect(await members()).toMatchObject([{ rights: { board: 'edit', budget: 'view' } }]);

  await press(/Борис/);
  await press('Убрать из проекта');
  await press('Убрать');
  await textIsGone('Борис');
  expect(await members()).toEqual([]);
});
