import { act, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { boardLayout, cardAt, cardToFollow, landingAt } from '@/components/board/geometry';
import { openApp, ownerWithProject } from './support/app';

test('a drop is placed by the rows’ heights and by how far the board has scrolled', () => {
  const layout = boardLayout({ width: 360, height: 500, isWide: false });
  const heights = new Map(Object.entries({ a: 50, b: 150, c: 60, d: 200 }));
  const cards = [...heights.keys()].map((id) => ({ id }));
  const columns = { todo: [], in_progress: cards, waiting_client: [{ id: 'e' }], done: [] };
  const scroll = { x: 320, todo: 0, in_progress: 200, waiting_client: 0, done: 0 };
  const board = { layout, scroll, heights, columns };

  const found = cardAt(board, { x: 100, y: 60 });
  expect(found).toEqual({ card: { id: 'c' }, x: 20, y: layout.listTop });
  expect(cardAt(board, { x: 100, y: 4 })).toBeNull();
  expect(cardAt(board, { x: 350, y: 60 })).toBeNull();
  const landing = (x, y) => landingAt(board, found.card, { x, y: found.y + y });
  expect(landing(100, 99)).toEqual({ column: 'in_progress', index: 2, top: 200 });
  expect(landing(100, 101)).toEqual({ column: 'in_progress', index: 3, top: 400 });
  expect(landing(350, -76)).toEqual({ column: 'in_progress', index: 1, top: 50 });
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
