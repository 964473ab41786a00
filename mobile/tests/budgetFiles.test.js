import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportBudget } from '@/hooks/useBudgetFiles';
import { openApp, ownerWithProject, press } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('an export reaches the share sheet with one BOM, and can be picked back', async () => {
  const { owner, project } = await ownerWithProject();
  const path = `/projects/${project.id}/budget`;
  const items = [{ name: 'Плитка', qty: '1.15', unit: 'м²', unitPrice: '100.10' }];
  await owner.post(`${path}/import`, { sections: [{ name: 'Кухня', items }] });
  openApp(owner, `${path}-import`);
  await screen.findByText('Выбрать файл');

  await exportBudget(project);
  const [uri, { dialogTitle: name }] = shareAsync.mock.calls[0];
  const file = new File(uri);
  expect(name).toMatch(/Квартира.*\.csv$/);
  expect(Buffer.from(await file.bytes()).toString()).toMatch(/^\uFEFFРаздел;/);

  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name, size: file.size }] });
  await press('Выбрать файл');
  expect(await screen.findByText('Итоги сходятся')).toBeOnTheScreen();
  expect(getDocumentAsync).toHaveBeenCalledWith({ base64: false });
});
