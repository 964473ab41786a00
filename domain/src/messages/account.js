export default {
  ru: {
    too_many_projects: 'У одного владельца может быть не больше {{limit}} проектов',
    transfer_needs_staff: 'Передать проект можно только сотруднику, который уже вошёл в приложение',
    owns_projects: 'У вас есть свои проекты. Сначала передайте или удалите их',
    account_deleted: 'Аккаунт удалён',
    name_differs: 'Название не совпадает',
  },
  en: {
    too_many_projects: 'One owner can have at most {{limit}} projects',
    transfer_needs_staff: 'A project can be transferred only to a staff member who has signed in',
    owns_projects: 'You own projects. Transfer or delete them first',
    account_deleted: 'The account has been deleted',
    name_differs: 'The name does not match',
  },
};
