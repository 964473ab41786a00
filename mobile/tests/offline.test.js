import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFolder } from '@/sync/cache/folder';
import { fill, openApp, ownerWithProject, press } from './support/app';
import { setReachable } from './support/network';

test('a comment written offline is stored, and its text is kept when the card is gone', async () => {
  const { owner, project } = await ownerWithProject();
  const card = await owner.post(`/projects/${project.id}/cards`, { title: 'Обмеры' });
  openApp(owner, `/projects/${project.id}/cards/${card.id}`);
  await fill('Комментарий', 'Ниша 62 см');
  await setReachable(false);
  await press('Отправить');
  expect(await screen.findByText(/^Нет связи .* в очереди: 1$/)).toBeOnTheScreen();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).toContain('Ниша 62 см');

  await owner.delete(`/cards/${card.id}`);
  await setReachable(true);
  await screen.findByText('Не отправлено: 1');
  // Pressed in one step, since the deleted card's page may be replaced at any moment.
  fireEvent.press(screen.getByRole('button', { name: 'Не отправлено: 1' }));
  expect(await screen.findByText('Ниша 62 см')).toHaveProp('selectable', true);
});

test('a folder gives back the text of a large copy until it is removed', async () => {
  const folder = createFolder('trial');
  expect(await folder.names()).toEqual([]);
  await folder.write('board.json', '{"title":"Обмеры 🏠"}');
  expect(await folder.names()).toEqual(['board.json']);
  expect(await folder.read('board.json')).toBe('{"title":"Обмеры 🏠"}');
  await folder.remove('board.json');
  expect(await folder.read('board.json')).toBeUndefined();
});
