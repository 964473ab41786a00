export default {
  ru: {
    deletedUser: 'Удалённый пользователь',
    transfer: 'Передать проект',
    transferHint: 'Выберите нового владельца. Вы останетесь в проекте сотрудником.',
    transferTitle: 'Передать проект?',
    transferText:
      'Владельцем станет {{name}}: будет видеть бюджет, управлять людьми и сможет закрыть вам доступ. Вернуть проект сможет только новый владелец.',
    transferConfirm: 'Передать',
    transferred: 'Проект передан. Владелец: {{name}}',
    noStaffTitle: 'Некому передать',
    noStaffText:
      'Пригласите сотрудника в разделе «Люди». Когда он войдёт в приложение, ему можно будет передать проект.',
    deleteProject: 'Удалить проект',
    deleteProjectText:
      'График, карточки, бюджет, документы и чат исчезнут у всех, включая клиента. Восстановить их будет нельзя.',
    typeName: 'Введите название проекта',
    deleteForever: 'Удалить навсегда',
    projectDeleted: 'Проект удалён',
    deleteAccount: 'Удалить аккаунт',
    deletion: 'Удаление аккаунта',
    ownedText: 'Сначала передайте или удалите свои проекты.',
    whatGoes:
      'Мы сотрём ваше имя, телефон, черновики и уведомления. Доступ ко всем проектам закроется.',
    whatStays:
      'Ваши комментарии, сообщения и файлы останутся в проектах с подписью «Удалённый пользователь».',
    deleteAccountTitle: 'Удалить аккаунт навсегда?',
    deleteAccountText: 'Восстановить его будет нельзя. Неотправленные изменения пропадут.',
    accountDeleted: 'Аккаунт удалён',
    crashTitle: 'Что-то пошло не так',
    crashText: 'Не удалось показать этот экран. Всё, что вы сохранили, на месте.',
    tryAgain: 'Попробовать снова',
  },
  en: {
    deletedUser: 'Deleted user',
    transfer: 'Transfer project',
    transferHint: 'Choose the new owner. You stay in the project as staff.',
    transferTitle: 'Transfer the project?',
    transferText:
      '{{name}} becomes the owner, sees the budget, manages people and can revoke your access. Only they can give the project back.',
    transferConfirm: 'Transfer',
    transferred: '{{name}} now owns the project',
    noStaffTitle: 'Nobody to transfer to',
    noStaffText:
      'Invite a staff member under People. Once they have signed in, you can transfer the project to them.',
    deleteProject: 'Delete project',
    deleteProjectText:
      'The schedule, cards, budget, documents and chat disappear for everyone, the client included. They cannot be restored.',
    typeName: 'Type the project’s name',
    deleteForever: 'Delete for good',
    projectDeleted: 'Project deleted',
    deleteAccount: 'Delete account',
    deletion: 'Deleting your account',
    ownedText: 'First transfer or delete the projects that you own.',
    whatGoes:
      'We erase your name, phone, drafts and notifications. You lose access to every project.',
    whatStays: 'Your comments, messages and files stay in their projects, under “Deleted user”.',
    deleteAccountTitle: 'Delete your account for good?',
    deleteAccountText: 'It cannot be restored. Edits that are not yet sent will be lost.',
    accountDeleted: 'Account deleted',
    crashTitle: 'Something went wrong',
    crashText: 'This screen could not be shown. Everything that you saved is safe.',
    tryAgain: 'Try again',
  },
};
