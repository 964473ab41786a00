import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/locales';
import { openApp, ownerWithProject, press } from './support/app';
import { events, phone, resetPhone } from './support/speech';

const onAndroid = (version) =>
  Platform.OS === 'android' && jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
const say = (transcript, isFinal = false) =>
  act(() => events.emit('result', { isFinal, results: [{ transcript }] }));

async function pressMic(language = 'ru') {
  await i18n.changeLanguage(language);
  const { owner, project } = await ownerWithProject();
  openApp(owner, `/projects/${project.id}/board`);
  await press(i18n.t('voice.dictate'));
  return async () => (await owner.get(`/projects/${project.id}/cards`)).cards;
}

beforeEach(() => {
  resetPhone();
  onAndroid(33);
});

test('a spoken phrase opens as a draft card, and saving makes it active', async () => {
  const phrase = 'Order skirting for the hall by Friday';
  const cards = await pressMic('en');
  await screen.findByText('Listening');
  expect(phone.listening).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });

  await say('Order skirting');
  expect(screen.getByText('Order skirting')).toBeOnTheScreen();
  await say(phrase, true);
  await press('Stop');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(phrase);
  expect(phone.listening).toBeNull();
  const card = { title: phrase, description: phrase };
  await waitFor(async () => expect(await cards()).toMatchObject([{ ...card, status: 'draft' }]));

  await press('Save');
  await waitFor(async () => expect(await cards()).toMatchObject([{ ...card, status: 'active' }]));
});

test('a dictation that a call cuts short is kept, and leaving its form keeps the draft', async () => {
  const cards = await pressMic();
  await screen.findByText('Говорите');
  await say('Заказать карниз 2.5 м.', true);
  await say(' Белый, до');
  await act(() => events.emit('error', { error: 'interrupted' }));

  expect(await screen.findByLabelText('Название')).toHaveDisplayValue('Заказать карниз 2.5 м');
  await press('Закрыть');
  expect(await screen.findByText('Черновик')).toBeOnTheScreen();
  const draft = { description: 'Заказать карниз 2.5 м. Белый, до', status: 'draft' };
  await waitFor(async () => expect(await cards()).toMatchObject([draft]));
});

test('silence makes no card, and leaving the board stops the microphone', async () => {
  const cards = await pressMic();
  await screen.findByText('Говорите');
  await press('Закончить');
  expect(await screen.findByText('Ничего не слышно')).toBeOnTheScreen();

  await press('Сказать ещё раз');
  await screen.findByText('Говорите');
  expect(phone.listening).toMatchObject({ lang: 'ru-RU' });
  await act(() => router.push('/projects/new'));
  await waitFor(() => expect(phone.listening).toBeNull());
  expect(await cards()).toEqual([]);
});

test('a denied permission is explained, with a link to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.grants = false;
  await pressMic();
  expect(await screen.findByText('Нет доступа к микрофону')).toBeOnTheScreen();
  await press('Открыть настройки');
  expect(openSettings).toHaveBeenCalled();
  expect(phone.listening).toBeNull();
});

test('without the language on the device, voice is off and the card can be typed', async () => {
  phone.locales = ['en-US'];
  await pressMic();
  expect(await screen.findByText('Голосовой ввод недоступен')).toBeOnTheScreen();
  expect(phone.listening).toBeNull();
  await press('Ввести текстом');
  expect(await screen.findByLabelText('Название')).toHaveDisplayValue('');
});

test('voice is off on Android 12, and in an iOS build whose library is not patched', async () => {
  const { ExpoSpeechRecognitionModule } = require('expo-speech-recognition');
  const { supportsLocaleOnDevice } = ExpoSpeechRecognitionModule;
  delete ExpoSpeechRecognitionModule.supportsLocaleOnDevice;
  onAndroid(32);
  try {
    await pressMic();
    expect(await screen.findByText('Голосовой ввод недоступен')).toBeOnTheScreen();
    expect(phone.listening).toBeNull();
  } finally {
    Object.assign(ExpoSpeechRecognitionModule, { supportsLocaleOnDevice });
  }
});

if (Platform.OS === 'android') {
  const nativeCall = (name) =>
    jest.spyOn(require('expo-speech-recognition').ExpoSpeechRecognitionModule, name);

  test('a language that Android can download is offered, through a failure and a wait', async () => {
    Object.assign(phone, { locales: [], downloadable: ['ru-RU'] });
    nativeCall('androidTriggerOfflineModelDownload')
      .mockRejectedValueOnce(new Error('error_2'))
      .mockResolvedValueOnce({ status: 'opened_dialog' });
    await pressMic();
    await press('Скачать');
    await screen.findByText('Язык не скачался');
    await press('Скачать');
    await press('Проверить');
    await screen.findByText('Нужно скачать русский язык');
    await press('Скачать');
    await screen.findByText('Язык скачан');
    expect(phone.listening).toBeNull();
    await press('Начать диктовку');
    await screen.findByText('Говорите');
    expect(phone.listening).toMatchObject({ lang: 'ru-RU', requiresOnDeviceRecognition: true });
  });

  test('a recogniser that cannot list its languages is not called a busy microphone', async () => {
    nativeCall('getSupportedLocales').mockRejectedValueOnce(new Error('error_14'));
    await pressMic();
    expect(await screen.findByText('Голосовой ввод недоступен')).toBeOnTheScreen();
  });
}
