import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, ownerWithProject, press } from './support/app';

test('a first section and its line reach the server and the grand total', async () => {
  const { owner, project } = await ownerWithProject();
  const path = `/projects/${project.id}/budget`;
  openApp(owner, path);
  await press('Добавить раздел');
  await fill('Название раздела', 'Кухня');
  await press('Сохранить');

  await press('Добавить позицию в «Кухня»');
  await fill('Наименование', 'Плитка');
  await fill('Количество', '1,15');
  await fill('Цена, ₽', '100,10');
  await press('м²', 'radio');
  await press('Готово');

  await waitFor(() => expect(screen.getByTestId('grand-total')).toHaveTextContent('115,12 ₽'));
  await waitFor(async () => {
    const { sections } = await owner.get(path);
    expect(sections).toMatchObject([{ name: 'Кухня', items: [{ unit: 'м²', total: '115.12' }] }]);
  });
});
