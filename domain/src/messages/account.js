export default {
  ru: {
    transfer_needs_staff: 'Передать проект можно только сотруднику, который уже вошёл в приложение',
    owns_projects: 'У вас есть свои проекты. Сначала передайте или удалите их',
    account_deleted: 'Аккаунт удалён',
    name_differs: 'Название не совпадает',
  },
  en: {
    transfer_needs_staff: 'A project can be transferred only to a staff member who has signed in',
    owns_projects: 'You own projects. Transfer or delete them first',
    account_deleted: 'The account has been deleted',
    name_differs: 'The name does not match',
  },
};
