export default {
  ru: {
    title: 'Профиль',
    name: 'Имя и фамилия',
    studioName: 'Название студии',
    studioNameHint: 'Если работаете без студии, укажите своё имя',
    language: 'Язык',
    saved: 'Сохранено',
    signOut: 'Выйти',
  },
  en: {
    title: 'Profile',
    name: 'Your name',
    studioName: 'Studio name',
    studioNameHint: 'If you work alone, use your own name',
    language: 'Language',
    saved: 'Saved',
    signOut: 'Sign out',
  },
};
