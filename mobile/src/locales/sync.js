export default {
  ru: {
    timeout: 'Сервер не ответил за 15 секунд',
    unreachable: 'Нет связи с сервером',
  },
  en: {
    timeout: 'The server did not answer in 15 seconds',
    unreachable: 'The server cannot be reached',
  },
};
