export default {
  ru: {
    invalid_phone: 'Введите номер мобильного телефона, например +7 916 123-45-67',
    code_format: 'В коде шесть цифр',
    code_wrong: 'Неверный код',
    code_expired: 'Код больше не действует. Запросите новый',
    code_tries_spent: 'Неверных попыток: {{limit}}. Запросите новый код',
    code_too_soon: 'Код можно запросить раз в минуту. Подождите {{seconds}} с',
    code_hourly_limit: 'Не больше {{limit}} кодов в час. Подождите {{minutes}} мин',
    sms_failed: 'Не удалось отправить СМС. Повторите чуть позже',
    sms_daily_limit:
      'Если вы входите впервые, код сейчас не придёт: на новые номера уходит не больше {{limit}} СМС в сутки. Повторите позже',
    phone_not_served: 'СМС отправляются только на номера, которые начинаются с {{prefixes}}',
    sms_test: 'Проверка связи: СМС от «Под ключ» доходят',
    signed_out: 'Войдите снова',
    sms_code: '{{code}} — код для входа в «Под ключ». Никому его не сообщайте',
  },
  en: {
    invalid_phone: 'Enter a mobile number, such as +7 916 123-45-67',
    code_format: 'The code has six digits',
    code_wrong: 'Wrong code',
    code_expired: 'This code is no longer valid. Ask for a new one',
    code_tries_spent: '{{limit}} wrong tries. Ask for a new code',
    code_too_soon: 'You can ask for one code a minute. Wait {{seconds}} s',
    code_hourly_limit: 'At most {{limit}} codes an hour. Wait {{minutes}} min',
    sms_failed: 'The SMS could not be sent. Try again shortly',
    sms_daily_limit:
      'If this is your first sign-in, no code will come now: at most {{limit}} texts a day go to new numbers. Try again later',
    phone_not_served: 'Texts go only to numbers that start with {{prefixes}}',
    sms_test: 'A test: texts from Turnkey get through',
    signed_out: 'Sign in again',
    sms_code: '{{code}} is your Turnkey sign-in code. Do not share it',
  },
};
