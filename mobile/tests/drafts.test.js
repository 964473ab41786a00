import { queryClient } from '@/config/queryClient';
import { session } from '@/config/session';
import { draftOf, hasDrafts, stranded } from '@/hooks/drafts';
import { projectQuery, projectsQuery } from '@/hooks/useProjects';
import { outbox } from '@/sync';
import { newPerson, ownerWithProject } from './support/app';

const reload = (query) => queryClient.fetchQuery({ ...query, staleTime: 0 });

async function buyerWithDrafts() {
  const [{ owner, project }, buyer] = [await ownerWithProject(), await newPerson('Вера')];
  const invite = { phone: buyer.phone, role: 'staff', rights: { budget: 'edit', chat: 'edit' } };
  const member = await owner.post(`/projects/${project.id}/members`, invite);
  session.set(buyer.session);
  await outbox.ready();
  const chat = draftOf(project.id, 'chat', 'viewChat');
  const table = draftOf(project.id, 'table', 'editBudget');
  chat.set({ text: 'Плитку привезли', files: [{ uri: 'file:///tile.jpg' }] });
  table.set({ 'row/name': { text: 'Затирка' }, 'row/qty': { text: ' ' } });
  return { owner, project, buyer, memberPath: `/members/${member.id}`, chat, table };
}

test('a draft is stranded when its own right or its project is lost, and no sooner', async () => {
  const { owner, project, memberPath, chat, table } = await buyerWithDrafts();
  await owner.patch(memberPath, { rights: { budget: 'view' } });
  await reload(projectQuery(project.id));
  expect(stranded.get()).toEqual([{ text: 'Затирка' }]);
  expect([table.get(), chat.get().files.length]).toEqual([{}, 1]);

  await owner.delete(memberPath);
  await reload(projectsQuery);
  expect(stranded.get().map(({ text }) => text)).toEqual(['Затирка', 'Плитку привезли']);
});

test('drafts go when their author signs out', async () => {
  const { project, buyer } = await buyerWithDrafts();
  expect(hasDrafts()).toBe(true);
  session.set(null);
  session.set(buyer.session);
  expect(hasDrafts()).toBe(false);
  expect(draftOf(project.id, 'chat', 'viewChat').get()).toEqual({});
});
