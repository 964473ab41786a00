import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { api } from '@/config/api';
import { session } from '@/config/session';
import { listUpload, restoreUploads, uploads } from '@/sync/uploads/uploadList';
import { addUpload, removeUpload } from '@/sync/uploads/uploads';
import { newId } from '@/utils/newId';
import { fill, openApp, ownerWithProject, press } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// What the phone's network layer does with React Native's own FormData, and with a download.
global.FormData = PhoneFormData;
api.interceptors.request.use(async (config) => {
  if (!config.data?.getParts) return config;
  const pieces = [];
  for (const { headers, string, uri } of config.data.getParts()) {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    pieces.push(`--edge\r\n${lines.join('')}\r\n`, string ?? (await new File(uri).bytes()), '\r\n');
  }
  config.headers.setContentType('multipart/form-data; boundary=edge');
  config.data = Buffer.concat([...pieces, '--edge--'].map((piece) => Buffer.from(piece)));
  return config;
});
File.downloadFileAsync = async (url, file) => {
  file.create();
  file.write(new Uint8Array((await axios.get(url, { responseType: 'arraybuffer' })).data));
  return file;
};

function pickedCopy(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

test('a picked file keeps its name and bytes on the way to the share sheet', async () => {
  const { owner, project } = await ownerWithProject();
  const name = 'Смета №2 "итог".pdf';
  const uri = pickedCopy('picked', '%PDF-1.7 plan');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name, size: 13 }] });
  openApp(owner, `/projects/${project.id}/documents`);

  await press('Загрузить файлы');
  await press('Загрузить');
  await screen.findByText('Выберите категорию');
  await press('Смета', 'radio');
  await press('Загрузить');
  await screen.findByTestId('document');
  await press(/^Смета №2/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [sharedUri, options] = shareAsync.mock.calls[0];
  expect(options).toEqual({ mimeType: 'application/pdf', dialogTitle: name });
  expect(await new File(sharedUri).text()).toBe('%PDF-1.7 plan');
});

test('a refused photo does not hold up its text, and is forgotten with its sender', async () => {
  const { owner, project } = await ownerWithProject();
  const uri = pickedCopy('IMG_1.jpg', 'not a picture');
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: null }] });
  openApp(owner, `/projects/${project.id}/chat`);

  await press('Прикрепить');
  await press('Фото');
  await screen.findByText('IMG_1.jpg');
  await fill('Сообщение', 'Вот стена');
  await press('Отправить');
  await screen.findByText(/Подойдут PDF/);
  await waitFor(async () => {
    const { messages } = await owner.get(`/projects/${project.id}/messages`);
    expect(messages.map(({ text }) => text)).toEqual(['Вот стена']);
  });

  screen.unmount();
  expect(uploads.get()).toHaveLength(1);
  session.set(null);
  expect(uploads.get()).toEqual([]);
});

test('after a restart an upload goes on, or is reported if its file has gone', async () => {
  const { owner, project } = await ownerWithProject();
  const path = `/projects/${project.id}/messages`;
  openApp(owner, `/projects/${project.id}/chat`);
  await screen.findByLabelText('Сообщение');
  const [kept, gone] = ['План.pdf', 'Акт.pdf'].map((name) => ({
    name,
    uri: pickedCopy(newId(), '%PDF-1.7'),
  }));
  new File(gone.uri).delete();
  const place = { projectId: project.id, part: 'chat', path: `${path}/attachments` };

  await act(async () => {
    for (const file of [kept, gone]) listUpload({ ...place, id: newId(), file });
    await restoreUploads();
  });
  await waitFor(async () => {
    const { messages } = await owner.get(path);
    expect(messages.map(({ document }) => document.fileName)).toEqual(['План.pdf']);
  });
  await press('Не отправлено: 1');
  await screen.findByText('Чат · Квартира');
  await press('Убрать');
  await act(restoreUploads);
  expect(uploads.get()).toEqual([]);
});

test('an upload is given up after 15 seconds without progress, and no sooner', async () => {
  jest.useFakeTimers();
  const post = jest
    .spyOn(api, 'post')
    .mockImplementation(
      (_path, _form, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  try {
    addUpload({ path: '/silent', file: { uri: pickedCopy('slow', '%PDF'), name: 'План.pdf' } });
    await jest.advanceTimersByTimeAsync(14_999);
    post.mock.calls[0][2].onUploadProgress({ progress: 0.5 });
    await jest.advanceTimersByTimeAsync(14_999);
    expect(uploads.get()).toMatchObject([{ state: 'sending' }]);
    await jest.advanceTimersByTimeAsync(1);
    const problem = 'Загрузка остановилась. Проверьте связь';
    expect(uploads.get()).toMatchObject([{ state: 'failed', problem }]);
  } finally {
    uploads.get().forEach(({ id }) => removeUpload(id));
    post.mockRestore();
    jest.useRealTimers();
  }
});
