export default {
  ru: {
    dictate: 'Надиктовать карточку',
    title: 'Карточка голосом',
    starting: 'Включаем микрофон…',
    listening: 'Говорите',
    stopping: 'Создаём черновик…',
    example: 'Например: «Заказать плинтус в прихожую до пятницы»',
    private: 'Речь распознаёт сам телефон, звук никуда не отправляется',
    stop: 'Закончить',
    again: 'Сказать ещё раз',
    type: 'Ввести текстом',
    openSettings: 'Открыть настройки',
    silence: { title: 'Ничего не слышно', text: 'Карточка не создана. Говорите ближе к телефону.' },
    failed: {
      title: 'Не удалось распознать речь',
      text: 'Возможно, микрофон занят звонком или другим приложением.',
    },
    denied: {
      title: 'Нет доступа к микрофону',
      text: 'Чтобы диктовать карточки, разрешите приложению микрофон и распознавание речи в настройках телефона.',
    },
    missing: {
      title: 'Голосовой ввод недоступен',
      text: 'В этой сборке приложения нет распознавания речи.',
    },
    ios: {
      title: 'Голосовой ввод недоступен',
      text: 'Это устройство не распознаёт русскую речь без интернета, а звук мы никуда не отправляем. Проверьте, включена ли диктовка в настройках клавиатуры.',
    },
    android: {
      title: 'Голосовой ввод недоступен',
      text: 'Звук мы никуда не отправляем, поэтому нужны Android 13 или новее и русский язык, скачанный для распознавания речи на устройстве.',
    },
    web: {
      title: 'Голосовой ввод есть только в приложении',
      text: 'Браузер может отправить запись на чужие серверы, поэтому здесь микрофон выключен. В приложении речь распознаёт сам телефон.',
    },
  },
  en: {
    dictate: 'Dictate a card',
    title: 'Card by voice',
    starting: 'Turning on the microphone…',
    listening: 'Listening',
    stopping: 'Making a draft…',
    example: 'For example: “Order skirting for the hall by Friday”',
    private: 'The phone itself recognises speech; no audio is sent anywhere',
    stop: 'Stop',
    again: 'Say it again',
    type: 'Type instead',
    openSettings: 'Open settings',
    silence: { title: 'Nothing was heard', text: 'No card was made. Speak closer to the phone.' },
    failed: {
      title: 'Speech could not be recognised',
      text: 'A call or another app may be using the microphone.',
    },
    denied: {
      title: 'No access to the microphone',
      text: 'To dictate cards, allow the microphone and speech recognition for this app in the phone’s settings.',
    },
    missing: {
      title: 'Voice is unavailable',
      text: 'This build of the app has no speech recognition.',
    },
    ios: {
      title: 'Voice is unavailable',
      text: 'This device cannot recognise English offline, and we never send audio anywhere. Check that Dictation is on in the keyboard settings.',
    },
    android: {
      title: 'Voice is unavailable',
      text: 'We never send audio anywhere, so voice needs Android 13 or later, with English downloaded for on-device speech recognition.',
    },
    web: {
      title: 'Voice is in the phone app only',
      text: 'A browser may send the recording to someone else’s servers, so the microphone is off here. In the app, the phone itself recognises speech.',
    },
  },
};
