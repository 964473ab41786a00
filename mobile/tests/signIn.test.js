import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { askServer, fill, openApp, ownerWithProject, press } from './support/app';

test('a newcomer signs in, and the tokens go to the secure store', async () => {
  const phone = await askServer('phone');
  openApp(null);
  await fill('Номер телефона', phone);
  await press('Получить код');
  await screen.findByLabelText('Код из СМС');
  await fill('Код из СМС', await askServer('code', phone));

  await fill('Имя и фамилия', 'Анна Ветрова');
  await fill('Название студии', 'Бюро «Ветер»');
  await press('Продолжить');
  expect(await screen.findByText('Создайте первый проект')).toBeOnTheScreen();
  expect(JSON.parse(SecureStore.getItem('turnkey.session')).user.phone).toBe(phone);
});

test('the project list shows the stage and the handover week', async () => {
  const { owner, project } = await ownerWithProject();
  await owner.post(`/projects/${project.id}/stages`, { name: 'Планировка', durationDays: 8 });
  openApp(owner);
  expect(await screen.findByText('неделя с 18 янв')).toBeOnTheScreen();
  expect(screen.getByText('Планировка')).toBeOnTheScreen();
});
