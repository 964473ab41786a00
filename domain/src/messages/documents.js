export default {
  ru: {
    file_required: 'Приложите один файл в поле «file»',
    file_empty: 'Файл пустой',
    file_too_large: 'Файл слишком большой. Предел: {{megabytes}} МБ',
    file_type:
      'Такой файл загрузить нельзя. Подойдут PDF, изображения (JPEG, PNG, HEIC и другие), DWG и офисные документы',
    file_name_too_long: 'Слишком длинное имя файла. Предел знаков: {{limit}}',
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
    category_required: 'Choose a category',
    upload_expired: 'The upload took too long. Try it again',
    link_expired: 'This link has expired. Open the file in the app again',
    estimate_needs_budget: 'Working with estimates needs access to the budget',
    message_empty: 'Write a message or attach a file',
  },
};
