export default {
  ru: {
    file_required: 'Приложите один файл в поле «file»',
    file_empty: 'Файл пустой',
    file_too_large: 'Файл слишком большой. Предел: {{megabytes}} МБ',
    file_type:
      'Такой файл загрузить нельзя. Подойдут PDF, изображения (JPEG, PNG, HEIC и другие), DWG и офисные документы',
    file_name_too_long: 'Слишком длинное имя файла. Предел знаков: {{limit}}',
    quota_reached:
      'Место для файлов закончилось: на все проекты владельца отведено {{megabytes}} МБ. Ему нужно удалить лишние файлы',
    disk_nearly_full:
      'На сервере почти не осталось места, и файлы пока не принимаются. Сообщите его администратору',
    too_many_attachments: 'Слишком много файлов. Предел: {{limit}}',
    camera_denied: 'Нет доступа к камере. Разрешите его в настройках телефона',
    no_thumbnail: 'Этот файл нельзя показать как изображение. Скачайте его',
    category_required: 'Выберите категорию',
    upload_expired: 'Загрузка шла слишком долго. Повторите её',
    link_expired: 'Ссылка устарела. Откройте файл в приложении ещё раз',
    estimate_needs_budget: 'Для работы со сметами нужен доступ к бюджету',
    message_empty: 'Напишите сообщение или приложите файл',
  },
  en: {
    file_required: 'Attach one file in the field "file"',
    file_empty: 'The file is empty',
    file_too_large: 'The file is too large: the limit is {{megabytes}} MB',
    file_type:
      'This file cannot be uploaded. Use a PDF, an image (JPEG, PNG, HEIC and others), a DWG or an office document',
    file_name_too_long: 'The file name is too long: the limit is {{limit}} characters',
    quota_reached:
      "There is no room for more files: the owner's projects may hold {{megabytes}} MB in all. The owner needs to delete some",
    disk_nearly_full:
      "The server's disk is nearly full, so it takes no files for now. Tell its operator",
    too_many_attachments: 'Too many files: the limit is {{limit}}',
    camera_denied: "The camera is not allowed. Allow it in the phone's settings",
    no_thumbnail: 'This file cannot be shown as a picture. Download it',
    category_required: 'Choose a category',
    upload_expired: 'The upload took too long. Try it again',
    link_expired: 'This link has expired. Open the file in the app again',
    estimate_needs_budget: 'Working with estimates needs access to the budget',
    message_empty: 'Write a message or attach a file',
  },
};
