export default {
  ru: {
    too_many_cards: 'В проекте может быть не больше {{limit}} карточек',
    amount_needs_invoice: 'Сумму можно указать только у счёта',
    amount_needs_budget: 'Указать сумму может только тот, кто ведёт бюджет',
    assignee_not_in_team: 'Исполнитель должен быть в команде проекта',
    ask_again_forbidden: 'Клиент уже ответил. Спросить заново может тот, кто ведёт доску',
    already_decided: 'На этот запрос уже есть ответ: {{name}}',
    already_decided_unnamed: 'На этот запрос уже есть ответ',
    request_closed: 'Команда закрыла этот запрос, отвечать на него не нужно',
    card_changed:
      'Тип или сумму карточки изменили, и клиент её не получил. Откройте её и отправьте заново',
    request_changed: 'Запрос изменился. Прочитайте его ещё раз и ответьте',
    wrong_decision:
      'Такой ответ не подходит: оплату отмечают только у счёта, а одними словами отвечают только на вопрос',
    answer_needed: 'Напишите ответ',
    invoice_needs_amount: 'Укажите сумму: без неё счёт нельзя отправить клиенту',
    invoice_needs_budget: 'Отправить счёт клиенту может только тот, кто ведёт бюджет',
    invoice_files_need_budget: 'Прикрепить файлы к счёту может только тот, кто ведёт бюджет',
    invoice_keeps_type:
      'Сменить тип оплаченного счёта или счёта с файлами может только тот, кто ведёт бюджет',
  },
  en: {
    too_many_cards: 'A project can have at most {{limit}} cards',
    amount_needs_invoice: 'Only an invoice has an amount',
    amount_needs_budget: 'Only someone who edits the budget can set an amount',
    assignee_not_in_team: "The assignee must be on the project's team",
    ask_again_forbidden: 'The client has answered. Only someone who edits the board can ask again',
    already_decided: '{{name}} has already answered this request',
    already_decided_unnamed: 'This request has already been answered',
    request_closed: 'The team has closed this request, so it needs no answer',
    card_changed:
      'The card’s type or sum was changed, so the client did not get it. Open it and send it anew',
    request_changed: 'The request has changed. Read it again, then answer',
    wrong_decision:
      'That answer does not fit: only an invoice is marked paid, and only a question takes words alone',
    answer_needed: 'Write your answer',
    invoice_needs_amount: 'Enter the amount: an invoice cannot go to the client without one',
    invoice_needs_budget: 'Only someone who edits the budget can send an invoice to the client',
    invoice_files_need_budget: 'Only someone who edits the budget can attach files to an invoice',
    invoice_keeps_type:
      'Only someone who edits the budget can change the type of an invoice that is paid or has files',
  },
};
