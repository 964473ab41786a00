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
    download: 'Скачать',
    check: 'Проверить',
    start: 'Начать диктовку',
    notDownloaded: {
      title: 'Нужно скачать русский язык',
      text: 'Один раз: после этого телефон будет распознавать речь сам, без интернета.',
    },
    downloading: {
      title: 'Ждём загрузки языка',
      text: 'Подтвердите её, если телефон спросит. Он может ждать Wi-Fi.',
    },
    downloaded: { title: 'Язык скачан', text: 'Теперь карточки можно диктовать.' },
    downloadFailed: {
      title: 'Язык не скачался',
      text: 'Проверьте связь. На некоторых телефонах русского для работы без интернета нет.',
    },
    silence: { title: 'Ничего не слышно', text: 'Карточка не создана. Говорите ближе к телефону.' },
    failed: {
      title: 'Не удалось распознать речь',
      text: 'Возможно, микрофон занят звонком или другим приложением.',
    },
    denied: {
      title: 'Нет доступа к микрофону',
      text: 'Чтобы диктовать карточки, разрешите приложению микрофон в настройках телефона.',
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
      text: 'Звук мы никуда не отправляем, поэтому нужны Android 13 или новее и распознавание русской речи на самом телефоне.',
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
    download: 'Download',
    check: 'Check',
    start: 'Start dictating',
    notDownloaded: {
      title: 'English has to be downloaded',
      text: 'Just once: the phone will then recognise speech by itself, offline.',
    },
    downloading: {
      title: 'Waiting for the download',
      text: 'Confirm it if the phone asks. It may wait for Wi-Fi.',
    },
    downloaded: { title: 'The language is downloaded', text: 'You can dictate cards now.' },
    downloadFailed: {
      title: 'The download failed',
      text: 'Check the connection. Some phones have no English for offline use.',
    },
    silence: { title: 'Nothing was heard', text: 'No card was made. Speak closer to the phone.' },
    failed: {
      title: 'Speech could not be recognised',
      text: 'A call or another app may be using the microphone.',
    },
    denied: {
      title: 'No access to the microphone',
      text: 'To dictate cards, allow the microphone for this app in the phone’s settings.',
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
      text: 'We never send audio anywhere, so voice needs Android 13 or later, and a phone that recognises English by itself.',
    },
    web: {
      title: 'Voice is in the phone app only',
      text: 'A browser may send the recording to someone else’s servers, so the microphone is off here. In the app, the phone itself recognises speech.',
    },
  },
};
