export default {
  ru: {
    too_many_clients: 'В проекте может быть не больше {{limit}} контактов клиента',
    too_many_staff: 'В проекте может быть не больше {{limit}} сотрудников',
    too_many_invites: 'Не больше {{limit}} приглашений за сутки. Попробуйте позже',
    already_invited: 'Этот номер уже приглашён в проект',
    own_number: 'Это ваш номер. Вы уже в проекте',
    owner_access_fixed: 'Доступ владельца нельзя изменить или закрыть',
    client_rights_fixed: 'Права клиента не настраиваются',
    share_needs_staff: 'Карточку можно открыть только сотруднику, который уже вошёл в проект',
    sms_invite: 'Вас пригласили в проект «{{project}}». Войдите в «Под ключ» по этому номеру',
  },
  en: {
    too_many_clients: 'A project can have at most {{limit}} client contacts',
    too_many_staff: 'A project can have at most {{limit}} staff members',
    too_many_invites: 'At most {{limit}} invites a day. Try again later',
    already_invited: 'This number is already invited to the project',
    own_number: 'This is your own number. You are already in the project',
    owner_access_fixed: "The owner's access cannot be changed or revoked",
    client_rights_fixed: "A client's rights cannot be changed",
    share_needs_staff: 'A card can be shared only with staff who have joined this project',
    sms_invite: 'You are invited to the project "{{project}}". Sign in to Turnkey with this number',
  },
};
