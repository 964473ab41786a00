import { act, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { boardLayout, cardAt, cardToFollow, landingAt } from '@/components/board/geometry';
import { openApp, ownerWithProject } from './support/app';

test('a drop is placed by how far the board and the column have scrolled', () => {
  const layout = boardLayout({ width: 360, height: 500, isWide: false, fontScale: 1 });
  const cards = ['a', 'b', 'c', 'd'].map((id) => ({ id }));
  const columns = { todo: [], in_progress: cards, waiting_client: [], done: [] };
  const scroll = { x: 320, todo: 0, in_progress: 2 * layout.row, waiting_client: 0, done: 0 };

  const found = cardAt(layout, scroll, columns, { x: 100, y: 60 });
  expect(found).toMatchObject({ card: { id: 'c' }, column: 'in_progress', index: 2 });
  expect(cardAt(layout, scroll, columns, { x: 100, y: 20 })).toBeNull();
  const landing = (x, top) => landingAt(layout, scroll, columns, found.card, { x, top });
  expect(landing(100, found.top)).toEqual({ column: 'in_progress', index: 2 });
  expect(landing(100, 480)).toEqual({ column: 'in_progress', index: 3 });
  expect(landing(350, 480)).toEqual({ column: 'waiting_client', index: 0 });
  expect([0, 1, 4].map((index) => cardToFollow(cards, index))).toEqual([null, 'a', undefined]);
});

test('an overdue card says so, and a drag to the next column is saved', async () => {
  const { owner, project } = await ownerWithProject();
  const late = { type: 'task', title: 'Обмеры', dueDate: '2027-01-09' };
  const { id } = await owner.post(`/projects/${project.id}/cards`, late);
  openApp(owner, `/projects/${project.id}/board`);
  expect(await screen.findByText('Просрочено на 2 дня')).toBeOnTheScreen();

  const path = [100, 100, 500, 500].map((x) => ({ x, y: 100 }));
  await act(async () => fireGestureHandler(getByGestureTestId('card-drag'), path));
  const inProgress = within(screen.getByTestId('column-in_progress'));
  expect(await inProgress.findByText('Обмеры')).toBeOnTheScreen();
  await waitFor(async () => expect((await owner.get(`/cards/${id}`)).column).toBe('in_progress'));
});
