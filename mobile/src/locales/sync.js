export default {
  ru: {
    timeout: 'Сервер не ответил за 15 секунд',
    unreachable: 'Нет связи с сервером',
    notSaved: 'Не сохранено. {{cause}}',
    notSavedNamed: '«{{label}}»: не сохранено. {{cause}}',
    superseded: 'Кто-то изменил это позже вас',
    unsentTitle: 'Есть неотправленные изменения',
    unsentText: 'Если выйти сейчас, они пропадут.',
  },
  en: {
    timeout: 'The server did not answer in 15 seconds',
    unreachable: 'The server cannot be reached',
    notSaved: 'Not saved. {{cause}}',
    notSavedNamed: '“{{label}}” was not saved. {{cause}}',
    superseded: 'Someone changed this after you did',
    unsentTitle: 'Some changes are not sent yet',
    unsentText: 'If you sign out now, they will be lost.',
  },
};
