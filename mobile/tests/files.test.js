// The libraries' own JavaScript runs here: only their native modules are replaced.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import documentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import { File, Paths } from 'expo-file-system';
import imagePicker from 'expo-image-picker/src/ExponentImagePicker';
import intents from 'expo-intent-launcher/build/ExpoIntentLauncher';
import sharing from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { api } from '@/config/api';
import { session } from '@/config/session';
import { pictureDisk } from '@/sync/cache/pictureDisk';
import { postFile } from '@/sync/uploads/postFile';
import { newId } from '@/utils/newId';
import { fill, openApp, ownerWithProject, press } from './support/app';
import { setReachable } from './support/network';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({ startActivity: jest.fn() }));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

const GIF = Uint8Array.from(
  Buffer.from('R0lGODlhAQABAIAAAP///wAAACwAAAAAAQABAAACAkQBADs=', 'base64'),
);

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

function offerFiles(...names) {
  const assets = names.map((name) => ({
    name,
    size: 13,
    uri: pickedCopy(newId(), '%PDF-1.7 plan'),
  }));
  documentPicker.getDocumentAsync.mockResolvedValue({ assets });
}

async function chatOf() {
  const { owner, project } = await ownerWithProject();
  const expectMessages = (expected) =>
    waitFor(async () => {
      const { messages } = await owner.get(`/projects/${project.id}/messages`);
      const partsOf = ({ text, attachments }) => [
        text,
        ...attachments.map(({ fileName }) => fileName),
      ];
      expect(messages.map(partsOf).reverse()).toEqual(expected);
    });
  return {
    owner,
    project,
    expectMessages,
    open: () => openApp(owner, `/projects/${project.id}/chat`),
  };
}

async function attach(source) {
  await press('Прикрепить');
  await press(source);
}

test('a picked file keeps its bytes on the way to a viewer or the share sheet', async () => {
  const { owner, project } = await ownerWithProject();
  const name = 'Смета [v2] | "итог".pdf';
  offerFiles(name);
  openApp(owner, `/projects/${project.id}/documents`);

  await press('Загрузить файлы');
  await press('Загрузить');
  expect(documentPicker.getDocumentAsync.mock.lastCall).toMatchObject([{ base64: false }]);
  await screen.findByText('Выберите категорию');
  await press('Смета', 'radio');
  await press('Загрузить');
  await screen.findByTestId('document');
  if (Platform.OS === 'android') {
    await press(/^Смета \[v2/);
    await waitFor(() => expect(intents.startActivity).toHaveBeenCalled());
    const viewing = { data: expect.any(String), type: 'application/pdf', flags: 1 };
    expect(intents.startActivity.mock.lastCall).toEqual(['android.intent.action.VIEW', viewing]);
    expect(sharing.shareAsync).not.toHaveBeenCalled();
    intents.startActivity.mockRejectedValue(new Error('No Activity found to handle Intent'));
  }

  await press(/^Смета \[v2/);
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalled());
  const [uri, options] = sharing.shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'application/pdf', dialogTitle: name });
  expect(decodeURIComponent(uri)).toMatch(/\/Смета _v2_ _ _итог_\.pdf$/);
  expect(await new File(uri).text()).toBe('%PDF-1.7 plan');
});

test('photos from the gallery and the camera make one message, and their thumbnails go at sign-out', async () => {
  const { open, expectMessages } = await chatOf();
  const heic = { uri: pickedCopy('a.jpeg', GIF), fileName: 'IMG_1.HEIC', mimeType: 'image/heic' };
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [heic] });
  imagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: pickedCopy('b.jpg', GIF), fileName: null }],
  });
  imagePicker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  open();

  await attach('Фото');
  await screen.findByText('IMG_1.jpg');
  expect(imagePicker.launchImageLibraryAsync.mock.lastCall[0].quality).toBeLessThan(1);
  await attach('Камера');
  await screen.findByText(/Нет доступа к камере/);
  await attach('Камера');
  await screen.findByText('b.jpg');
  await fill('Сообщение', 'Вот стена');
  await press('Отправить');
  await expectMessages([['Вот стена', 'IMG_1.jpg', 'b.jpg']]);

  await waitFor(async () => expect(await pictureDisk.names()).toHaveLength(2));
  screen.unmount();
  session.set(null);
  await waitFor(async () => expect(await pictureDisk.names()).toEqual([]));
});

test('a message that waits with its file goes after a restart, in its place', async () => {
  const { open, expectMessages } = await chatOf();
  offerFiles('План.pdf');
  open();
  await attach('Файл');
  await screen.findByText('План.pdf');
  await setReachable(false);
  for (const text of ['Вот план', 'Что скажете?']) {
    await fill('Сообщение', text);
    await press('Отправить');
    await screen.findByText(text);
  }

  // Only the disk outlasts this, as when the app is closed.
  screen.unmount();
  await act(async () => session.set(null));
  await setReachable(true);
  open();
  await expectMessages([['Вот план', 'План.pdf'], ['Что скажете?']]);
});

test('uploads that 0.2.0 left go on, and one whose file has gone is picked again', async () => {
  const { owner, project, open, expectMessages } = await chatOf();
  const path = `/projects/${project.id}`;
  const toChat = { part: 'chat', path: `${path}/messages/attachments`, phaseKind: 'design' };
  const fields = { category: 'estimate', clientVisible: true };
  const toDocuments = { part: 'documents', path: `${path}/documents`, fields };
  const left = [
    [toChat, 'Акт.pdf'],
    [toDocuments, 'Смета.pdf'],
    [toChat, 'План.pdf'],
  ];
  for (const [addedAt, [place, name]] of left.entries()) {
    const id = newId();
    const file = { name, size: 8, uri: pickedCopy(id, '%PDF-1.7') };
    if (name === 'Акт.pdf') new File(file.uri).delete();
    const upload = { projectId: project.id, ...place, file, id, state: 'waiting', addedAt };
    await AsyncStorage.setItem(
      `turnkey.upload:${owner.id}:${id}`,
      JSON.stringify({ format: 1, upload }),
    );
  }

  open();
  await expectMessages([['', 'План.pdf']]);
  expect((await owner.get(toDocuments.path)).documents).toMatchObject([
    { fileName: 'Смета.pdf', ...fields },
  ]);
  await press('Не отправлено: 1');
  await screen.findByText(/Сообщение в чат · Квартира/);
  offerFiles('Акт.pdf');
  await press('Выбрать ещё раз');
  await expectMessages([
    ['', 'План.pdf'],
    ['', 'Акт.pdf'],
  ]);
});

test.each([
  ['15 seconds without progress', 0.5, 15_000],
  ['5 minutes with no reply to its last byte', 1, 300_000],
])('an upload is given up after %s, and no sooner', (_, progress, limitMs) => {
  jest.useFakeTimers();
  const post = jest.fn(() => new Promise(() => {}));
  const controller = new AbortController();
  const upload = { edit: { kind: 'sendMessage', author: {} }, file: {} };
  postFile({ post }, upload, { controller, onProgress() {} });
  const isAbortedAfter = (ms) => {
    jest.advanceTimersByTime(ms);
    return controller.signal.aborted;
  };
  const atFirst = isAbortedAfter(14_999);
  post.mock.lastCall[2].onUploadProgress({ progress });
  const verdicts = [atFirst, isAbortedAfter(limitMs - 1), isAbortedAfter(1)];
  jest.useRealTimers();
  expect(verdicts).toEqual([false, false, true]);
});
