import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fill, openApp, ownerWithProject, press } from './support/app';

test('a plan is laid out by dragging, and a shift is previewed, shown and stored', async () => {
  const { owner, project } = await ownerWithProject();
  const path = `/projects/${project.id}/schedule`;
  openApp(owner, path);
  await press('Составить план');
  await press('Взять типовые этапы');
  for (const row of await screen.findAllByTestId('plan-row')) {
    fireEvent(row, 'layout', { nativeEvent: { layout: { height: 58 } } });
  }
  const upward = [0, 0, -70, -70].map((translationY) => ({ translationY }));
  await act(async () => fireGestureHandler(getByGestureTestId('stage-drag-5'), upward));
  expect(screen.getByLabelText('Название этапа 5')).toHaveDisplayValue('Ведомости и смета');
  await press('Сохранить');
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
