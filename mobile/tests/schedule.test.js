import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, ownerWithProject, press } from './support/app';

test('a shift is previewed, shown and stored', async () => {
  const { owner, project } = await ownerWithProject();
  const path = `/projects/${project.id}/schedule`;
  openApp(owner, path);
  await press('Взять типовые этапы');
  await press(/Планировка/);
  await press('Сдвинуть');
  await fill('На сколько рабочих дней', '2');
  await press('Раньше', 'radio');
  expect(await screen.findByText(/Конец этапа: чт, 21 янв/)).toBeOnTheScreen();

  await fill('Причина', 'Согласовали с первого раза');
  await press('Сдвинуть');
  expect(await screen.findByText('На 2 рабочих дня раньше плана')).toBeOnTheScreen();
  await waitFor(async () => expect((await owner.get(path)).slipDays).toBe(-2));
});
