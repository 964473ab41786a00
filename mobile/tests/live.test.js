import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { createRefetcher } from '@/utils/createRefetcher';
import { keepUnchanged } from '@/utils/keepUnchanged';
import { openApp, ownerWithProject } from './support/app';

test('a reply keeps the objects of the cards that did not change, wherever they now are', () => {
  const card = (id, column = 'todo') => ({ id, column, sharedWith: ['x'], dueDate: null });
  const before = { revision: 1, cards: [card('a'), card('b'), card('c')] };
  const reply = { revision: 2, cards: [card('b'), card('c'), card('d'), card('a', 'done')] };
  const after = keepUnchanged(before, reply);
  expect(after).toEqual(reply);
  expect(after.cards.map((each) => before.cards.indexOf(each))).toEqual([1, 2, -1, -1]);
  expect(keepUnchanged(after, JSON.parse(JSON.stringify(reply)))).toBe(after);
  expect(keepUnchanged({ amount: '5', id: 'a' }, { id: 'a' })).toStrictEqual({ id: 'a' });
});

test('hints that come during a request cancel nothing, and cause one more', async () => {
  const queryClient = new QueryClient();
  const requests = [];
  const queryKey = ['board'];
  const queryFn = ({ signal }) => new Promise((answer) => requests.push({ signal, answer }));
  const stop = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  const refetch = createRefetcher(queryClient);

  const [done] = Array.from({ length: 20 }, () => refetch(queryKey));
  requests[0].answer('old');
  await waitFor(() => expect(requests).toHaveLength(2));
  expect(queryClient.getQueryData(queryKey)).toBe('old');
  requests[1].answer('new');
  await done;
  expect(queryClient.getQueryData(queryKey)).toBe('new');
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([false, false]);
  stop();
});

test("a card that is added elsewhere shows on the phone's open board", async () => {
  const { owner, project } = await ownerWithProject();
  const add = (title) => owner.post(`/projects/${project.id}/cards`, { title });
  await add('Обмеры');
  openApp(owner, `/projects/${project.id}/board`);
  await screen.findByText('Обмеры');
  // The first may be brought by the refetch on connecting, and the second only by a hint.
  for (const title of ['Коллаж', 'Смета']) {
    await add(title);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});
