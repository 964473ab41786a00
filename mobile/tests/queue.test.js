import { waitFor } from '@testing-library/react-native';
import { api } from '@/config/api';
import { ApiError } from '@/config/apiClient';
import { queryClient } from '@/config/queryClient';
import { session } from '@/config/session';
import { hasUnsentEdits, outbox, resourceQuery, submitEdit } from '@/sync';
import { withEdits } from '@/sync/overlay';
import { ownerWithProject } from './support/app';

async function openProject(resource) {
  const { owner, project } = await ownerWithProject();
  session.set(owner.session);
  const projectId = project.id;
  const refetch = () =>
    queryClient.fetchQuery({ ...resourceQuery(resource, projectId), staleTime: 0 });
  return {
    owner,
    path: `/projects/${projectId}`,
    submit: (kind, targetId, body) =>
      submitEdit(kind, { projectId, targetId: targetId ?? projectId, body }),
    shown: async () => withEdits(await refetch(), outbox.edits.get(), { resource, projectId }),
  };
}

const allAnswered = () => waitFor(() => expect(hasUnsentEdits()).toBe(false));

afterEach(() => {
  jest.restoreAllMocks();
  queryClient.clear();
});

test('a shift whose reply is lost is shown once and made once', async () => {
  const { owner, path, submit, shown } = await openProject('schedule');
  const stage = await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5 });
  const { request } = api;
  const sent = jest.spyOn(api, 'request').mockImplementationOnce(async (config) => {
    await request(config);
    throw new ApiError({ code: 'unreachable', message: 'lost' });
  });

  await submit('changeStage', stage.id, { kind: 'shift', days: '+2', reason: 'Плитка' });
  await sent.mock.results[0].value.catch(() => {});
  expect((await shown()).slipDays).toBe(2);
  await allAnswered();
  expect(sent).toHaveBeenCalledTimes(2);
  expect((await owner.get(`${path}/schedule`)).slipDays).toBe(2);
});

test('edits go in order, and a refused one does not hold up the rest', async () => {
  const { owner, path, submit, shown } = await openProject('cards');
  const gone = await owner.post(`${path}/cards`, { title: 'Удалённая' });
  await shown();
  await owner.delete(`/cards/${gone.id}`);

  const { id } = await submit('createCard', null, { title: 'Плинтус' });
  await submit('editCard', gone.id, { title: 'Поздно' });
  await submit('moveCard', id, { column: 'done' });
  await allAnswered();

  const summary = ({ cards }) => cards.map(({ title, column }) => [title, column]);
  expect(summary(await owner.get(`${path}/cards`))).toEqual([['Плинтус', 'done']]);
  expect(summary(await shown())).toEqual([['Плинтус', 'done']]);
});
