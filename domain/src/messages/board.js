export default {
  ru: {
    too_many_cards: 'В проекте может быть не больше {{limit}} карточек',
    amount_needs_invoice: 'Сумму можно указать только у счёта',
    amount_needs_budget: 'Указать сумму может только тот, кто ведёт бюджет',
    assignee_not_in_team: 'Исполнитель должен быть в команде проекта',
    ask_again_forbidden: 'Клиент уже ответил. Спросить заново может тот, кто ведёт доску',
    already_decided: 'На этот запрос уже есть ответ: {{name}}',
    already_decided_unnamed: 'На этот запрос уже есть ответ',
    request_changed: 'Запрос изменился. Прочитайте его ещё раз и ответьте',
    wrong_decision: 'Счёт можно только отметить оплаченным, а вопрос — согласовать или отклонить',
  },
  en: {
    too_many_cards: 'A project can have at most {{limit}} cards',
    amount_needs_invoice: 'Only an invoice has an amount',
    amount_needs_budget: 'Only someone who edits the budget can set an amount',
    assignee_not_in_team: "The assignee must be on the project's team",
    ask_again_forbidden: 'The client has answered. Only someone who edits the board can ask again',
    already_decided: '{{name}} has already answered this request',
    already_decided_unnamed: 'This request has already been answered',
    request_changed: 'The request has changed. Read it again, then answer',
    wrong_decision: 'An invoice can only be marked paid, and a question approved or rejected',
  },
};
